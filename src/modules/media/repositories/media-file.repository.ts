import { Mutex } from 'async-mutex';
import type { MediaFile } from '../../../core/interfaces/media-store.interface';
import type { SyncServices } from '../../../core/interfaces/services.interface';

type FileServices = Pick<SyncServices, 'files' | 'mediaStore'>;

const downloadMutexByStore = new WeakMap<FileServices['mediaStore'], Mutex>();

/**
 * Downloads `file` unless it is on the phone. Downloads run one at a time, so that one image is
 * in memory. A download that is still waiting when `signal` aborts is skipped.
 */
export async function ensureMediaFile(
  { files, mediaStore }: FileServices,
  file: MediaFile,
  signal: AbortSignal,
): Promise<void> {
  if (await files.hasFile(file.localPath)) {
    return;
  }
  const mutex = downloadMutexByStore.get(mediaStore) ?? new Mutex();
  downloadMutexByStore.set(mediaStore, mutex);

  await mutex.runExclusive(async () => {
    if (signal.aborted || (await files.hasFile(file.localPath))) {
      return;
    }
    try {
      await mediaStore.download(file);
    } catch (error) {
      // A full disk can leave a truncated file, which would count as downloaded.
      await files.remove(file.localPath);
      throw error;
    }
  });
}
