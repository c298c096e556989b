import { defineSecret } from 'firebase-functions/params';
import pRetry from 'p-retry';
import { Webhook } from 'standardwebhooks';
import type { Chat } from '@/domain/chats/chat';
import type { ChatMessage } from '@/domain/chats/message';
import { deriveId } from '../core/hash';
import { readSiteStatus, toSiteMessage } from './siteViews';

export const webhookSecret = defineSecret('WEBHOOK_SECRET');

const REQUEST_TIMEOUT_MS = 5000;
/** These retries cover a brief failure. After them the trigger fails, and Firebase repeats it for up to a day. */
const RETRY_OPTIONS = { retries: 2, minTimeout: 300 };

const EVENT_TYPE_BY_STATUS = { waiting: 'chat.waiting', mine: 'chat.taken_over', closed: 'chat.closed' };

interface WebhookEvent {
  /** Identical on every delivery, so that the receiver can drop repeats. */
  id: string;
  type: string;
  occurredAt: number;
  readData(): Promise<object>;
}

async function postSignedBody(url: string, id: string, body: string): Promise<void> {
  const now = new Date();
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': new Webhook(webhookSecret.value()).sign(id, now, body),
    },
    body,
    redirect: 'manual',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`WEBHOOK_URL returned ${response.status} for event ${id}`);
}

/** Does nothing without `WEBHOOK_URL`: such a website polls the site API instead. */
async function deliverEvent({ id, type, occurredAt, readData }: WebhookEvent): Promise<void> {
  const url = process.env.WEBHOOK_URL;
  if (!url) return;
  const body = JSON.stringify({ type, timestamp: new Date(occurredAt).toISOString(), data: await readData() });
  await pRetry(() => postSignedBody(url, id, body), RETRY_OPTIONS);
}

export async function reportChatStatus(companyId: string, chat: Chat): Promise<void> {
  if (chat.status === 'bot') return;
  await deliverEvent({
    id: deriveId(companyId, chat.id, chat.status, String(chat.statusChangedAt)),
    type: EVENT_TYPE_BY_STATUS[chat.status],
    occurredAt: chat.statusChangedAt,
    readData: async () => ({ companyId, chatId: chat.id, ...(await readSiteStatus(companyId, chat)) }),
  });
}

export function reportAgentMessage(companyId: string, message: ChatMessage): Promise<void> {
  return deliverEvent({
    id: deriveId(companyId, message.chatId, message.id),
    type: 'chat.message',
    occurredAt: message.sentAt,
    readData: async () => ({ companyId, chatId: message.chatId, message: await toSiteMessage(message) }),
  });
}
