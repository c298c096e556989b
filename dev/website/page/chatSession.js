import { buildUrl, requestJson } from '../../assets/api.js';
import { createId } from './ids.js';

/** One visitor's chat. It calls `onChange` whenever its status or messages change. */
export class ChatSession {
  status = 'bot';
  agentName = null;
  #messagesById = new Map();
  #cursor = '';
  #lastRefresh = Promise.resolve();
  #events;
  #onChange;

  constructor(chatId, onChange) {
    this.path = `/api/website/chats/${chatId}`;
    this.#onChange = onChange;
  }

  /** Listens to the events that the back end pushes, and catches up after each reconnection. */
  connect(onError) {
    this.#events = new EventSource(buildUrl(`${this.path}/events`));
    this.#events.onopen = () => this.refresh().catch(onError);
    this.#events.onmessage = ({ data }) => {
      const event = JSON.parse(data);
      if (event.type === 'chat.message') this.#addMessages([event.data.message]);
      else this.refresh().catch(onError);
    };
  }

  disconnect() {
    this.#events?.close();
  }

  listMessages() {
    return [...this.#messagesById.values()].sort((first, second) => first.sentAt.localeCompare(second.sentAt));
  }

  getFileUrl(message) {
    return buildUrl(`${this.path}/messages/${message.id}/file`);
  }

  /** Refreshes run one after another, so that an older status never replaces a newer one. */
  refresh() {
    const readUpdates = () => this.#readUpdates();
    this.#lastRefresh = this.#lastRefresh.then(readUpdates, readUpdates);
    return this.#lastRefresh;
  }

  async sendMessage(message, messageId = createId()) {
    await requestJson('PUT', `${this.path}/messages/${messageId}`, message);
    await this.refresh();
  }

  async sendFile(file) {
    const description = { fileName: file.name, contentType: file.type, bytes: file.size };
    const { messageId, uploadUrl, headers } = await requestJson('POST', `${this.path}/uploads`, description);
    const response = await fetch(uploadUrl, { method: 'PUT', headers, body: file }).catch(() => null);
    if (!response?.ok) throw new Error('The file could not be uploaded. Try again.');
    await this.sendMessage({ fileName: file.name }, messageId);
  }

  async sendVote(message, option) {
    const { poll } = await requestJson('PUT', `${this.path}/messages/${message.id}/vote`, { option });
    this.#messagesById.set(message.id, { ...message, poll });
    this.#onChange();
  }

  async requestPerson() {
    await requestJson('POST', `${this.path}/handoff`);
    await this.refresh();
  }

  async #readUpdates() {
    const { status, agentName, messages, cursor, hasMore } = await requestJson(
      'GET',
      `${this.path}?after=${this.#cursor}`,
    );
    Object.assign(this, { status, agentName });
    this.#cursor = cursor;
    this.#addMessages(messages);
    if (hasMore) await this.#readUpdates();
  }

  #addMessages(messages) {
    for (const message of messages)
      if (!this.#messagesById.has(message.id)) this.#messagesById.set(message.id, message);
    this.#onChange();
  }
}
