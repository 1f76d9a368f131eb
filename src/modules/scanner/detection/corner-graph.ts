import type { Point } from '../../../domain/quadrilateral';
import { getPositionOnLine, getTurnSine, intersectLines } from './line';
import type { SupportedLine } from './line-support';

/** An intersection at which the outline could turn clockwise from one line onto another. */
export interface Corner extends Point {
  outgoingSides: Side[];
}

export interface Side {
  end: Corner;
  length: number;
  /** The edge strength summed between the corners. */
  support: number;
  /** The edge strength just beyond the corners. A page's sides stop there. */
  overshoot: number;
  isImageBorder: boolean;
}

interface Endpoint {
  corner: Corner;
  position: number;
  supportUpTo: number;
  overshoot: number;
}

const MIN_TURN_SINE = 0.8;
const CORNER_MARGIN_RATIO = 0.05;
const MIN_SIDE_RATIO = 0.1;
const MIN_MEAN_SUPPORT = 0.2;
const OVERSHOOT_LENGTH = 12;

function createEndpoint(
  corner: Corner,
  line: SupportedLine,
  outwardSign: 1 | -1,
): Endpoint {
  const position = getPositionOnLine(line, corner);
  const supportUpTo = line.getSupportUpTo(position);
  const overshoot = line.isImageBorder
    ? 0
    : Math.abs(
        line.getSupportUpTo(position + outwardSign * OVERSHOOT_LENGTH) -
          supportUpTo,
      );
  return { corner, position, supportUpTo, overshoot };
}

/** Returns a directed graph whose nodes are intersections of `lines` and whose arcs are the visible sides between them. */
export function buildCornerGraph(
  lines: SupportedLine[],
  width: number,
  height: number,
): Corner[] {
  const margin = CORNER_MARGIN_RATIO * Math.max(width, height);
  const minSideLength = MIN_SIDE_RATIO * Math.max(width, height);
  const corners: Corner[] = [];
  const starts: Endpoint[][] = lines.map(() => []);
  const ends: Endpoint[][] = lines.map(() => []);

  lines.forEach((incoming, incomingIndex) => {
    lines.forEach((outgoing, outgoingIndex) => {
      if (getTurnSine(incoming, outgoing) < MIN_TURN_SINE) {
        return;
      }
      const { x, y } = intersectLines(incoming, outgoing);
      if (
        x > -margin &&
        x < width + margin &&
        y > -margin &&
        y < height + margin
      ) {
        const corner = { x, y, outgoingSides: [] };
        corners.push(corner);
        ends[incomingIndex].push(createEndpoint(corner, incoming, 1));
        starts[outgoingIndex].push(createEndpoint(corner, outgoing, -1));
      }
    });
  });

  lines.forEach(({ isImageBorder }, lineIndex) => {
    for (const start of starts[lineIndex]) {
      for (const end of ends[lineIndex]) {
        const length = end.position - start.position;
        const support = end.supportUpTo - start.supportUpTo;
        if (length >= minSideLength && support >= length * MIN_MEAN_SUPPORT) {
          start.corner.outgoingSides.push({
            end: end.corner,
            length,
            support,
            overshoot: start.overshoot + end.overshoot,
            isImageBorder,
          });
        }
      }
    }
  });
  return corners;
}
