import { buildDriver } from '../../../test/support/builders';
import { openTrackingFixture } from '../../../test/support/tracking-fixture';
import { StorageError } from '../../core/errors';
import { driverCollection } from '../../domain/driver';

let phone: Awaited<ReturnType<typeof openTrackingFixture>>;

beforeEach(async () => {
  phone = await openTrackingFixture();
});

describe('switchOn', () => {
  it('requests foreground and then background permission', async () => {
    await phone.switchOn();

    expect(phone.location.requestedPermissions).toEqual([
      'foreground',
      'background',
    ]);
  });

  it('does not request background permission after a foreground denial', async () => {
    phone.location.grantedOnRequest = 'none';

    await phone.switchOn();

    expect(phone.location.requestedPermissions).toEqual(['foreground']);
  });

  it('is not undone by a status event that precedes the start of capture', async () => {
    phone.session.changes.subscribe(driverCollection.path, () =>
      phone.location.changeStatus({}),
    );

    await phone.switchOn();

    expect(phone.location.status.isCapturing).toBe(true);
    expect(phone.getServerDriver().trackingOn).toBe(true);
  });

  it('rejects without starting capture when the disk is full', async () => {
    phone.storage.isFull = true;

    await expect(phone.switchOn()).rejects.toThrow(StorageError);

    expect(phone.location.status.isCapturing).toBe(false);
  });

  it('leaves trackingOn false when capture cannot start', async () => {
    jest
      .spyOn(phone.location, 'startCapture')
      .mockRejectedValue(new Error('Invalid licence'));

    await expect(phone.switchOn()).rejects.toThrow('Invalid licence');

    expect(phone.session.getDriver().trackingOn).toBe(false);
  });
});

describe('switchOff', () => {
  beforeEach(() => phone.switchOn());

  it('stops capture while offline', async () => {
    phone.network.setMode('offline');

    await phone.tracker.switchOff();

    expect(phone.location.status.isCapturing).toBe(false);
  });

  it('stops capture when the disk is full', async () => {
    phone.storage.isFull = true;

    await phone.tracker.switchOff();

    expect(phone.location.status.isCapturing).toBe(false);
    expect(phone.tracker.state.isOn).toBe(false);
  });

  it('sends trackingOn false once the disk has space again', async () => {
    phone.storage.isFull = true;
    await phone.tracker.switchOff();
    phone.storage.isFull = false;

    await phone.location.changeStatus({});

    expect(phone.getServerDriver().trackingOn).toBe(false);
  });

  it('discards later positions', async () => {
    await phone.tracker.switchOff();
    const lastLocation = phone.getServerLocation();

    await phone.emitPositions(2);

    expect(phone.getServerLocation()).toEqual(lastLocation);
  });
});

describe('reconcileStatus', () => {
  it('does not start capture when another phone sets trackingOn', async () => {
    phone.location.status.permission = 'background';
    await phone.downloadRecords(driverCollection, [
      buildDriver({ trackingOn: true, trackingRevision: 1 }),
    ]);

    await phone.tracker.reconcileStatus();

    expect(phone.location.status.isCapturing).toBe(false);
    expect(phone.tracker.state.isOn).toBe(false);
  });

  it('sends trackingOn false when the system has ended capture', async () => {
    await phone.switchOn();

    await phone.location.changeStatus({ isCapturing: false });

    expect(phone.getServerDriver().trackingOn).toBe(false);
  });

  it('raises one notification when a revoked permission stops tracking', async () => {
    await phone.switchOn();

    await phone.location.changeStatus({ permission: 'none' });
    await phone.tracker.reconcileStatus();

    expect(phone.push.system.displayedMessages).toMatchObject([
      { title: 'Tracking has stopped' },
    ]);
  });

  it('reports no problem to a driver who has not used the switch', async () => {
    await phone.location.changeStatus({ isLocationOn: false });

    expect(phone.tracker.state.problem).toBeNull();
  });
});
