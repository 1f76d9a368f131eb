import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { getAuth } from 'firebase-admin/auth';
import { setUpIsolatedProject, storeNewDriver } from './admin-project';

const PROJECT_ID = 'demo-controller-role';

setUpIsolatedProject(PROJECT_ID);

function runScript(action: string, userId: string) {
  return promisify(execFile)(
    process.execPath,
    [
      '--import=tsx',
      'functions/scripts/controller-role.ts',
      action,
      PROJECT_ID,
      userId,
    ],
    // Jest's process.env is a copy, which holds the emulator addresses.
    { cwd: path.resolve(__dirname, '../..'), env: process.env },
  );
}

async function createUserWithClaims(claims: object, uid?: string) {
  const user = await getAuth().createUser({ uid });
  await getAuth().setCustomUserClaims(user.uid, claims);
  return user.uid;
}

async function fetchClaims(userId: string) {
  return (await getAuth().getUser(userId)).customClaims;
}

it('grants the role and keeps other claims', async () => {
  const userId = await createUserWithClaims({ depot: 'Derby' });

  await runScript('grant', userId);

  expect(await fetchClaims(userId)).toEqual({
    depot: 'Derby',
    role: 'controller',
  });
});

it('revokes the role and keeps other claims', async () => {
  const userId = await createUserWithClaims({
    depot: 'Derby',
    role: 'controller',
  });

  await runScript('revoke', userId);

  expect(await fetchClaims(userId)).toEqual({ depot: 'Derby' });
});

it("refuses to grant the role to a driver's account", async () => {
  const driverId = await createUserWithClaims({}, await storeNewDriver());

  await expect(runScript('grant', driverId)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`uid ${driverId} is a driver`),
  });
  expect(await fetchClaims(driverId)).toEqual({});
});

it('prints its usage for an unknown action', async () => {
  await expect(runScript('promote', 'user-1')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});
