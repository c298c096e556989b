import { expect, test } from 'vitest';
import { translate } from '@/i18n/i18n';
import { describeChatEvent } from './describeChatEvent';

const VIEWER = { name: 'Deniz Aksoy', isViewer: true };
const EMRE = { name: 'Emre Koç', isViewer: false };
const SELIN = { name: 'Selin Yurt', isViewer: false };

test.each([
  ['You took over from the bot', 'took_over_from_bot', VIEWER, VIEWER],
  ['Emre Koç took over', 'took_over', EMRE, EMRE],
  ['Selin Yurt handed the chat back to the queue', 'handed_back', SELIN, VIEWER],
  ['You passed the chat to Emre Koç', 'assigned', VIEWER, EMRE],
  ['Selin Yurt passed the chat to you', 'assigned', SELIN, VIEWER],
  ['Selin Yurt passed the chat to Emre Koç', 'assigned', SELIN, EMRE],
  ['You took over', 'assigned', VIEWER, VIEWER],
  ['Emre Koç passed the chat to Support', 'moved', EMRE, EMRE],
  ['Back in the queue: Emre Koç was unavailable', 'released', null, EMRE],
  ['You closed the chat', 'closed', VIEWER, VIEWER],
])('an event reads "%s"', (expectedText, type, actor, owner) => {
  expect(describeChatEvent(translate, type, { actor, owner, departmentName: 'Support' })).toBe(expectedText);
});
