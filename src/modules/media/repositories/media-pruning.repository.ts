import * as v from 'valibot';
import type { FileSystem } from '../../../core/interfaces/file-system.interface';
import type { DriverSession } from '../../../core/session/driver-session';
import { getMediaPath } from '../../../core/utils/media-path.util';
import type { Collection } from '../../../domain/collection';
import { mediaItemCollection } from '../../../domain/media-item';
import { podCollection } from '../../../domain/pod';
import { photoDraftCollection } from './photo-draft.repository';

const retainedFilesSchema = v.object({
  /** The count of quarantined records at the time. */
  id: v.string(),
  fileNames: v.array(v.string()),
});

/** Files that may belong to a quarantined record, which may be unsent work. */
const retainedFilesCollection: Collection<
  v.InferOutput<typeof retainedFilesSchema>
> = {
  path: 'phoneRetainedFiles',
  schema: retainedFilesSchema,
};

/** Removes those of `fileNames` that no record, draft or queue entry refers to. */
export async function pruneMediaFiles(
  session: DriverSession,
  files: FileSystem,
  fileNames: string[],
): Promise<void> {
  const { driverId, quarantinedRecordCount, records } = session;
  const referencedKeys = getReferencedKeys(session);
  const unreferencedNames = fileNames.filter(name => !referencedKeys.has(name));
  const id = String(quarantinedRecordCount);
  // A newly quarantined record cannot name its file, so every candidate is kept.
  if (
    quarantinedRecordCount > 0 &&
    records.getRecord(retainedFilesCollection, id) === null
  ) {
    return records.savePhoneRecord(retainedFilesCollection, {
      id,
      fileNames: unreferencedNames,
    });
  }
  for (const fileName of unreferencedNames) {
    await files.remove(getMediaPath(driverId, fileName));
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
    ...records
      .getRecords(retainedFilesCollection)
      .flatMap(retained => retained.fileNames),
    ...queue.getEntries().map(entry => entry.uploadKey),
  ]);
}
