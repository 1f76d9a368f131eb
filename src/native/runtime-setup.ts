/** Patches the JavaScript runtime. Each phone entry point imports this file first. */
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { fetchWithoutTimers } from './timer-free-fetch';

if (Platform.OS === 'android') {
  // The first read of these classes loads their polyfill, which installs nothing once `fetch` is set.
  Object.assign(globalThis, {
    Headers,
    Request,
    Response,
    fetch: fetchWithoutTimers,
  });
}
