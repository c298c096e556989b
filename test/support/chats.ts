import { randomUUID } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import { buildAgentMessageFields, buildTakeOverFields, buildTextContent } from '@/domain/chats/writes';

/** Opens a sales chat through the site API, and returns the operations that tests perform on it. */
export async function createTestChat(company, { id = randomUUID(), ...fields } = {}) {
  const path = `chats/${id}`;
  const defaults = { departmentId: 'sales', visitorName: 'Elif Kaya', visitorPage: '/pricing' };
  await company.callApi('site', 'PUT', `/v1/${path}`, { ...defaults, ...fields });

  const sendRequest = (method: string, suffix: string, body?: unknown) =>
    company.sendRequest('site', method, `/v1/${path}${suffix}`, body);
  const putMessage = (message, messageId = randomUUID()) => sendRequest('PUT', `/messages/${messageId}`, message);
  const listMessages = async () =>
    sortBy(await company.readCollection(`${path}/messages`), [(message) => message.sentAt.valueOf()]);
  const listAlerts = async () =>
    (await company.readCollection('notifications')).filter(({ subjectPath }) => subjectPath === path);

  return {
    id,
    path,
    sendRequest,
    putMessage,
    listMessages,
    listAlerts,
    readChat: () => company.readDocument(path),
    sendVisitorText: (body: string, messageId?: string) => putMessage({ sender: 'visitor', body }, messageId),
    sendBotText: (body: string, messageId?: string) => putMessage({ sender: 'bot', body }, messageId),
    takeOver: (phone) => phone.updateDocument(path, buildTakeOverFields(phone.session.access.userId)),

    /** Sends `content`, a text or a `MessageContent`, from `phone`. Returns the message's id. */
    async sendAgentMessage(phone, content, messageId = randomUUID()) {
      const messageContent = typeof content === 'string' ? buildTextContent(content) : content;
      const message = buildAgentMessageFields(id, phone.session.access.userId, messageContent);
      await phone.setDocument(`${path}/messages/${messageId}`, message);
      return messageId;
    },

    listEventTypes: async () => (await listMessages()).flatMap(({ event }) => event?.type ?? []),

    /** Returns the uncleared alerts as sorted `<kind> <userId>` strings. */
    listActiveAlerts: async () =>
      (await listAlerts()).flatMap(({ kind, userId, isCleared }) => (isCleared ? [] : `${kind} ${userId}`)).sort(),

    async listWebhookEvents() {
      const { webhookEvents } = await company.callDevPanel('GET', '/api/website/state');
      return sortBy(
        webhookEvents.filter(({ data }) => data.chatId === id),
        ['timestamp'],
      );
    },
  };
}
