import * as v from 'valibot';
import type { Journey } from '../../../domain/journey';
import { incompleteJourneyFormSchema } from '../../../domain/journey-form';
import { useConfirm } from '../../../shared/components/feedback/confirm-dialog.component';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { DISCARD_DIALOG_OPTIONS } from '../../../shared/hooks/use-discard-guard.hook';
import { useExitGuard } from '../../../shared/hooks/use-exit-guard.hook';
import type { JourneyForm } from '../journey-form.interface';
import { deleteJourney, saveJourney } from '../repositories/journey.repository';
import { isJourneyComplete } from '../utils/journey-details.util';

interface ExitGuardOptions {
  journey: Journey;
  isNew: boolean;
  form: JourneyForm;
  showErrors: () => void;
  /** Given while the place search is open, which going back then closes instead of the screen. */
  closeSearch?: () => void;
}

/**
 * Asks before going back discards edits, or leaves a new journey incomplete.
 * Returns the function that closes the screen without asking.
 */
export function useJourneyExitGuard({
  journey,
  isNew,
  form,
  showErrors,
  closeSearch,
}: ExitGuardOptions): () => void {
  const session = useSession();
  const confirm = useConfirm();
  const { isDirty } = form.formState;
  const needsKeepDecision = isNew && !isJourneyComplete(journey);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      ...DISCARD_DIALOG_OPTIONS,
      title: 'Discard your changes?',
      message: 'The journey will stay as it was.',
    });
  }

  /** Resolves false, and shows the errors, if the driver keeps edits that cannot be saved. */
  async function keepOrDeleteJourney(): Promise<boolean> {
    const shouldDelete = await confirm({
      icon: 'trash-outline',
      title: 'Keep this journey?',
      message:
        'You haven’t finished it. Keep it to come back to later, or delete it.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (shouldDelete) {
      await deleteJourney(session, journey);
    } else if (isDirty) {
      const result = v.safeParse(incompleteJourneyFormSchema, form.getValues());
      if (!result.success) {
        showErrors();
        return false;
      }
      await saveJourney(session, journey, result.output);
    }
    return true;
  }

  const requestExit = useAction(async (allowExit: () => void) => {
    if (await (needsKeepDecision ? keepOrDeleteJourney() : confirmDiscard())) {
      allowExit();
    }
  });

  return useExitGuard(
    closeSearch !== undefined || isDirty || needsKeepDecision,
    allowExit => (closeSearch ? closeSearch() : requestExit.run(allowExit)),
  );
}
