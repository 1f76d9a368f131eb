import * as v from 'valibot';
import { MAX_CAPTION_LENGTH, MAX_NAME_LENGTH } from '../../domain/fields';
import { MIN_SIGNER_NAME_LENGTH } from '../../domain/pod';

export const signatureFormSchema = v.object({
  signerName: v.pipe(
    v.string(),
    v.trim(),
    v.minLength(
      MIN_SIGNER_NAME_LENGTH,
      'Enter the name of the person signing.',
    ),
    v.maxLength(
      MAX_NAME_LENGTH,
      `Shorten the name to ${MAX_NAME_LENGTH} characters.`,
    ),
  ),
  caption: v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(
      MAX_CAPTION_LENGTH,
      `Shorten the remarks to ${MAX_CAPTION_LENGTH} characters.`,
    ),
  ),
});

export type SignatureFormValues = v.InferOutput<typeof signatureFormSchema>;
