import type { Point, Size } from '../../../domain/quadrilateral';
import { getPositionOnLine, getTurnSine, intersectLines } from './line';
import type { SupportedLine } from './line-support';

/** An intersection at which the outline could turn clockwise from one line onto another. */
export interface Corner extends Point {
  outgoingSides: Side[];
}

export interface Side {
  end: Corner;
  isImageBorder: boolean;
  /** The support per pixel, at most 1, less a penalty where the line continues past a corner. */
  confidence: number;
  /** The confidence, weighted so that a page outscores a picture printed on it. */
  score: number;
}

interface Endpoint {
  corner: Corner;
  position: number;
  supportUpTo: number;
  /** The support just beyond the corner, where a page's side has ended. */
  overshoot: number;
}

interface LineEndpoints {
  line: SupportedLine;
  starts: Endpoint[];
  ends: Endpoint[];
}

/** Admits corners of 53° to 127°. */
const MIN_TURN_SINE = 0.8;
/** How far outside the image a corner may lie. All lengths are in pixels. */
const CORNER_MARGIN = 12;
const MIN_SIDE_LENGTH = 25;
const OVERSHOOT_LENGTH = 12;
const OVERSHOOT_WEIGHT = 2;
const MIN_SIDE_CONFIDENCE = 0.12;
const LENGTH_EXPONENT = 0.3;

function createEndpoint(
  corner: Corner,
  line: SupportedLine,
  outwardSign: 1 | -1,
): Endpoint {
  const position = getPositionOnLine(line, corner);
  const supportUpTo = line.getSupportUpTo(position);
  const supportBeyond =
    outwardSign *
    (line.getSupportUpTo(position + outwardSign * OVERSHOOT_LENGTH) -
      supportUpTo);
  const overshoot = line.isImageBorder ? 0 : Math.max(0, supportBeyond);
  return { corner, position, supportUpTo, overshoot };
}

function findEndpoints(
  lines: SupportedLine[],
  { width, height }: Size,
): LineEndpoints[] {
  const endpointsByLine = lines.map((line): LineEndpoints => ({
    line,
    starts: [],
    ends: [],
  }));
  for (const incoming of endpointsByLine) {
    for (const outgoing of endpointsByLine) {
      if (getTurnSine(incoming.line, outgoing.line) < MIN_TURN_SINE) {
        continue;
      }
      const { x, y } = intersectLines(incoming.line, outgoing.line);
      if (
        Math.abs(x) < width / 2 + CORNER_MARGIN &&
        Math.abs(y) < height / 2 + CORNER_MARGIN
      ) {
        const corner = { x, y, outgoingSides: [] };
        incoming.ends.push(createEndpoint(corner, incoming.line, 1));
        outgoing.starts.push(createEndpoint(corner, outgoing.line, -1));
      }
    }
  }
  return endpointsByLine;
}

function connectEndpoints({ line, starts, ends }: LineEndpoints): void {
  for (const start of starts) {
    for (const end of ends) {
      const length = end.position - start.position;
      if (length < MIN_SIDE_LENGTH) {
        continue;
      }
      const support = end.supportUpTo - start.supportUpTo;
      const penalty = OVERSHOOT_WEIGHT * (start.overshoot + end.overshoot);
      const confidence = (support - penalty) / length;
      if (confidence >= MIN_SIDE_CONFIDENCE) {
        start.corner.outgoingSides.push({
          end: end.corner,
          isImageBorder: line.isImageBorder,
          confidence,
          score: confidence * length ** LENGTH_EXPONENT,
        });
      }
    }
  }
}

/** Returns a directed graph: its nodes are intersections of `lines`, and its arcs the supported sides between them. */
export function buildCornerGraph(
  lines: SupportedLine[],
  imageSize: Size,
): Corner[] {
  const endpointsByLine = findEndpoints(lines, imageSize);
  endpointsByLine.forEach(connectEndpoints);
  return endpointsByLine.flatMap(({ starts }) =>
    starts.map(start => start.corner),
  );
}
