import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useServices } from '../../context/services.context';
import { Screen } from '../layout/screen.component';
import { Button } from '../ui/button.component';
import { EmptyState } from './empty-state.component';

interface ErrorBoundaryProps {
  /** Offers a way out of a screen that keeps failing. */
  onGoBack?: () => void;
}

/** Replaces children that fail to render. Sync runs outside React and carries on. */
export function ErrorBoundary({
  onGoBack,
  children,
}: PropsWithChildren<ErrorBoundaryProps>): ReactElement {
  const { logger, hideSplashScreen } = useServices();
  return (
    <ReactErrorBoundary
      onError={error => {
        logger.logError('Rendering failed', error);
        hideSplashScreen();
      }}
      fallbackRender={({ resetErrorBoundary }) =>
        renderFallback(resetErrorBoundary, onGoBack)
      }
    >
      {children}
    </ReactErrorBoundary>
  );
}

function renderFallback(
  onRetry: () => void,
  onGoBack?: () => void,
): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Your saved work is safe on this phone."
      >
        <Button label="Try again" onPress={onRetry} />
        {onGoBack && (
          <Button label="Go back" variant="text" onPress={onGoBack} />
        )}
      </EmptyState>
    </Screen>
  );
}
