import { setImmediate as flushPromises } from 'node:timers/promises';
import * as v from 'valibot';
import { buildBooking, buildDriver } from '../../../test/support/builders';
import { buildMilestoneDraft } from '../../../test/support/entry-drafts';
import { openTestSession } from '../../../test/support/test-session';
import { bookingCollection } from '../../domain/booking';
import { driverCollection } from '../../domain/driver';
import { StorageError } from '../errors';

let fixture;

beforeEach(async () => {
  fixture = await openTestSession();
});

function getLocalBooking() {
  return fixture.session.records.getRecord(bookingCollection, 'booking-1');
}

describe('after a write has failed on a full disk', () => {
  async function failOnFullDisk(saveRecord) {
    fixture.storage.isFull = true;
    await expect(saveRecord()).rejects.toThrow(StorageError);
    fixture.storage.isFull = false;
  }

  it('stores a phone record that is saved again unchanged', async () => {
    const collection = {
      path: 'phoneNotes',
      schema: v.object({ id: v.string(), text: v.string() }),
    };
    const saveNote = () =>
      fixture.session.records.savePhoneRecord(collection, {
        id: 'note-1',
        text: 'Gate 3',
      });
    await failOnFullDisk(saveNote);

    await saveNote();
    await fixture.restartProcess();

    expect(fixture.session.records.getRecords(collection)).toHaveLength(1);
  });

  it('keeps the order of actions while the write is repeated', async () => {
    await failOnFullDisk(() =>
      fixture.downloadRecords(bookingCollection, [buildBooking()]),
    );
    jest
      .spyOn(fixture.storage, 'setMany')
      .mockImplementation(() => flushPromises());
    const actionNumbers = [];
    const enqueueAction = actionNumber =>
      fixture.session.queue.enqueue(() => {
        actionNumbers.push(actionNumber);
        return [];
      });

    await Promise.all([
      enqueueAction(1).then(() => enqueueAction(3)),
      enqueueAction(2),
    ]);

    expect(actionNumbers).toEqual([1, 2, 3]);
  });

  it('stores the booking before it confirms an action', async () => {
    await failOnFullDisk(() =>
      fixture.downloadRecords(bookingCollection, [buildBooking()]),
    );
    fixture.network.setMode('offline');

    await fixture.session.queue.enqueue(() => [buildMilestoneDraft()]);
    await fixture.restartProcess();

    expect(getLocalBooking()).not.toBeNull();
  });
});

it('stores a booking whose write fails while an action is being enqueued', async () => {
  let action;
  jest.spyOn(fixture.storage, 'setMany').mockImplementationOnce(async () => {
    action = fixture.session.queue.enqueue(() => [buildMilestoneDraft()]);
    throw new Error('SQLITE_IOERR');
  });
  await expect(
    fixture.downloadRecords(bookingCollection, [buildBooking()]),
  ).rejects.toThrow(StorageError);

  await action;
  await fixture.restartProcess();

  expect(getLocalBooking()).not.toBeNull();
});

describe('a malformed update', () => {
  beforeEach(() => {
    fixture.logger.logError.mockImplementation();
  });

  it('does not replace a valid booking', async () => {
    await fixture.downloadRecords(bookingCollection, [buildBooking()]);

    await fixture.downloadRecords(bookingCollection, [
      buildBooking({ stops: [] }),
    ]);

    expect(getLocalBooking().stops).toHaveLength(2);
  });

  it('does not replace the driver’s record', async () => {
    await fixture.downloadRecords(driverCollection, [
      buildDriver({ vehicleType: 'bicycle' }),
    ]);

    expect(fixture.session.getDriver().vehicleType).toBe('lwb_van');
  });
});
