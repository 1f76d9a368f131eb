import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import {
  useConfirm,
  type ConfirmOptions,
} from '../components/feedback/confirm-dialog.component';
import { useAppNavigation } from './use-app-navigation.hook';

/**
 * Asks before the back button or a back gesture discards unsaved input.
 * Returns the function that closes the screen without asking, for use after a save.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  question: Pick<ConfirmOptions, 'title' | 'message'>,
): () => void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isClosingRef = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    return (
      isClosingRef.current ||
      confirm({
        ...question,
        icon: 'trash-outline',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep',
        isDestructive: true,
      })
    );
  }

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirmDiscard().then(
      isConfirmed => isConfirmed && navigation.dispatch(data.action),
    );
  });

  return function closeScreen() {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      navigation.goBack();
    }
  };
}
