import { SERVER_TIME } from '../timeValue';
import { LIST_RANK_BY_STATUS, type ChatStatus } from './chat';
import { messageBodySchema, pollInputSchema, type MessageContent, type PollInput } from './message';
import { productCardSchema, type Product } from './product';

export interface StatusChange {
  status: ChatStatus;
  assigneeId: string | null;
  /** Null when the server or the website makes the change. */
  actorId: string | null;
}

/** Returns the fields that change together with a chat's status. `time` is the writer's form of the current time. */
export function buildStatusFields<Time>({ status, assigneeId, actorId }: StatusChange, time: Time) {
  return {
    status,
    assigneeId,
    listRank: LIST_RANK_BY_STATUS[status],
    waitingSince: status === 'waiting' ? time : null,
    statusChangedAt: time,
    statusChangedBy: actorId,
    ...(status === 'mine' && { isBotStopped: true }),
    ...(status === 'closed' && { unread: 0, unansweredSince: null }),
  };
}

export function buildTakeOverFields(userId: string) {
  return buildStatusFields({ status: 'mine', assigneeId: userId, actorId: userId }, SERVER_TIME);
}

export function buildHandBackFields(userId: string) {
  return buildStatusFields({ status: 'waiting', assigneeId: null, actorId: userId }, SERVER_TIME);
}

export function buildCloseFields(userId: string) {
  return buildStatusFields({ status: 'closed', assigneeId: userId, actorId: userId }, SERVER_TIME);
}

export function buildMarkReadFields() {
  return { unread: 0 };
}

export function buildTextContent(text: string): MessageContent {
  return { kind: 'text', body: messageBodySchema.parse(text) };
}

export function buildProductContent(product: Product): MessageContent {
  return { kind: 'product', productId: product.id, product: productCardSchema.parse(product) };
}

export function buildPollContent(input: PollInput): MessageContent {
  const { question, options } = pollInputSchema.parse(input);
  return { kind: 'poll', poll: { question, options, votes: options.map(() => 0) } };
}

export function buildAgentMessageFields(chatId: string, agentId: string, content: MessageContent) {
  return { ...content, chatId, sender: 'agent' as const, agentId, sentAt: SERVER_TIME };
}
