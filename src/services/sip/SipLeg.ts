import { C, type UA } from 'jssip';
import type { AnswerOptions, EndEvent, IncomingEvent, OutgoingEvent, RTCSession } from 'jssip/lib/RTCSession';
import type { IncomingRequest } from 'jssip/lib/SIPMessage';
import { RECORDING_HEADER } from '@/domain/calls/sipHeaders';
import type { SipAccount } from '@/domain/linking/actions';
import type { Unsubscribe } from '../backend';
import { limitIceGathering } from './iceGathering';
import { Renegotiator } from './Renegotiator';
import type { LegEndCause, LegMedia, SipEvent } from './sipClient';
import { buildCallIdHeader, getResponse, readEndCause, readParty, terminateSession } from './sipMessages';
import { followRefer, retireReplacedSession } from './sipTransfer';

/** Covers opening the microphone, gathering candidates and sending the offer or answer. */
const SETUP_TIMEOUT_MS = 10_000;
/** SIP INFO, because react-native-webrtc has no DTMF sender. JsSIP's default gap of 500 ms lags behind typing. */
const DTMF_OPTIONS = { transportType: C.DTMF_TRANSPORT.INFO, duration: 100, interToneGap: 70 };

export interface LegContext {
  userAgent: UA;
  iceServers: SipAccount['iceServers'];
  /** Plays a received track. Omit it where the WebRTC library plays every track itself. */
  playTrack?(track: MediaStreamTrack): Unsubscribe;
  onEvent(event: SipEvent): void;
}

/** One leg: its JsSIP session, its microphone stream and its playback. */
export class SipLeg {
  /** Null until an outgoing leg has opened the microphone. */
  session: RTCSession | null = null;
  private renegotiator: Renegotiator | null = null;
  private microphone: MediaStream | undefined;
  private media: LegMedia = { isHeld: false, isMuted: false };
  private stopPlayback: Unsubscribe | undefined;
  private setupTimer: ReturnType<typeof setTimeout> | undefined;
  private isEnded = false;

  constructor(
    private readonly id: string,
    private readonly context: LegContext,
  ) {}

  dial(number: string): void {
    void this.setUpMedia((options) => {
      const extraHeaders = [buildCallIdHeader(this.id)];
      this.attachSession(this.context.userAgent.call(number, { ...options, extraHeaders }));
    });
  }

  answer(): void {
    void this.setUpMedia((options) => this.session?.answer(options));
  }

  setMedia(media: LegMedia): void {
    this.media = media;
    if (media.isHeld || media.isMuted) this.session?.mute({ audio: true });
    else this.session?.unmute({ audio: true });
    // JsSIP's mute misses a track that it has not attached yet.
    for (const track of this.microphone?.getTracks() ?? []) track.enabled = !media.isHeld && !media.isMuted;
    // A PBX may keep sending a held party's audio.
    for (const { track } of this.session?.connection?.getReceivers() ?? []) track.enabled = !media.isHeld;
    this.renegotiator?.setHeld(media.isHeld);
  }

  sendTones(tones: string): void {
    // JsSIP ends the call when a request cannot be sent.
    if (this.context.userAgent.isConnected()) this.session?.sendDTMF(tones, { ...DTMF_OPTIONS });
  }

  /** Gives the PBX the new socket and addresses. If the party hung up meanwhile, the reply ends the leg. */
  recover(): void {
    if (this.session?.isEstablished()) this.renegotiator?.restartIce();
  }

  end(): void {
    this.isEnded = true;
    clearTimeout(this.setupTimer);
    if (this.session) terminateSession(this.session);
    for (const track of this.microphone?.getTracks() ?? []) track.stop();
    this.stopPlayback?.();
  }

  /** Ends the leg and reports it. */
  finish(cause: LegEndCause = { sipStatus: null, isFault: true, isFromPbx: false }): void {
    if (this.isEnded) return;
    this.end();
    this.context.onEvent({ type: 'ended', legId: this.id, ...cause });
  }

  /** `invite` is the request that opened an incoming `session`. */
  attachSession(session: RTCSession, invite?: IncomingRequest): void {
    this.selectSession(session);
    this.watchSession(session, invite);
  }

  private selectSession(session: RTCSession): void {
    this.session = session;
    this.renegotiator = new Renegotiator(session, () => this.context.userAgent.isRegistered());
  }

  private watchSession(session: RTCSession, invite?: IncomingRequest): void {
    const { iceServers, onEvent } = this.context;
    const handleEnd = (event: EndEvent) => session === this.session && this.finish(readEndCause(event));
    limitIceGathering(session, iceServers);
    // An outgoing session has its peer connection already.
    if (invite) session.on('peerconnection', () => this.watchConnection(session));
    else this.watchConnection(session);
    session.on('sending', () => clearTimeout(this.setupTimer));
    session.on('progress', (event: IncomingEvent | OutgoingEvent) => {
      if (!invite) onEvent({ type: 'progressed', legId: this.id, hasEarlyMedia: Boolean(getResponse(event)?.body) });
    });
    session.on('accepted', (event: IncomingEvent | OutgoingEvent) => {
      clearTimeout(this.setupTimer);
      const isRecorded = (invite ?? getResponse(event))?.hasHeader(RECORDING_HEADER) ?? false;
      onEvent({ type: 'connected', legId: this.id, isRecorded });
    });
    session.on('ended', handleEnd);
    session.on('failed', handleEnd);
    this.watchTransfers(session);
  }

  private watchTransfers(session: RTCSession): void {
    session.on('replaces', ({ request, accept }) => {
      // JsSIP calls back before it announces the new session, so the client knows not to ring.
      accept((replacement: RTCSession) => {
        retireReplacedSession(session, replacement);
        this.attachSession(replacement, request);
      });
      if (this.session === session) return;
      this.session?.answer(this.getMediaOptions());
      this.setMedia(this.media);
      this.context.onEvent({ type: 'replaced', legId: this.id, party: readParty(request) });
    });
    session.on('refer', (event) =>
      followRefer(session, event, this.getMediaOptions(), {
        onCreated: (replacement) => this.watchSession(replacement),
        onAccepted: (replacement) => {
          this.selectSession(replacement);
          this.setMedia(this.media);
        },
      }),
    );
  }

  private getMediaOptions(): AnswerOptions {
    return { mediaStream: this.microphone, pcConfig: { iceServers: this.context.iceServers } };
  }

  /** Opens the microphone here, because JsSIP leaves its own stream open when the call ends while it is opening. */
  private async setUpMedia(sendDescription: (options: AnswerOptions) => void): Promise<void> {
    this.setupTimer = setTimeout(() => this.finish(), SETUP_TIMEOUT_MS);
    try {
      this.microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
      if (this.isEnded) return this.end();
      sendDescription(this.getMediaOptions());
      this.setMedia(this.media);
    } catch {
      this.finish();
    }
  }

  private watchConnection({ connection }: RTCSession): void {
    connection.addEventListener('track', ({ track }) => {
      this.stopPlayback?.();
      this.stopPlayback = this.context.playTrack?.(track);
    });
    connection.addEventListener('iceconnectionstatechange', () => {
      if (this.isEnded || connection !== this.session?.connection) return;
      const isInterrupted = connection.iceConnectionState === 'disconnected';
      this.context.onEvent({ type: 'mediaChanged', legId: this.id, isInterrupted });
    });
  }
}
