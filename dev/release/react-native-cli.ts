import { spawnSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs the React Native CLI and returns its stdout. Throws on a non-zero exit code. */
export function runReactNativeCli(args: string[]): string {
  const { status, signal, stdout } = spawnSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] },
  );
  if (status !== 0) {
    throw new Error(
      `react-native ${args.join(' ')} exited with ${status ?? signal}\n${stdout}`,
    );
  }
  return stdout;
}
