import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from './use-app-navigation.hook';

/**
 * While `isGuarded`, going back calls `onExitRequest`, which may call `allowExit`.
 * Returns the function that closes the screen without the guard, for use after a save.
 */
export function useExitGuard(
  isGuarded: boolean,
  onExitRequest: (allowExit: () => void) => void,
): () => void {
  const navigation = useAppNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(isGuarded, ({ data }) => {
    const allowExit = (): void => navigation.dispatch(data.action);
    if (isClosingRef.current) {
      allowExit();
    } else {
      onExitRequest(allowExit);
    }
  });

  return function closeScreen() {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      navigation.goBack();
    }
  };
}
