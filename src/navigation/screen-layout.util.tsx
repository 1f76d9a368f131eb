import type { ReactElement } from 'react';
import { ErrorBoundary } from '../shared/components/feedback/error-boundary.component';

interface ScreenLayoutProps {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactElement;
}

/** Confines a rendering error to its own screen. */
export function renderScreenLayout({
  navigation,
  children,
}: ScreenLayoutProps): ReactElement {
  return (
    <ErrorBoundary
      onGoBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {children}
    </ErrorBoundary>
  );
}
