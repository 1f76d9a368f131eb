import { useEffect, useRef, type RefObject } from 'react';
import {
  useWindowDimensions,
  type FlatList,
  type LayoutChangeEvent,
} from 'react-native';
import type { Stop } from '../../../domain/stop';
import type { LocalBooking } from '../utils/local-booking.util';

/** A current stop that starts lower than this fraction of the window has its address out of view. */
const MAX_TOP_FRACTION = 0.42;

/** Scrolls to each new current stop once, and to the top when the booking closes. */
export function useCurrentStopScroll({ status, nextMilestone }: LocalBooking): {
  listRef: RefObject<FlatList<Stop> | null>;
  handleCurrentStopLayout: (event: LayoutChangeEvent) => void;
} {
  const { height } = useWindowDimensions();
  const listRef = useRef<FlatList<Stop>>(null);
  const scrolledStopIdRef = useRef<string>(undefined);
  const stopId = nextMilestone?.stop.id;

  useEffect(() => {
    if (stopId === undefined) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [stopId]);

  function handleCurrentStopLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (scrolledStopIdRef.current === stopId) {
      return;
    }
    scrolledStopIdRef.current = stopId;
    const top = nativeEvent.layout.y;
    // Before the first milestone, the special instructions above the stop must stay in view.
    const shouldScroll =
      status === 'in_progress' && top > height * MAX_TOP_FRACTION;
    listRef.current?.scrollToOffset({
      offset: shouldScroll ? top : 0,
      animated: false,
    });
  }

  return { listRef, handleCurrentStopLayout };
}
