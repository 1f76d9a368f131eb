import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useScheme } from '../../theme/theme';

/** Keeps the status bar legible over the focused screen. Screens that are mounted but covered set nothing. */
export function ThemedStatusBar({
  isOverBrandSurface = false,
}: {
  isOverBrandSurface?: boolean;
}): ReactElement | null {
  const isOverDarkSurface = useScheme() === 'dark' || isOverBrandSurface;
  return useIsFocused() ? (
    <StatusBar
      barStyle={isOverDarkSurface ? 'light-content' : 'dark-content'}
    />
  ) : null;
}
