import createImapServer, { type ImapServer } from 'hoodiecrow-imap';
import MailComposer from 'nodemailer/lib/mail-composer';

export const MAILBOX_ADDRESS = 'info@lodosofis.example';
export const MAILBOX_PASSWORD = 'sample-mailbox-password';

export type MailContent = ConstructorParameters<typeof MailComposer>[0];

interface Mailbox {
  /** A hoodiecrow server has one message store, so each company gets its own. */
  imapServer: ImapServer;
  /** What the SMTP stand-in accepted. Nothing is relayed. */
  submissions: { recipients: string[]; source: string }[];
}

/** A mailbox's user name is its company's id. */
const mailboxesByUser = new Map<string, Mailbox>();

/** hoodiecrow answers a partial fetch correctly only for its first message, so the stand-in sends whole messages. */
function ignorePartialFetch(server: ImapServer): void {
  const handleFetch = server.getCommandHandler('FETCH');
  server.setCommandHandler('FETCH', (connection, command, data, done) => {
    for (const attribute of command.attributes?.flat() ?? []) delete attribute.partial;
    handleFetch(connection, command, data, done);
  });
}

export function getMailbox(user: string): Mailbox {
  const mailbox = mailboxesByUser.get(user) ?? {
    imapServer: createImapServer({
      plugins: ['SPECIAL-USE', ignorePartialFetch],
      users: { [user]: { password: MAILBOX_PASSWORD } },
      storage: { INBOX: {}, '': { separator: '/', folders: { Sent: { 'special-use': '\\Sent' } } } },
    }),
    submissions: [],
  };
  mailboxesByUser.set(user, mailbox);
  return mailbox;
}

export function composeMessage(content: MailContent): Promise<Buffer> {
  return new MailComposer({ to: MAILBOX_ADDRESS, ...content }).compile().build();
}

export function storeMessage(
  user: string,
  source: Buffer,
  { path = 'INBOX', isRead = false, date = new Date() } = {},
): void {
  getMailbox(user).imapServer.appendMessage(path, isRead ? ['\\Seen'] : [], date, source.toString('latin1'));
}
