import { useSession } from '../../../shared/context/session.context';
import { useAction, type Action } from '../../../shared/hooks/use-action.hook';
import { useAppNavigation } from '../../../shared/hooks/use-app-navigation.hook';
import { MEDIA_KINDS, type LocalMediaItem } from '../utils/media-item.util';

export interface UploadRecovery {
  retryUploads: Action<[items: LocalMediaItem[]]>;
  /** Drops an item whose file is missing, and opens the camera for the same stop. */
  retakeItem: Action<[item: LocalMediaItem]>;
}

/** With `navigationMethod` set to `replace`, the camera replaces the calling screen. */
export function useUploadRecovery(
  navigationMethod: 'push' | 'replace',
): UploadRecovery {
  const { queue } = useSession();
  const navigation = useAppNavigation();

  const retryUploads = useAction(async (items: LocalMediaItem[]) => {
    for (const entry of items.flatMap(item => item.queueEntry ?? [])) {
      await queue.retryEntry(entry.id);
    }
  });

  const retakeItem = useAction(async (item: LocalMediaItem) => {
    const { bookingId, stopId, kind, queueEntry } = item;
    navigation[navigationMethod](MEDIA_KINDS[kind].routeName, {
      bookingId,
      stopId,
    });
    if (queueEntry !== null) {
      await queue.removeEntry(queueEntry.id);
    }
  });

  return { retryUploads, retakeItem };
}
