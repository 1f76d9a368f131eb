import isDeepEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { locationFixCollection } from '../../domain/location-fix';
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

  constructor(
    private readonly storage: RecordStorage,
    private readonly changes: ChangeEmitter,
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
      const stored =
        this.getCollection(collectionPath).get(id) ?? EMPTY_DOCUMENT;
      const acknowledgedWrites = stored.acknowledgedWrites.filter(write =>
        shouldKeepWrite(fields, write),
      );
      if (!isDeepEqual(stored, { fields, acknowledgedWrites })) {
        documentByPath.set(`${collectionPath}/${id}`, {
          fields,
          acknowledgedWrites,
        });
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
    const write = this.storage.writeRecords(TABLE, documentByPath);
    this.setInMemory(documentByPath);
    await write;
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
