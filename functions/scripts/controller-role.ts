/**
 * Grants or revokes the controller claim, with Application Default Credentials.
 * It takes a uid, not an e-mail address, because anyone can create an account under any address.
 */
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { driverCollection } from '../../src/domain/driver';
import { getDocumentReference } from '../src/firestore/records';

const USAGE =
  'Usage: npm run controller-role --workspace functions -- <grant|revoke> <project_id> <uid>';

async function grantControllerRole(userId: string): Promise<void> {
  const { email, customClaims } = await getAuth().getUser(userId);
  const driver = await getDocumentReference(driverCollection, userId).get();
  if (driver.exists) {
    throw new Error(
      `uid ${userId} is a driver; a controller needs a separate account`,
    );
  }
  await getAuth().setCustomUserClaims(userId, {
    ...customClaims,
    role: 'controller',
  });
  console.log(`${email} is a controller from their next sign-in.`);
}

async function revokeControllerRole(userId: string): Promise<void> {
  const { email, customClaims } = await getAuth().getUser(userId);
  await getAuth().setCustomUserClaims(userId, {
    ...customClaims,
    role: undefined,
  });
  await getAuth().revokeRefreshTokens(userId);
  console.log(
    `${email} loses access when their ID token expires, within 1 hour.`,
  );
}

async function runCommand(commandArguments: string[]): Promise<void> {
  const [action, projectId, userId] = commandArguments;
  if (commandArguments.length !== 3 || !['grant', 'revoke'].includes(action)) {
    throw new Error(USAGE);
  }
  initializeApp({ projectId });
  await (action === 'grant'
    ? grantControllerRole(userId)
    : revokeControllerRole(userId));
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
