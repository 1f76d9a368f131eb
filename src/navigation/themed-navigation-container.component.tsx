import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColors, useScheme } from '../shared/theme/theme';

export function ThemedNavigationContainer({
  onReady,
  children,
}: PropsWithChildren<{ onReady?: () => void }>): ReactElement {
  const colors = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.badge,
    },
  };
  return (
    <NavigationContainer theme={theme} onReady={onReady}>
      {children}
    </NavigationContainer>
  );
}
