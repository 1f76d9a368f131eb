import type { Corner, Side } from './corner-graph';

/** Four sides in clockwise order. */
export type Outline = [Side, Side, Side, Side];

const OVERSHOOT_WEIGHT = 1;
const SIZE_EXPONENT = 0.4;

function scoreSide({ length, support, overshoot }: Side): number {
  return (
    (Math.max(0, support - OVERSHOOT_WEIGHT * overshoot) / length) *
    length ** SIZE_EXPONENT
  );
}

/** Scores every cycle of four sides once and returns the best. */
export function selectOutline(corners: Corner[]): Outline | null {
  let bestOutline: Outline | null = null;
  let bestScore = 0;
  for (const start of corners) {
    for (const first of start.outgoingSides) {
      if (first.end.y < start.y) continue;
      for (const second of first.end.outgoingSides) {
        if (second.end.y < start.y) continue;
        for (const third of second.end.outgoingSides) {
          if (third.end.y < start.y) continue;
          const fourth = third.end.outgoingSides.find(
            side => side.end === start,
          );
          if (!fourth) continue;
          const score =
            scoreSide(first) *
            scoreSide(second) *
            scoreSide(third) *
            scoreSide(fourth);
          if (score > bestScore) {
            const outline: Outline = [first, second, third, fourth];
            if (outline.filter(side => side.isImageBorder).length > 2) continue;
            bestScore = score;
            bestOutline = outline;
          }
        }
      }
    }
  }
  return bestOutline;
}
