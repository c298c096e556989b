import type { ChatMessage } from '@/domain/chats/message';
import type { ErrorCode } from '@/domain/errors';

interface FailedSend {
  kind: ChatMessage['kind'];
  errorCode: ErrorCode | null;
  /** True when the user owns the chat now. */
  isOwner: boolean;
}

/** Names the cause of a failed message, or returns null when there is nothing to add to "Not sent". */
export function getSendFailure({ kind, errorCode, isOwner }: FailedSend) {
  if (!isOwner) return 'notOwner';
  if (errorCode === 'unavailable') return 'unreachable';
  // The rules accept only a card that equals the catalog's current entry.
  if (kind === 'product' && errorCode === 'forbidden') return 'productChanged';
  if (kind !== 'file') return null;
  if (errorCode === 'not_found') return 'fileMissing';
  if (errorCode === 'not_configured') return 'filesNotSetUp';
  return errorCode === 'invalid_argument' || errorCode === 'too_large' ? 'fileRefused' : null;
}
