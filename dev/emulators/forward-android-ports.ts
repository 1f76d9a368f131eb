/** Lets each connected Android device reach the emulators at `localhost`. `run-android` does the same for Metro. */
import {
  adb,
  getAdbPath,
  tryRunAdbReverse,
} from '@react-native-community/cli-platform-android';
import { getPorts } from './emulator-config';

const { auth, firestore } = getPorts();

for (const deviceId of adb.getDevices(getAdbPath())) {
  tryRunAdbReverse(auth, deviceId);
  tryRunAdbReverse(firestore, deviceId);
}
