import { getFirestore } from 'firebase-admin/firestore';
import type * as v from 'valibot';
import type { createLoadAlertInputSchema } from '../../../src/domain/controller-input';
import {
  loadAlertCollection,
  type LoadAlert,
} from '../../../src/domain/load-alert';
import { noticeCollection } from '../../../src/domain/notice';
import { hasFields } from '../firestore/has-fields';
import { readRecord, writeRecord } from '../firestore/records';
import { createLoadAlertNotice } from '../notices/notices';
import { assertActiveDriver } from './assert-active-driver';
import { createFieldError } from './controller-callable';

export function createLoadAlert({
  loadAlertId,
  ...details
}: v.InferOutput<typeof createLoadAlertInputSchema>): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const storedAlert = await readRecord(
      transaction,
      loadAlertCollection,
      loadAlertId,
    );
    if (storedAlert !== null) {
      if (hasFields(storedAlert, details)) {
        return;
      }
      throw createFieldError(
        'loadAlertId',
        `${loadAlertId} belongs to a different load alert`,
        'already-exists',
      );
    }
    await assertActiveDriver(transaction, details.driverId);
    const loadAlert: LoadAlert = {
      ...details,
      id: loadAlertId,
      status: 'new',
      revision: 0,
      receivedAt: new Date(),
    };
    writeRecord(transaction, loadAlertCollection, loadAlert);
    writeRecord(
      transaction,
      noticeCollection,
      createLoadAlertNotice(loadAlert),
    );
  });
}
