import type { FileSystem } from '../../../core/interfaces/file-system.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { getMediaPath } from '../../../core/utils/media-path.util';
import { mediaItemCollection } from '../../../domain/media-item';
import { podCollection } from '../../../domain/pod';
import { photoDraftCollection } from './photo-draft.repository';

/** Removes those of `fileNames` that no record, draft or queue entry refers to. */
export async function pruneMediaFiles(
  session: DriverSession,
  files: FileSystem,
  fileNames: string[],
): Promise<void> {
  // A quarantined record may be unsent work, and its file cannot be identified.
  if (session.quarantinedRecordCount > 0) {
    return;
  }
  const referencedKeys = getReferencedKeys(session);
  for (const fileName of fileNames) {
    if (!referencedKeys.has(fileName)) {
      await files.remove(getMediaPath(session.driverId, fileName));
    }
  }
}

function getReferencedKeys({
  records,
  queue,
}: DriverSession): Set<string | null> {
  return new Set([
    ...records.getRecords(mediaItemCollection).map(item => item.remoteKey),
    ...records.getRecords(photoDraftCollection).map(draft => draft.remoteKey),
    ...records
      .getRecords(podCollection)
      .flatMap(pod => [pod.signatureKey, pod.photoKey]),
    ...queue.getEntries().map(entry => entry.uploadKey),
  ]);
}
