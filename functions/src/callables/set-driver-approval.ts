import { getFirestore } from 'firebase-admin/firestore';
import type { SetDriverApprovalInput } from '../../../src/domain/controller-input';
import { driverCollection } from '../../../src/domain/driver';
import { getDocumentReference, readRecord } from '../firestore/records';
import { createFieldError } from './controller-callable';

export function setDriverApproval({
  driverId,
  approved,
}: SetDriverApprovalInput): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const driver = await readRecord(transaction, driverCollection, driverId);
    if (driver === null) {
      throw createFieldError(
        'driverId',
        `${driverId} does not exist`,
        'not-found',
      );
    }
    if (driver.approved === approved) {
      return;
    }
    if (approved && driver.deletionRequestedAt !== null) {
      throw createFieldError(
        'driverId',
        `${driverId} has requested deletion`,
        'failed-precondition',
      );
    }
    transaction.update(getDocumentReference(driverCollection, driverId), {
      approved,
    });
  });
}
