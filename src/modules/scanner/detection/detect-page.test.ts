import {
  createGradientPattern,
  createGray,
  createNoisePattern,
  createPlainPattern,
  createQuadrilateral,
  createStripePattern,
  createTextPattern,
  overlayQuadrilateral,
  renderFrame,
  renderPhoto,
  type Pattern,
} from '../../../../test/support/generated-images';
import {
  getDistance,
  mapCorners,
  type Quadrilateral,
} from '../../../domain/quadrilateral';
import { detectPageInFrame, detectPageInPhoto } from './detect-page';

const MAX_CORNER_ERROR = 0.015;
const PAGE_CORNERS = createQuadrilateral(
  [0.24, 0.16],
  [0.8, 0.2],
  [0.88, 0.86],
  [0.12, 0.8],
);
const darkDesk = createPlainPattern(70);
const printedPaper = createTextPattern(createGray(235));
const pageOnDesk = overlayQuadrilateral(darkDesk, PAGE_CORNERS, printedPaper);
const bluishPageOnCreamDesk = overlayQuadrilateral(
  () => [226, 222, 210],
  PAGE_CORNERS,
  () => [214, 218, 230],
);

function expectCornersNear(
  actual: Quadrilateral | null,
  expected: Quadrilateral,
) {
  expect(actual).not.toBeNull();
  actual?.forEach((corner, index) => {
    expect(getDistance(corner, expected[index])).toBeLessThan(MAX_CORNER_ERROR);
  });
}

/** Returns a centred rectangle, rotated clockwise by `degrees`, in a 3:4 image. */
function createRotatedPage(degrees: number) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const rectangle = createQuadrilateral(
    [-0.7, -1],
    [0.7, -1],
    [0.7, 1],
    [-0.7, 1],
  );
  return mapCorners(rectangle, ({ x, y }) => ({
    x: 0.5 + (x * cosine - y * sine) / 3,
    y: 0.5 + (x * sine + y * cosine) / 4,
  }));
}

describe.each([
  ['a photo', (pattern: Pattern) => detectPageInPhoto(renderPhoto(pattern))],
  [
    'a live frame',
    (pattern: Pattern) => detectPageInFrame(renderFrame(pattern)),
  ],
])('page detection in %s', (_source, detectPage) => {
  it.each([
    ['a dark desk', darkDesk],
    ['a desk almost as light as the paper', createPlainPattern(225)],
    ['a gradient', createGradientPattern()],
    ['noise', createNoisePattern(120)],
    ['stripes', createStripePattern(9)],
  ])('finds a printed page on %s', (_, background) => {
    expectCornersNear(
      detectPage(overlayQuadrilateral(background, PAGE_CORNERS, printedPaper)),
      PAGE_CORNERS,
    );
  });

  it.each([-40, -15, 0, 25, 40])(
    'lists the top-left corner first for a page rotated by %d°',
    degrees => {
      const corners = createRotatedPage(degrees);

      expectCornersNear(
        detectPage(overlayQuadrilateral(darkDesk, corners, printedPaper)),
        corners,
      );
    },
  );

  it('finds a blank page', () => {
    const scene = overlayQuadrilateral(
      darkDesk,
      PAGE_CORNERS,
      createPlainPattern(235),
    );

    expectCornersNear(detectPage(scene), PAGE_CORNERS);
  });

  it('finds a yellow page on a white desk', () => {
    const scene = overlayQuadrilateral(
      createPlainPattern(240),
      PAGE_CORNERS,
      createTextPattern([230, 215, 120]),
    );

    expectCornersNear(detectPage(scene), PAGE_CORNERS);
  });

  it('finds a small page away from the centre', () => {
    const corners = createQuadrilateral(
      [0.06, 0.05],
      [0.4, 0.07],
      [0.38, 0.4],
      [0.05, 0.38],
    );

    expectCornersNear(
      detectPage(overlayQuadrilateral(darkDesk, corners, printedPaper)),
      corners,
    );
  });

  it('prefers the page to a picture printed on it', () => {
    const picture = createQuadrilateral(
      [0.3, 0.3],
      [0.7, 0.32],
      [0.73, 0.7],
      [0.27, 0.68],
    );

    expectCornersNear(
      detectPage(
        overlayQuadrilateral(pageOnDesk, picture, createPlainPattern(10)),
      ),
      PAGE_CORNERS,
    );
  });

  it('prefers the page to the dark clipboard under it', () => {
    const clipboard = createQuadrilateral(
      [0.18, 0.08],
      [0.86, 0.13],
      [0.95, 0.92],
      [0.04, 0.85],
    );
    const clipboardOnDesk = overlayQuadrilateral(
      createPlainPattern(190),
      clipboard,
      createPlainPattern(40),
    );

    expectCornersNear(
      detectPage(
        overlayQuadrilateral(clipboardOnDesk, PAGE_CORNERS, printedPaper),
      ),
      PAGE_CORNERS,
    );
  });

  it('recovers a corner that a thumb covers', () => {
    const thumb = createQuadrilateral(
      [0, 0.74],
      [0.22, 0.72],
      [0.24, 0.84],
      [0, 0.88],
    );

    expectCornersNear(
      detectPage(
        overlayQuadrilateral(pageOnDesk, thumb, () => [190, 140, 110]),
      ),
      PAGE_CORNERS,
    );
  });

  it('uses the image borders for a receipt that is cut off at both ends', () => {
    const corners = createQuadrilateral(
      [0.3, 0],
      [0.7, 0],
      [0.76, 1],
      [0.26, 1],
    );

    expectCornersNear(
      detectPage(overlayQuadrilateral(darkDesk, corners, printedPaper)),
      corners,
    );
  });

  it('clamps a corner just outside the image to its border', () => {
    const corners = createQuadrilateral(
      [0.15, 0.15],
      [0.8, 0.15],
      [0.9, 0.85],
      [-0.03, 0.85],
    );

    expect(
      detectPage(overlayQuadrilateral(darkDesk, corners, printedPaper))?.[3].x,
    ).toBe(0);
  });

  it.each([
    ['black', createPlainPattern(0)],
    ['white', createPlainPattern(255)],
    ['a gradient', createGradientPattern()],
    ['faint noise', createNoisePattern(30)],
    ['strong noise', createNoisePattern(250)],
    ['3 stripes', createStripePattern(3)],
    ['12 stripes', createStripePattern(12)],
    ['48 stripes', createStripePattern(48)],
    [
      'the corner of a desk',
      overlayQuadrilateral(
        darkDesk,
        createQuadrilateral([0.3, 0.3], [2, 0.4], [2, 2], [0.2, 2]),
        createPlainPattern(200),
      ),
    ],
  ])('returns null for %s', (_, pattern) => {
    expect(detectPage(pattern)).toBeNull();
  });
});

describe('detectPageInPhoto', () => {
  it.each(['RGBA', 'BGRA', 'ARGB', 'ABGR'] as const)(
    'separates paper from a desk of equal luma by colour in %s',
    pixelFormat => {
      expectCornersNear(
        detectPageInPhoto(renderPhoto(bluishPageOnCreamDesk, { pixelFormat })),
        PAGE_CORNERS,
      );
    },
  );

  it.each([
    { width: 150, height: 200 },
    { width: 511, height: 383 },
    { width: 750, height: 1000 },
  ])('finds the page in a $width × $height photo', size => {
    expectCornersNear(
      detectPageInPhoto(renderPhoto(pageOnDesk, size)),
      PAGE_CORNERS,
    );
  });

  it.each([
    { width: 1, height: 1 },
    { width: 1000, height: 1 },
  ])('returns null for a $width × $height photo', size => {
    expect(detectPageInPhoto(renderPhoto(pageOnDesk, size))).toBeNull();
  });
});
