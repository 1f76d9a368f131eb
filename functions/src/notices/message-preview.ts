const MAX_PREVIEW_GRAPHEME_COUNT = 140;

/** Returns the start of `body` on one line, never cut inside an emoji or an accented letter. */
export function getMessagePreview(body: string): string {
  const line = body.replace(/\s+/g, ' ');
  const graphemes = [...new Intl.Segmenter().segment(line)];
  const firstOmitted = graphemes.at(MAX_PREVIEW_GRAPHEME_COUNT);
  return firstOmitted ? `${line.slice(0, firstOmitted.index)}…` : line;
}
