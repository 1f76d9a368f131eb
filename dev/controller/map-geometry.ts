import type { Coordinates } from '../../src/domain/coordinates';
import type { Point } from '../../src/domain/quadrilateral';
import { rows as townRows } from '../../src/modules/journeys/data/towns.json';
import { parseGazetteerRow } from '../../src/modules/journeys/gazetteer/gazetteer-row';

export const MAP_SIZE = { width: 400, height: 340 };

const MAP_MARGIN = 36;
const DOT_SPACING = 5;

/** The width of a degree of longitude relative to one of latitude, at 52° north. */
const LONGITUDE_SCALE = 0.62;

/** The map always spans at least Ireland to the Rhine. */
const MIN_BOUNDS: Coordinates[] = [
  { lat: 57.4, lng: -8 },
  { lat: 49.4, lng: 7.5 },
];

const TOWN_COORDINATES = townRows.map(
  row => parseGazetteerRow(row).coordinates,
);

type Projection = (coordinates: Coordinates) => Point;

/** Returns an equirectangular projection that fits all of `positions` into `MAP_SIZE`. */
export function createProjection(
  positions: readonly Coordinates[],
): Projection {
  const bounds = [...MIN_BOUNDS, ...positions];
  const latitudes = getRange(bounds.map(({ lat }) => lat));
  const longitudes = getRange(bounds.map(({ lng }) => lng));
  const scale = Math.min(
    (MAP_SIZE.height - 2 * MAP_MARGIN) / latitudes.span,
    (MAP_SIZE.width - 2 * MAP_MARGIN) / (longitudes.span * LONGITUDE_SCALE),
  );
  return ({ lat, lng }) => ({
    x:
      MAP_SIZE.width / 2 +
      (lng - longitudes.midpoint) * LONGITUDE_SCALE * scale,
    y: MAP_SIZE.height / 2 - (lat - latitudes.midpoint) * scale,
  });
}

/** Returns SVG path data with a dot in each grid cell that holds a town. Together the dots outline the land. */
export function createLandPathData(project: Projection): string {
  const dots = TOWN_COORDINATES.map(project)
    .filter(
      ({ x, y }) => x > 0 && x < MAP_SIZE.width && y > 0 && y < MAP_SIZE.height,
    )
    .map(({ x, y }) => `M${snapToGrid(x)} ${snapToGrid(y)}h0`);
  return [...new Set(dots)].join('');
}

function getRange(values: number[]): { midpoint: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { midpoint: (min + max) / 2, span: max - min };
}

function snapToGrid(value: number): number {
  return Math.round(value / DOT_SPACING) * DOT_SPACING;
}
