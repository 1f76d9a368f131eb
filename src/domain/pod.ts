import * as v from 'valibot';
import type { Collection } from './collection';
import {
  createTextSchema,
  idSchema,
  MAX_CAPTION_LENGTH,
  MAX_NAME_LENGTH,
} from './fields';

export const MIN_SIGNER_NAME_LENGTH = 2;

const commonEntries = {
  /** Equal to the id of the `pod` milestone event that is written with it. */
  id: idSchema,
  driverId: idSchema,
  bookingId: idSchema,
  stopId: idSchema,
  signedAt: v.date(),
};

const podSchema = v.variant('deliveryOutcome', [
  v.object({
    ...commonEntries,
    deliveryOutcome: v.literal('signed'),
    signerName: createTextSchema(MIN_SIGNER_NAME_LENGTH, MAX_NAME_LENGTH),
    signatureKey: v.string(),
    photoKey: v.null(),
    /** Remarks, such as damage or a shortage. */
    caption: createTextSchema(0, MAX_CAPTION_LENGTH),
  }),
  v.object({
    ...commonEntries,
    deliveryOutcome: v.literal('refused'),
    signerName: v.null(),
    signatureKey: v.null(),
    /** The remote key of the photo that supports the refusal. */
    photoKey: v.string(),
    caption: createTextSchema(1, MAX_CAPTION_LENGTH),
  }),
]);

export type Pod = v.InferOutput<typeof podSchema>;

export const podCollection: Collection<Pod> = {
  path: 'pods',
  schema: podSchema,
};
