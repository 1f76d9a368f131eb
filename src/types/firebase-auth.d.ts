import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// @firebase/auth lists the "types" condition before "react-native", which hides this export.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
