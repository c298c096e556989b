import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildThreadRows, countMessagesAfter, MAX_GROUP_GAP_MS } from './threadRows';

const NOON = new Date(2027, 0, 7, 12).getTime();
const MIDNIGHT = new Date(2027, 0, 8).getTime();

function createMessages(...overrides) {
  return overrides.map((override, index) => ({
    id: String(index),
    sentAt: NOON,
    authorKey: 'visitor',
    delivery: 'sent',
    ...override,
  }));
}

/** Draws each group as its message ids in brackets. */
function formatGroups(messages) {
  return buildThreadRows(messages, false)
    .map(({ message, startsGroup, endsGroup }) => `${startsGroup ? '[' : ''}${message.id}${endsGroup ? ']' : ''}`)
    .join('');
}

test('consecutive messages of one author form a group', () => {
  expect(formatGroups(createMessages({}, {}, { authorKey: 'bot' }, {}))).toBe('[01][2][3]');
});

test('a pause longer than the maximum gap starts a group', () => {
  const messages = createMessages({}, { sentAt: NOON + MAX_GROUP_GAP_MS }, { sentAt: NOON + 2 * MAX_GROUP_GAP_MS + 1 });
  expect(formatGroups(messages)).toBe('[01][2]');
});

test('system lines stand alone', () => {
  expect(formatGroups(createMessages({}, { authorKey: null }, { authorKey: null }, {}))).toBe('[0][1][2][3]');
});

test('a sending message joins the sent ones, and failed messages form their own group', () => {
  const messages = createMessages({}, { delivery: 'sending' }, { delivery: 'failed' }, { delivery: 'failed' });
  expect(formatGroups(messages)).toBe('[01][23]');
});

test('local midnight starts a day and a group', () => {
  const messages = createMessages({ sentAt: MIDNIGHT - 2 }, { sentAt: MIDNIGHT - 1 }, { sentAt: MIDNIGHT });
  expect(buildThreadRows(messages, false).map(({ startsDay }) => startsDay)).toEqual([true, false, true]);
  expect(formatGroups(messages)).toBe('[01][2]');
});

test('the oldest loaded message starts no day while earlier messages exist', () => {
  expect(buildThreadRows(createMessages({}), true)[0].startsDay).toBe(false);
});

test('every message is in exactly one group, in the given order', () => {
  const overrideArbitrary = fc.record({
    sentAt: fc.integer({ min: MIDNIGHT - 600_000, max: MIDNIGHT + 600_000 }),
    authorKey: fc.constantFrom('visitor', 'bot', null),
    delivery: fc.constantFrom('sent', 'sending', 'failed'),
  });
  fc.assert(
    fc.property(fc.array(overrideArbitrary), (overrides) => {
      const messages = createMessages(...overrides);
      expect(formatGroups(messages)).toMatch(/^(\[\d+\])*$/);
      expect(buildThreadRows(messages, false).map(({ message }) => message)).toEqual(messages);
    }),
  );
});

test('the count of new messages leaves out system lines', () => {
  expect(countMessagesAfter(createMessages({}, {}, { authorKey: null }, {}), '0')).toBe(2);
});
