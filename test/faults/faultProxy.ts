import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { FailureSwitch } from '@dev/failureSwitch';

const LOOPBACK_HOST = '127.0.0.1';

/**
 * Relays the browser's connections to an emulator's `targetPort`. `down` closes them and `hanging` holds their data,
 * while the browser still reports a network. Pass `hostRule` to Chromium.
 */
export async function startFaultProxy(id: string, targetPort: number) {
  const failureSwitch = new FailureSwitch(id, id);
  const clients = new Set<Socket>();
  const closeClients = () => clients.forEach((client) => client.destroy());

  async function* relayChunks(chunks) {
    for await (const chunk of chunks) if (await failureSwitch.waitUntilSettled()) yield chunk;
  }

  const server = createServer({ noDelay: true }, async (client) => {
    if (failureSwitch.mode === 'down') return client.destroy();
    const target = connect({ port: targetPort, host: LOOPBACK_HOST, noDelay: true });
    clients.add(client);
    await Promise.allSettled([pipeline(client, relayChunks, target), pipeline(target, relayChunks, client)]);
    clients.delete(client);
  });
  failureSwitch.on('change', (mode) => mode === 'down' && closeClients());
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    failureSwitch,
    hostRule: `MAP *.localhost:${targetPort} ${LOOPBACK_HOST}:${server.address().port}`,
    stopProxy() {
      server.close();
      closeClients();
    },
  };
}
