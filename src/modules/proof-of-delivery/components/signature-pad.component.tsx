import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { Text } from '../../../shared/components/ui/text.component';
import { lightColors } from '../../../shared/theme/colors';
import { createStyleHook } from '../../../shared/theme/theme';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useStrokeGesture } from '../hooks/use-stroke-gesture.hook';
import { createPathData, type Segment } from '../utils/signature-path.util';
import {
  BASELINE_FRACTION,
  getViewBox,
  STROKE_WIDTH,
} from '../utils/signature.util';

const MIN_PAD_HEIGHT = 180;

/** The most that Android lets an app exclude from its back gesture. */
const GESTURE_EXCLUSION_HEIGHT = 200;

/** The touch area also covers the screen's margins, so a stroke can start at the very edge. */
const SCREEN_MARGIN = spacing.lg;

const STROKE_PROPS = {
  fill: 'none',
  stroke: lightColors.ink,
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} satisfies PathProps;

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SegmentPath = memo(function SegmentPathContent({
  segment,
}: {
  segment: Segment;
}): ReactElement {
  return <Path {...STROKE_PROPS} d={createPathData(segment)} />;
});

interface SignaturePadProps {
  segments: readonly Segment[];
  /** The text under the line. */
  hint: string;
  onSegmentEnd: (segment: Segment) => void;
}

/** Fills the free height of the screen. If it shrinks, the signature is scaled down to fit. */
export const SignaturePad = memo(function SignaturePadContent({
  segments,
  hint,
  onSegmentEnd,
}: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const [padSize, setPadSize] = useState({
    width: useWindowDimensions().width - 2 * SCREEN_MARGIN,
    height: MIN_PAD_HEIGHT,
  });
  const viewBox = getViewBox(segments, padSize);
  const { gesture, livePathData } = useStrokeGesture({
    viewBox,
    padOffsetX: SCREEN_MARGIN,
    renderedSegmentCount: segments.length,
    onSegmentEnd,
  });
  const liveProps = useAnimatedProps(() => ({ d: livePathData.get() }));
  const canvasProps = {
    ...padSize,
    viewBox: `${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`,
    style: styles.canvas,
  };

  return (
    <View style={styles.container}>
      {/* GestureExclusion.kt finds this view by its nativeID. */}
      <View nativeID="gesture-exclusion" style={styles.gestureExclusion} />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          collapsable={false}
          style={styles.touchArea}
        >
          <View
            style={styles.pad}
            onLayout={({ nativeEvent: { layout } }) => {
              // A covered screen can report an empty layout.
              if (layout.width > 0) {
                setPadSize({ width: layout.width, height: layout.height });
              }
            }}
          >
            <View style={[StyleSheet.absoluteFill, styles.background]} />
            <View style={styles.baseline}>
              <Text variant="caption" color="inkSecondary" align="center">
                {hint}
              </Text>
            </View>
            <Svg {...canvasProps}>
              {segments.map((segment, index) => (
                <SegmentPath key={index} segment={segment} />
              ))}
            </Svg>
            {/* A canvas of its own, so that a frame does not redraw the finished segments. */}
            <Svg {...canvasProps}>
              <AnimatedPath {...STROKE_PROPS} animatedProps={liveProps} />
            </Svg>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  container: {
    flexGrow: 1,
    minHeight: MIN_PAD_HEIGHT,
    marginHorizontal: -SCREEN_MARGIN,
  },
  touchArea: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  pad: { flexGrow: 1, pointerEvents: 'none' },
  background: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  baseline: {
    position: 'absolute',
    top: `${BASELINE_FRACTION * 100}%`,
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.paperLine,
  },
  canvas: { position: 'absolute' },
  gestureExclusion: {
    position: 'absolute',
    top: `${BASELINE_FRACTION * 100}%`,
    left: 0,
    right: 0,
    height: GESTURE_EXCLUSION_HEIGHT,
    marginTop: spacing.xxl - GESTURE_EXCLUSION_HEIGHT,
    pointerEvents: 'none',
  },
}));
