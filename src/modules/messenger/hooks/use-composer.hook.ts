import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { SECOND_MS } from '../../../domain/duration';
import { useSession } from '../../../shared/context/session.context';
import { useAction } from '../../../shared/hooks/use-action.hook';
import { sendMessage } from '../repositories/message.repository';
import type { Participant } from '../utils/participant.util';
import { useDraft } from './use-draft.hook';

const DOUBLE_TAP_INTERVAL_MS = SECOND_MS;

export interface ComposerControls {
  text: string;
  changeText: (text: string) => void;
  /** Adds `addition` on a new line, unless the text already ends with it. */
  appendText: (addition: string) => void;
  sendText: () => void;
  sendQuickReply: (reply: string) => void;
}

export function useComposer(recipient: Participant): ComposerControls {
  const session = useSession();
  const { text, updateText, flushChanges } = useDraft(recipient);
  const lastQuickReplyRef = useRef({ reply: '', timeMs: 0 });

  const sendText = useAction(async () => {
    // Cleared first, so that text typed during the disk write starts the next message.
    updateText(() => '');
    try {
      await sendMessage(session, recipient, text);
    } catch (error) {
      updateText(laterText => joinLines(text, laterText));
      throw error;
    }
    flushChanges();
  });

  const sendQuickReply = useAction(async (reply: string) => {
    const last = lastQuickReplyRef.current;
    const elapsedMs = Math.abs(Date.now() - last.timeMs);
    if (reply !== last.reply || elapsedMs > DOUBLE_TAP_INTERVAL_MS) {
      await sendMessage(session, recipient, reply);
      lastQuickReplyRef.current = { reply, timeMs: Date.now() };
    }
  });

  const appendText = useLatestCallback((addition: string) =>
    updateText(currentText =>
      currentText.endsWith(addition)
        ? currentText
        : joinLines(currentText, addition),
    ),
  );

  return {
    text,
    changeText: nextText => updateText(() => nextText),
    appendText,
    sendText: sendText.run,
    sendQuickReply: sendQuickReply.run,
  };
}

function joinLines(...lines: string[]): string {
  return lines.filter(line => line.trim() !== '').join('\n');
}
