/**
 * Usage: run-tests.ts [Jest argument…]
 * Runs the selected tests with the emulators or, without an argument, every suite.
 */
import { spawnSync } from 'node:child_process';

const JEST_WITH_EMULATORS = ['tsx', 'dev/emulators/run-emulators.ts', 'jest'];

const FULL_RUN_COMMANDS = [
  ['jest', '--selectProjects', 'unit', '--maxWorkers=75%'],
  [...JEST_WITH_EMULATORS, '--ignoreProjects', 'unit', 'browser'],
  // The Firestore emulator keeps the listeners of a closed page, and they slow every later commit.
  [...JEST_WITH_EMULATORS, '--selectProjects', 'browser'],
];

const jestArguments = process.argv.slice(2);
const commands =
  jestArguments.length > 0
    ? [[...JEST_WITH_EMULATORS, ...jestArguments]]
    : FULL_RUN_COMMANDS;

// The terminal sends Ctrl-C to the command as well; this process waits for its shutdown.
process.on('SIGINT', () => {});

for (const [executable, ...commandArguments] of commands) {
  const { status, error } = spawnSync(executable, commandArguments, {
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  if (status !== 0) {
    process.exit(1);
  }
}
