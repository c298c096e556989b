import { C, UA, WebSocketInterface } from 'jssip';
import type { SipAccount } from '@/domain/linking/actions';
import type { SipRegistration } from './sipClient';

/** A PBX keeps ringing a replaced phone until its registration expires. Each refresh also detects a dead socket. */
const REGISTRATION_EXPIRY_SEC = 60;
/** Longer than a department's longest ring timeout, so that the PBX's timer decides. */
const NO_ANSWER_TIMEOUT_SEC = 130;
/** Covers opening the socket, for which JsSIP has no timeout, and the first REGISTER. */
const CONNECTION_TIMEOUT_MS = 15_000;
/** A PBX bans an address that repeats refused credentials quickly. */
const RETRY_DELAYS_MS = { unreachable: 3_000, refused: 60_000 };

/** Creates a user agent that stays registered once started: JsSIP reopens a closed socket, but retries no REGISTER. */
export function createUserAgent(account: SipAccount, onRegistration: (registration: SipRegistration) => void) {
  const socket = new WebSocketInterface(account.url);
  const userAgent = new UA({
    sockets: [socket],
    uri: `sip:${account.extensionNumber}@${account.domain}`,
    password: account.password,
    register_expires: REGISTRATION_EXPIRY_SEC,
    no_answer_timeout: NO_ANSWER_TIMEOUT_SEC,
    session_timers: false,
    connection_recovery_min_interval: 1,
    connection_recovery_max_interval: 5,
    user_agent: 'Ahize',
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** After a change of network the socket still looks open, and closing it waits for a reply that never comes. */
  function reopenSocket(): void {
    if (!socket.isConnected() && !socket.isConnecting()) return;
    socket.disconnect();
    socket.ondisconnect(true);
  }

  function scheduleReopen(delayMs: number): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(reopenSocket, delayMs);
  }

  userAgent.on('connecting', () => scheduleReopen(CONNECTION_TIMEOUT_MS));
  userAgent.on('registered', () => {
    clearTimeout(retryTimer);
    onRegistration('registered');
  });
  userAgent.on('disconnected', () => onRegistration('unreachable'));
  userAgent.on('registrationFailed', ({ cause }) => {
    const failure = cause === C.causes.AUTHENTICATION_ERROR || cause === C.causes.REJECTED ? 'refused' : 'unreachable';
    scheduleReopen(RETRY_DELAYS_MS[failure]);
    onRegistration(failure);
  });

  function stopUserAgent(): void {
    clearTimeout(retryTimer);
    userAgent.removeAllListeners();
    userAgent.stop();
  }

  return { userAgent, reopenSocket, stopUserAgent };
}
