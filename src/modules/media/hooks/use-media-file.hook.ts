import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import { getMediaPath } from '../../../core/utils/media-path.util';
import { useServices } from '../../../shared/context/services.context';
import { useSession } from '../../../shared/context/session.context';
import { useIsOnline } from '../../../shared/hooks/use-sync.hook';
import { ensureMediaFile } from '../repositories/media-file.repository';

interface MediaFileState {
  status: 'loading' | 'available' | 'unavailable';
  localPath: string;
  /** For `<Image>`. Null until the file is available. */
  uri: string | null;
  retryDownload: () => void;
}

/** Makes a photo, scan or signature available on the phone, downloading it if it is not there. */
export function useMediaFile(
  bookingId: string,
  remoteKey: string,
): MediaFileState {
  const services = useServices();
  const { driverId } = useSession();
  const isOnline = useIsOnline();
  const localPath = getMediaPath(driverId, remoteKey);
  const {
    data: uri = null,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['media-file', localPath],
    queryFn: async ({ signal }) => {
      const file = { driverId, bookingId, remoteKey, localPath };
      await ensureMediaFile(services, file, signal);
      return services.files.getUri(localPath);
    },
  });
  const retryDownload = useLatestCallback(() => {
    if (isError) {
      void refetch();
    }
  });

  useEffect(() => {
    if (isOnline) {
      retryDownload();
    }
  }, [isOnline, retryDownload]);

  const statusWithoutFile = isError ? 'unavailable' : 'loading';
  return {
    status: uri === null ? statusWithoutFile : 'available',
    localPath,
    uri,
    retryDownload,
  };
}
