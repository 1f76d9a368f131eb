import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../../domain/quadrilateral';
import {
  createPathData,
  extendSegment,
  type Segment,
} from '../utils/signature-path.util';
import { STROKE_WIDTH, type ViewBox } from '../utils/signature.util';

interface StrokeGestureOptions {
  viewBox: ViewBox;
  /** The distance from the left edge of the gesture's view to that of the pad. */
  padOffsetX: number;
  /** How many of the finished segments React has rendered. */
  renderedSegmentCount: number;
  onSegmentEnd: (segment: Segment) => void;
}

/** Tracks strokes on the UI thread. `livePathData` covers whatever React has yet to render. */
export function useStrokeGesture({
  viewBox,
  padOffsetX,
  renderedSegmentCount,
  onSegmentEnd,
}: StrokeGestureOptions): {
  gesture: PanGesture;
  livePathData: DerivedValue<string>;
} {
  const activeSegment = useSharedValue<Segment>([]);
  const finishedPaths = useSharedValue<string[]>([]);

  const isEmpty = renderedSegmentCount === 0;
  useEffect(() => {
    if (isEmpty) {
      finishedPaths.set([]);
    }
  }, [isEmpty, finishedPaths]);

  function finishSegment(segment: Segment): void {
    'worklet';
    finishedPaths.set([...finishedPaths.get(), createPathData(segment)]);
    scheduleOnRN(onSegmentEnd, segment);
  }

  function addPoint({ x, y }: Point): void {
    'worklet';
    const { scale, width, height } = viewBox;
    const { active, finished } = extendSegment(activeSegment.get(), {
      x:
        viewBox.x +
        clamp((x - padOffsetX) / scale, STROKE_WIDTH, width - STROKE_WIDTH),
      y: viewBox.y + clamp(y / scale, STROKE_WIDTH, height - STROKE_WIDTH),
    });
    if (finished) {
      finishSegment(finished);
    }
    activeSegment.set(active);
  }

  function endStroke(): void {
    'worklet';
    if (activeSegment.get().length > 0) {
      finishSegment(activeSegment.get());
      activeSegment.set([]);
    }
  }

  const gesture = usePanGesture({
    testID: 'signature-stroke',
    // Activating at once keeps the touch from the enclosing scroll view.
    minDistance: 0,
    maxPointers: 1,
    onBegin: addPoint,
    onUpdate: addPoint,
    onFinalize: endStroke,
  });

  // The last rendered segment stays in the live path, because its native view may mount a frame later.
  const firstLiveIndex = Math.max(0, renderedSegmentCount - 1);
  const livePathData = useDerivedValue(
    () =>
      finishedPaths.get().slice(firstLiveIndex).join('') +
      createPathData(activeSegment.get()),
  );
  return { gesture, livePathData };
}
