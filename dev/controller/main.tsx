import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import type { ReactElement } from 'react';
import { getPorts } from '../emulators/emulator-config';
import { applyTheme } from '../page-theme/apply-theme';
import { CONTROLLER_LOGIN } from '../test-logins';
import { ConsolePage } from './components/console-page.component';
import { ControllerClient } from './controller-client';
import { ControllerContext } from './hooks/use-controller.hook';
import './console.css';

function ConsoleFailure({ error }: Pick<FallbackProps, 'error'>): ReactElement {
  return (
    <p role="alert">
      {String(error)} Check that “npm run dev” is running, then reload.
    </p>
  );
}

// The query parameters `email` and `password` select another emulator account.
const login = {
  ...CONTROLLER_LOGIN,
  ...Object.fromEntries(new URLSearchParams(window.location.search)),
};
const root = createRoot(document.getElementById('root')!);

applyTheme();
ControllerClient.signIn(
  getPorts(Number(window.location.port)),
  login,
  login.name,
).then(
  controller =>
    root.render(
      <ErrorBoundary FallbackComponent={ConsoleFailure}>
        <QueryClientProvider client={new QueryClient()}>
          <ControllerContext value={controller}>
            <ConsolePage />
          </ControllerContext>
        </QueryClientProvider>
      </ErrorBoundary>,
    ),
  (error: unknown) => root.render(<ConsoleFailure error={error} />),
);
