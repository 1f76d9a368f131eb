import type { Transaction } from 'firebase-admin/firestore';
import type { Booking } from '../../../src/domain/booking';
import { journeyCollection } from '../../../src/domain/journey';
import type { Stop } from '../../../src/domain/stop';
import { readRecord } from '../firestore/records';
import { createFieldError } from './controller-callable';

export function assertValidRoute(stops: readonly Stop[]): void {
  const stopIds = stops.map(stop => stop.id);
  const duplicateIndex = stopIds.findIndex(
    (stopId, index) => stopIds.indexOf(stopId) < index,
  );
  if (duplicateIndex !== -1) {
    throw createFieldError(
      `stops.${duplicateIndex}.id`,
      `${stopIds[duplicateIndex]} is the id of an earlier stop`,
    );
  }
  if (stops[0].kind !== 'pickup') {
    throw createFieldError('stops.0.kind', 'the first stop must be a pickup');
  }
  const lastIndex = stops.length - 1;
  if (stops[lastIndex].kind !== 'delivery') {
    throw createFieldError(
      `stops.${lastIndex}.kind`,
      'the last stop must be a delivery',
    );
  }
}

export function assertAllowedEdit(stored: Booking, edited: Booking): void {
  if (edited.driverId !== stored.driverId) {
    throw createFieldError(
      'driverId',
      `cannot change; cancel booking ${stored.id} and create another`,
    );
  }
  if (edited.status === 'cancelled') {
    throw createFieldError(
      'bookingId',
      `${stored.id} is cancelled and cannot be edited`,
      'failed-precondition',
    );
  }
  // The driver may hold unsent milestones for any stop of an accepted booking.
  const displacedIndex = stored.stops.findIndex(({ id, kind }, index) => {
    const editedStop = edited.stops.at(index);
    return editedStop?.id !== id || editedStop.kind !== kind;
  });
  if (stored.offerResponse === 'accepted' && displacedIndex !== -1) {
    const { id, kind } = stored.stops[displacedIndex];
    throw createFieldError(
      `stops.${displacedIndex}`,
      `must remain the ${kind} ${id}; an accepted booking's stops cannot be removed or reordered`,
    );
  }
}

export async function assertLinkableJourney(
  transaction: Transaction,
  { journeyId, driverId }: Booking,
): Promise<void> {
  if (journeyId === null) {
    return;
  }
  const journey = await readRecord(transaction, journeyCollection, journeyId);
  if (journey?.driverId !== driverId || journey.deleted) {
    throw createFieldError(
      'journeyId',
      `${journeyId} is not an undeleted journey of driver ${driverId}`,
    );
  }
}
