import { expect, test, vi } from 'vitest';
import { combineLoadStates } from './combineLoadStates';

const createState = (status) => ({ status, errorCode: status === 'failed' ? 'forbidden' : null, retry: vi.fn() });

test.each([
  [['ready', 'ready'], 'ready'],
  [['ready', 'loading'], 'loading'],
  [['ready', 'offline'], 'offline'],
  [['loading', 'failed'], 'failed'],
])('%j combine to %s', (statuses, expectedStatus) => {
  expect(combineLoadStates(statuses.map(createState)).status).toBe(expectedStatus);
});

test('retry restarts only the failed sources', () => {
  const states = ['failed', 'ready', 'failed'].map(createState);
  combineLoadStates(states).retry();
  expect(states.map(({ retry }) => retry.mock.calls.length)).toEqual([1, 0, 1]);
});
