import { useQuery } from '@tanstack/react-query';
import type { LocalRecord } from '../../../../core/sync/local-records';
import { CONTROLLER_PARTICIPANT_ID } from '../../../../domain/conversation';
import {
  loadAlertCollection,
  type LoadAlert,
} from '../../../../domain/load-alert';
import { useSession } from '../../../../shared/context/session.context';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { useRecord } from '../../../../shared/hooks/use-records.hook';
import { useIsOnline } from '../../../../shared/hooks/use-sync.hook';
import {
  useLoadAlertActions,
  type LoadAlertActions,
} from '../../hooks/use-load-alert-actions.hook';
import { formatQuote } from '../../utils/load-alert-format.util';

export interface LoadAlertViewModel extends LoadAlertActions {
  alert: LocalRecord<LoadAlert> | null;
  /** The state of the read that is made if the alert is not on the phone, as when a notice opens it. */
  fetchStatus: 'pending' | 'error' | 'success';
  retryFetch: () => void;
  messageController: (alert: LoadAlert) => void;
}

export function useLoadAlertViewModel(loadAlertId: string): LoadAlertViewModel {
  const navigation = useAppNavigation();
  const { mirror } = useSession();
  const isOnline = useIsOnline();
  const alert = useRecord(loadAlertCollection, loadAlertId);
  const { status, refetch } = useQuery({
    // `isOnline` is in the key so that the read is repeated when the signal returns.
    queryKey: ['load-alert-fetch', loadAlertId, isOnline],
    queryFn: () =>
      mirror.fetchRecord(loadAlertCollection, loadAlertId).then(() => null),
    enabled: alert === null,
  });
  return {
    ...useLoadAlertActions(loadAlertId, () => navigation.goBack()),
    alert,
    fetchStatus: status,
    retryFetch: () => void refetch(),
    messageController: quotedAlert =>
      navigation.navigate('Thread', {
        participantId: CONTROLLER_PARTICIPANT_ID,
        draft: formatQuote(quotedAlert, new Date()),
      }),
  };
}
