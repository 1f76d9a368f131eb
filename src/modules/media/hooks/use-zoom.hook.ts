import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../domain/quadrilateral';
import { MOTION_DURATION_MS } from '../../../shared/theme/tokens';
import { scaleZoom, translateZoom, type ZoomLayout } from '../utils/zoom.util';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 40;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomControls {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  toggleZoom: () => void;
}

/** Pinch, double-tap and pan on the UI thread. */
export function useZoom(
  layout: ZoomLayout,
  onSwipe: (indexOffset: number) => void,
): ZoomControls {
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });
  // A pinch back to scale 1 also moves the fingers, which must not count as a swipe.
  const isSwipe = useSharedValue(false);

  const toggleZoomAt = (focus: Point): void => {
    'worklet';
    const requestedScale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
    const { scale, x, y } = scaleZoom(
      zoom.get(),
      requestedScale,
      focus,
      layout,
    );
    zoom.set(withTiming({ scale, x, y }, { duration: MOTION_DURATION_MS }));
  };

  const pinch = usePinchGesture({
    testID: 'zoom-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const requestedScale = zoom.get().scale * scaleChange;
      const focus = { x: focalX, y: focalY };
      isSwipe.set(false);
      zoom.set(scaleZoom(zoom.get(), requestedScale, focus, layout));
    },
  });
  const pan = usePanGesture({
    testID: 'zoom-pan',
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isSwipe.set(zoom.get().scale === 1);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, layout));
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (isSwipe.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    },
  });
  const doubleTap = useTapGesture({
    testID: 'zoom-double-tap',
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      toggleZoomAt({ x, y });
    },
  });

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    style,
    toggleZoom: () =>
      toggleZoomAt({ x: layout.view.width / 2, y: layout.view.height / 2 }),
  };
}
