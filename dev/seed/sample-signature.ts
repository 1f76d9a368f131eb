import type { Point } from '../../src/domain/quadrilateral';
import { createSignatureSvg } from '../../src/modules/proof-of-delivery/utils/signature.util';

const LETTER_WIDTH = 22;
const BASELINE_Y = 110;

/** Returns an SVG that resembles handwriting: one stroke per word and one slanted loop per letter. */
export function createSampleSignature(signerName: string): string {
  return createSignatureSvg(
    [...signerName.matchAll(/\S+/g)].map(match =>
      [...match[0]].flatMap((letter, index) =>
        createLoop(letter, (match.index + index) * LETTER_WIDTH),
      ),
    ),
  );
}

function createLoop(letter: string, left: number): Point[] {
  const isTall = /[A-Zbdfhklt]/.test(letter);
  const height = (isTall ? 60 : 12) + (letter.charCodeAt(0) % 5) * 5;
  const bottom = BASELINE_Y - left * 0.06;
  const slant = height * 0.35;
  return [
    { x: left, y: bottom },
    { x: left + slant + 18, y: bottom - height * 0.7 },
    { x: left + slant + 4, y: bottom - height },
    { x: left + 8, y: bottom },
  ];
}
