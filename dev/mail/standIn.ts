import { Router } from 'express';
import { getRequestCompany } from '../companies';
import { callApi } from '../companyApi';
import { PORTS } from '../ports';
import type { StandIn } from '../standIn';
import { getMailbox, MAILBOX_ADDRESS, MAILBOX_PASSWORD, storeMessage } from './mailboxes';
import { MAIL_HOST, startImapServer, startSmtpServer } from './servers';

const router = Router()
  // Delivers the RFC 5322 messages in `sources`, each in base64, to the company's inbox.
  .post('/api/mail/inbox', (request, response) => {
    const { companyId } = getRequestCompany(request);
    for (const source of request.body.sources) storeMessage(companyId, Buffer.from(source, 'base64'));
    response.json({});
  })
  .get('/api/mail/sent', (request, response) => {
    const { submissions, imapServer } = getMailbox(getRequestCompany(request).companyId);
    response.json({ submissions, storedCount: imapServer.getMailbox('Sent').messages.length });
  });

export const mailStandIn: StandIn = {
  ports: [PORTS.imap, PORTS.smtp],
  functionSettings: {
    MAIL_IMAP_URL: `imap://${MAIL_HOST}:${PORTS.imap}`,
    MAIL_SMTP_URL: `smtp://${MAIL_HOST}:${PORTS.smtp}`,
  },
  router,

  async start() {
    const stopServers = [await startImapServer(PORTS.imap), await startSmtpServer(PORTS.smtp)];
    return async () => stopServers.forEach((stopServer) => stopServer());
  },

  async configureCompany(company) {
    const mailbox = { address: MAILBOX_ADDRESS, user: company.companyId, password: MAILBOX_PASSWORD };
    await callApi(company, 'panel', 'PATCH', '/v1/settings', { mailbox });
  },
};
