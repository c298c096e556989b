import { useEffect } from 'react';
import { useIsScreenVisible } from '@/calls/useIsScreenVisible';
import { buildReadMarkFields, getReadMarkPath } from '@/domain/team/readMark';
import type { TeamMessage } from '@/domain/team/thread';
import { reportUnexpectedError } from '@/services/errorReporting';
import { useAccess } from '@/session/sessionStore';
import { setDocument } from '@/sync/companyDatabase';
import { useUnreadMarks } from './useUnreadMarks';

/** Marks the thread as read up to `latestMessage` while it is on screen. The server marks the user's own messages. */
export function useThreadReadMark(threadId: string, latestMessage: TeamMessage | undefined): void {
  const { userId } = useAccess();
  const isVisible = useIsScreenVisible();
  const lastDeliveredAt = useUnreadMarks().find(({ id }) => id === threadId)?.lastDeliveredAt ?? 0;
  // The mirrored messages, which the screen shows first, can end before the unread ones.
  const isCurrent = latestMessage !== undefined && latestMessage.sentAt >= lastDeliveredAt;
  const readAt = isVisible && isCurrent && latestMessage.authorId !== userId ? latestMessage.sentAt : null;

  useEffect(() => {
    if (readAt === null) return;
    setDocument(getReadMarkPath(userId, threadId), buildReadMarkFields(readAt)).catch(reportUnexpectedError);
  }, [userId, threadId, readAt]);
}
