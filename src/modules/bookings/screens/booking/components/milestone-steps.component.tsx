import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../../../shared/components/layout/stack.component';
import { Text } from '../../../../../shared/components/ui/text.component';
import type { ColorName } from '../../../../../shared/theme/colors';
import { useColors } from '../../../../../shared/theme/theme';
import { radii, spacing } from '../../../../../shared/theme/tokens';
import type { LocalBooking } from '../../../utils/local-booking.util';
import {
  getMilestoneSteps,
  type MilestoneStep,
} from '../../../utils/stop-groups.util';

const STEP_COLORS: Record<
  MilestoneStep['state'],
  { bar: ColorName; text: ColorName }
> = {
  recorded: { bar: 'success', text: 'success' },
  next: { bar: 'primary', text: 'textPrimary' },
  later: { bar: 'border', text: 'textSecondary' },
};

export function MilestoneSteps({
  booking,
}: {
  booking: LocalBooking;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${booking.milestones.length} of ${booking.stops.length * 2} milestones recorded`}
      style={styles.steps}
    >
      {getMilestoneSteps(booking).map(({ label, state }, index) => (
        <Column key={index} gap="xs" isFlexible>
          <View
            style={[
              styles.bar,
              { backgroundColor: colors[STEP_COLORS[state].bar] },
            ]}
          />
          <Text
            variant="small"
            weight={state === 'next' ? 'bold' : 'medium'}
            color={STEP_COLORS[state].text}
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  bar: { height: 4, borderRadius: radii.round },
});
