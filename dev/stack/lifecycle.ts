import { once } from 'es-toolkit';

const cleanups: (() => Promise<void>)[] = [];

export function registerCleanup(cleanUp: () => Promise<void>): void {
  cleanups.push(cleanUp);
}

/** Stops everything that was started, then exits. */
export const shutDown = once(async (exitCode: number): Promise<void> => {
  await Promise.allSettled(cleanups.map((cleanUp) => cleanUp()));
  process.exit(exitCode);
});

export function failWithError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  void shutDown(1);
}

/** Runs `main`, and shuts down on Ctrl-C, on termination and on any failure. */
export function runWithCleanup(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(130));
  process.on('uncaughtException', (error) => failWithError(error.stack));
  main().catch(failWithError);
}

/** Prints `description` when a step starts, and its duration when it ends. */
export async function runStep<Result>(description: string, run: () => Promise<Result>): Promise<Result> {
  const startedAt = performance.now();
  console.log(`… ${description}`);
  const result = await run();
  console.log(`✓ ${description} (${((performance.now() - startedAt) / 1000).toFixed(0)} s)`);
  return result;
}
