import { Buffer } from 'node:buffer';
import isDeepEqual from 'fast-deep-equal';
import type { QueueEntry } from '../../../src/core/sync/queue-entry';
import { getMediaChunkPath } from '../../../src/domain/media-chunk';
import {
  formatRecordLabel,
  hasValues,
  isExpectedRecord,
  isWrittenBy,
  type RecordHistory,
} from './action-log';
import type { ModelPhone } from './model-phone';
import type { DriverResult } from './run-schedule';

// Each exported function describes the violations of one invariant for one driver.

const ORDERED_COLLECTION_PATTERN = /(bookings|milestoneEvents|pods|messages)$/;

export function findDeliveryViolations(
  { actionLog }: ModelPhone,
  { driverId, recoveredState }: DriverResult,
) {
  const { entries, unsentEntries, serverFieldsByPath } = recoveredState;
  const serverDocuments = [...serverFieldsByPath].map(([path, fields]) => ({
    path,
    fields,
  }));
  const reportedEntries = [
    ...unsentEntries.filter(entry => entry.state === 'failed'),
    ...entries.filter(
      entry =>
        entry.state === 'discarded' &&
        getBooking(recoveredState, entry)?.status === 'cancelled',
    ),
    ...actionLog.removedEntries,
  ];

  function findProblem(history: RecordHistory) {
    const documents = serverDocuments.filter(document =>
      isExpectedRecord(history, document),
    );
    if (documents.length !== 1) {
      return `is stored ${documents.length} times`;
    }
    const [{ fields }] = documents;
    if (!getPossibleValues(history).some(values => hasValues(fields, values))) {
      return 'lacks its last confirmed values';
    }
    const remoteKey = fields.remoteKey ?? fields.signatureKey;
    if (
      !remoteKey ||
      reportedEntries.some(entry => entry.uploadKey === remoteKey)
    ) {
      return null;
    }
    const bytes =
      serverFieldsByPath.get(getMediaChunkPath(remoteKey, 0))?.bytes ?? [];
    return Buffer.from(bytes).toString() === history.fileText
      ? null
      : 'lacks its file';
  }

  return actionLog
    .getConfirmedHistories(driverId)
    .filter(history => !isWrittenBy(history, reportedEntries))
    .flatMap(history => {
      const problem = findProblem(history);
      return problem ? [`${formatRecordLabel(history)} ${problem}`] : [];
    });
}

/** An upload may use up its retries. Any other failure needs a refusal that the schedule has injected. */
export function findUnjustifiedFailures({ actionLog, server }: ModelPhone) {
  return [...actionLog.failedEntries]
    .filter(({ failure }) => failure.reason !== 'upload-failed')
    .filter(
      ({ failure }) =>
        !(failure.reason === 'refused' && server.hasInjectedRefusal),
    )
    .map(
      ({ title, failure }) =>
        `Entry "${title}" failed with the reason ${failure.reason}`,
    );
}

/** A failed entry blocks nothing, so later entries overtake it by design. */
export function findOrderViolations(
  { actionLog, server }: ModelPhone,
  { driverId }: DriverResult,
) {
  const writes = server.database.commits.flat();
  const arrivals = actionLog
    .getConfirmedHistories(driverId)
    .filter(history => ORDERED_COLLECTION_PATTERN.test(history.collectionPath))
    .filter(history => !isWrittenBy(history, actionLog.failedEntries))
    .map(history => ({
      ...history,
      writeIndex: writes.findIndex(write => isExpectedRecord(history, write)),
    }))
    .filter(({ writeIndex }) => writeIndex >= 0);
  return arrivals.flatMap(earlier =>
    arrivals
      .filter(
        later =>
          later.firstStartTime > earlier.firstConfirmationTime &&
          later.writeIndex < earlier.writeIndex,
      )
      .map(
        later =>
          `${formatRecordLabel(later)} overtook ${formatRecordLabel(earlier)}`,
      ),
  );
}

export function findRegressions(
  { monitorByDriverId }: ModelPhone,
  { driverId }: DriverResult,
) {
  return monitorByDriverId.get(driverId).regressions;
}

export function findRemainingBadges(
  _phone: ModelPhone,
  { recoveredState, finalState }: DriverResult,
) {
  // The rules refuse the milestones of a booking whose failed acceptance the driver has discarded.
  const canBeSent = (entry: QueueEntry) =>
    entry.kind !== 'milestone' ||
    getBooking(finalState, entry).offerResponse !== null;
  return [
    ...recoveredState.unsentEntries
      .filter(entry => entry.state === 'pending')
      .map(entry => `Entry "${entry.title}" is still pending`),
    ...[...recoveredState.displayedRecordByPath]
      .filter(([, record]) => record.syncState === 'pending')
      .map(([path]) => `${path} is still pending`),
    ...finalState.unsentEntries
      .filter(canBeSent)
      .map(entry => `Entry "${entry.title}" is unsent after Retry`),
  ];
}

export function findDivergentRecords(
  _phone: ModelPhone,
  { finalState }: DriverResult,
) {
  const { displayedRecordByPath, serverFieldsByPath } = finalState;
  return [...displayedRecordByPath]
    .filter(([, record]) => record.syncState === 'synced')
    .filter(([path, record]) => {
      const fields = serverFieldsByPath.get(path);
      return (
        fields === undefined || !isDeepEqual(record, { ...record, ...fields })
      );
    })
    .map(([path]) => `${path} differs from the server's document`);
}

export function findIsolationViolations(
  { monitorByDriverId, server }: ModelPhone,
  { driverId }: DriverResult,
) {
  return [
    ...monitorByDriverId
      .get(driverId)
      .foreignRecordPaths.map(path => `${path} was shown to ${driverId}`),
    ...server.foreignWritePaths.map(
      path => `${path} was sent by another driver`,
    ),
  ];
}

/** Returns the values of the last confirmed attempt, and of each later attempt that a kill interrupted. */
function getPossibleValues({ attempts }: RecordHistory) {
  return attempts
    .slice(attempts.findLastIndex(({ outcome }) => outcome === 'confirmed'))
    .filter(({ outcome }) => outcome !== 'rejected')
    .map(({ values }) => values);
}

function getBooking({ serverFieldsByPath }, { bookingId }: QueueEntry) {
  return serverFieldsByPath.get(`bookings/${bookingId}`);
}
