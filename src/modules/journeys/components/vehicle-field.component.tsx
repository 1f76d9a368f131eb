import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { VEHICLE_LABELS, VEHICLE_TYPES } from '../../../domain/vehicle';
import { Field } from '../../../shared/components/form/field.component';
import { Row } from '../../../shared/components/layout/stack.component';
import { Chip } from '../../../shared/components/ui/chip.component';
import type { JourneyFieldProps } from '../journey-form.interface';

export function VehicleField({ control }: JourneyFieldProps): ReactElement {
  const { field } = useController({ control, name: 'vehicleType' });
  return (
    <Field label="Vehicle">
      <View role="radiogroup" aria-label="Vehicle">
        <Row gap="sm" isWrapping>
          {VEHICLE_TYPES.map(vehicleType => (
            <Chip
              key={vehicleType}
              label={VEHICLE_LABELS[vehicleType]}
              isSelected={vehicleType === field.value}
              onPress={() => field.onChange(vehicleType)}
            />
          ))}
        </Row>
      </View>
    </Field>
  );
}
