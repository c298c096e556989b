import { mapValues, trim } from 'es-toolkit';
import type { Request } from 'sip';
import { calculateDigest } from 'sip/digest';
import { sendApiRequest } from '../../companyApi';
import type { Endpoint } from '../tenant';
import { getContact, getUriUser, type SipConnection } from './connection';
import { createPhoneEndpoint } from './ringPhone';

/** A rotated password leaves the old registration in place, so registrations are short. */
const MAX_REGISTRATION_SEC = 120;

/** Returns the extension that signed `request`, or sends a challenge or a refusal and returns null. */
export async function authenticateRequest(connection: SipConnection, request: Request): Promise<string | null> {
  const { tenant, nonce } = connection;
  const authorization = mapValues(request.headers.authorization?.[0] ?? {}, (value) => trim(value, '"'));
  if (authorization.nonce !== nonce) {
    const challenge = `Digest realm="${tenant.domain}", nonce="${nonce}", qop="auth", algorithm=MD5`;
    connection.respond(request, 401, { 'www-authenticate': challenge });
    return null;
  }

  const extension = getUriUser(request.headers.from.uri);
  const response = await sendApiRequest(tenant.company, 'pbx', 'POST', '/v1/credentials', { extension });
  if (response.status >= 500) throw new Error(`/v1/credentials returned ${response.status}`);
  const { ha1 }: { ha1?: string } = await response.json();
  if (ha1 && calculateDigest({ ...authorization, ha1, method: request.method }) === authorization.response) {
    return extension;
  }
  connection.respond(request, 403);
  return null;
}

const endpointsByConnection = new WeakMap<SipConnection, Endpoint>();

/** Keeps one registration per extension. A phone that unregisters removes only its own. */
export function registerPhone(connection: SipConnection, request: Request, extension: string): void {
  const { endpointsByExtension, sockets } = connection.tenant;
  const contact = getContact(request);
  const requestedSec = Number(contact?.params.expires ?? request.headers.expires ?? MAX_REGISTRATION_SEC);
  const expiresSec = Math.min(requestedSec, MAX_REGISTRATION_SEC);

  if (contact && expiresSec > 0) {
    const endpoint = createPhoneEndpoint(connection, contact.uri, Date.now() + expiresSec * 1000);
    endpointsByExtension.set(extension, endpoint);
    endpointsByConnection.set(connection, endpoint);
    sockets.set(connection.socket, extension);
    const params = { ...contact.params, expires: String(expiresSec) };
    return connection.respond(request, 200, { contact: [{ ...contact, params }] });
  }
  if (endpointsByExtension.get(extension) === endpointsByConnection.get(connection)) {
    endpointsByExtension.delete(extension);
  }
  connection.respond(request, 200);
}
