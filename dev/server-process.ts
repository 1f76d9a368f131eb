import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

export interface ServerDefinition {
  name: string;
  /** A program and its arguments, separated by spaces. */
  command: string;
  /** What the server prints once it accepts requests. */
  readyText: string;
}

interface ServerProcess {
  ready: Promise<void>;
  /** Resolves with the server's name. */
  closed: Promise<string>;
  stop: () => void;
}

/**
 * Starts a server in its own process group, so that it receives exactly one signal, from `stop`.
 * After a second signal the Firebase CLI exits without stopping its Java process.
 */
export function startServer(
  { name, command, readyText }: ServerDefinition,
  logLine: (line: string) => void,
): ServerProcess {
  const [program, ...programArguments] = command.split(' ');
  const child = spawn(program, programArguments, { detached: true });
  child.on('exit', () => stopProcessGroup(child.pid!));
  return {
    ready: new Promise(resolve => {
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', line => {
          logLine(`[${name}] ${stripVTControlCharacters(line)}`);
          if (line.includes(readyText)) {
            resolve();
          }
        });
      }
    }),
    closed: once(child, 'close').then(() => name),
    stop: () => child.kill(),
  };
}

/** Ends what a server has left running, such as Metro's download of its DevTools. */
function stopProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId);
  } catch {
    // The group is empty.
  }
}
