import type { Channel } from './channels';

/** In luma levels below the surrounding paper. */
const MIN_MARK_DARKNESS = 10;

/**
 * Applies `select` to a five-pixel window along each row. The result is transposed,
 * so a second call filters the columns and restores the orientation.
 */
function filterRowsAndTranspose(
  { width, height, pixels }: Channel,
  select: (...values: number[]) => number,
): Channel {
  const filtered = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    let first = pixels[rowStart];
    let second = first;
    let third = first;
    let fourth = pixels[rowStart + 1];
    for (
      let index = rowStart + 2, target = y;
      index < rowEnd + 2;
      index++, target += height
    ) {
      const fifth = index < rowEnd ? pixels[index] : fourth;
      filtered[target] = select(first, second, third, fourth, fifth);
      first = second;
      second = third;
      third = fourth;
      fourth = fifth;
    }
  }
  return { width: height, height: width, pixels: filtered };
}

/** Erases dark marks under five pixels wide by morphological closing, which leaves the page's sides in place. */
export function suppressText(channel: Channel): Channel {
  return [Math.max, Math.max, Math.min, Math.min].reduce(
    filterRowsAndTranspose,
    channel,
  );
}

/**
 * Replaces `color` with that of the neighbouring paper wherever `suppressText` erased a mark.
 * Closing cannot do this, because ink is bluer than yellow paper and yellower than white paper.
 */
export function inpaintText(
  color: Channel,
  luma: Channel,
  lumaWithoutText: Channel,
): Channel {
  const { width } = color;
  const pixels = color.pixels.slice();
  for (let index = width; index < pixels.length; index++) {
    if (
      lumaWithoutText.pixels[index] - luma.pixels[index] >=
      MIN_MARK_DARKNESS
    ) {
      pixels[index] = Math.round(
        (pixels[index - 1] + pixels[index - width]) / 2,
      );
    }
  }
  return { ...color, pixels };
}
