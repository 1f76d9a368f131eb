/** The seeded accounts. They exist only in the Auth emulator. */
import type { Login } from './emulators/controller-account';

export interface TestLogin extends Login {
  name: string;
}

export const TEST_PASSWORD = 'milepost-dev';

export function createTestLogin(name: string): TestLogin {
  const [firstName] = name.toLowerCase().split(' ');
  return { name, email: `${firstName}@example.com`, password: TEST_PASSWORD };
}

export const CONTROLLER_LOGIN = createTestLogin('Morgan Lee');

export const DRIVER_LOGINS = {
  domestic: {
    ...createTestLogin('Alex Hart'),
    description: 'Midway through a UK working day',
  },
  european: {
    ...createTestLogin('Marta Wójcik'),
    description: 'Work in France and Germany',
  },
  empty: { ...createTestLogin('Noor Rahman'), description: 'No work yet' },
  pending: {
    ...createTestLogin('Jamie Okafor'),
    description: 'Awaiting approval',
  },
};
