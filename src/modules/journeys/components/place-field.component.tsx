import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { splitPlaceText } from '../../../domain/place';
import { Field } from '../../../shared/components/form/field.component';
import type { IconName } from '../../../shared/components/ui/icon.component';
import { Text } from '../../../shared/components/ui/text.component';
import type {
  JourneyFieldProps,
  PlaceFieldName,
} from '../journey-form.interface';
import { PickerBox } from './picker-box.component';

interface PlaceFieldProps extends JourneyFieldProps {
  name: PlaceFieldName;
  label: string;
  icon: IconName;
  onSearch: (name: PlaceFieldName) => void;
  trailing?: ReactNode;
}

export function PlaceField({
  control,
  name,
  label,
  icon,
  onSearch,
  trailing,
}: PlaceFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { text } = field.value;
  const parts = splitPlaceText(text);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <PickerBox
        icon={icon}
        accessibilityLabel={`${label}, ${text || 'not chosen'}`}
        isInvalid={fieldState.invalid}
        onPress={() => onSearch(name)}
        trailing={trailing}
      >
        {parts.name}
        <Text color="textSecondary">
          {parts.area !== '' && `, ${parts.area}`}
          {text === '' && 'Town or postcode'}
        </Text>
      </PickerBox>
    </Field>
  );
}
