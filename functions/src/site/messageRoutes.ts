import { randomUUID } from 'node:crypto';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import { uploadInputSchema } from '@/domain/chats/actions';
import { chatMessageSchema, messageBodySchema, type MessageContent, type Poll } from '@/domain/chats/message';
import { productSchema } from '@/domain/chats/product';
import { buildProductContent } from '@/domain/chats/writes';
import { AppError } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { fileNameSchema } from '@/domain/files/fileRules';
import { getMessageRef, readChat, type MessageAddress } from '../chats/chatDocuments';
import { createMessageFileLink, createMessageUpload, saveFileMessage } from '../chats/chatFiles';
import { firestore, getDocumentRef, readDocument, requireDocument } from '../core/firestore';
import type { OptimisticTransaction } from '../core/optimisticTransaction';
import { defineRoute, idParamsSchema } from '../core/route';
import { createSiteMessage, prefetchSiteMessage } from './siteMessages';

const messageParamsSchema = idParamsSchema
  .extend({ messageId: idSchema })
  .transform(({ id, messageId }) => ({ chatId: id, messageId }));

const messageInputSchema = z
  .object({
    sender: z.enum(['visitor', 'bot']),
    body: messageBodySchema.nullish(),
    productId: idSchema.nullish(),
    /** Sends the file that was uploaded under this message's id. */
    fileName: fileNameSchema.nullish(),
  })
  .refine(({ body, productId, fileName }) => compact([body, productId, fileName]).length === 1, {
    path: ['body'],
    message: 'exactly one of body, productId and fileName is required',
  })
  .refine(({ sender, fileName }) => sender === 'visitor' || !fileName, {
    path: ['fileName'],
    message: 'only a visitor sends files',
  });
type MessageInput = z.infer<typeof messageInputSchema>;

async function buildContent(companyId: string, { body, productId }: MessageInput): Promise<MessageContent> {
  if (!productId) return { kind: 'text', body };
  const product = await readDocument(getDocumentRef(companyId, `products/${productId}`), productSchema);
  if (!product) throw new AppError('invalid_argument', `productId: products/${productId} does not exist`);
  return buildProductContent(product);
}

/** Returns the chat's resulting status. */
async function saveMessage(address: MessageAddress, input: MessageInput, prefetched: OptimisticTransaction) {
  const { companyId, chatId } = address;
  const { sender, fileName } = input;
  const createMessage = (content: MessageContent) => createSiteMessage(address, { ...content, sender }, prefetched);
  if (!fileName) return (await createMessage(await buildContent(companyId, input))).status;
  await saveFileMessage(address, fileName, async (file) => (await createMessage(file)).isCreated);
  return (await readChat(companyId, chatId)).status;
}

/** A chat has one visitor, so a poll holds at most one vote. */
function saveVote(address: MessageAddress, option: number): Promise<Poll> {
  const messageRef = getMessageRef(address);
  return firestore.runTransaction(async (transaction) => {
    const { poll } = await requireDocument(messageRef, chatMessageSchema, transaction);
    if (!poll) throw new AppError('invalid_argument', `messageId: ${address.messageId} is not a poll`);
    if (option >= poll.options.length) {
      throw new AppError('invalid_argument', `option: must be less than ${poll.options.length}`);
    }
    const votes = poll.options.map((_, index) => (index === option ? 1 : 0));
    transaction.update(messageRef, { 'poll.votes': votes });
    return { ...poll, votes };
  });
}

export const messageRoutes = [
  defineRoute({
    method: 'PUT',
    path: '/v1/chats/:id/messages/:messageId',
    params: messageParamsSchema,
    body: messageInputSchema,
    prefetch: ({ companyId, params }, transaction) => prefetchSiteMessage(transaction, { companyId, ...params }),
    async handle({ companyId, params, body }, prefetched) {
      return { id: params.messageId, status: await saveMessage({ companyId, ...params }, body, prefetched) };
    },
  }),
  defineRoute({
    method: 'PUT',
    path: '/v1/chats/:id/messages/:messageId/vote',
    params: messageParamsSchema,
    body: z.object({ option: z.int().nonnegative() }),
    async handle({ companyId, params, body }) {
      return { id: params.messageId, poll: await saveVote({ companyId, ...params }, body.option) };
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/v1/chats/:id/messages/:messageId/file',
    params: messageParamsSchema,
    async handle({ companyId, params }) {
      const { url, expiresAt } = await createMessageFileLink({ companyId, ...params });
      return { url, expiresAt: new Date(expiresAt).toISOString() };
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/chats/:id/uploads',
    params: idParamsSchema,
    body: uploadInputSchema.extend({ messageId: idSchema.default(() => randomUUID()) }),
    async handle({ companyId, params: { id: chatId }, body: { messageId, ...file } }) {
      await readChat(companyId, chatId);
      return { messageId, ...(await createMessageUpload({ companyId, chatId, messageId }, file)) };
    },
  }),
];
