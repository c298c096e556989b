import { createHash } from 'node:crypto';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { defineRoute } from '../core/route';
import { readSipAccount } from '../linking/devices';
import { findExtension } from './extensions';

/** A PBX passes on whatever user name a SIP client sent, so any text is a valid request. */
const userNameSchema = z.string().max(256);

/** Returns the digest credentials (RFC 2617) of an extension with a linked phone. The realm is the SIP domain. */
async function readCredentials(companyId: string, number: string): Promise<{ ha1: string; realm: string } | null> {
  const extension = await findExtension(companyId, number);
  const account = extension && (await readSipAccount(companyId, extension));
  if (!account) return null;
  const ha1 = createHash('md5').update(`${number}:${account.domain}:${account.password}`).digest('hex');
  return { ha1, realm: account.domain };
}

/** Asterisk's `res_config_curl` posts a form, and reads one URL-encoded `ps_auths` row, or an empty body for none. */
function defineAsteriskRoute(operation: 'single' | 'multi') {
  return defineRoute({
    method: 'POST',
    path: `/v1/credentials/${operation}`,
    body: z.object({ id: userNameSchema.default('') }),
    async handle({ companyId, body: { id } }) {
      const credentials = await readCredentials(companyId, id);
      if (!credentials) return '';
      const row = { id, auth_type: 'md5', username: id, realm: credentials.realm, md5_cred: credentials.ha1 };
      return `${new URLSearchParams(row)}\n`;
    },
  });
}

export const credentialRoutes = [
  defineRoute({
    method: 'POST',
    path: '/v1/credentials',
    body: z.object({ extension: userNameSchema }),
    async handle({ companyId, body: { extension } }) {
      const credentials = await readCredentials(companyId, extension);
      if (!credentials) throw new AppError('not_found', 'extension: no phone is linked to this number');
      return credentials;
    },
  }),
  defineAsteriskRoute('single'),
  defineAsteriskRoute('multi'),
];
