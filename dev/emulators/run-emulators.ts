/**
 * Usage: run-emulators.ts [command…]
 * Runs the Firebase emulators until the command exits or, without a command, until Ctrl-C.
 */
import { execSync, spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { quote } from 'shell-quote';
import firebaseConfig from '../../firebase.json';
import { DEMO_PROJECT_ID, LOOPBACK_HOST } from './emulator-config';
import { ports } from './ports';

/** Writes firebase.json plus the emulator ports. The CLI requires the file in the project root. */
function writeEmulatorConfig(): string {
  const host = LOOPBACK_HOST;
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: {
      host,
      port: ports.firestore,
      websocketPort: ports.firestoreWebsocket,
    },
    functions: { host, port: ports.functions },
    hub: { host, port: ports.hub },
    logging: { host, port: ports.logging },
    eventarc: { host, port: ports.eventarc },
    tasks: { host, port: ports.tasks },
    ui: { enabled: false },
    // Tests that must not fire triggers use project ids of their own.
    singleProjectMode: false,
  };
  const configPath = `firebase.${ports.preview}.local.json`;
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return configPath;
}

/** Returns an environment in which the CLI and the Admin SDK contact no outside address. */
function createOfflineEnvironment(stateDirectory: string): NodeJS.ProcessEnv {
  const configStoreDirectory = path.join(stateDirectory, 'configstore');
  mkdirSync(configStoreDirectory);
  // The CLI downloads a message of the day unless it holds a recent one.
  writeFileSync(
    path.join(configStoreDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    CI: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    TMPDIR: stateDirectory,
    XDG_CONFIG_HOME: stateDirectory,
  };
}

execSync('npm run --silent build --workspace functions', { stdio: 'inherit' });

const command = process.argv.slice(2);
const configPath = writeEmulatorConfig();
const stateDirectory = mkdtempSync(path.join(tmpdir(), 'milepost-'));
const firebaseProcess = spawn(
  'firebase',
  [
    ...(command.length > 0
      ? // The command keeps the caller's TMPDIR, where Jest and Metro cache.
        ['emulators:exec', quote(['env', `TMPDIR=${tmpdir()}`, ...command])]
      : ['emulators:start']),
    '--only=auth,firestore,functions',
    // The Functions SDK logs a line per call. After a failure, firebase-debug.log has them all.
    `--log-verbosity=${command.length > 0 ? 'SILENT' : 'QUIET'}`,
    `--project=${DEMO_PROJECT_ID}`,
    `--config=${configPath}`,
  ],
  { stdio: 'inherit', env: createOfflineEnvironment(stateDirectory) },
);

// The terminal sends Ctrl-C to the CLI as well; this process waits for its shutdown.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => firebaseProcess.kill('SIGTERM'));

firebaseProcess.on('error', error => {
  console.error(
    `Cannot run the Firebase CLI (${error.message}). See the prerequisites in README.md.`,
  );
});
firebaseProcess.on('close', exitCode => {
  rmSync(configPath, { force: true });
  rmSync(stateDirectory, { recursive: true, force: true });
  process.exitCode = exitCode === 0 ? 0 : 1;
});
