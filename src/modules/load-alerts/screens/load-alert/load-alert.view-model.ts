import type { LocalRecord } from '../../../../core/sync/local-records';
import { CONTROLLER_PARTICIPANT_ID } from '../../../../domain/conversation';
import {
  loadAlertCollection,
  type LoadAlert,
} from '../../../../domain/load-alert';
import { useAppNavigation } from '../../../../shared/hooks/use-app-navigation.hook';
import { useRecord } from '../../../../shared/hooks/use-records.hook';
import {
  useLoadAlertActions,
  type LoadAlertActions,
} from '../../hooks/use-load-alert-actions.hook';
import { formatQuote } from '../../utils/load-alert-format.util';

interface LoadAlertViewModel extends LoadAlertActions {
  alert: LocalRecord<LoadAlert> | null;
  messageController: (alert: LoadAlert) => void;
}

export function useLoadAlertViewModel(loadAlertId: string): LoadAlertViewModel {
  const navigation = useAppNavigation();
  const alert = useRecord(loadAlertCollection, loadAlertId);
  return {
    ...useLoadAlertActions(loadAlertId, () => navigation.goBack()),
    alert,
    messageController: quotedAlert =>
      navigation.navigate('Thread', {
        participantId: CONTROLLER_PARTICIPANT_ID,
        draft: formatQuote(quotedAlert, new Date()),
      }),
  };
}
