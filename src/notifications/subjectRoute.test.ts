import { expect, test } from 'vitest';
import { getSubjectRoute } from './subjectRoute';

test.each([
  ['chats/a-1', '/chat/a-1'],
  ['leads/form:7', '/lead/form%3A7'],
  ['calls/a', '/call/a'],
  ['threads/a', '/thread/a'],
  ['users/a', null],
  ['chats/', null],
  ['chats/../dialer', null],
])('%s opens %s', (subjectPath, expected) => {
  expect(getSubjectRoute(subjectPath)).toBe(expected);
});
