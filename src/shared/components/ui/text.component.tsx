import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { fontFamilies, MAX_FONT_SCALE, typography } from '../../theme/tokens';

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives every digit the same width, for times and counts. */
  isTabular?: boolean;
  /** Takes the free width of a `Row`, and wraps within it. */
  isFlexible?: boolean;
  /** Keeps its own width in a `Row`, but wraps rather than overflows. */
  isShrinkable?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'textPrimary',
  align,
  isTabular,
  isFlexible,
  isShrinkable,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        isShrinkable && styles.shrinkable,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
});
