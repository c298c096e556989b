import type { IncomingRTCSessionEvent } from 'jssip/lib/UA';
import type { SipAccount } from '@/domain/linking/actions';
import { createId } from '../ids';
import type { SipClient, SipEvent, SipListener, TransferResult } from './sipClient';
import { SipLeg, type LegContext } from './SipLeg';
import { isUnansweredInvite, readParty } from './sipMessages';
import { sendRefer } from './sipTransfer';
import { createUserAgent } from './userAgent';

/** Registers `account` over WebSocket (RFC 7118). It needs the WebRTC globals. */
export function connectJssip(
  account: SipAccount,
  listener: SipListener,
  playTrack?: LegContext['playTrack'],
): SipClient {
  const { userAgent, reopenSocket, stopUserAgent } = createUserAgent(account, listener.onRegistration);
  const legs = new Map<string, SipLeg>();

  function handleLegEvent(event: SipEvent): void {
    if (event.type === 'ended') legs.delete(event.legId);
    if (event.type === 'mediaChanged' && event.isInterrupted) reopenSocket();
    listener.onEvent(event);
  }

  function createLeg(legId: string): SipLeg {
    const leg = new SipLeg(legId, { userAgent, iceServers: account.iceServers, playTrack, onEvent: handleLegEvent });
    legs.set(legId, leg);
    return leg;
  }

  function endLeg(legId: string): void {
    legs.get(legId)?.end();
    legs.delete(legId);
  }

  async function transferLeg(legId: string, consultationLegId: string): Promise<TransferResult> {
    const session = legs.get(legId)?.session;
    const consultation = legs.get(consultationLegId)?.session;
    return session && consultation && userAgent.isConnected() ? sendRefer(session, consultation) : 'failed';
  }

  userAgent.on('newRTCSession', ({ session, request }: IncomingRTCSessionEvent) => {
    const isReplacement = [...legs.values()].some((leg) => leg.session === session);
    if (session.direction === 'outgoing' || isReplacement) return;
    const legId = createId();
    createLeg(legId).attachSession(session, request);
    listener.onEvent({ type: 'invited', legId, party: readParty(request) });
  });
  userAgent.on('registered', () => legs.forEach((leg) => leg.recover()));
  // The CANCEL of a ringing call would be sent to the closed socket.
  userAgent.on('disconnected', () => {
    for (const leg of legs.values()) if (leg.session && isUnansweredInvite(leg.session)) leg.finish();
  });
  userAgent.start();

  return {
    dial: (legId, number) => createLeg(legId).dial(number),
    answer: (legId) => legs.get(legId)?.answer(),
    end: endLeg,
    setMedia: (legId, media) => legs.get(legId)?.setMedia(media),
    sendTones: (legId, tones) => legs.get(legId)?.sendTones(tones),
    transfer(legId, consultationLegId) {
      void transferLeg(legId, consultationLegId).then((result) =>
        listener.onEvent({ type: 'transferFinished', legId, result }),
      );
    },
    stop() {
      for (const legId of legs.keys()) endLeg(legId);
      stopUserAgent();
    },
  };
}
