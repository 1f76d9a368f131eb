import { deleteApp, type FirebaseApp } from 'firebase/app';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
  type Functions,
} from 'firebase/functions';
import type { RemoteDatabase } from '../../src/core/interfaces/remote-database.interface';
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
import type { Login } from '../emulators/controller-account';
import { LOOPBACK_HOST, type Ports } from '../emulators/emulator-config';
import { signInUser } from '../emulators/user-session';
import { createMessageWrite, createReadReceiptWrite } from './message-writes';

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
    login: Login,
    name: string,
  ): Promise<ControllerClient> {
    const { app, database, userId } = await signInUser(ports, login, name);
    const functions = getFunctions(app, FUNCTIONS_REGION);
    connectFunctionsEmulator(functions, LOOPBACK_HOST, ports.functions);
    return new ControllerClient(app, functions, database, userId, name);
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
    await this.database.commitWrites([
      createMessageWrite(this, conversationId, body),
    ]);
  }

  async markMessagesRead(driverId: string, readUntil: Date): Promise<void> {
    const conversationId = getConversationId(
      CONTROLLER_PARTICIPANT_ID,
      driverId,
    );
    await this.database.commitWrites([
      createReadReceiptWrite(this.userId, conversationId, readUntil),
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
