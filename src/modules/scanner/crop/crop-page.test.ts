import {
  createGray,
  createNoisePattern,
  createPlainPattern,
  createQuadrilateral,
  overlayQuadrilateral,
  renderPhoto,
} from '../../../../test/support/generated-images';
import type { PixelImage } from '../../../core/interfaces/image.interface';
import {
  mapCorners,
  scaleQuadrilateral,
  type Point,
} from '../../../domain/quadrilateral';
import { cropPage } from './crop-page';

const UNIT_SQUARE = createQuadrilateral([0, 0], [1, 0], [1, 1], [0, 1]);
const A4_ASPECT_RATIO = 210 / 297;

/** Projects a point of an A4 page, tilted by 40° and 400 mm from the camera, into a 3:4 photo. */
function projectPagePoint({ x, y }: Point) {
  const tilt = (40 * Math.PI) / 180;
  const depth = 400 - (y - 0.5) * 297 * Math.sin(tilt);
  return {
    x: 0.5 + ((x - 0.4) * 210) / depth,
    y: 0.5 + (0.75 * (y - 0.5) * 297 * Math.cos(tilt)) / depth,
  };
}

function getRedLevel(
  { width, height, pixels }: PixelImage,
  x: number,
  y: number,
) {
  return pixels[(Math.floor(y * height) * width + Math.floor(x * width)) * 4];
}

describe('cropPage', () => {
  const pageCorners = mapCorners(UNIT_SQUARE, projectPagePoint);
  const plainPhoto = renderPhoto(createPlainPattern(200));

  it('returns the same image for the whole frame', async () => {
    const photo = renderPhoto(createNoisePattern(250), {
      width: 30,
      height: 40,
    });

    expect(await cropPage(photo, UNIT_SQUARE, jest.fn())).toEqual(photo);
  });

  it('maps the top-left quarter of a tilted page to the top-left quarter of the crop', async () => {
    const quarter = mapCorners(
      scaleQuadrilateral(UNIT_SQUARE, 0.5, 0.5),
      projectPagePoint,
    );
    const photo = renderPhoto(
      overlayQuadrilateral(
        createPlainPattern(255),
        quarter,
        createPlainPattern(0),
      ),
    );

    const page = await cropPage(photo, pageCorners, jest.fn());

    expect(getRedLevel(page, 0.02, 0.02)).toBe(0);
    expect(getRedLevel(page, 0.48, 0.48)).toBe(0);
    expect(getRedLevel(page, 0.52, 0.48)).toBe(255);
    expect(getRedLevel(page, 0.48, 0.52)).toBe(255);
  });

  it('restores the aspect ratio of a tilted page', async () => {
    const { width, height } = await cropPage(
      plainPhoto,
      pageCorners,
      jest.fn(),
    );

    expect(width / height).toBeCloseTo(A4_ASPECT_RATIO, 2);
  });

  it('interpolates between neighbouring pixels', async () => {
    const photo = renderPhoto(
      ({ x, y }) => createGray(x > 0.5 && y > 0.5 ? 200 : 0),
      { width: 2, height: 2 },
    );
    const center = createQuadrilateral(
      [0.25, 0.25],
      [0.75, 0.25],
      [0.75, 0.75],
      [0.25, 0.75],
    );

    const page = await cropPage(photo, center, jest.fn());

    expect([...page.pixels]).toEqual([50, 50, 50, 255]);
  });

  it('limits the long edge to 1,600 pixels', async () => {
    const photo = renderPhoto(createPlainPattern(200), {
      width: 100,
      height: 2000,
    });

    expect(await cropPage(photo, UNIT_SQUARE, jest.fn())).toMatchObject({
      width: 80,
      height: 1600,
    });
  });

  it('keeps the pixel format', async () => {
    const photo = renderPhoto(() => [10, 20, 30], {
      width: 1,
      height: 1,
      pixelFormat: 'ABGR',
    });

    expect(await cropPage(photo, UNIT_SQUARE, jest.fn())).toMatchObject({
      pixelFormat: 'ABGR',
      pixels: Uint8Array.of(255, 30, 20, 10),
    });
  });

  it('reports progress 1 last', async () => {
    const onProgress = jest.fn();

    await cropPage(plainPhoto, UNIT_SQUARE, onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('lets a timer run between bands', async () => {
    const events: string[] = [];

    await cropPage(plainPhoto, UNIT_SQUARE, () => {
      events.push('band');
      setTimeout(() => events.push('timer'), 0);
    });

    expect(events.slice(0, 3)).toEqual(['band', 'timer', 'band']);
  });

  it('rejects crossed corners', async () => {
    const crossed = createQuadrilateral([1, 0], [0, 0], [1, 1], [0, 1]);

    await expect(cropPage(plainPhoto, crossed, jest.fn())).rejects.toThrow(
      'corners must be convex',
    );
  });
});
