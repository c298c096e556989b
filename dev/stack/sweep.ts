import { FUNCTIONS_URL } from '../addresses';

/** Runs the scheduled sweep once. The emulator has no scheduler, and serves the function under this suffix. */
export async function runSweep(): Promise<void> {
  const response = await fetch(`${FUNCTIONS_URL}/sweep-0`, { method: 'POST' });
  if (!response.ok) throw new Error(`The sweep returned ${response.status}: ${await response.text()}`);
}
