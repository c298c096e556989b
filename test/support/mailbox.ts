import { chunk, range } from 'es-toolkit';
import { composeMessage } from '@dev/mail/mailboxes';

/** Keeps each request under the dev panel's JSON body limit. */
const MESSAGES_PER_REQUEST = 100;

/** Delivers messages to the company's stand-in inbox. Each is a raw Buffer or nodemailer's message options. */
export async function deliverMail(company, ...messages) {
  for (const batch of chunk(messages, MESSAGES_PER_REQUEST)) {
    const sources = await Promise.all(
      batch.map((message) => (Buffer.isBuffer(message) ? message : composeMessage(message))),
    );
    await company.callDevPanel('POST', '/api/mail/inbox', {
      sources: sources.map((source) => source.toString('base64')),
    });
  }
}

/** Delivers one thread whose messages read `Question 1`, `Question 2` and so on. */
export function deliverMailThread(company, subject: string, messageCount: number) {
  const buildMessage = (index: number) => ({
    from: 'Elif Kaya <elif@customer.example>',
    subject,
    text: `Question ${index + 1}`,
    messageId: `<question-${index}@customer.example>`,
    references: index > 0 ? '<question-0@customer.example>' : undefined,
    date: new Date(Date.now() - (messageCount - index) * 60_000),
  });
  return deliverMail(company, ...range(messageCount).map(buildMessage));
}

/** Returns `submissions`, which the SMTP stand-in accepted, and `storedCount`, the size of the Sent mailbox. */
export function readSentMail(company) {
  return company.callDevPanel('GET', '/api/mail/sent');
}

export function setMailEnabled(company, mailEnabled: boolean) {
  return company.callApi('panel', 'PATCH', '/v1/settings', { mailEnabled });
}
