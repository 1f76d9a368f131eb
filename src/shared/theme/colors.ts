/** The same in both themes. */
const fixedColors = {
  accent: '#FFC53D',
  onAccent: '#0C2743',
  onBrand: '#FFFFFF',
  onBrandSecondary: '#B9CBDF',
  badge: '#D92D20',
  onBadge: '#FFFFFF',
  /** The signature pad is dark ink on white. */
  paper: '#FFFFFF',
  paperLine: '#C3CDD9',
  ink: '#0E1B2B',
  inkSecondary: '#526175',
  scrim: '#050A10A6',
  transparent: '#00000000',
};

export const lightColors = {
  ...fixedColors,
  background: '#F4F7FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEFF5',
  surfaceRaised: '#FFFFFF',
  border: '#DFE6EE',
  textPrimary: '#0E1B2B',
  textSecondary: '#526175',
  primary: '#0B63B6',
  /** Also the text colour on solid `success` and `danger`. */
  onPrimary: '#FFFFFF',
  primaryTint: '#E5F0FB',
  success: '#11734A',
  successTint: '#E1F5EA',
  warning: '#8A4B00',
  warningTint: '#FFF3D6',
  danger: '#C02626',
  dangerTint: '#FDEAEA',
  brandSurface: '#0C2743',
  brandSurfaceRaised: '#29415A',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#09121C',
  surface: '#131F2D',
  surfaceMuted: '#1C2B3C',
  surfaceRaised: '#31455C',
  border: '#26374B',
  textPrimary: '#EEF3F8',
  textSecondary: '#9FB0C3',
  primary: '#66B3FF',
  onPrimary: '#04203C',
  primaryTint: '#12304F',
  success: '#5BD69A',
  successTint: '#10332A',
  warning: '#FFCE66',
  warningTint: '#382B0F',
  danger: '#FF8F8F',
  dangerTint: '#3D1A1E',
  brandSurface: '#123354',
  brandSurfaceRaised: '#2E4B69',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** `warning` means unsent or "take note", `success` done, and `danger` "act now". */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  solid: { foreground: 'onPrimary', background: 'primary' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

export const BUTTON_VARIANTS = {
  primary: TONES.solid,
  secondary: TONES.neutral,
  tinted: TONES.primary,
  text: { foreground: 'primary', background: 'transparent' },
  danger: { foreground: 'onPrimary', background: 'danger' },
  accent: { foreground: 'onAccent', background: 'accent' },
  onBrand: { foreground: 'onBrand', background: 'brandSurfaceRaised' },
} satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
