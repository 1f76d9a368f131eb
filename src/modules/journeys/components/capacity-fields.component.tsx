import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionHint } from '../../../shared/components/feedback/action-hint.component';
import { ControlledTextField } from '../../../shared/components/form/text-field.component';
import { Column, Row } from '../../../shared/components/layout/stack.component';
import { Text } from '../../../shared/components/ui/text.component';
import { spacing } from '../../../shared/theme/tokens';
import type { JourneyFieldProps } from '../journey-form.interface';
import { PalletField } from './pallet-field.component';

export function CapacityFields({ control }: JourneyFieldProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Column isFlexible>
        <ControlledTextField
          control={control}
          name="capacityKg"
          label="Empty space"
          accessibilityHint="In kilograms"
          inputMode="decimal"
          selectTextOnFocus
          trailing={
            <View style={styles.unit}>
              <Text variant="caption" color="textSecondary">
                kg
              </Text>
            </View>
          }
        />
      </Column>
      <Column isFlexible>
        <PalletField control={control} />
      </Column>
    </Row>
  );
}

/** Zero capacity is valid, but it is also a first journey's default, and its fields may be out of view. */
export function ZeroCapacityHint({
  control,
}: JourneyFieldProps): ReactElement | null {
  const capacityTexts = useWatch({
    control,
    name: ['capacityKg', 'capacityPallets'],
  });
  return capacityTexts.every(text => Number(text) === 0) ? (
    <ActionHint message="Add your empty space to get loads." />
  ) : null;
}

const styles = StyleSheet.create({ unit: { paddingRight: spacing.md } });
