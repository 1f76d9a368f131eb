import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { AppState } from 'react-native';

/** Calls `effect` each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useLatestCallback(effect);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        runEffect();
      }
    });
    return () => subscription.remove();
  }, [runEffect]);
}
