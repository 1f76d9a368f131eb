import {
  useConfirm,
  type ConfirmOptions,
} from '../components/feedback/confirm-dialog.component';
import { useExitGuard } from './use-exit-guard.hook';

export const DISCARD_DIALOG_OPTIONS = {
  icon: 'trash-outline',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
  isDestructive: true,
} as const;

/**
 * Asks before the back button or a back gesture discards unsaved input.
 * Returns the function that closes the screen without asking, for use after a save.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  question: Pick<ConfirmOptions, 'title' | 'message'>,
): () => void {
  const confirm = useConfirm();
  return useExitGuard(hasUnsavedInput, allowExit => {
    void confirm({ ...question, ...DISCARD_DIALOG_OPTIONS }).then(
      isConfirmed => isConfirmed && allowExit(),
    );
  });
}
