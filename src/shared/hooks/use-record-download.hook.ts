import { useQuery } from '@tanstack/react-query';
import { RefusedRequestError } from '../../core/errors';
import type { Collection } from '../../domain/collection';
import { useSession } from '../context/session.context';
import { useIsOnline } from './use-sync.hook';

interface RecordDownload {
  /** It stays `loading` after a success, when the caller shows the record instead. */
  status: 'loading' | 'not-found' | 'unreachable';
  isFetching: boolean;
  retry: () => void;
}

/** Downloads a record that is not on the phone, as when a notice opens it. Offline, it waits for a connection. */
export function useRecordDownload<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
  id: string,
): RecordDownload {
  const { mirror, records } = useSession();
  const isOnline = useIsOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['record-download', collection.path, id],
    queryFn: async () => {
      await mirror.fetchRecord(collection, id);
      return records.getRecord(collection, id);
    },
    enabled: isOnline,
  });

  function getStatus(): RecordDownload['status'] {
    if (data === null || error instanceof RefusedRequestError) {
      return 'not-found';
    }
    return isOnline && error === null ? 'loading' : 'unreachable';
  }

  return { status: getStatus(), isFetching, retry: () => void refetch() };
}
