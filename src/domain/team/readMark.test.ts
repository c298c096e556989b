import fc from 'fast-check';
import { expect, test } from 'vitest';
import { advanceReadPosition, getUnreadStart } from './readMark';

function countUnread(messages, deliveries, initialMark = null): number {
  const position = deliveries.reduce(
    (mark, message) => advanceReadPosition(mark, message, 'deniz') ?? mark,
    initialMark,
  );
  const start = getUnreadStart(position);
  return start === null ? 0 : messages.filter(({ sentAt }) => sentAt >= start).length;
}

const createMessages = (authorIds: string[]) => authorIds.map((authorId, index) => ({ authorId, sentAt: index + 1 }));

test('repeated and unordered deliveries count the messages after the user’s last one', () => {
  const scenarios = fc
    .array(fc.constantFrom('deniz', 'emre', 'selin'), { minLength: 1 })
    .map(createMessages)
    .chain((messages) =>
      fc.tuple(
        fc.constant(messages),
        fc.shuffledSubarray([...messages, ...messages], { minLength: 2 * messages.length }),
      ),
    );
  fc.assert(
    fc.property(scenarios, ([messages, deliveries]) => {
      const expectedCount = messages.length - 1 - messages.findLastIndex(({ authorId }) => authorId === 'deniz');
      expect(countUnread(messages, deliveries)).toBe(expectedCount);
    }),
  );
});

test('a late delivery of a message that the user has read changes nothing', () => {
  const mark = { readAt: 5, firstDeliveredAt: null, lastDeliveredAt: null };
  expect(advanceReadPosition(mark, { authorId: 'emre', sentAt: 5 }, 'deniz')).toBeNull();
});

test('messages from before the user joined are not unread', () => {
  const messages = createMessages(['emre', 'selin', 'emre']);
  expect(countUnread(messages, messages.slice(2))).toBe(1);
});
