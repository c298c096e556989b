import { Mutex } from 'es-toolkit';

/** Returns a function that runs operations one at a time, in the order of the calls. */
export function createOperationQueue() {
  const mutex = new Mutex();
  return async function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    await mutex.acquire();
    try {
      return await operation();
    } finally {
      mutex.release();
    }
  };
}
