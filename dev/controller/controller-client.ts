import { deleteApp, initializeApp, type FirebaseApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
  type Functions,
} from 'firebase/functions';
import { createFirebaseClients } from '../../src/core/firebase/firebase-clients';
import { createFirestoreDatabase } from '../../src/core/firebase/firestore-database.adapter';
import type { RemoteDatabase } from '../../src/core/interfaces/remote-database.interface';
import { createRecordWrite } from '../../src/core/sync/document-write';
import { createId } from '../../src/core/utils/id.util';
import {
  FUNCTIONS_REGION,
  type CancelBookingInput,
  type CreateLoadAlertInput,
  type RegisterDriverInput,
  type SaveBookingInput,
  type SetDriverApprovalInput,
} from '../../src/domain/controller-input';
import {
  CONTROLLER_PARTICIPANT_ID,
  getConversationId,
} from '../../src/domain/conversation';
import { getMessageCollection } from '../../src/domain/message';
import { getReadReceiptCollection } from '../../src/domain/read-receipt';
import type { Login } from '../emulators/controller-account';
import {
  connectToEmulators,
  DEMO_FIREBASE_OPTIONS,
} from '../emulators/emulator-clients';
import { LOOPBACK_HOST, type Ports } from '../emulators/emulator-config';

/** What the company's desktop can do, through the public contract only. */
export class ControllerClient {
  private constructor(
    private readonly app: FirebaseApp,
    private readonly functions: Functions,
    readonly database: RemoteDatabase,
    readonly userId: string,
    readonly name: string,
  ) {}

  static async signIn(
    ports: Ports,
    { email, password }: Login,
    name: string,
  ): Promise<ControllerClient> {
    const app = initializeApp(
      DEMO_FIREBASE_OPTIONS,
      `controller-${createId()}`,
    );
    const clients = createFirebaseClients(app, inMemoryPersistence);
    const functions = getFunctions(app, FUNCTIONS_REGION);
    connectToEmulators(clients, LOOPBACK_HOST, ports);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
    const { user } = await signInWithEmailAndPassword(
      clients.auth,
      email,
      password,
    );
    return new ControllerClient(
      app,
      functions,
      createFirestoreDatabase(clients),
      user.uid,
      name,
    );
  }

  registerDriver(input: RegisterDriverInput): Promise<{ driverId: string }> {
    return this.callFunction('registerDriver', input);
  }

  setDriverApproval(input: SetDriverApprovalInput): Promise<unknown> {
    return this.callFunction('setDriverApproval', input);
  }

  saveBooking(input: SaveBookingInput): Promise<unknown> {
    return this.callFunction('saveBooking', input);
  }

  cancelBooking(input: CancelBookingInput): Promise<unknown> {
    return this.callFunction('cancelBooking', input);
  }

  createLoadAlert(input: CreateLoadAlertInput): Promise<unknown> {
    return this.callFunction('createLoadAlert', input);
  }

  async sendMessage(driverId: string, body: string): Promise<void> {
    const conversationId = getConversationId(
      CONTROLLER_PARTICIPANT_ID,
      driverId,
    );
    const write = createRecordWrite(getMessageCollection(conversationId), {
      id: createId(),
      conversationId,
      senderId: this.userId,
      senderName: this.name,
      body,
      sentAt: new Date(),
    });
    await this.database.commitWrites([
      { ...write, serverTimeField: 'receivedAt' },
    ]);
  }

  async markMessagesRead(driverId: string, readUntil: Date): Promise<void> {
    const collection = getReadReceiptCollection(
      getConversationId(CONTROLLER_PARTICIPANT_ID, driverId),
    );
    await this.database.commitWrites([
      createRecordWrite(collection, {
        id: this.userId,
        readUntil,
        revision: readUntil.getTime(),
      }),
    ]);
  }

  close(): Promise<void> {
    return deleteApp(this.app);
  }

  private async callFunction<TResult>(
    functionName: string,
    input: object,
  ): Promise<TResult> {
    const { data } = await httpsCallable<object, TResult>(
      this.functions,
      functionName,
    )(input);
    return data;
  }
}
