import {
  getMailAttachmentLinkAction,
  listMailThreadsAction,
  readMailThreadAction,
  sendMailReplyAction,
} from '@/domain/mail/actions';
import { handleAction } from '../core/callable';
import { readAllCollectionGroupPages } from '../core/firestore';
import type { ServerModule } from '../core/serverModule';
import { FILE_STORE_SECRETS } from '../files/fileStore';
import { queryCompaniesWithMail } from './queries';

/** The IMAP, SMTP and MIME libraries load on demand, to keep them out of the other Functions' cold starts. */
const loadOperations = () => import('./operations');

export const mailModule: ServerModule = {
  actions: [
    handleAction(listMailThreadsAction, async (input, caller) => (await loadOperations()).listThreads(input, caller)),
    handleAction(readMailThreadAction, async (input, caller) => (await loadOperations()).readThread(input, caller)),
    handleAction(sendMailReplyAction, async (input, caller) => (await loadOperations()).replyToThread(input, caller)),
    handleAction(getMailAttachmentLinkAction, async (input, caller) =>
      (await loadOperations()).getAttachmentLink(input, caller),
    ),
  ],
  secrets: { mail: FILE_STORE_SECRETS },

  async sweep() {
    const companies = await readAllCollectionGroupPages(queryCompaniesWithMail({}));
    // One company's unreachable mailbox is logged by its session and does not fail the sweep.
    await Promise.allSettled(companies.map(async ({ companyId }) => (await loadOperations()).pollMailbox(companyId)));
  },
};
