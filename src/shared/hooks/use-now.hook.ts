import { useEffect, useReducer } from 'react';
import { MINUTE_MS } from '../../domain/duration';
import { useForegroundEffect } from './use-foreground-effect.hook';

/** Returns the current time, and renders again on each minute and on return to the foreground. */
export function useNow(): Date {
  const [tickCount, addTick] = useReducer((count: number) => count + 1, 0);
  useForegroundEffect(addTick);
  useEffect(() => {
    const timer = setTimeout(addTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [tickCount]);
  return new Date();
}
