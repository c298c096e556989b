import { randomInt } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { extensionSchema } from '@/domain/directory/extension';
import { AppError } from '@/domain/errors';
import { makeNullable, timestampSchema } from '@/domain/fields';
import type { LinkRefusal } from '@/domain/linking/actions';
import {
  buildLinkUrl,
  LINK_CODE_ALPHABET,
  LINK_CODE_LENGTH,
  LINK_CODE_TTL_MS,
  normalizeLinkCode,
} from '@/domain/linking/linkCode';
import { firestore, getDocumentRef, readDocument, requireDocument } from '../core/firestore';
import { hashSecret } from '../core/hash';
import { readUser } from '../core/users';

const linkCodeSchema = z.object({
  companyId: z.string(),
  extensionId: z.string(),
  userId: z.string(),
  expiresAt: timestampSchema,
  usedAt: makeNullable(timestampSchema),
  attemptHash: makeNullable(z.string()),
  deviceId: makeNullable(z.string()),
});
export type LinkCode = z.infer<typeof linkCodeSchema>;

export function getLinkCodeRef(code: string): DocumentReference {
  return firestore.doc(`linkCodes/${hashSecret(normalizeLinkCode(code))}`);
}

function createRefusal(reason: LinkRefusal): AppError {
  return new AppError(reason === 'unknown' ? 'not_found' : 'conflict', `code: ${reason}`, reason);
}

export async function createLinkCode(companyId: string, extensionId: string) {
  const { userId } = await requireDocument(getDocumentRef(companyId, `extensions/${extensionId}`), extensionSchema);
  const code = Array.from(
    { length: LINK_CODE_LENGTH },
    () => LINK_CODE_ALPHABET[randomInt(LINK_CODE_ALPHABET.length)],
  ).join('');
  const expiresAt = new Date(Date.now() + LINK_CODE_TTL_MS);
  await getLinkCodeRef(code).create({ companyId, extensionId, userId, expiresAt, usedAt: null });
  return { code, url: buildLinkUrl(code), expiresAt: expiresAt.toISOString() };
}

/** Reads a code with its extension and user. A code is unknown once its extension is deleted or reassigned. */
export async function readLinkTarget(code: string, transaction?: Transaction) {
  const linkCode = await readDocument(getLinkCodeRef(code), linkCodeSchema, transaction);
  if (!linkCode) throw createRefusal('unknown');
  const [extension, user] = await Promise.all([
    readDocument(
      getDocumentRef(linkCode.companyId, `extensions/${linkCode.extensionId}`),
      extensionSchema,
      transaction,
    ),
    readUser(linkCode.companyId, linkCode.userId, transaction),
  ]);
  if (!user || user.deleted || extension?.userId !== user.id) throw createRefusal('unknown');
  return { linkCode, extension, user };
}

export function assertRedeemable(linkCode: LinkCode): void {
  if (linkCode.usedAt !== null) throw createRefusal('used');
  if (linkCode.expiresAt <= Date.now()) throw createRefusal('expired');
}
