import type { z } from 'zod';
import { mailboxSettingsSchema } from '@/domain/directory/company';
import { AppError } from '@/domain/errors';
import { getDocumentRef, readCompany, readDocument } from '../core/firestore';

/** For each step of an IMAP or SMTP exchange. */
const MAIL_TIMEOUT_MS = 10_000;

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

export interface MailAccount extends z.infer<typeof mailboxSettingsSchema> {
  companyId: string;
}

/** Returns the company's mailbox credentials. Throws `forbidden` unless it has the mail add-on. */
export async function readMailAccount(companyId: string): Promise<MailAccount> {
  const [company, settings] = await Promise.all([
    readCompany(companyId),
    readDocument(getDocumentRef(companyId, 'secrets/mailbox'), mailboxSettingsSchema),
  ]);
  if (!company.mailEnabled) throw new AppError('forbidden', 'mailEnabled is false for this company');
  if (!settings) throw new AppError('not_configured', 'The company has no mailbox settings');
  return { ...settings, companyId };
}

/** Reads a setting such as `imaps://mail.example:993`. Without the `s`, STARTTLS is required unless the host is loopback. */
export function readMailServer(settingName: 'MAIL_IMAP_URL' | 'MAIL_SMTP_URL') {
  const url = settingName === 'MAIL_IMAP_URL' ? process.env.MAIL_IMAP_URL : process.env.MAIL_SMTP_URL;
  if (!url) throw new AppError('not_configured', `${settingName} is not set`);
  const { protocol, hostname, port } = new URL(url);
  const secure = protocol.endsWith('s:');
  return {
    needsStartTls: !secure && !LOOPBACK_HOSTS.includes(hostname),
    options: {
      host: hostname,
      port: Number(port) || undefined,
      secure,
      connectionTimeout: MAIL_TIMEOUT_MS,
      greetingTimeout: MAIL_TIMEOUT_MS,
      socketTimeout: MAIL_TIMEOUT_MS,
    },
  };
}
