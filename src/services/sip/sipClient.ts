import type { SipAccount } from '@/domain/linking/actions';

/** `refused` means that the PBX rejected the credentials. The client keeps retrying in both failure states. */
export type SipRegistration = 'registered' | 'unreachable' | 'refused';

export interface SipParty {
  /** The id of the call's log, or null when the PBX did not send one. */
  callId: string | null;
  departmentId: string | null;
  /** The user part of the party's address. */
  number: string;
  name: string | null;
}

/** `unconfirmed` means that no final NOTIFY arrived in time. */
export type TransferResult = 'succeeded' | 'failed' | 'unconfirmed';

export interface LegEndCause {
  /** The status of a rejected INVITE. */
  sipStatus: number | null;
  /** True when neither party chose to end the leg. */
  isFault: boolean;
  /** True when a message from the PBX ended the leg. */
  isFromPbx: boolean;
}

/** A leg is one conversation with one party. Its id is a UUID, which survives an INVITE with Replaces. */
export type SipEvent =
  | { type: 'invited'; legId: string; party: SipParty }
  | { type: 'progressed'; legId: string; hasEarlyMedia: boolean }
  | { type: 'connected'; legId: string; isRecorded: boolean }
  | { type: 'replaced'; legId: string; party: SipParty }
  | { type: 'mediaChanged'; legId: string; isInterrupted: boolean }
  | { type: 'transferFinished'; legId: string; result: TransferResult }
  | ({ type: 'ended'; legId: string } & LegEndCause);

export interface SipListener {
  onRegistration(registration: SipRegistration): void;
  onEvent(event: SipEvent): void;
}

export interface LegMedia {
  isHeld: boolean;
  isMuted: boolean;
}

/** No method reports an event synchronously, and every method ignores a leg that has ended. */
export interface SipClient {
  /** `legId` is also sent as the id of the call's log. */
  dial(legId: string, number: string): void;
  answer(legId: string): void;
  /** Cancels, declines as busy or hangs up, whichever applies. No event follows. */
  end(legId: string): void;
  /** Silences the leg at once, and signals a change of hold as soon as the dialog allows. */
  setMedia(legId: string, media: LegMedia): void;
  sendTones(legId: string, tones: string): void;
  /** Asks the PBX to connect the party of `legId` to that of `consultationLegId`. It ends neither leg. */
  transfer(legId: string, consultationLegId: string): void;
  /** Ends every leg and unregisters. No event follows. */
  stop(): void;
}

export type ConnectSip = (account: SipAccount, listener: SipListener) => SipClient;
