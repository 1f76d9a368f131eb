/** The `demo-` prefix keeps every Firebase tool away from real projects. */
export const DEMO_PROJECT_ID = 'demo-milepost';

export const DEMO_PRIVACY_POLICY_URL = 'https://example.com/privacy';

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_BASE_PORT = 9400;

export type Ports = {
  preview: number;
  auth: number;
  firestore: number;
  functions: number;
  firestoreWebsocket: number;
  hub: number;
  logging: number;
  eventarc: number;
  tasks: number;
};

/** Returns the consecutive ports of one development environment. */
export function getPorts(basePort: number = DEFAULT_BASE_PORT): Ports {
  return {
    preview: basePort,
    auth: basePort + 1,
    firestore: basePort + 2,
    functions: basePort + 3,
    firestoreWebsocket: basePort + 4,
    hub: basePort + 5,
    logging: basePort + 6,
    eventarc: basePort + 7,
    tasks: basePort + 8,
  };
}
