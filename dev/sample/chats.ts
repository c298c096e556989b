import { buildMessagePreview, type MessageContent } from '@/domain/chats/message';
import type { Product } from '@/domain/chats/product';
import { buildAgentMessageFields, buildProductContent, buildStatusFields } from '@/domain/chats/writes';
import { getChatRef, getMessageRef } from '@functions/chats/chatDocuments';
import { firestore } from '@functions/core/firestore';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { PANEL_URL } from '../addresses';
import { callApi } from '../companyApi';
import { getPicturePath, SAMPLE_PRODUCTS } from '../website/catalog';
import { SAMPLE_CHATS, type SampleChat, type SampleMessage } from './conversations';
import { drawFloorPlan } from './floorPlan';
import { getPastTime } from './sampleTime';

const PRODUCTS = SAMPLE_PRODUCTS.map((product): Product => ({
  id: product.id,
  name: product.name,
  price: product.price,
  currency: 'TRY',
  imageUrl: `${PANEL_URL}${getPicturePath(product)}`,
  url: `https://lodosofis.example${product.page}`,
}));

function getMessageId(index: number): string {
  return `message-${index + 1}`;
}

function buildContent({ body, productId, poll }: SampleMessage): MessageContent {
  const product = PRODUCTS.find(({ id }) => id === productId);
  if (product) return buildProductContent(product);
  return poll ? { kind: 'poll', poll } : { kind: 'text', body };
}

async function uploadFloorPlan(company: CompanyCredentials, chatId: string, messageId: string, fileName: string) {
  const body = drawFloorPlan();
  const { uploadUrl, headers } = await callApi<{ uploadUrl: string; headers: Record<string, string> }>(
    company,
    'site',
    'POST',
    `/v1/chats/${chatId}/uploads`,
    { messageId, fileName, contentType: 'image/png', bytes: body.length },
  );
  await fetch(uploadUrl, { method: 'PUT', headers, body });
}

async function postWebsiteSide(company: CompanyCredentials, chat: SampleChat): Promise<void> {
  const { id, departmentId, visitorName, visitorPage } = chat;
  const status = chat.isWaiting ? 'waiting' : 'bot';
  await callApi(company, 'site', 'PUT', `/v1/chats/${id}`, { departmentId, visitorName, visitorPage, status });
  for (const [index, { sender, body, fileName }] of chat.messages.entries()) {
    if (sender === 'agent') continue;
    const messageId = getMessageId(index);
    if (fileName) await uploadFloorPlan(company, id, messageId, fileName);
    await callApi(company, 'site', 'PUT', `/v1/chats/${id}/messages/${messageId}`, { sender, body, fileName });
  }
}

/** Adds what the agent did, and moves every time into the past. */
async function writeAgentSide(companyId: string, chat: SampleChat): Promise<void> {
  const { id: chatId, messages, takeOver, closedMinutesAgo } = chat;
  const owner = { assigneeId: takeOver?.userId ?? null, actorId: takeOver?.userId ?? null };
  const batch = firestore.batch();
  let lastMessageFields = {};

  for (const [index, message] of messages.entries()) {
    const id = getMessageId(index);
    const sentAt = getPastTime(message.minutesAgo);
    const agentId = message.sender === 'agent' ? owner.assigneeId : null;
    const content = buildContent(message);
    const fields = agentId ? buildAgentMessageFields(chatId, agentId, content) : {};
    batch.set(getMessageRef({ companyId, chatId, messageId: id }), { ...fields, sentAt }, { merge: true });
    lastMessageFields = {
      preview: buildMessagePreview({ ...content, id, sender: message.sender, agentId }),
      lastMessageAt: sentAt,
      waitingSince: chat.isWaiting ? sentAt : null,
    };
  }
  batch.update(getChatRef(companyId, chatId), {
    ...lastMessageFields,
    ...(takeOver && buildStatusFields({ ...owner, status: 'mine' }, getPastTime(takeOver.minutesAgo))),
    // The sample owners start offline, and the sweep would return an unanswered chat of theirs to the queue.
    ...(takeOver && { unansweredSince: null }),
    unread: chat.unread ?? 0,
  });
  await batch.commit();

  if (closedMinutesAgo === undefined) return;
  const closeFields = buildStatusFields({ ...owner, status: 'closed' }, getPastTime(closedMinutesAgo));
  await getChatRef(companyId, chatId).update(closeFields);
}

export async function loadSampleProducts(company: CompanyCredentials): Promise<void> {
  for (const product of PRODUCTS) await callApi(company, 'panel', 'PUT', `/v1/products/${product.id}`, product);
}

export async function loadSampleChats(company: CompanyCredentials): Promise<void> {
  await loadSampleProducts(company);
  for (const chat of SAMPLE_CHATS) {
    await postWebsiteSide(company, chat);
    await writeAgentSide(company.companyId, chat);
  }
}
