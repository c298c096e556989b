import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { ErrorCode } from '@/domain/errors';
import { queryTeamMessages } from '@/domain/team/queries';
import type { TeamMessage } from '@/domain/team/thread';
import { useAccess } from '@/session/sessionStore';
import type { Delivery, OutboxEntry } from '@/sync/outbox';
import { useLiveList } from '@/sync/useLiveList';
import { teamOutbox } from './teamOutbox';
import type { LiveThread } from './useTeamThread';

/** A message from the server or from the outbox, as the thread shows it. */
export interface TeamThreadItem extends TeamMessage {
  authorKey: string;
  delivery: Delivery;
  errorCode: ErrorCode | null;
}

function toSentItem(message: TeamMessage): TeamThreadItem {
  return { ...message, authorKey: message.authorId, delivery: 'sent', errorCode: null };
}

function toPendingItem(entry: OutboxEntry<{ text: string }>, authorId: string): TeamThreadItem {
  const { id, threadId, content, queuedAt, delivery, errorCode } = entry;
  return { ...toSentItem({ id, threadId, authorId, text: content.text, sentAt: queuedAt }), delivery, errorCode };
}

/** Returns the server's messages, oldest first, then the failed ones, then those being sent. */
export function useTeamMessages(threadId: string, { isStored, status }: Pick<LiveThread, 'isStored' | 'status'>) {
  const { userId } = useAccess();
  const history = useLiveList(isStored ? queryTeamMessages({ threadId }) : null);
  const pendingEntries = teamOutbox.usePendingEntries(threadId, history.items);
  const items = useMemo(() => {
    const pendingItems = pendingEntries.map((entry) => toPendingItem(entry, userId));
    return [
      ...history.items.map(toSentItem).reverse(),
      ...sortBy(pendingItems, [({ delivery }) => delivery !== 'failed']),
    ];
  }, [history.items, pendingEntries, userId]);
  return { items, history: isStored ? history : { ...history, status } };
}
