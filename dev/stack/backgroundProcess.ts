import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { attempt, delay } from 'es-toolkit';
import { failWithError, registerCleanup } from './lifecycle';

export const CACHE_DIRECTORY = '.cache';
const GRACEFUL_STOP_TIMEOUT_MS = 70_000;

interface BackgroundProcess {
  /** Names the process in errors and its log file. */
  name: string;
  command: string;
  args: string[];
  env?: Record<string, string>;
  /** The line of output that means the process is serving. */
  readyPattern: RegExp;
}

/** Starts a server in its own process group, logs it to `.cache/<name>.log`, and resolves once it is ready. */
export function startBackgroundProcess({ name, command, args, env, readyPattern }: BackgroundProcess): Promise<void> {
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  const logPath = `${CACHE_DIRECTORY}/${name}.log`;
  const log = createWriteStream(logPath);
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exit = once(child, 'exit');
  let isStopping = false;

  exit.then(() => isStopping || failWithError(`The ${name} process stopped. See ${logPath}.`), failWithError);
  registerCleanup(async () => {
    isStopping = true;
    // The Firebase CLI stops its Java child, which is in another process group, only on a graceful shutdown.
    child.kill('SIGINT');
    await Promise.race([exit, delay(GRACEFUL_STOP_TIMEOUT_MS)]);
    attempt(() => child.pid && process.kill(-child.pid, 'SIGKILL'));
  });

  return new Promise((resolve) => {
    for (const output of [child.stdout, child.stderr]) {
      createInterface({ input: output }).on('line', (line) => {
        log.write(`${line}\n`);
        if (readyPattern.test(line)) resolve();
      });
    }
  });
}
