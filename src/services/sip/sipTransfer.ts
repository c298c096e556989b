import type { NameAddrHeader } from 'jssip/lib/NameAddrHeader';
import type { AnswerOptions, ReferEvent, RTCSession } from 'jssip/lib/RTCSession';
import pTimeout from 'p-timeout';
import { extensionNumberSchema } from '@/domain/directory/extension';
import type { TransferResult } from './sipClient';
import { terminateSession } from './sipMessages';

// The three roles of an attended transfer (RFC 5589): transferor, transferee and target.

/** Some PBXs never send the final NOTIFY. */
const TRANSFER_TIMEOUT_MS = 6_000;

/** Sends a REFER that asks the party of `session` to take this phone's place in `consultation`. */
export function sendRefer(session: RTCSession, consultation: RTCSession): Promise<TransferResult> {
  const finalResult = new Promise<TransferResult>((resolve) => {
    session.refer(consultation.remote_identity.uri, {
      replaces: consultation,
      eventHandlers: {
        accepted: () => resolve('succeeded'),
        failed: () => resolve('failed'),
        requestFailed: () => resolve('failed'),
      },
    });
  });
  return pTimeout(finalResult, { milliseconds: TRANSFER_TIMEOUT_MS, fallback: () => 'unconfirmed' as const });
}

interface ReferListener {
  onCreated(replacement: RTCSession): void;
  /** Until this call `session` carries the conversation, so a failed transfer loses nothing. */
  onAccepted(replacement: RTCSession): void;
}

/** Calls the target of a REFER that `session` received. A proxy relays one when a teammate transfers this phone. */
export function followRefer(session: RTCSession, event: ReferEvent, options: AnswerOptions, listener: ReferListener) {
  const target = event.request.parseHeader<NameAddrHeader>('Refer-To').uri;
  // Following any other REFER would let an outside party dial out at the company's expense.
  if (!target.hasHeader('Replaces') || !extensionNumberSchema.safeParse(target.user).success) return event.reject();

  event.accept((replacement: RTCSession) => {
    const cancelReplacement = () => terminateSession(replacement);
    listener.onCreated(replacement);
    session.on('ended', cancelReplacement);
    replacement.on('accepted', () => {
      session.off('ended', cancelReplacement);
      listener.onAccepted(replacement);
    });
    replacement.on('ended', () => terminateSession(session));
  }, options);
}

/** JsSIP ends `session` only when `replacement` is confirmed, and throws if `session` has ended by then. */
export function retireReplacedSession(session: RTCSession, replacement: RTCSession): void {
  session.on('ended', () => replacement.removeAllListeners('confirmed'));
  replacement.on('failed', () => terminateSession(session));
  replacement.on('ended', () => terminateSession(session));
}
