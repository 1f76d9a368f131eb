import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type { Services } from './src/core/interfaces/services.interface';
import { RootNavigator } from './src/navigation/root.navigator';
import { ErrorBoundary } from './src/shared/components/feedback/error-boundary.component';
import { ToastHost } from './src/shared/components/feedback/toast.component';
import { ServicesContext } from './src/shared/context/services.context';
import { ThemeProvider } from './src/shared/theme/theme';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
