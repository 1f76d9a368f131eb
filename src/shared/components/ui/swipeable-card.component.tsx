import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  Pressable,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../context/services.context';
import { createStyleHook } from '../../theme/theme';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/tokens';
import { Card } from './card.component';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';

/** The horizontal distance, in points, beyond which a release triggers the swipe. */
export const SWIPE_THRESHOLD = 96;
/** A drag is a swipe if it covers this distance horizontally first, and a scroll otherwise. */
const ACTIVATION_DISTANCE = 14;

export type SwipeDirection = 'left' | 'right';

export interface Swipe {
  label: string;
  icon: IconName;
  tone: 'success' | 'danger';
  onSwipe: () => void;
}

interface SwipeableCardProps {
  /** Identifies both the card and its pan gesture. */
  testID: string;
  accessibilityLabel: string;
  onPress: () => void;
  rightSwipe?: Swipe;
  leftSwipe?: Swipe;
}

/** A pressable `Card` around `children`. Each swipe is also an accessibility action. */
export function SwipeableCard({
  testID,
  accessibilityLabel,
  onPress,
  rightSwipe,
  leftSwipe,
  children,
}: PropsWithChildren<SwipeableCardProps>): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const offsetX = useSharedValue(0);
  const minOffsetX = leftSwipe ? -Infinity : 0;
  const maxOffsetX = rightSwipe ? Infinity : 0;
  const swipes = [rightSwipe, leftSwipe].filter(swipe => swipe !== undefined);

  const triggerSwipe = useLatestCallback((direction: SwipeDirection) => {
    haptics.playEffect('impact');
    (direction === 'right' ? rightSwipe : leftSwipe)?.onSwipe();
  });

  const panGesture = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.set(Math.min(maxOffsetX, Math.max(minOffsetX, translationX)));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && Math.abs(offsetX.get()) >= SWIPE_THRESHOLD) {
        scheduleOnRN(triggerSwipe, offsetX.get() > 0 ? 'right' : 'left');
      }
      offsetX.set(withSpring(0, { duration: MOTION_DURATION_MS }));
    },
  });
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <View>
      {rightSwipe && (
        <SwipePanel swipe={rightSwipe} direction="right" offsetX={offsetX} />
      )}
      {leftSwipe && (
        <SwipePanel swipe={leftSwipe} direction="left" offsetX={offsetX} />
      )}
      <GestureDetector gesture={panGesture}>
        <Animated.View style={offsetStyle}>
          <Pressable
            testID={testID}
            role="button"
            accessibilityLabel={accessibilityLabel}
            accessibilityActions={swipes.map(({ label }) => ({
              name: label,
              label,
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              swipes
                .find(({ label }) => label === nativeEvent.actionName)
                ?.onSwipe()
            }
            onPress={() => onPress()}
            style={({ pressed }) => pressed && styles.pressed}
          >
            <Card>{children}</Card>
          </Pressable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

interface SwipePanelProps {
  swipe: Swipe;
  direction: SwipeDirection;
  offsetX: SharedValue<number>;
}

/** Lies under the card, and is visible while the card is dragged in `direction`. */
function SwipePanel({
  swipe,
  direction,
  offsetX,
}: SwipePanelProps): ReactElement {
  const styles = useStyles();
  const sign = direction === 'right' ? 1 : -1;
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (sign * offsetX.get()) / SWIPE_THRESHOLD)),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.panel,
        styles[direction],
        styles[swipe.tone],
        visibilityStyle,
      ]}
    >
      <View style={styles.panelLabel}>
        <Icon name={swipe.icon} size={24} color="onPrimary" />
        <Text weight="semibold" color="onPrimary">
          {swipe.label}
        </Text>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  pressed: { opacity: 0.7 },
  panel: { justifyContent: 'center', borderRadius: radii.card },
  right: { alignItems: 'flex-start' },
  left: { alignItems: 'flex-end' },
  success: { backgroundColor: colors.success },
  danger: { backgroundColor: colors.danger },
  panelLabel: {
    minWidth: SWIPE_THRESHOLD,
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
