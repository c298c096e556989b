import { generateBranch, type Address, type Headers, type Request, type Response } from 'sip';
import type { Party, PbxCall } from '../pbxCall';
import type { SipConnection } from './connection';
import { MediaSession } from './media';

/** A phone whose socket has closed keeps its call while its audio arrives, and for this long afterwards. */
const MEDIA_TIMEOUT_MS = 10_000;
export const SDP_HEADERS = { 'content-type': 'application/sdp' };

interface Dialog {
  sipCallId: string;
  local: Address;
  remote: Address;
  remoteTarget: string;
}

const legsBySipCallId = new Map<string, PhoneLeg>();

export function findLeg({ tenant }: SipConnection, sipCallId: string): PhoneLeg | undefined {
  const leg = legsBySipCallId.get(sipCallId);
  return leg?.connection.tenant === tenant ? leg : undefined;
}

/** The SIP dialog and the audio between the PBX and one phone. */
export class PhoneLeg implements Party {
  call: PbxCall | null = null;
  isOnHold = false;
  /** The phone's first INVITE, until it has a final response. */
  pendingInvite: Request | null = null;
  /** Receives the final response to the PBX's INVITE. */
  onInviteResponse: ((response: Response) => void) | null = null;
  readonly media = new MediaSession((samples) => {
    this.mediaTimer.refresh();
    this.call?.relayAudio(this, samples);
  });
  private readonly mediaTimer = setInterval(() => {
    if (!this.connection.isOpen) this.leaveCall();
  }, MEDIA_TIMEOUT_MS);
  private sequenceNumber = 0;

  constructor(
    /** Replaced when the phone continues the dialog on a new socket. Until then, requests to the phone are lost. */
    public connection: SipConnection,
    readonly extension: string,
    readonly dialog: Dialog,
  ) {
    legsBySipCallId.set(dialog.sipCallId, this);
  }

  sendRequest(method: string, headers: Partial<Headers> = {}, content?: string): Request {
    this.sequenceNumber += 1;
    const request: Request = {
      method,
      uri: this.dialog.remoteTarget,
      headers: {
        via: [{ protocol: 'WS', host: this.connection.tenant.domain, params: { branch: generateBranch() } }],
        'max-forwards': 70,
        from: this.dialog.local,
        to: this.dialog.remote,
        'call-id': this.dialog.sipCallId,
        cseq: { method, seq: this.sequenceNumber },
        contact: this.getOwnContact(),
        ...headers,
      },
      content,
    };
    this.connection.send(request);
    return request;
  }

  respond(request: Request, status: number, headers: Partial<Headers> = {}, content?: string): void {
    if (request === this.pendingInvite && status >= 200) this.pendingInvite = null;
    this.connection.respond(
      request,
      status,
      { to: this.dialog.local, contact: this.getOwnContact(), ...headers },
      content,
    );
  }

  receiveAudio(samples: Int16Array): void {
    this.media.sendAudio(samples);
  }

  disconnect(sipStatus = 487): void {
    if (!legsBySipCallId.has(this.dialog.sipCallId)) return;
    if (this.pendingInvite) this.respond(this.pendingInvite, sipStatus);
    else this.sendRequest('BYE');
    this.close();
  }

  /** Ends the leg and its call because the phone has hung up or disappeared. */
  leaveCall(): void {
    this.close();
    this.call?.end();
  }

  /** Frees the leg without telling the phone. */
  close(): void {
    if (!legsBySipCallId.delete(this.dialog.sipCallId)) return;
    clearInterval(this.mediaTimer);
    this.media.close();
  }

  private getOwnContact(): Address[] {
    return [{ uri: `sip:pbx@${this.connection.tenant.domain};transport=ws`, params: {} }];
  }
}
