import type {
  LumaImage,
  PixelImage,
} from '../../src/core/interfaces/image.interface';
import {
  containsPoint,
  type Point,
  type Quadrilateral,
  type Size,
} from '../../src/domain/quadrilateral';

type Color = [red: number, green: number, blue: number];

/** Returns the colour at `point`, whose coordinates are fractions of the width and height. */
export type Pattern = (point: Point) => Color;

const PHOTO_SIZE: Size = { width: 384, height: 512 };
const FRAME_SIZE: Size = { width: 192, height: 256 };
const INK_LEVEL = 40;

type CoordinatePair = [x: number, y: number];

export function createQuadrilateral(
  ...pairs: [CoordinatePair, CoordinatePair, CoordinatePair, CoordinatePair]
): Quadrilateral {
  const [topLeft, topRight, bottomRight, bottomLeft] = pairs.map(([x, y]) => ({
    x,
    y,
  }));
  return [topLeft, topRight, bottomRight, bottomLeft];
}

export function createGray(level: number): Color {
  return [level, level, level];
}

export function createPlainPattern(level: number): Pattern {
  return () => createGray(level);
}

export function createGradientPattern(): Pattern {
  return ({ x, y }) => createGray(40 + 80 * x + 120 * y);
}

/** Returns seeded uniform noise around mid-gray, from the Park-Miller generator. */
export function createNoisePattern(amplitude: number): Pattern {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 16807) % modulus;
    return createGray(128 + (state / modulus - 0.5) * amplitude);
  };
}

/** Returns `stripeCount` slanted stripes, alternately light and dark. */
export function createStripePattern(stripeCount: number): Pattern {
  return ({ x, y }) =>
    createGray(Math.floor((x + 0.1 * y) * stripeCount) % 2 === 0 ? 60 : 170);
}

/** Returns rows of short dark marks on `paper`. */
export function createTextPattern(paper: Color): Pattern {
  return ({ x, y }) => {
    const isInk = (y * 30) % 1 < 0.25 && (x * 40) % 1 < 0.6;
    return isInk ? createGray(INK_LEVEL) : paper;
  };
}

/** Returns `foreground` inside the clockwise `corners` and `background` elsewhere. */
export function overlayQuadrilateral(
  background: Pattern,
  corners: Quadrilateral,
  foreground: Pattern,
): Pattern {
  return point =>
    containsPoint(corners, point) ? foreground(point) : background(point);
}

function getPixelCenter(index: number, { width, height }: Size): Point {
  return {
    x: ((index % width) + 0.5) / width,
    y: (Math.floor(index / width) + 0.5) / height,
  };
}

export function renderPhoto(
  pattern: Pattern,
  {
    width = PHOTO_SIZE.width,
    height = PHOTO_SIZE.height,
    pixelFormat = 'RGBA',
  }: Partial<Omit<PixelImage, 'pixels'>> = {},
): PixelImage {
  const pixels = new Uint8Array(width * height * 4).fill(255);
  const byteOffsets = ['R', 'G', 'B'].map(component =>
    pixelFormat.indexOf(component),
  );
  for (let index = 0; index < width * height; index++) {
    pattern(getPixelCenter(index, { width, height })).forEach(
      (level, componentIndex) => {
        pixels[index * 4 + byteOffsets[componentIndex]] = level;
      },
    );
  }
  return { width, height, pixels, pixelFormat };
}

export function renderFrame(pattern: Pattern): LumaImage {
  const pixels = new Uint8Array(FRAME_SIZE.width * FRAME_SIZE.height).map(
    (_, index) => {
      const [red, green, blue] = pattern(getPixelCenter(index, FRAME_SIZE));
      return 0.299 * red + 0.587 * green + 0.114 * blue;
    },
  );
  return { ...FRAME_SIZE, pixels };
}
