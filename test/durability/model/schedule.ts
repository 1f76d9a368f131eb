import fc from 'fast-check';
import { HOUR_MS, SECOND_MS } from '../../../src/domain/duration';
import { DRIVER_ACTIONS } from './driver-actions';
import { REQUEST_FAULTS } from './faulty-network';
import type { ModelPhone } from './model-phone';

/** A step's name and its argument. */
export type Step = [name: string, argument: unknown];

interface StepDefinition {
  weight: number;
  argument?: fc.Arbitrary<unknown>;
  run: (phone: ModelPhone, argument) => void;
}

const choiceArbitrary = fc.nat(5);

function defineDriverStep(weight: number, runAction): StepDefinition {
  return {
    weight,
    argument: choiceArbitrary,
    run: (phone, choice) => {
      const { session, services } = phone.process;
      if (session) {
        runAction({
          session,
          files: services.files,
          actionNumber: phone.actionLog.getNextNumber(),
          chooseOption: options => options[choice % options.length],
          trackAction: (action, expectedRecord) =>
            phone.startTask(
              phone.actionLog.trackAction(
                session.driverId,
                action,
                expectedRecord,
              ),
            ),
        });
      }
    },
  };
}

function resolveFailedEntry(phone: ModelPhone, button: 'retry' | 'discard') {
  const queue = phone.process.session?.queue;
  const entry = queue
    ?.getUnsentEntries()
    .find(({ state }) => state === 'failed');
  if (entry && button === 'retry') {
    phone.startTask(queue.retryEntry(entry.id));
  } else if (entry) {
    const monitor = phone.monitorByDriverId.get(phone.process.session.driverId);
    entry.writes.forEach(({ path }) => monitor.exemptPaths.add(path));
    phone.actionLog.removedEntries.push(entry);
    phone.startTask(queue.removeEntry(entry.id));
  }
}

const STEP_DEFINITIONS: Record<string, StepDefinition> = {
  // The driver
  advanceBooking: defineDriverStep(20, DRIVER_ACTIONS.advanceBooking),
  addImage: defineDriverStep(5, DRIVER_ACTIONS.addImage),
  messageController: defineDriverStep(7, DRIVER_ACTIONS.messageController),
  addJourney: defineDriverStep(2, DRIVER_ACTIONS.addJourney),
  changeJourney: defineDriverStep(4, DRIVER_ACTIONS.changeJourney),
  changeAlertStatus: defineDriverStep(5, DRIVER_ACTIONS.changeAlertStatus),
  changeAvailability: defineDriverStep(4, DRIVER_ACTIONS.changeAvailability),
  recordFix: defineDriverStep(5, DRIVER_ACTIONS.recordFix),
  resolveFailedEntry: {
    weight: 5,
    argument: fc.constantFrom('retry', 'discard'),
    run: resolveFailedEntry,
  },
  changeDriver: { weight: 2, run: phone => phone.changeDriver() },

  // The server
  offerBooking: {
    weight: 5,
    run: ({ server, driverId }) => server.offerBooking(driverId),
  },
  cancelBooking: {
    weight: 2,
    run: ({ server, driverId }) => server.cancelOldestBooking(driverId),
  },
  runTriggers: { weight: 4, run: ({ server }) => server.runBookingTriggers() },
  withdrawApproval: {
    weight: 1,
    run: ({ server, driverId }) => server.setApproval(driverId, false),
  },
  refuseCollection: {
    weight: 2,
    argument: fc.constantFrom(
      null,
      'bookings',
      'milestoneEvents',
      'messages',
      'mediaChunks',
      'loadAlerts',
      'journeys',
    ),
    run: ({ server }, name) => (server.refusedCollectionName = name),
  },

  // The network
  setNetworkMode: {
    weight: 8,
    argument: fc.constantFrom('online', 'online', 'offline', 'stalled'),
    run: (phone, mode) => phone.setNetworkMode(mode),
  },
  setRequestFaults: {
    weight: 6,
    argument: fc.array(fc.constantFrom(null, ...REQUEST_FAULTS), {
      minLength: 1,
      maxLength: 4,
    }),
    run: ({ network }, faults) => (network.requestFaults = [...faults]),
  },
  deliverDelayedMessage: {
    weight: 4,
    argument: choiceArbitrary,
    run: ({ network }, index) => network.deliverDelayedMessage(index),
  },
  delaySnapshots: {
    weight: 4,
    argument: fc.constantFrom(true, true, false),
    run: ({ network }, isDelayed) => (network.areSnapshotsDelayed = isDelayed),
  },
  deliverNextSnapshot: {
    weight: 3,
    run: ({ network }) => network.deliverNextSnapshot(),
  },

  // The phone
  setDiskMode: {
    weight: 6,
    argument: fc.constantFrom('working', 'working', 'working', 'slow', 'full'),
    run: ({ disk }, mode) => disk.setMode(mode),
  },
  failStorageCall: {
    weight: 4,
    argument: fc.nat(4),
    run: ({ disk }, callCount) => (disk.callCountUntilError = callCount),
  },
  killProcess: { weight: 2, run: ({ process }) => process.kill() },
  killAtStorageCall: {
    weight: 4,
    argument: fc.nat(11),
    run: ({ process }, killPointCount) =>
      (process.killPointCountUntilKill = killPointCount),
  },
  advanceSeconds: {
    weight: 6,
    argument: fc.constantFrom(3, 25, 70, 200),
    run: (phone, seconds) => phone.advanceTime(seconds * SECOND_MS),
  },
  shiftClockHours: {
    weight: 2,
    argument: fc.constantFrom(-48, -1, 1, 48),
    run: (_phone, hours) => jest.setSystemTime(Date.now() + hours * HOUR_MS),
  },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEP_DEFINITIONS).map(
    ([name, { weight, argument = fc.constant(null) }]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), argument),
    }),
  ),
);

export const scheduleArbitrary: fc.Arbitrary<Step[]> = fc.array(stepArbitrary, {
  maxLength: 100,
  size: 'max',
});

export async function runStep(phone: ModelPhone, [name, argument]: Step) {
  await STEP_DEFINITIONS[name].run(phone, argument);
  await phone.finishStep();
}
