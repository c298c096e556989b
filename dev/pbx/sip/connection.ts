import { randomUUID } from 'node:crypto';
import { makeResponse, parseUri, stringify, type Address, type Headers, type Request, type Response } from 'sip';
import type { WebSocket } from 'ws';
import { pbxSwitch } from '../pbxSwitch';
import type { Tenant } from '../tenant';

const REASON_PHRASES: Record<number, string> = {
  100: 'Trying',
  180: 'Ringing',
  200: 'OK',
  202: 'Accepted',
  400: 'Bad Request',
  401: 'Unauthorized',
  403: 'Forbidden',
  404: 'Not Found',
  405: 'Method Not Allowed',
  408: 'Request Timeout',
  480: 'Temporarily Unavailable',
  481: 'Call/Transaction Does Not Exist',
  486: 'Busy Here',
  487: 'Request Terminated',
  503: 'Service Unavailable',
};

/** SIP over one phone's WebSocket (RFC 7118). The transport is reliable, so nothing is retransmitted. */
export class SipConnection {
  /** The digest nonce of every challenge on this socket. */
  readonly nonce = randomUUID();

  constructor(
    readonly tenant: Tenant,
    readonly socket: WebSocket,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(message: Request | Response): void {
    void pbxSwitch.waitUntilSettled().then(() => {
      if (this.isOpen) this.socket.send(stringify(message));
    });
  }

  respond(request: Request, status: number, headers: Partial<Headers> = {}, content?: string): void {
    const extension = { headers: { to: ensureTag(request.headers.to), ...headers }, content };
    this.send(makeResponse(request, status, REASON_PHRASES[status] ?? 'Call Failed', extension));
  }
}

export function ensureTag(address: Address): Address {
  return { ...address, params: { tag: randomUUID(), ...address.params } };
}

export function getUriUser(uri: string): string {
  return decodeURIComponent(parseUri(uri)?.user ?? '');
}

export function getContact({ headers: { contact } }: Request | Response): Address | undefined {
  return contact === '*' ? undefined : contact?.[0];
}
