import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from './emulators/emulator-config';

/** Throws unless `command` exits with code 0. */
export function assertInstalled(programName: string, command: string): void {
  if (spawnSync(command, { shell: true }).status !== 0) {
    throw new Error(
      `${programName} is missing: "${command}" failed. See the prerequisites in README.md.`,
    );
  }
}

/** Throws if `port` is in use. `variableName` is the environment variable that changes it. */
export async function assertPortAvailable(
  port: number,
  variableName: string,
): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(
      `Port ${port} is in use. Stop the process that holds it (lsof -i :${port}), or set ${variableName}.`,
      { cause },
    );
  }
  await once(server.close(), 'close');
}
