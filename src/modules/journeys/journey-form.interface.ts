import type { UseFormReturn } from 'react-hook-form';
import type {
  JourneyDetails,
  JourneyFormValues,
} from '../../domain/journey-form';

export type JourneyForm = UseFormReturn<
  JourneyFormValues,
  unknown,
  JourneyDetails
>;

export type PlaceFieldName = 'origin' | 'destination';

export interface JourneyFieldProps {
  control: JourneyForm['control'];
}
