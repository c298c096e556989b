import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../addresses';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function requireCommand(command: string, description: string): string {
  const commandPath = which.sync(command, { nothrow: true });
  if (!commandPath) throw new Error(`${description} is not installed: \`${command}\` is not on PATH. See the README.`);
  return commandPath;
}

export function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath) throw new Error('Chromium is not installed: put `chromium` on PATH or set CHROMIUM_PATH.');
  return chromiumPath;
}

export async function assertPortsFree(ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new Error(`Port ${port} is in use. Stop the program that holds it and try again.`)
        : error;
    });
    await once(server.close(), 'close');
  }
}
