import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useRef, useState, type Ref } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { Journey } from '../../../../domain/journey';
import {
  journeyFormSchema,
  type JourneyDetails,
  type JourneyFormValues,
} from '../../../../domain/journey-form';
import type { Place } from '../../../../domain/place';
import { showToast } from '../../../../shared/components/feedback/toast.component';
import { useServices } from '../../../../shared/context/services.context';
import { useSession } from '../../../../shared/context/session.context';
import {
  useAction,
  type Action,
} from '../../../../shared/hooks/use-action.hook';
import type { PlaceSearchProps } from '../../components/place-search.component';
import { describePosition } from '../../gazetteer/describe-position';
import { useDeleteJourney } from '../../hooks/use-delete-journey.hook';
import { useJourneyExitGuard } from '../../hooks/use-journey-exit-guard.hook';
import type { JourneyForm, PlaceFieldName } from '../../journey-form.interface';
import { saveJourney } from '../../repositories/journey.repository';
import { getJourneyFormValues } from '../../utils/journey-details.util';

interface JourneyEditViewModel {
  control: JourneyForm['control'];
  scrollViewRef: Ref<KeyboardAwareScrollViewRef>;
  /** Null unless the place search is open. */
  search: PlaceSearchProps | null;
  isLocationUnavailable: boolean;
  save: Action;
  locateOrigin: Action;
  openSearch: (fieldName: PlaceFieldName) => void;
  deleteJourney: () => void;
}

export function useJourneyEditViewModel(
  journey: Journey,
  isNew: boolean,
): JourneyEditViewModel {
  const session = useSession();
  const { haptics, location } = useServices();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [searchFieldName, setSearchFieldName] = useState<PlaceFieldName | null>(
    null,
  );
  const [isLocationUnavailable, setIsLocationUnavailable] = useState(
    isNew && journey.originText === '',
  );
  const form = useForm({
    resolver: standardSchemaResolver(journeyFormSchema),
    defaultValues: getJourneyFormValues(journey),
    // Otherwise the resolver skips the place rules while another field is invalid.
    criteriaMode: 'all',
  });

  const { isSubmitted } = form.formState;
  const search = searchFieldName && {
    fieldName: searchFieldName,
    currentPlace: form.getValues(searchFieldName),
    onSelect: (place: Place) => {
      setPlace(searchFieldName, place);
      setSearchFieldName(null);
    },
    onDismiss: () => setSearchFieldName(null),
  };
  const save = useAction<[]>(form.handleSubmit(saveDetails, revealErrors));
  const closeScreen = useJourneyExitGuard({
    journey,
    isNew,
    form,
    showErrors: save.run,
    closeSearch: search?.onDismiss,
  });
  const deletion = useDeleteJourney(closeScreen);

  const locateOrigin = useAction(async () => {
    const originTextBefore = form.getValues('origin').text;
    const position = await location.getCurrentPosition();
    // A place that the driver chose while waiting takes precedence.
    if (form.getValues('origin').text !== originTextBefore) {
      return;
    }
    if (position === null) {
      setIsLocationUnavailable(true);
    } else {
      setPlace('origin', describePosition(position));
    }
  });

  function setPlace(fieldName: PlaceFieldName, place: Place): void {
    form.setValue(fieldName, place, { shouldDirty: true });
    if (fieldName === 'origin') {
      setIsLocationUnavailable(false);
    }
    if (isSubmitted) {
      void form.trigger(['origin', 'destination']);
    }
  }

  async function saveDetails(details: JourneyDetails): Promise<void> {
    await saveJourney(session, journey, details);
    showToast(
      session.queue.isOnline()
        ? 'Journey saved'
        : 'Journey saved. It will be sent when you have signal.',
    );
    closeScreen();
  }

  function revealErrors(errors: FieldErrors<JourneyFormValues>): void {
    haptics.playEffect('error');
    // react-hook-form focuses an invalid number input, which scrolls it into view.
    if (!errors.capacityKg && !errors.capacityPallets) {
      scrollViewRef.current?.scrollTo({ y: 0 });
    }
  }

  return {
    control: form.control,
    scrollViewRef,
    search,
    isLocationUnavailable,
    save,
    locateOrigin,
    openSearch: setSearchFieldName,
    deleteJourney: () => deletion.run(journey),
  };
}
