import type { SyncServices } from '../interfaces/services.interface';
import type { ChangeEmitter } from './change-emitter';
import type { DocumentStore } from './document-store';
import type { Outbox } from './outbox';

/** The state that the parts of one driver's session share. */
export interface SyncContext {
  driverId: string;
  services: SyncServices;
  changes: ChangeEmitter;
  documents: DocumentStore;
  outbox: Outbox;
  /** Rejects if the session has ended or Firebase Auth holds another user. Makes no request. */
  verifyCredentials: () => Promise<void>;
  /** Asks the server whether the account is usable. If it is not, ends the session and rejects. */
  verifyAccount: () => Promise<void>;
}
