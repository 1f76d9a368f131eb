import type * as v from 'valibot';

/** A collection path and the schema of its records. A record is a document's fields plus its `id`. */
export interface Collection<TRecord extends { id: string }> {
  path: string;
  schema: v.GenericSchema<unknown, TRecord>;
}

export function getDocumentPath(
  collection: { path: string },
  id: string,
): string {
  return `${collection.path}/${id}`;
}
