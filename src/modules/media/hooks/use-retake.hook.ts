import { useSession } from '../../../shared/context/session.context';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { MEDIA_KINDS, type LocalMediaItem } from '../utils/media-item.util';

/** Returns the action that drops an item whose file is missing and opens the camera for the same stop. */
export function useRetake(
  navigationMethod: 'push' | 'replace',
): Action<[item: LocalMediaItem]> {
  const { queue } = useSession();
  const navigation = useAppNavigation();
  return useAction(
    async ({ bookingId, stopId, kind, queueEntry }: LocalMediaItem) => {
      navigation[navigationMethod](MEDIA_KINDS[kind].routeName, {
        bookingId,
        stopId,
      });
      if (queueEntry !== null) {
        await queue.removeEntry(queueEntry.id);
      }
    },
  );
}
