import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { getDraftText, saveDraft } from '../repositories/draft.repository';
import type { Participant } from '../utils/participant.util';

const SAVE_INTERVAL_MS = 500;

interface Draft {
  text: string;
  updateText: (getNextText: (currentText: string) => string) => void;
  /** Stores an unsaved change without waiting for the interval. */
  flushChanges: () => void;
}

/**
 * Holds the composer's text. Typing never awaits the disk: the text is stored at most once per
 * `SAVE_INTERVAL_MS`, and when the thread closes or the app leaves the foreground.
 * `participant.id` must not change while the component is mounted.
 */
export function useDraft(participant: Participant): Draft {
  const session = useSession();
  const { logger } = useServices();
  const [text, setText] = useState(() => getDraftText(session, participant.id));
  const latestTextRef = useRef(text);
  const saveTimerRef = useRef<ReturnType<typeof setTimeout>>(null);

  const flushChanges = useLatestCallback(() => {
    if (saveTimerRef.current === null) {
      return;
    }
    clearTimeout(saveTimerRef.current);
    saveTimerRef.current = null;
    saveDraft(session, participant, latestTextRef.current).catch(error =>
      logger.logError(`Cannot store the draft for ${participant.id}`, error),
    );
  });

  const updateText = useLatestCallback<Draft['updateText']>(getNextText => {
    latestTextRef.current = getNextText(latestTextRef.current);
    setText(latestTextRef.current);
    saveTimerRef.current ??= setTimeout(flushChanges, SAVE_INTERVAL_MS);
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushChanges);
    return () => {
      subscription.remove();
      flushChanges();
    };
  }, [flushChanges]);

  return { text, updateText, flushChanges };
}
