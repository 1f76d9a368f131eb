import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { BookingScreen } from '../modules/bookings/screens/booking/booking.screen';
import { JourneyEditScreen } from '../modules/journeys/screens/journey-edit/journey-edit.screen';
import { LoadAlertScreen } from '../modules/load-alerts/screens/load-alert/load-alert.screen';
import { CameraScreen } from '../modules/media/screens/camera/camera.screen';
import { MediaViewerScreen } from '../modules/media/screens/media-viewer/media-viewer.screen';
import { NewConversationScreen } from '../modules/messenger/screens/new-conversation/new-conversation.screen';
import { ThreadScreen } from '../modules/messenger/screens/thread/thread.screen';
import { OfflineManagerScreen } from '../modules/offline-manager/screens/offline-manager/offline-manager.screen';
import { RefusalScreen } from '../modules/proof-of-delivery/screens/refusal/refusal.screen';
import { SignatureScreen } from '../modules/proof-of-delivery/screens/signature/signature.screen';
import { ScanScreen } from '../modules/scanner/screens/scan/scan.screen';
import { AboutScreen } from '../modules/settings/screens/about/about.screen';
import { DataDeletionScreen } from '../modules/settings/screens/data-deletion/data-deletion.screen';
import { SettingsScreen } from '../modules/settings/screens/settings/settings.screen';
import type { RootStackParamList } from '../shared/routes';
import { MOTION_DURATION_MS } from '../shared/theme/tokens';
import { MainTabsNavigator } from './main-tabs.navigator';
import { renderScreenLayout } from './screen-layout.util';
import { SessionEffects } from './session-effects.component';
import { ThemedNavigationContainer } from './themed-navigation-container.component';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * A stroke or a drag can start at the screen edge, so the back gesture is off.
 * These screens are pushed rather than presented: an iOS modal would cover the app's toasts and dialogs.
 */
const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  animation: 'fade_from_bottom',
  animationDuration: MOTION_DURATION_MS,
  gestureEnabled: false,
};

export function MainNavigator(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <ThemedNavigationContainer onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Tabs" component={MainTabsNavigator} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="Refusal" component={RefusalScreen} />
        <Stack.Screen name="JourneyEdit" component={JourneyEditScreen} />
        <Stack.Screen name="LoadAlert" component={LoadAlertScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen
          name="NewConversation"
          component={NewConversationScreen}
        />
        <Stack.Screen name="OfflineManager" component={OfflineManagerScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
        <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
          <Stack.Screen name="Signature" component={SignatureScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {isReady && <SessionEffects />}
    </ThemedNavigationContainer>
  );
}
