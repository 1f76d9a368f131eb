/** The entry point of release builds. Debug builds start from dev/index.js. */
import './src/native/runtime-setup';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { getReleaseConfig } from './src/config/build-config';
import { registerBackgroundTracking } from './src/modules/tracking/background-tracking';
import { registerBackgroundReplay } from './src/native/background-replay';
import {
  createNativeFirebaseClients,
  createNativeServices,
} from './src/native/native-services';
import { createNativePush } from './src/native/push.adapter';

const { firebase, privacyPolicyUrl } = getReleaseConfig();

const services = createNativeServices({
  firebaseClients: createNativeFirebaseClients(firebase),
  createPush: createNativePush,
  privacyPolicyUrl,
});

registerBackgroundTracking(services);
registerBackgroundReplay(services);
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
