import { buildProgressedBooking } from '../../../../test/support/booking-fixtures';
import { openTestSession } from '../../../../test/support/test-session';
import { StorageError } from '../../../core/errors';
import { bookingCollection } from '../../../domain/booking';
import { podCollection } from '../../../domain/pod';
import { recordRefusal, recordSignature } from './pod.repository';

const DELIVERY = { bookingId: 'booking-1', stopId: 'delivery-1' };
const SIGNATURE = {
  ...DELIVERY,
  signerName: 'Sam Rowe',
  caption: '',
  svg: '<svg/>',
};
const REFUSAL = {
  ...DELIVERY,
  photoKey: 'photo-1.jpg',
  caption: 'Gate closed',
};

async function openOfflineFixture(milestoneCount = 3) {
  const fixture = await openTestSession();
  await fixture.downloadRecords(bookingCollection, [
    buildProgressedBooking(milestoneCount),
  ]);
  fixture.network.setMode('offline');
  return fixture;
}

it('queues the pod and its event as one entry that does not wait for the upload', async () => {
  const { session, files } = await openOfflineFixture();

  await recordSignature(session, files, SIGNATURE);

  const [{ id, signatureKey }] = session.records.getRecords(podCollection);
  expect(session.queue.getEntries()).toMatchObject([
    {
      uploadKey: null,
      writes: [{ path: `pods/${id}` }, { path: `milestoneEvents/${id}` }],
    },
    { kind: 'signature', uploadKey: signatureKey, writes: [] },
  ]);
});

it('stores one pod and one file for a repeated call', async () => {
  const { session, files } = await openOfflineFixture();

  await Promise.all([
    recordSignature(session, files, SIGNATURE),
    recordSignature(session, files, SIGNATURE),
  ]);

  expect(session.records.getRecords(podCollection)).toHaveLength(1);
  expect(files.bytesByPath.size).toBe(1);
});

it.each(['files', 'storage'])(
  'stores nothing if writing to %s fails',
  async serviceName => {
    const fixture = await openOfflineFixture();
    const { session, files } = fixture;
    fixture[serviceName].isFull = true;

    await expect(recordSignature(session, files, SIGNATURE)).rejects.toThrow(
      StorageError,
    );

    expect(session.queue.getEntries()).toEqual([]);
    expect(files.bytesByPath.size).toBe(0);
  },
);

it('queues a refusal and its event as one entry', async () => {
  const { session } = await openOfflineFixture();

  await recordRefusal(session, REFUSAL);

  expect(session.queue.getEntries()).toMatchObject([
    {
      title: 'Refused / unavailable',
      writes: [
        { fields: { ...REFUSAL, deliveryOutcome: 'refused' } },
        { fields: { type: 'pod' } },
      ],
    },
  ]);
});

it('refuses a pod before on_site_delivery', async () => {
  const { session } = await openOfflineFixture(2);

  await expect(recordRefusal(session, REFUSAL)).rejects.toThrow('Not recorded');
});
