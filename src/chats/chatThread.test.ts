import { expect, test } from 'vitest';
import { buildChatThread } from './chatThread';

const createServerMessage = (id, overrides = {}) => ({
  id,
  sender: 'visitor',
  agentId: null,
  sentAt: 500,
  ...overrides,
});

function createEntry(id, delivery, content = { kind: 'text', body: id }) {
  return { id, threadId: 'chat', content, queuedAt: 1, delivery, errorCode: null, isRetry: false };
}

function buildThread(sources) {
  return buildChatThread({ serverMessages: [], pendingMessages: [], pendingFiles: [], userId: 'deniz', ...sources });
}

test('pending messages follow the server messages even when the phone clock is behind', () => {
  const items = buildThread({
    serverMessages: [createServerMessage('second'), createServerMessage('first')],
    pendingMessages: [createEntry('third', 'sending')],
  });
  expect(items.map(({ id }) => id)).toEqual(['first', 'second', 'third']);
});

test('failed texts and failed files stand together, before the messages on their way', () => {
  const file = { uri: 'file:///a.pdf', name: 'a.pdf', contentType: 'application/pdf', byteCount: 9 };
  const items = buildThread({
    pendingMessages: [createEntry('failed text', 'failed'), createEntry('sending text', 'sending')],
    pendingFiles: [createEntry('failed file', 'failed', file)],
  });
  expect(items.map(({ id }) => id)).toEqual(['failed text', 'failed file', 'sending text']);
});

test('a pending message has the author of the same agent’s server messages, and not a teammate’s', () => {
  const [teammateItem, ownItem, pendingItem] = buildThread({
    serverMessages: ['deniz', 'emre'].map((agentId) => createServerMessage(agentId, { sender: 'agent', agentId })),
    pendingMessages: [createEntry('pending', 'sending')],
  });
  expect(pendingItem.authorKey).toBe(ownItem.authorKey);
  expect(pendingItem.authorKey).not.toBe(teammateItem.authorKey);
});
