import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { HOST } from './addresses';

/** Serves `handleRequest` on the dev host. Returns the function that stops the server. */
export async function listenHttp(handleRequest: RequestListener, port: number): Promise<() => Promise<void>> {
  const server = createServer(handleRequest).listen(port, HOST);
  await once(server, 'listening');
  return async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  };
}
