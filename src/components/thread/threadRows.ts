import type { Delivery } from '@/sync/outbox';
import { reuseEqualItems } from '@/sync/reuseEqualItems';

/** A longer pause starts a new group, so that its time is shown. */
export const MAX_GROUP_GAP_MS = 5 * 60_000;

export interface ThreadMessage {
  id: string;
  sentAt: number;
  /** Equal for the messages of one author. Null for a system line, which never joins a group. */
  authorKey: string | null;
  delivery: Delivery;
}

export interface GroupPosition {
  startsGroup: boolean;
  endsGroup: boolean;
}

export interface ThreadRow<Message> extends GroupPosition {
  id: string;
  message: Message;
  startsDay: boolean;
}

/** Runs for every loaded message on every update, where constructing moments would be too slow. */
function isSameLocalDay(first: ThreadMessage, second: ThreadMessage): boolean {
  return new Date(first.sentAt).setHours(0, 0, 0, 0) === new Date(second.sentAt).setHours(0, 0, 0, 0);
}

function isSameGroup(previous: ThreadMessage | undefined, next: ThreadMessage | undefined): boolean {
  if (!previous || !next || previous.authorKey === null || previous.authorKey !== next.authorKey) return false;
  // Failed messages are retried together, so they share one group and one Retry.
  if (previous.delivery === 'failed' || next.delivery === 'failed') return previous.delivery === next.delivery;
  return next.sentAt - previous.sentAt <= MAX_GROUP_GAP_MS && isSameLocalDay(previous, next);
}

/** Places `messages`, oldest first, in days and groups. With `hasEarlierMessages`, the first day's start is unknown. */
export function buildThreadRows<Message extends ThreadMessage>(
  messages: readonly Message[],
  hasEarlierMessages: boolean,
): ThreadRow<Message>[] {
  const groupStarts = messages.map((message, index) => !isSameGroup(messages[index - 1], message));
  return messages.map((message, index) => {
    const previous = messages[index - 1];
    return {
      id: message.id,
      message,
      startsDay: previous ? !isSameLocalDay(previous, message) : !hasEarlierMessages,
      startsGroup: groupStarts[index] ?? true,
      endsGroup: groupStarts[index + 1] ?? true,
    };
  });
}

/** Returns a `buildThreadRows` whose unchanged rows keep their instances, so that the list does not render them again. */
export function createRowBuilder<Message extends ThreadMessage>() {
  let rows: ThreadRow<Message>[] = [];
  return (messages: readonly Message[], hasEarlierMessages: boolean) => {
    rows = reuseEqualItems(rows, buildThreadRows(messages, hasEarlierMessages));
    return rows;
  };
}

/** Counts the messages after `messageId`, without system lines. Returns 0 when that message is not in the thread. */
export function countMessagesAfter(messages: readonly ThreadMessage[], messageId: string): number {
  const index = messages.findIndex(({ id }) => id === messageId);
  return index < 0 ? 0 : messages.slice(index + 1).filter(({ authorKey }) => authorKey !== null).length;
}
