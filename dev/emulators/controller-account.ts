import { DEMO_PROJECT_ID, LOOPBACK_HOST, type Ports } from './emulator-config';

export interface Login {
  email: string;
  password: string;
}

/** Creates an account with the controller claim through the Auth emulator's admin API. */
export async function createControllerAccount(
  ports: Ports,
  userId: string,
  login: Login,
): Promise<void> {
  await postAdminRequest(ports, 'accounts', { localId: userId, ...login });
  await postAdminRequest(ports, 'accounts:update', {
    localId: userId,
    customAttributes: JSON.stringify({ role: 'controller' }),
  });
}

async function postAdminRequest(
  ports: Ports,
  method: string,
  body: object,
): Promise<void> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/projects/${DEMO_PROJECT_ID}/${method}`,
    {
      method: 'POST',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(
      `${method} returned ${response.status}: ${await response.text()}`,
    );
  }
}
