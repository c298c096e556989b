import { sumBy } from 'es-toolkit';
import { fileOutbox } from '@/chats/fileOutbox';
import { messageOutbox } from '@/chats/messageOutbox';
import { teamOutbox } from '@/team/teamOutbox';

/** Counts the messages of every outbox that would be lost if the session ended now. */
export function countUnsentMessages(): number {
  return sumBy([messageOutbox, fileOutbox, teamOutbox], (outbox) => outbox.countUnsentEntries());
}
