import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { DocumentReference } from 'firebase-admin/firestore';
import { registerDriver } from '../../functions/src/callables/register-driver';
import { fetchRecord } from '../../functions/src/firestore/records';
import { driverCollection } from '../../src/domain/driver';
import { buildDriver } from '../support/builders';
import { FUTURE_TIME, storeNewDriver } from './admin-project';
import {
  buildRegistrationInput,
  createCallableClient,
  matchFieldError,
  setUpController,
} from './callable-client';

const { callFunction } = setUpController();

async function fetchAuthUsers(email: string) {
  return (await getAuth().getUsers([{ email }])).users;
}

describe('registerDriver', () => {
  it('stores a pending, unavailable driver', async () => {
    const { driverId } = await callFunction(
      'registerDriver',
      buildRegistrationInput(),
    );

    expect(await fetchRecord(driverCollection, driverId)).toEqual(
      buildDriver({ id: driverId, approved: false }),
    );
  });

  it('creates a login whose uid is the driver id', async () => {
    const input = buildRegistrationInput();

    const { driverId } = await callFunction('registerDriver', input);

    expect(
      await createCallableClient().signIn(input.email, input.password),
    ).toBe(driverId);
  });

  it('registers a driver without a password', async () => {
    const input = buildRegistrationInput({ password: undefined });

    const { driverId } = await callFunction('registerDriver', input);

    expect(await fetchAuthUsers(input.email)).toMatchObject([
      { uid: driverId, passwordHash: undefined },
    ]);
  });

  it('returns the same driver for a repeated call, however it is typed', async () => {
    const input = buildRegistrationInput();
    const firstResult = await callFunction('registerDriver', input);

    const secondResult = await callFunction('registerDriver', {
      ...input,
      email: ` ${input.email.toUpperCase()} `,
      name: ' Alex Hart ',
      country: 'gb',
    });

    expect(secondResult).toEqual(firstResult);
  });

  it('does not restore a withdrawn approval on a repeated call', async () => {
    const input = buildRegistrationInput({ approved: true });
    const { driverId } = await callFunction('registerDriver', input);
    await callFunction('setDriverApproval', { driverId, approved: false });

    await callFunction('registerDriver', input);

    expect(await fetchRecord(driverCollection, driverId)).toMatchObject({
      approved: false,
    });
  });

  it("refuses another driver's e-mail address", async () => {
    const input = buildRegistrationInput();
    await callFunction('registerDriver', input);

    await expect(
      callFunction('registerDriver', { ...input, name: 'Jo Bloggs' }),
    ).rejects.toMatchObject(matchFieldError('email', 'already-exists'));
  });

  it('does not adopt a self-registered Auth account', async () => {
    const input = buildRegistrationInput({ approved: true });
    const { uid } = await getAuth().createUser({ email: input.email });

    await expect(callFunction('registerDriver', input)).rejects.toMatchObject(
      matchFieldError('email', 'already-exists'),
    );
    expect(await fetchRecord(driverCollection, uid)).toBeNull();
  });

  it.each([
    ['email', 'alex.example.test'],
    ['password', 'short'],
    ['name', '  '],
    ['companyName', undefined],
    ['country', 'UK'],
    ['vehicleType', 'bicycle'],
    ['approved', 'yes'],
    ['role', 'controller'],
  ])('refuses %s = %p and creates no login', async (field, value) => {
    const input = buildRegistrationInput();

    await expect(
      callFunction('registerDriver', { ...input, [field]: value }),
    ).rejects.toMatchObject(matchFieldError(field));
    expect(await fetchAuthUsers(input.email)).toEqual([]);
  });

  it('deletes the login if the driver document cannot be stored', async () => {
    const input = buildRegistrationInput({ approved: false });
    jest
      .spyOn(DocumentReference.prototype, 'set')
      .mockRejectedValueOnce(new Error('UNAVAILABLE'));

    await expect(registerDriver(input)).rejects.toThrow('UNAVAILABLE');
    expect(await fetchAuthUsers(input.email)).toEqual([]);
  });
});

describe('setDriverApproval', () => {
  it.each([
    [false, true],
    [true, false],
    [true, true],
  ])('changes approved from %p to %p', async (wasApproved, approved) => {
    const driverId = await storeNewDriver({ approved: wasApproved });

    await callFunction('setDriverApproval', { driverId, approved });

    expect(await fetchRecord(driverCollection, driverId)).toEqual(
      buildDriver({ id: driverId, approved }),
    );
  });

  it('refuses an unknown driver', async () => {
    await expect(
      callFunction('setDriverApproval', {
        driverId: randomUUID(),
        approved: true,
      }),
    ).rejects.toMatchObject(matchFieldError('driverId', 'not-found'));
  });

  it('refuses to approve a driver who has requested deletion', async () => {
    const driverId = await storeNewDriver({
      approved: false,
      deletionRequestedAt: FUTURE_TIME,
    });

    await expect(
      callFunction('setDriverApproval', { driverId, approved: true }),
    ).rejects.toMatchObject(matchFieldError('driverId', 'failed-precondition'));
  });

  it.each([
    ['driverId', { driverId: 'drivers/1', approved: true }],
    ['approved', { driverId: 'driver-1' }],
    ['data', null],
  ])('names %s in its error for the input %j', async (field, input) => {
    await expect(
      callFunction('setDriverApproval', input),
    ).rejects.toMatchObject(matchFieldError(field));
  });
});
