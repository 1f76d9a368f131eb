import * as v from 'valibot';

export const documentFieldsSchema = v.record(v.string(), v.unknown());

export const queueEntrySchema = v.object({
  id: v.string(),
  /** Orders the entries. It does not depend on the clock. */
  sequence: v.number(),
  createdAt: v.date(),
  kind: v.picklist([
    'offer-response',
    'milestone',
    'signature',
    'photo',
    'document',
    'message',
    'read-receipt',
    'journey',
    'load-alert',
    'setting',
    'location',
  ]),
  /** How the offline manager names the entry, for example "Loaded". */
  title: v.string(),
  /** The offline manager's second line, for example "MP-48213". */
  detail: v.string(),
  bookingId: v.nullable(v.string()),
  /** Committed together, after the upload if there is one. */
  writes: v.array(
    v.object({
      path: v.string(),
      fields: documentFieldsSchema,
      serverTimeField: v.optional(v.string()),
    }),
  ),
  /** The remote key of a file that has yet to be uploaded. */
  uploadKey: v.nullable(v.string()),
  failedAttemptCount: v.number(),
  nextAttemptAt: v.nullable(v.date()),
  /** `discarded`: the booking was cancelled first. The entry is kept so that the driver can see it. */
  state: v.picklist(['pending', 'failed', 'discarded']),
  failure: v.nullable(
    v.object({
      reason: v.picklist(['refused', 'upload-failed', 'file-missing']),
      failedAt: v.date(),
    }),
  ),
});

/** One action of the driver that the server has not acknowledged. */
export type QueueEntry = v.InferOutput<typeof queueEntrySchema>;

export type FailureReason = NonNullable<QueueEntry['failure']>['reason'];

/**
 * What a repository supplies to create an entry. An `id` replaces the queued entry
 * that has the same id. An `uploadKey` needs a `bookingId`, and its file at `getMediaPath`.
 */
export type EntryDraft = Pick<
  QueueEntry,
  'kind' | 'title' | 'detail' | 'writes'
> &
  Partial<Pick<QueueEntry, 'id' | 'bookingId' | 'uploadKey'>>;

export type QueueName = 'records' | 'locations' | 'media';

/** The queues replay independently, so fixes and photos never delay a milestone or a message. */
export function getQueueName(entry: QueueEntry): QueueName {
  if (entry.uploadKey !== null) {
    return 'media';
  }
  return entry.kind === 'location' ? 'locations' : 'records';
}
