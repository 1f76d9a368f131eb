import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { bookingCollection } from '../../domain/booking';
import { driverCollection } from '../../domain/driver';
import { locationFixCollection } from '../../domain/location-fix';
import type { Logger } from '../interfaces/logger.interface';
import type {
  DocumentFields,
  DocumentWrite,
  RemoteDocument,
} from '../interfaces/remote-database.interface';
import type { RecordStorage } from '../storage/record-storage';
import type { ChangeEmitter } from './change-emitter';
import {
  applyWrite,
  isWriteApplied,
  splitDocumentPath,
} from './document-write';
import { documentFieldsSchema } from './queue-entry';

const TABLE = 'documents';

/** The driver cannot work without these records, so a malformed copy does not replace a valid one. */
const ESSENTIAL_COLLECTIONS = [driverCollection, bookingCollection];

const storedDocumentSchema = v.object({
  /** The last copy read from the server. */
  fields: documentFieldsSchema,
  /** Writes that the server has acknowledged but no snapshot has shown yet, so an older snapshot cannot undo them. */
  acknowledgedWrites: v.array(documentFieldsSchema),
});

export type StoredDocument = v.InferOutput<typeof storedDocumentSchema>;

const EMPTY_DOCUMENT: StoredDocument = { fields: {}, acknowledgedWrites: [] };

/** Returns what the server is known to hold. */
export function getKnownFields(
  document: StoredDocument = EMPTY_DOCUMENT,
): DocumentFields {
  return document.acknowledgedWrites.reduce(applyWrite, document.fields);
}

/** The phone's copy of server documents. A change is visible at once; its promise settles when it is on disk. */
export class DocumentStore {
  private readonly documentsByCollection = new Map<
    string,
    Map<string, StoredDocument>
  >();
  /** The documents whose last write failed, and which are therefore only in memory. */
  private readonly unsavedPaths = new Set<string>();
  private lastWrite = Promise.resolve();

  constructor(
    private readonly storage: RecordStorage,
    private readonly changes: ChangeEmitter,
    private readonly logger: Logger,
  ) {}

  async loadDocuments(): Promise<void> {
    this.setInMemory(await this.storage.readTable(TABLE, storedDocumentSchema));
  }

  getDocuments(collectionPath: string): ReadonlyMap<string, StoredDocument> {
    return this.getCollection(collectionPath);
  }

  getDocument(path: string): StoredDocument | undefined {
    const { collectionPath, id } = splitDocumentPath(path);
    return this.getCollection(collectionPath).get(id);
  }

  /** Stores a listener's result, and forgets the acknowledged writes that it includes. */
  saveSnapshot(
    collectionPath: string,
    documents: RemoteDocument[],
  ): Promise<void> {
    return this.saveChanged(
      collectionPath,
      documents,
      (fields, write) => !isWriteApplied(fields, write),
    );
  }

  /** Stores documents from any other source. A listener may still be behind, so acknowledged writes stay. */
  saveDocuments(
    collectionPath: string,
    documents: RemoteDocument[],
  ): Promise<void> {
    return this.saveChanged(collectionPath, documents, () => true);
  }

  saveAcknowledgedWrites(writes: DocumentWrite[]): Promise<void> {
    const documentByPath = new Map<string, StoredDocument>();
    // No screen reads the history of fixes.
    const retainedWrites = writes.filter(
      write => !write.path.startsWith(`${locationFixCollection.path}/`),
    );
    for (const write of retainedWrites) {
      const { fields, acknowledgedWrites } =
        documentByPath.get(write.path) ??
        this.getDocument(write.path) ??
        EMPTY_DOCUMENT;
      const earlierWrites = acknowledgedWrites.filter(
        earlierWrite => !isWriteApplied(write.fields, earlierWrite),
      );
      documentByPath.set(write.path, {
        fields,
        acknowledgedWrites: [...earlierWrites, write.fields],
      });
    }
    return this.saveAll(documentByPath);
  }

  /** Repeats the writes that have failed, for example on a disk that was full. */
  async flushUnsavedDocuments(): Promise<void> {
    await Promise.allSettled([this.lastWrite]);
    const documentByPath = new Map<string, StoredDocument>();
    for (const path of this.unsavedPaths) {
      const document = this.getDocument(path);
      if (document) {
        documentByPath.set(path, document);
      }
    }
    if (documentByPath.size > 0) {
      await this.writeToDisk(documentByPath);
    }
  }

  async removeDocuments(collectionPath: string, ids: string[]): Promise<void> {
    if (ids.length === 0) {
      return;
    }
    const removal = this.storage.removeRecords(
      TABLE,
      ids.map(id => `${collectionPath}/${id}`),
    );
    ids.forEach(id => this.getCollection(collectionPath).delete(id));
    this.changes.emit(collectionPath);
    await removal;
  }

  private saveChanged(
    collectionPath: string,
    documents: RemoteDocument[],
    shouldKeepWrite: (
      fields: DocumentFields,
      acknowledgedWrite: DocumentFields,
    ) => boolean,
  ): Promise<void> {
    const documentByPath = new Map<string, StoredDocument>();
    for (const { id, fields } of documents) {
      const path = `${collectionPath}/${id}`;
      const stored = this.getDocument(path) ?? EMPTY_DOCUMENT;
      const acknowledgedWrites = stored.acknowledgedWrites.filter(write =>
        shouldKeepWrite(fields, write),
      );
      const document = { fields, acknowledgedWrites };
      if (isDeepEqual(stored, document) && !this.unsavedPaths.has(path)) {
        continue;
      }
      if (isEssentialRecordLost(path, stored.fields, fields)) {
        this.logger.logError(
          `Document ${path} has invalid fields`,
          'The stored copy is kept',
        );
      } else {
        documentByPath.set(path, document);
      }
    }
    return this.saveAll(documentByPath);
  }

  private async saveAll(
    documentByPath: Map<string, StoredDocument>,
  ): Promise<void> {
    if (documentByPath.size === 0) {
      return;
    }
    // Requested first, so that writes made by change handlers reach the disk after this one.
    const write = this.writeToDisk(documentByPath);
    this.lastWrite = write;
    this.setInMemory(documentByPath);
    await write;
  }

  private async writeToDisk(
    documentByPath: Map<string, StoredDocument>,
  ): Promise<void> {
    const paths = [...documentByPath.keys()];
    try {
      await this.storage.writeRecords(TABLE, documentByPath);
      paths.forEach(path => this.unsavedPaths.delete(path));
    } catch (error) {
      paths.forEach(path => this.unsavedPaths.add(path));
      throw error;
    }
  }

  private setInMemory(documentByPath: Map<string, StoredDocument>): void {
    const collectionPaths = new Set<string>();
    for (const [path, document] of documentByPath) {
      const { collectionPath, id } = splitDocumentPath(path);
      this.getCollection(collectionPath).set(id, document);
      collectionPaths.add(collectionPath);
    }
    this.changes.emit(...collectionPaths);
  }

  private getCollection(collectionPath: string): Map<string, StoredDocument> {
    const documents =
      this.documentsByCollection.get(collectionPath) ??
      new Map<string, StoredDocument>();
    this.documentsByCollection.set(collectionPath, documents);
    return documents;
  }
}

function isEssentialRecordLost(
  path: string,
  storedFields: DocumentFields,
  newFields: DocumentFields,
): boolean {
  const { collectionPath, id } = splitDocumentPath(path);
  return ESSENTIAL_COLLECTIONS.some(
    collection =>
      collection.path === collectionPath &&
      !v.is(collection.schema, { ...newFields, id }) &&
      v.is(collection.schema, { ...storedFields, id }),
  );
}
