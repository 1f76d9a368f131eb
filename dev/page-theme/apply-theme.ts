import {
  darkColors,
  lightColors,
  type ColorName,
} from '../../src/shared/theme/colors';
import './page-theme.css';

/** Defines a CSS variable for each of the app's colours, such as `--textPrimary`. */
export function applyTheme(): void {
  for (const name of Object.keys(lightColors) as ColorName[]) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${lightColors[name]}, ${darkColors[name]})`,
    );
  }
}
