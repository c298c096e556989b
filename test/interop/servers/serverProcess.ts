import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { attempt } from 'es-toolkit';
import pRetry, { AbortError } from 'p-retry';
import { CACHE_DIRECTORY } from '@dev/stack/backgroundProcess';
import { findProgram, type Program } from './programs';

const LOG_DIRECTORY = `${CACHE_DIRECTORY}/interop`;
const READINESS_RETRY_OPTIONS = { retries: Infinity, factor: 1, minTimeout: 50, maxRetryTime: 45_000 };

interface ServerDefinition {
  program: Program;
  /** Writes the server's files to its temporary working `directory`, and returns its arguments. */
  prepareArgs(directory: string): string[] | Promise<string[]>;
  isReady(output: string): boolean | Promise<boolean>;
  spawnOptions?: SpawnOptions;
}

/** Starts a server in its own process group, logs it to `.cache/interop/<program>.log`, and waits until it is ready. */
export async function startServer({ program, prepareArgs, isReady, spawnOptions }: ServerDefinition) {
  const programPath = findProgram(program);
  const directory = await mkdtemp(path.join(tmpdir(), `ahize-${program}-`));
  const args = await prepareArgs(directory);
  await mkdir(LOG_DIRECTORY, { recursive: true });
  const log = createWriteStream(`${LOG_DIRECTORY}/${program}.log`, { flags: 'a' });

  const child = spawn(programPath, args, {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
    ...spawnOptions,
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      log.write(text);
    });
  }

  const killProcessGroup = () => attempt(() => process.kill(-child.pid, 'SIGKILL'));
  process.on('exit', killProcessGroup);

  async function stop() {
    process.off('exit', killProcessGroup);
    killProcessGroup();
    await closed;
    log.end();
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }

  async function assertReady() {
    if (child.exitCode !== null) throw new AbortError(`exit code ${child.exitCode}`);
    if (!(await isReady(output))) throw new Error('timeout');
  }

  try {
    await pRetry(assertReady, READINESS_RETRY_OPTIONS);
  } catch (error) {
    await stop();
    throw new Error(`${program} did not start (${error.message}):\n${output}`);
  }
  return { directory, getOutput: () => output, stop };
}
