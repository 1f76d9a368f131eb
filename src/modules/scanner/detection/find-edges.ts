import type { Point } from '../../../domain/quadrilateral';
import type { Channel } from './channels';

export interface EdgePoint extends Point {
  /** The direction in which the channel rises, in radians. */
  angle: number;
  /** From 0 to 1. It saturates, so that a faint page can compete with dark clutter. */
  strength: number;
}

const SOBEL_GAIN = 4;

interface Gradients {
  horizontal: Int16Array;
  vertical: Int16Array;
  squaredMagnitudes: Int32Array;
}

function computeSobelGradients({ width, pixels }: Channel): Gradients {
  const horizontal = new Int16Array(pixels.length);
  const vertical = new Int16Array(pixels.length);
  const squaredMagnitudes = new Int32Array(pixels.length);
  const endIndex = pixels.length - width;
  let leftSum = 0;
  let centreSum = 0;
  let leftDifference = 0;
  let centreDifference = 0;
  // The window wraps between rows, so the first and last columns hold no valid gradient.
  for (let index = width; index < endIndex; index++) {
    const above = pixels[index - width];
    const below = pixels[index + width];
    const rightSum = above + 2 * pixels[index] + below;
    const rightDifference = below - above;
    const gradientX = rightSum - leftSum;
    const gradientY = leftDifference + 2 * centreDifference + rightDifference;
    horizontal[index - 1] = gradientX;
    vertical[index - 1] = gradientY;
    squaredMagnitudes[index - 1] =
      gradientX * gradientX + gradientY * gradientY;
    leftSum = centreSum;
    centreSum = rightSum;
    leftDifference = centreDifference;
    centreDifference = rightDifference;
  }
  return { horizontal, vertical, squaredMagnitudes };
}

/** Returns the local maxima of the gradient. A step of `halfStrengthStep` levels has strength 0.5. */
export function findEdges(
  channel: Channel,
  minStep: number,
  halfStrengthStep: number,
): EdgePoint[] {
  const { width, height } = channel;
  const { horizontal, vertical, squaredMagnitudes } =
    computeSobelGradients(channel);
  const minSquaredMagnitude = (minStep * SOBEL_GAIN) ** 2;
  const edges: EdgePoint[] = [];
  for (let y = 2; y < height - 2; y++) {
    for (let x = 2, index = y * width + x; x < width - 2; x++, index++) {
      const squaredMagnitude = squaredMagnitudes[index];
      if (squaredMagnitude < minSquaredMagnitude) {
        continue;
      }
      const gradientX = horizontal[index];
      const isVerticalEdge = 2 * gradientX * gradientX > squaredMagnitude;
      const neighbourOffset = isVerticalEdge ? 1 : width;
      if (
        squaredMagnitude > squaredMagnitudes[index - neighbourOffset] &&
        squaredMagnitude >= squaredMagnitudes[index + neighbourOffset]
      ) {
        const step = Math.sqrt(squaredMagnitude) / SOBEL_GAIN;
        const before = squaredMagnitudes[index - neighbourOffset];
        const after = squaredMagnitudes[index + neighbourOffset];
        const peakShift =
          (after - before) / (before + squaredMagnitude + after);
        edges.push({
          x: x + 0.5 + (isVerticalEdge ? peakShift : 0),
          y: y + 0.5 + (isVerticalEdge ? 0 : peakShift),
          angle: Math.atan2(vertical[index], gradientX),
          strength: step / (step + halfStrengthStep),
        });
      }
    }
  }
  return edges;
}
