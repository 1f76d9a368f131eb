import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { getDocumentPath, type Collection } from '../../domain/collection';
import type {
  DocumentFields,
  DocumentWrite,
} from '../interfaces/remote-database.interface';

const REVISION_FIELD_PATTERN = /revision$/i;

/** Returns the write that stores a whole record. Throws if the record does not match its schema. */
export function createRecordWrite<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
  record: NoInfer<TRecord>,
): DocumentWrite {
  const { id, ...fields } = v.parse(collection.schema, record);
  return { path: getDocumentPath(collection, id), fields };
}

/** Returns the write that changes one group of fields. A group that can change again includes its revision. */
export function createFieldWrite<TRecord extends { id: string }>(
  collection: Collection<TRecord>,
  id: string,
  fields: Partial<NoInfer<TRecord>>,
): DocumentWrite {
  return { path: getDocumentPath(collection, id), fields };
}

export function splitDocumentPath(path: string): {
  collectionPath: string;
  id: string;
} {
  const separatorIndex = path.lastIndexOf('/');
  return {
    collectionPath: path.slice(0, separatorIndex),
    id: path.slice(separatorIndex + 1),
  };
}

/** Returns whether a document already holds the written values, or a later revision of them. */
export function isWriteApplied(
  documentFields: DocumentFields,
  writeFields: DocumentFields,
): boolean {
  const fieldNames = Object.keys(writeFields);
  const revisionField = fieldNames.find(name =>
    REVISION_FIELD_PATTERN.test(name),
  );
  if (revisionField !== undefined) {
    return (
      Number(documentFields[revisionField]) >=
      Number(writeFields[revisionField])
    );
  }
  // The server keeps the time of the first offer response, which may have come from another phone.
  return fieldNames.every(
    name =>
      name === 'respondedAt' ||
      isDeepEqual(documentFields[name], writeFields[name]),
  );
}

/** Returns whether a revision or the `updatedAt` of `fields` precedes that of `otherFields`. */
export function isOlderCopy(
  fields: DocumentFields,
  otherFields: DocumentFields,
): boolean {
  return Object.keys(fields).some(
    name =>
      (name === 'updatedAt' || REVISION_FIELD_PATTERN.test(name)) &&
      Number(fields[name]) < Number(otherFields[name]),
  );
}

/** Merges a write into a document unless the document already supersedes it. */
export function applyWrite(
  documentFields: DocumentFields,
  writeFields: DocumentFields,
): DocumentFields {
  return isWriteApplied(documentFields, writeFields)
    ? documentFields
    : { ...documentFields, ...writeFields };
}
