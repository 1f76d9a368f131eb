import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../../shared/components/layout/stack.component';
import { Text } from '../../../shared/components/ui/text.component';
import { Touchable } from '../../../shared/components/ui/touchable.component';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { useVisibilityLine } from '../hooks/use-visibility-line.hook';
import type { TrackerState } from '../tracker';
import { SwitchIndicator } from './switch-indicator.component';

interface TrackingRowProps {
  state: TrackerState;
  isBusy: boolean;
  onToggle: () => void;
}

export function TrackingRow({
  state,
  isBusy,
  onToggle,
}: TrackingRowProps): ReactElement {
  const { text, isWarning } = useVisibilityLine(state);
  return (
    <Touchable
      role="switch"
      aria-label="Tracking"
      accessibilityHint={text}
      aria-checked={state.isOn}
      aria-busy={isBusy}
      onPress={onToggle}
      style={styles.row}
    >
      <Column isFlexible>
        <Text variant="heading">Tracking</Text>
        <Text variant="caption" color={isWarning ? 'warning' : 'textSecondary'}>
          {text}
        </Text>
      </Column>
      <SwitchIndicator isOn={state.isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
