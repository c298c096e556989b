import { matchesSearch } from '@/domain/text';
import { getDraft, setDraft } from '@/sync/drafts';
import { getChatPath } from './chatPath';

const MAX_SUGGESTION_COUNT = 3;

export function filterSavedReplies(replies: readonly string[], searchText: string): string[] {
  return replies.filter((reply) => matchesSearch(searchText, [reply]));
}

/** A draft that starts with `/` searches the saved replies. */
export function suggestSavedReplies(replies: readonly string[], draft: string): string[] {
  return draft.startsWith('/') ? filterSavedReplies(replies, draft.slice(1)).slice(0, MAX_SUGGESTION_COUNT) : [];
}

/** Adds `reply` after whatever is already typed. */
export function appendToDraft(chatId: string, reply: string): void {
  const draft = getDraft(getChatPath(chatId));
  setDraft(getChatPath(chatId), /\S$/.test(draft) ? `${draft} ${reply}` : draft + reply);
}
