import { once } from 'node:events';
import { createServer, type Server, type Socket } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { noop } from 'es-toolkit';
import createImapServer from 'hoodiecrow-imap';
import { SMTPServer } from 'smtp-server';
import { FailureSwitch } from '../failureSwitch';
import { getMailbox, MAILBOX_PASSWORD } from './mailboxes';

/** Only the Functions connect, so the mail servers stay on loopback even when a real phone is in use. */
export const MAIL_HOST = '127.0.0.1';

const failureSwitch = new FailureSwitch('mailbox', 'Mailbox');

async function listenTcp(server: Server, port: number): Promise<() => void> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('error', noop).on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, MAIL_HOST), 'listening');
  return () => {
    server.close();
    for (const socket of sockets) socket.destroy();
  };
}

export function startImapServer(port: number): Promise<() => void> {
  const loginServer = createImapServer({});
  loginServer.setCommandHandler('LOGIN', (connection, command, data, done) => {
    connection.server = getMailbox(command.attributes?.[0]?.value ?? '').imapServer;
    connection.server.getCommandHandler('LOGIN')(connection, command, data, done);
  });
  const server = createServer({ noDelay: true }, async (socket) => {
    if (await failureSwitch.waitUntilSettled()) loginServer.createClient(socket);
    else socket.destroy();
    // LOGIN moves the connection to its company's server, which would leave its listener behind on this one.
    loginServer.removeAllListeners('notify');
  });
  return listenTcp(server, port);
}

/** Accepts mail for any recipient outside the reserved `.invalid` domain. */
export function startSmtpServer(port: number): Promise<() => void> {
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, done) =>
      void failureSwitch.waitUntilSettled().then((isUp) => done(isUp ? null : new Error('Service unavailable'))),
    onAuth: ({ username, password }, _session, done) =>
      done(password === MAILBOX_PASSWORD ? null : new Error('Invalid login'), { user: username }),
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('.invalid') ? new Error('Unknown recipient') : null),
    async onData(stream, { user, envelope }, done) {
      getMailbox(String(user)).submissions.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await readText(stream),
      });
      done();
    },
  });
  return listenTcp(smtpServer.on('error', noop).server, port);
}
