import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { getMessageCollection } from '../../../domain/message';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useForegroundEffect } from '../../../shared/hooks/use-foreground-effect.hook';
import { useRecordSelection } from '../../../shared/hooks/use-records.hook';
import { markThreadRead } from '../repositories/read-receipt.repository';
import { getLatestReceivedAt } from '../utils/message-order.util';

/** Marks the incoming messages on the phone as read while the screen is focused and the app is active. */
export function useReadReceipt(conversationId: string): void {
  const session = useSession();
  const { logger } = useServices();
  const isFocused = useIsFocused();
  const readUntil = useRecordSelection(
    getMessageCollection(conversationId),
    messages =>
      getLatestReceivedAt(
        messages.filter(message => message.senderId !== session.driverId),
      ),
  );

  const markReadIfVisible = useCallback(() => {
    if (readUntil && isFocused && AppState.currentState === 'active') {
      markThreadRead(session, conversationId, readUntil).catch(error =>
        logger.logError(`Cannot mark ${conversationId} as read`, error),
      );
    }
  }, [session, logger, conversationId, readUntil, isFocused]);

  useEffect(markReadIfVisible, [markReadIfVisible]);
  useForegroundEffect(markReadIfVisible);
}
