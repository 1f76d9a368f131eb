import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './icon.component';
import { Text } from './text.component';

interface PillProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Pill({
  label,
  tone,
  icon,
  accessibilityLabel,
}: PillProps): ReactElement {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <Text
        variant="small"
        weight="semibold"
        color={foreground}
        aria-label={accessibilityLabel}
        isShrinkable
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
