import { MAX_SCALE, scaleZoom, translateZoom } from './zoom.util';

const LAYOUT = {
  view: { width: 400, height: 800 },
  content: { width: 400, height: 300 },
};
const CENTER = { x: 200, y: 400 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

it('keeps the content under the focus while scaling', () => {
  expect(scaleZoom(NO_ZOOM, 2, { x: 300, y: 400 }, LAYOUT)).toEqual({
    scale: 2,
    x: -100,
    y: 0,
  });
});

it('stops at the maximum scale', () => {
  expect(scaleZoom(NO_ZOOM, 50, CENTER, LAYOUT).scale).toBe(MAX_SCALE);
});

it('centres the whole image after a pinch below scale 1', () => {
  expect(scaleZoom({ scale: 3, x: 250, y: 40 }, 0.4, CENTER, LAYOUT)).toEqual(
    NO_ZOOM,
  );
});

it('stops a pan at the edge of the image', () => {
  expect(
    translateZoom({ scale: 2, x: 0, y: 0 }, { x: 900, y: 0 }, LAYOUT).x,
  ).toBe(200);
});

it('does not pan along an axis on which the image fits', () => {
  expect(
    translateZoom({ scale: 2, x: 0, y: 0 }, { x: 0, y: 90 }, LAYOUT).y,
  ).toBe(0);
});
