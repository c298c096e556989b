import { lookUpLinkCodeAction, redeemLinkCodeAction } from '@/domain/linking/actions';
import { handleAction, type ActionHandler } from '../core/callable';
import { readCompany } from '../core/firestore';
import { assertRedeemable, readLinkTarget } from './linkCodes';
import { redeemLinkCode } from './redeemLinkCode';

/** The actions of a phone that has no session yet. The link code is their only credential. */
export const linkActions: ActionHandler<null>[] = [
  handleAction(lookUpLinkCodeAction, async ({ code }) => {
    const { linkCode, extension, user } = await readLinkTarget(code);
    assertRedeemable(linkCode);
    const company = await readCompany(linkCode.companyId);
    return { userName: user.name, companyName: company.name, extensionNumber: extension.number };
  }),
  handleAction(redeemLinkCodeAction, redeemLinkCode),
];
