import { expect, test } from 'vitest';
import { getDraft, setDraft } from '@/sync/drafts';
import { appendToDraft, suggestSavedReplies } from './savedReplies';

const REPLIES = ['Delivery is free.', 'Teklifinizi bugün gönderiyorum.'];

test('a draft that starts with a slash finds replies whatever their case and accents', () => {
  expect(suggestSavedReplies(REPLIES, '/GONDER')).toEqual([REPLIES[1]]);
});

test('an ordinary draft gets no suggestions', () => {
  expect(suggestSavedReplies(REPLIES, 'Delivery')).toEqual([]);
});

test.each([
  ['', 'Reply'],
  ['Hello.', 'Hello. Reply'],
  ['Hello.\n', 'Hello.\nReply'],
])('a reply added to the draft %j gives %j', (draft, expectedDraft) => {
  setDraft('chats/a', draft);
  appendToDraft('a', 'Reply');
  expect(getDraft('chats/a')).toBe(expectedDraft);
});
