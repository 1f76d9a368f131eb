import NetInfo, {
  type NetInfoStateType,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../core/interfaces/connectivity.interface';

export function createNativeConnectivity(): Connectivity {
  const handlers = new Set<() => void>();
  let isOnline = true;
  let networkType: NetInfoStateType | undefined;

  NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
    // Both flags are null while unknown.
    const isNowOnline = isConnected !== false && isInternetReachable !== false;
    // A change of network type breaks open connections; a change of signal strength does not.
    if (isNowOnline !== isOnline || type !== networkType) {
      isOnline = isNowOnline;
      networkType = type;
      handlers.forEach(handler => handler());
    }
  });

  // iOS reports no changes while the app is in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    onChange(handler) {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
  };
}
