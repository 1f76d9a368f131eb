/** Patches the JavaScript runtime. Each phone entry point imports this file first. */
import 'react-native-get-random-values';
import { Platform } from 'react-native';
import { fetchWithoutTimers } from './timer-free-fetch';

if (Platform.OS === 'android') {
  Object.assign(globalThis, { fetch: fetchWithoutTimers });
}
