import type { Point } from '../../../domain/quadrilateral';
import type { Channel } from './channels';

/** From this stage on, coordinates are in pixels from the image's centre. */
export interface EdgePoint extends Point {
  /** The direction in which the channel rises, in radians. */
  angle: number;
  /** From 0 to 1. It saturates, so that a faint page can compete with dark clutter. */
  strength: number;
}

interface Gradients {
  horizontal: Int16Array;
  vertical: Int16Array;
  squaredMagnitudes: Int32Array;
}

/** The Sobel response to a step of one level. */
const SOBEL_GAIN = 4;
/** Smaller steps, in levels, are sensor or compression noise. */
const MIN_STEP = 3;

/** The outermost rows and columns of the result are not valid. */
function computeSobelGradients({ width, pixels }: Channel): Gradients {
  const horizontal = new Int16Array(pixels.length);
  const vertical = new Int16Array(pixels.length);
  const squaredMagnitudes = new Int32Array(pixels.length);
  const endIndex = pixels.length - width - 1;
  // The 3 × 3 window slides right, so only its right column is read at each pixel.
  let leftSum = 0;
  let centerSum = 0;
  let leftDifference = 0;
  let centerDifference = 0;
  for (let index = width; index < endIndex; index++) {
    const rightIndex = index + 1;
    const above = pixels[rightIndex - width];
    const below = pixels[rightIndex + width];
    const rightSum = above + 2 * pixels[rightIndex] + below;
    const rightDifference = below - above;
    const gradientX = rightSum - leftSum;
    const gradientY = leftDifference + 2 * centerDifference + rightDifference;
    horizontal[index] = gradientX;
    vertical[index] = gradientY;
    squaredMagnitudes[index] = gradientX * gradientX + gradientY * gradientY;
    leftSum = centerSum;
    centerSum = rightSum;
    leftDifference = centerDifference;
    centerDifference = rightDifference;
  }
  return { horizontal, vertical, squaredMagnitudes };
}

/** Returns the gradient's local maxima at sub-pixel positions. A step of `halfStrengthStep` levels has strength 0.5. */
export function findEdges(
  channel: Channel,
  halfStrengthStep: number,
): EdgePoint[] {
  const { width, height } = channel;
  const { horizontal, vertical, squaredMagnitudes } =
    computeSobelGradients(channel);
  const minSquaredMagnitude = (MIN_STEP * SOBEL_GAIN) ** 2;
  const edges: EdgePoint[] = [];
  for (let y = 2; y < height - 2; y++) {
    const rowStart = y * width;
    const endIndex = rowStart + width - 2;
    for (let index = rowStart + 2; index < endIndex; index++) {
      const current = squaredMagnitudes[index];
      if (current < minSquaredMagnitude) {
        continue;
      }
      const gradientX = horizontal[index];
      const isVerticalEdge = 2 * gradientX * gradientX > current;
      const neighborOffset = isVerticalEdge ? 1 : width;
      const previous = squaredMagnitudes[index - neighborOffset];
      const next = squaredMagnitudes[index + neighborOffset];
      if (current > previous && current >= next) {
        const step = Math.sqrt(current) / SOBEL_GAIN;
        const shift = (next - previous) / (previous + current + next);
        edges.push({
          x: index - rowStart - (width - 1) / 2 + (isVerticalEdge ? shift : 0),
          y: y - (height - 1) / 2 + (isVerticalEdge ? 0 : shift),
          angle: Math.atan2(vertical[index], gradientX),
          strength: step / (step + halfStrengthStep),
        });
      }
    }
  }
  return edges;
}
