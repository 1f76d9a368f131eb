import type { DocumentFields } from '../../../src/core/interfaces/remote-database.interface';
import type { QueueEntry } from '../../../src/core/sync/queue-entry';
import { MINUTE_MS } from '../../../src/domain/duration';
import { BASE_TIME } from '../../support/builders';
import { readDisplayedRecords } from './displayed-state';
import { ModelPhone } from './model-phone';
import { runStep, type Step } from './schedule';

/** Covers a request's timeout, a sign-in and the longest delay between two upload attempts. */
const RECOVERY_DURATION_MS = 14 * MINUTE_MS;

interface SyncState {
  entries: readonly QueueEntry[];
  unsentEntries: readonly QueueEntry[];
  displayedRecordByPath: Map<string, DocumentFields>;
  serverFieldsByPath: Map<string, DocumentFields>;
}

export interface DriverResult {
  driverId: string;
  /** Reached without any action of the driver once the faults have ended. */
  recoveredState: SyncState;
  /** Reached after the driver has then pressed Retry on each failed entry. */
  finalState: SyncState;
}

/** Runs `schedule`, ends every fault and lets each driver's session recover. Needs Jest's fake timers. */
export async function runSchedule(schedule: Step[]) {
  jest.setSystemTime(BASE_TIME);
  const phone = new ModelPhone();
  try {
    await phone.advanceTime(MINUTE_MS);
    for (const step of schedule) {
      await runStep(phone, step);
    }
    clearFaults(phone);
    const firstResult = await recoverSession(phone);
    phone.changeDriver();
    const secondResult = await recoverSession(phone);
    if (phone.unexpectedErrors.length > 0) {
      throw phone.unexpectedErrors[0];
    }
    return { phone, driverResults: [firstResult, secondResult] };
  } finally {
    phone.process.kill();
  }
}

function clearFaults(phone: ModelPhone) {
  phone.process.killPointCountUntilKill = Infinity;
  phone.server.refusedCollectionName = null;
  phone.disk.clearFaults();
  phone.network.clearFaults();
  phone.setNetworkMode('online');
}

async function recoverSession(phone: ModelPhone): Promise<DriverResult> {
  await phone.advanceTime(RECOVERY_DURATION_MS);
  // The oldest requests arrive last, when they could do the most harm.
  phone.network.deliverAllDelayedMessages();
  await phone.advanceTime(2 * MINUTE_MS);
  const recoveredState = readSyncState(phone);

  // A milestone can succeed only after its acceptance, which may be later in the list.
  await retryFailedEntries(phone);
  await retryFailedEntries(phone);
  phone.server.runBookingTriggers();
  await phone.finishStep();
  return {
    driverId: phone.driverId,
    recoveredState,
    finalState: readSyncState(phone),
  };
}

async function retryFailedEntries(phone: ModelPhone) {
  const { queue } = phone.process.session;
  for (const entry of queue.getUnsentEntries()) {
    await queue.retryEntry(entry.id);
    await phone.finishStep();
  }
}

function readSyncState({
  process: { session },
  server,
}: ModelPhone): SyncState {
  return {
    entries: session.queue.getEntries(),
    unsentEntries: session.queue.getUnsentEntries(),
    displayedRecordByPath: readDisplayedRecords(session),
    serverFieldsByPath: new Map(server.database.fieldsByPath),
  };
}
