import { FieldValue } from 'firebase-admin/firestore';
import type { Extension } from '@/domain/directory/extension';
import type { LinkResult } from '@/domain/linking/actions';
import { deriveUid } from '../core/access';
import { firestore, readCompany } from '../core/firestore';
import { hashSecret } from '../core/hash';
import { buildAccess, createCustomToken, grantDeviceAccess } from './devices';
import { assertRedeemable, getLinkCodeRef, readLinkTarget, type LinkCode } from './linkCodes';

/** How long the phone that redeemed a code may repeat the request after a lost reply. */
const RETRY_WINDOW_MS = 2 * 60_000;

/** Returns the device id of the earlier redemption when this request is its retry, otherwise null. */
function findRetriedDeviceId(linkCode: LinkCode, extension: Extension, attemptHash: string): string | null {
  const isRetry =
    linkCode.attemptHash === attemptHash &&
    linkCode.deviceId === extension.deviceId &&
    linkCode.usedAt !== null &&
    Date.now() - linkCode.usedAt < RETRY_WINDOW_MS;
  return isRetry ? linkCode.deviceId : null;
}

export async function redeemLinkCode({
  code,
  attemptSecret,
}: {
  code: string;
  attemptSecret: string;
}): Promise<LinkResult> {
  const attemptHash = hashSecret(attemptSecret);
  const { access, user, extensionId } = await firestore.runTransaction(async (transaction) => {
    const { linkCode, extension, user } = await readLinkTarget(code, transaction);
    let deviceId = findRetriedDeviceId(linkCode, extension, attemptHash);
    if (!deviceId) {
      assertRedeemable(linkCode);
      deviceId = grantDeviceAccess(transaction, linkCode.companyId, extension, user);
      transaction.update(getLinkCodeRef(code), { usedAt: FieldValue.serverTimestamp(), attemptHash, deviceId });
    }
    return { access: buildAccess(linkCode.companyId, user, deviceId), user, extensionId: extension.id };
  });

  const [token, company] = await Promise.all([createCustomToken(access), readCompany(access.companyId)]);
  return { token, uid: deriveUid(access.companyId, access.userId), access, extensionId, user, company };
}
