/** `npm run dev`: runs the seeded emulators, Metro and Vite until Ctrl-C. */
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { assertInstalled, assertPortAvailable } from './check-prerequisites';
import { LOOPBACK_HOST } from './emulators/emulator-config';
import { ports } from './emulators/ports';
import { seedEmulators } from './seed/seed-emulators';
import { startServer, type ServerDefinition } from './server-process';
import { DRIVER_LOGINS, TEST_PASSWORD } from './test-logins';

const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const LOG_PATH = 'development.log';
const LOG_TAIL_LINE_COUNT = 15;

const SERVERS: ServerDefinition[] = [
  {
    name: 'emulators',
    command: 'node --import tsx dev/emulators/run-emulators.ts',
    readyText: 'All emulators ready',
  },
  {
    name: 'metro',
    command: `react-native start --host ${LOOPBACK_HOST} --port ${METRO_PORT}`,
    readyText: 'Dev server ready',
  },
  {
    name: 'vite',
    command: `vite --config dev/vite.config.mts --port ${ports.preview}`,
    readyText: 'ready in',
  },
];

async function checkPrerequisites(): Promise<void> {
  assertInstalled('Java', 'java -version');
  assertInstalled('The Firebase CLI', 'command -v firebase');
  for (const port of Object.values(ports)) {
    await assertPortAvailable(port, 'MILEPOST_BASE_PORT');
  }
  await assertPortAvailable(METRO_PORT, 'RCT_METRO_PORT');
}

/** The handlers stay installed, so a repeated signal cannot interrupt the shutdown. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
}

function throwExitError(serverName: string): never {
  const lastLines = readFileSync(LOG_PATH, 'utf8')
    .split('\n')
    .filter(line => line.startsWith(`[${serverName}]`))
    .slice(-LOG_TAIL_LINE_COUNT);
  throw new Error(
    `The ${serverName} process exited. Its last lines in ${LOG_PATH}:\n${lastLines.join('\n')}`,
  );
}

function printSummary(): void {
  const loginLines = Object.values(DRIVER_LOGINS).map(
    ({ email, description }) => `  ${email.padEnd(20)} ${description}`,
  );
  console.log(`
Milepost is running.

  App preview          http://${LOOPBACK_HOST}:${ports.preview}/
  Controller console   http://${LOOPBACK_HOST}:${ports.preview}/controller/
  Metro                http://${LOOPBACK_HOST}:${METRO_PORT}/ (npm run android, npm run ios)
  Server output        ${LOG_PATH}

Driver logins, all with the password ${TEST_PASSWORD}

${loginLines.join('\n')}

Press Ctrl-C to stop.`);
}

/** Resolves once a signal has stopped the servers. Rejects if a server exits or seeding fails. */
async function runServers(): Promise<void> {
  console.log('Starting the Firebase emulators, Metro and Vite…');
  writeFileSync(LOG_PATH, '');
  const stopSignal = waitForStopSignal();
  const servers = SERVERS.map(definition =>
    startServer(definition, line => appendFileSync(LOG_PATH, `${line}\n`)),
  );
  const startup = Promise.all(servers.map(({ ready }) => ready))
    .then(() => console.log('Seeding sample data…'))
    .then(seedEmulators)
    .then(printSummary);
  const serverExits = servers.map(({ closed }) => closed.then(throwExitError));
  try {
    await Promise.race([stopSignal, Promise.all([startup, ...serverExits])]);
  } finally {
    servers.forEach(({ stop }) => stop());
    console.log('\nStopping…');
    await Promise.allSettled(servers.map(({ closed }) => closed));
  }
}

// Exiting also ends any seed request that is still pending.
checkPrerequisites()
  .then(runServers)
  .then(
    () => process.exit(0),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
