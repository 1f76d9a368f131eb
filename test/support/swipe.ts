import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  SWIPE_THRESHOLD,
  type SwipeDirection,
} from '../../src/shared/components/ui/swipeable-card.component';

/** Waits for a `SwipeableCard`, drags it `distance` points and releases it. */
export async function swipeCard(
  testID: string,
  direction: SwipeDirection,
  distance = 1.5 * SWIPE_THRESHOLD,
) {
  await screen.findByTestId(testID);
  const translationX = direction === 'right' ? distance : -distance;
  const panGesture = createGestureController(testID);
  await act(() => {
    panGesture.begin();
    panGesture.activate();
    panGesture.update({ translationX });
    panGesture.end({ translationX });
    // The gesture's worklet schedules `onSwipe` as a microtask.
    return Promise.resolve();
  });
}
