import { customAlphabet } from 'nanoid';

/** Returns a random id in the format of Firestore's automatic ids. */
export const createId: () => string = customAlphabet(
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789',
  20,
);
