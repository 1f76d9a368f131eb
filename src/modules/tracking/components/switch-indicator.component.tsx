import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createStyleHook } from '../../../shared/theme/theme';
import { MOTION_DURATION_MS, radii } from '../../../shared/theme/tokens';

const TRACK_WIDTH = 52;
const TRACK_BORDER_WIDTH = 1;
const TRACK_PADDING = 3;
const THUMB_DIAMETER = 24;
const THUMB_OFFSET =
  TRACK_WIDTH - THUMB_DIAMETER - 2 * (TRACK_BORDER_WIDTH + TRACK_PADDING);

/** Decorative: the whole row around it is the switch, so that a gloved thumb can hit it. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? THUMB_OFFSET : 0, {
      duration: MOTION_DURATION_MS,
    });
    return { transform: [{ translateX }] };
  });
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View
        style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderWidth: TRACK_BORDER_WIDTH,
    borderColor: colors.textSecondary,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceMuted,
  },
  activeTrack: { borderColor: colors.success, backgroundColor: colors.success },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: colors.paper },
}));
