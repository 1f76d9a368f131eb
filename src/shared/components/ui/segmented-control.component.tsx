import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorPair } from '../../theme/colors';
import { createStyleHook, useColors } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Pill } from './pill.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

const DEFAULT_SELECTED_COLORS: ColorPair = {
  foreground: 'textPrimary',
  background: 'surfaceRaised',
};
const UNSELECTED_COLORS: ColorPair = {
  foreground: 'textSecondary',
  background: 'transparent',
};
const TRACK_INSET = 3;

export interface Segment<TValue extends string> {
  value: TValue;
  label: string;
  /** An amber count of unsent work after the label. */
  unsentCount?: number;
  selectedColors?: ColorPair;
}

interface SegmentedControlProps<TValue extends string> {
  /** `tab` switches between views; `radio` changes a setting. */
  role: 'tab' | 'radio';
  label: string;
  segments: Segment<TValue>[];
  selectedValue: TValue;
  onSelect: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  role,
  label,
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<TValue>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
    >
      {segments.map(
        ({
          unsentCount = 0,
          selectedColors = DEFAULT_SELECTED_COLORS,
          ...segment
        }) => {
          const isSelected = segment.value === selectedValue;
          const { foreground, background } = isSelected
            ? selectedColors
            : UNSELECTED_COLORS;
          return (
            <Touchable
              key={segment.value}
              role={role}
              aria-label={
                unsentCount > 0
                  ? `${segment.label}, ${unsentCount}`
                  : segment.label
              }
              aria-selected={role === 'tab' ? isSelected : undefined}
              aria-checked={role === 'radio' ? isSelected : undefined}
              onPress={() => onSelect(segment.value)}
              style={[
                styles.segment,
                /[ -]/.test(segment.label) && styles.wrappable,
              ]}
            >
              <View
                style={[styles.thumb, { backgroundColor: colors[background] }]}
              >
                <Text
                  variant="caption"
                  weight="semibold"
                  color={foreground}
                  align="center"
                  maxFontSizeMultiplier={1.2}
                  isShrinkable
                >
                  {segment.label}
                </Text>
                {unsentCount > 0 && (
                  <Pill label={String(unsentCount)} tone="warning" />
                )}
              </View>
            </Touchable>
          );
        },
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: TRACK_INSET },
  // Only a label of several words gives up width, so a narrow screen never breaks a word.
  wrappable: { flexShrink: 1 },
  thumb: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - TRACK_INSET,
  },
}));
