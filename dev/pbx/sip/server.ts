import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { parse } from 'sip';
import { WebSocketServer } from 'ws';
import { HOST } from '../../addresses';
import { findCompany } from '../../companies';
import { PORTS } from '../../ports';
import { logPbxError } from '../pbxApi';
import { pbxSwitch } from '../pbxSwitch';
import { getTenant, listTenants, type Tenant } from '../tenant';
import { SipConnection } from './connection';
import { findLeg } from './phoneLeg';
import { handleRequest } from './requests';

export function getSipUrl(companyId: string): string {
  return `ws://${HOST}:${PORTS.pbx}/${companyId}`;
}

function findRequestTenant({ url = '' }: IncomingMessage): Tenant | undefined {
  const company = findCompany(url.slice(1));
  return company && getTenant(company);
}

async function handleMessage(connection: SipConnection, text: string): Promise<void> {
  if (!(await pbxSwitch.waitUntilSettled())) return;
  // The keep-alive of RFC 5626.
  if (text === '\r\n\r\n') return connection.socket.send('\r\n');
  const message = parse(text);
  if (!message) return;

  if ('method' in message) {
    await handleRequest(connection, message).catch((error: unknown) => {
      logPbxError(error);
      connection.respond(message, 503);
    });
  } else if (message.status >= 200 && message.headers.cseq.method === 'INVITE') {
    findLeg(connection, message.headers['call-id'])?.onInviteResponse?.(message);
  }
}

function dropSocketsAndCalls(): void {
  for (const { sockets, callsById } of listTenants()) {
    for (const socket of sockets.keys()) socket.terminate();
    for (const call of callsById.values()) call.terminate();
  }
}

/** Serves SIP for every loaded company. Returns the function that stops the server. */
export async function startSipServer(): Promise<() => Promise<void>> {
  const server = new WebSocketServer({
    host: HOST,
    port: PORTS.pbx,
    handleProtocols: () => 'sip',
    verifyClient(_client, finish) {
      void pbxSwitch.waitUntilSettled().then((isUp) => finish(isUp, 503));
    },
  });
  server.on('connection', (socket, request) => {
    const tenant = findRequestTenant(request);
    if (!tenant) return socket.terminate();
    const connection = new SipConnection(tenant, socket);
    tenant.sockets.set(socket, null);
    socket.on('close', () => tenant.sockets.delete(socket));
    socket.on('error', logPbxError);
    socket.on('message', (data) => handleMessage(connection, String(data)).catch(logPbxError));
  });
  pbxSwitch.on('change', (mode) => {
    if (mode === 'down') dropSocketsAndCalls();
  });
  await once(server, 'listening');

  return async () => {
    dropSocketsAndCalls();
    server.close();
    await once(server, 'close');
  };
}
