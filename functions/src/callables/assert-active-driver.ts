import type { Transaction } from 'firebase-admin/firestore';
import {
  driverCollection,
  getAccountProblem,
} from '../../../src/domain/driver';
import { readRecord } from '../firestore/records';
import { createFieldError } from './controller-callable';

export async function assertActiveDriver(
  transaction: Transaction,
  driverId: string,
): Promise<void> {
  const driver = await readRecord(transaction, driverCollection, driverId);
  const problem = getAccountProblem(driver);
  if (problem !== null) {
    throw createFieldError(
      'driverId',
      `${driverId} is not an active driver (${problem})`,
    );
  }
}
