/** The entry point of debug builds: the native adapters, the fake Push and the emulators. */
import '../src/native/runtime-setup';
import { AppRegistry, DevSettings, NativeModules } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { registerBackgroundTracking } from '../src/modules/tracking/background-tracking';
import { registerBackgroundReplay } from '../src/native/background-replay';
import {
  createNativeFirebaseClients,
  createNativeServices,
} from '../src/native/native-services';
import {
  connectToEmulators,
  DEMO_FIREBASE_OPTIONS,
} from './emulators/emulator-clients';
import { DEMO_PRIVACY_POLICY_URL, getPorts } from './emulators/emulator-config';
import { createFakePush } from './fakes/fake-push';

const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const firebaseClients = createNativeFirebaseClients(DEMO_FIREBASE_OPTIONS);
connectToEmulators(firebaseClients, metroUrl.hostname, getPorts());

const services = createNativeServices({
  firebaseClients,
  createPush: createFakePush,
  privacyPolicyUrl: DEMO_PRIVACY_POLICY_URL,
});

DevSettings.addMenuItem('Fire a lapse notice', () =>
  services.push.fireLapseNotice(),
);

registerBackgroundTracking(services);
registerBackgroundReplay(services);
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
