import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { queryChatTranscript } from '@/domain/chats/queries';
import { buildStatusFields } from '@/domain/chats/writes';
import { AppError } from '@/domain/errors';
import { applyDefault, idSchema, MAX_NAME_LENGTH } from '@/domain/fields';
import { buildSearchTokens } from '@/domain/search';
import { getChatRef, getMessageRef, queueChatIf, readChat } from '../chats/chatDocuments';
import {
  assertReferenceExists,
  buildQuery,
  createDocumentIfAbsent,
  getDocumentRef,
  parseSnapshot,
} from '../core/firestore';
import { defineRoute, idParamsSchema } from '../core/route';
import { readSiteStatus, toSiteMessage } from './siteViews';

function createOptionalTextSchema(maxLength: number) {
  return applyDefault(z.string().trim().normalize().max(maxLength), '');
}

const chatInputSchema = z.object({
  departmentId: idSchema,
  visitorName: createOptionalTextSchema(MAX_NAME_LENGTH),
  visitorPage: createOptionalTextSchema(2000),
  status: applyDefault(z.enum(['bot', 'waiting']), 'bot'),
});

async function createChat(companyId: string, chatId: string, input: z.infer<typeof chatInputSchema>): Promise<void> {
  await assertReferenceExists('departmentId', getDocumentRef(companyId, `departments/${input.departmentId}`));
  const now = FieldValue.serverTimestamp();
  await createDocumentIfAbsent(getChatRef(companyId, chatId), {
    ...input,
    ...buildStatusFields({ status: input.status, assigneeId: null, actorId: null }, now),
    unansweredSince: input.status === 'waiting' ? now : null,
    searchTokens: buildSearchTokens({ texts: [input.visitorName] }),
    isBotStopped: false,
    unread: 0,
    preview: null,
    lastMessageAt: now,
  });
}

/** The cursor is the id of the last message read. System lines are internal to the team and are left out. */
async function readTranscriptPage(companyId: string, chatId: string, cursor: string) {
  const transcript = queryChatTranscript({ chatId });
  const firstPage = buildQuery(companyId, transcript).limit(transcript.pageSize);
  const cursorSnapshot = cursor ? await getMessageRef({ companyId, chatId, messageId: cursor }).get() : null;
  if (cursorSnapshot?.exists === false) {
    throw new AppError('invalid_argument', 'after: must be the cursor of an earlier reply');
  }
  const { docs } = await (cursorSnapshot ? firstPage.startAfter(cursorSnapshot) : firstPage).get();
  const messages = docs.flatMap((snapshot) => parseSnapshot(snapshot, transcript.schema) ?? []);
  return {
    messages: await Promise.all(messages.filter(({ sender }) => sender !== 'system').map(toSiteMessage)),
    cursor: docs.at(-1)?.id ?? cursor,
    hasMore: docs.length === transcript.pageSize,
  };
}

export const chatRoutes = [
  defineRoute({
    method: 'PUT',
    path: '/v1/chats/:id',
    params: idParamsSchema,
    body: chatInputSchema,
    async handle({ companyId, params: { id }, body }) {
      await createChat(companyId, id, body);
      return { id };
    },
  }),
  defineRoute({
    method: 'GET',
    path: '/v1/chats/:id',
    params: idParamsSchema,
    query: z.object({ after: z.union([z.literal(''), idSchema]).default('') }),
    async handle({ companyId, params: { id }, query: { after } }) {
      const chat = await readChat(companyId, id);
      const [status, page] = await Promise.all([
        readSiteStatus(companyId, chat),
        readTranscriptPage(companyId, id, after),
      ]);
      return { id, ...status, ...page };
    },
  }),
  defineRoute({
    method: 'POST',
    path: '/v1/chats/:id/handoff',
    params: idParamsSchema,
    async handle({ companyId, params: { id } }) {
      return { id, status: await queueChatIf(companyId, id, (chat) => chat.status === 'bot') };
    },
  }),
];
