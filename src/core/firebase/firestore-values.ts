import * as full from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import type {
  DocumentFields,
  DocumentWrite,
} from '../interfaces/remote-database.interface';

/** Returns the data of a write in Firestore Lite's types. */
export function encodeWrite({
  fields,
  serverTimeField,
}: DocumentWrite): DocumentFields {
  const data = mapValues(fields, value =>
    value instanceof Uint8Array ? lite.Bytes.fromUint8Array(value) : value,
  );
  return serverTimeField
    ? { ...data, [serverTimeField]: lite.serverTimestamp() }
    : data;
}

/** Replaces the value classes of either SDK with `Date` and `Uint8Array`. */
export function decodeFields(data: DocumentFields): DocumentFields {
  return mapValues(data, decodeValue);
}

function decodeValue(value: unknown): unknown {
  if (value instanceof lite.Timestamp || value instanceof full.Timestamp) {
    return value.toDate();
  }
  if (value instanceof lite.Bytes) {
    return value.toUint8Array();
  }
  if (
    value instanceof lite.DocumentReference ||
    value instanceof full.DocumentReference
  ) {
    // No schema has a reference, but its cyclic object graph must not reach the local store.
    return value.path;
  }
  if (Array.isArray(value)) {
    return value.map(decodeValue);
  }
  return typeof value === 'object' && value !== null
    ? mapValues(value, decodeValue)
    : value;
}

function mapValues(
  fields: object,
  mapValue: (value: unknown) => unknown,
): DocumentFields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, mapValue(value)]),
  );
}
