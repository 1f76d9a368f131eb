import { BUTTON_VARIANTS, darkColors, lightColors, TONES } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'primary',
  'success',
  'warning',
  'danger',
];

const colorPairs = [
  ...['background', 'surface', 'surfaceMuted'].flatMap(background =>
    TEXT_COLORS.map(foreground => ({ foreground, background })),
  ),
  ...new Set([...Object.values(TONES), ...Object.values(BUTTON_VARIANTS)]),
  { foreground: 'textPrimary', background: 'surfaceRaised' },
  { foreground: 'onBrand', background: 'brandSurface' },
  { foreground: 'onBrandSecondary', background: 'brandSurface' },
  { foreground: 'accent', background: 'brandSurface' },
  { foreground: 'onBadge', background: 'badge' },
  { foreground: 'ink', background: 'paper' },
  { foreground: 'inkSecondary', background: 'paper' },
].filter(({ background }) => background !== 'transparent');

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(colorPairs)(
    'gives $foreground on $background a contrast of at least 4.5',
    ({ foreground, background }) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
