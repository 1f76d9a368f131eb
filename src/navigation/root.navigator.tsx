import { useEffect, type ReactElement } from 'react';
import { useTrackingLifecycle } from '../modules/tracking/hooks/use-tracking-lifecycle.hook';
import { EmptyState } from '../shared/components/feedback/empty-state.component';
import { Screen } from '../shared/components/layout/screen.component';
import { Button } from '../shared/components/ui/button.component';
import { useServices } from '../shared/context/services.context';
import { useSessionState } from '../shared/context/session.context';
import { AuthNavigator } from './auth.navigator';
import { MainNavigator } from './main.navigator';
import { SessionProvider } from './session-provider.component';

export function RootNavigator(): ReactElement {
  const { sessions, hideSplashScreen } = useServices();
  const state = useSessionState();
  const isRestoring = state.status === 'restoring';
  useTrackingLifecycle();

  useEffect(() => {
    if (isRestoring) {
      void sessions.restoreSession();
    } else {
      hideSplashScreen();
    }
  }, [isRestoring, sessions, hideSplashScreen]);

  switch (state.status) {
    case 'restoring':
      return <Screen />;
    case 'storage-unreadable':
      return (
        <Screen>
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title="Couldn’t open your saved work"
            message="Nothing has been removed. Free some storage or restart your phone, then try again."
          >
            <Button
              label="Try again"
              onPress={() => void sessions.restoreSession()}
            />
          </EmptyState>
        </Screen>
      );
    case 'signed-out':
      return <AuthNavigator />;
    case 'signed-in':
      return (
        <SessionProvider key={state.session.driverId} session={state.session}>
          <MainNavigator />
        </SessionProvider>
      );
  }
}
