import { getFirestore } from 'firebase-admin/firestore';
import {
  driverCollection,
  getAccountProblem,
  type Driver,
} from '../../../src/domain/driver';
import { driverLocationCollection } from '../../../src/domain/driver-location';
import {
  driverProfileCollection,
  type DriverProfile,
} from '../../../src/domain/driver-profile';
import {
  getSearchPrefixes,
  normalizeSearchText,
} from '../../../src/domain/search-text';
import { hasFields } from '../firestore/has-fields';
import {
  getDocumentReference,
  readRecord,
  writeRecord,
} from '../firestore/records';

/** Lists an active driver in the directory. Any other driver leaves the directory and the map. */
export function recomputeDriverVisibility(driverId: string): Promise<void> {
  return getFirestore().runTransaction(async transaction => {
    const driver = await readRecord(transaction, driverCollection, driverId);
    if (driver === null || getAccountProblem(driver) !== null) {
      transaction.delete(
        getDocumentReference(driverProfileCollection, driverId),
      );
      transaction.delete(
        getDocumentReference(driverLocationCollection, driverId),
      );
      return;
    }
    const profile = createDriverProfile(driver);
    const stored = await readRecord(
      transaction,
      driverProfileCollection,
      driverId,
    );
    if (stored === null || !hasFields(stored, profile)) {
      writeRecord(transaction, driverProfileCollection, profile);
    }
  });
}

function createDriverProfile({ id, name, companyName }: Driver): DriverProfile {
  return {
    id,
    name,
    companyName,
    sortName: normalizeSearchText(name),
    searchPrefixes: getSearchPrefixes(`${name} ${companyName}`),
  };
}
