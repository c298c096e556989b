import type { ChatDetails } from '@/domain/chats/chat';
import type { ColorName } from '@/theme/palette';
import type { IconName } from '../Icon';

/** A chat's status for one viewer: a teammate's chat is `taken`, never `mine`. */
type ViewerStatus = ChatDetails['status'] | 'taken';

export function getViewerStatus(chat: ChatDetails, userId: string): ViewerStatus {
  return chat.status === 'mine' && chat.assigneeId !== userId ? 'taken' : chat.status;
}

export const STATUS_STYLES: Record<ViewerStatus, { color: ColorName; icon?: IconName }> = {
  waiting: { color: 'warning', icon: 'time-outline' },
  bot: { color: 'bot', icon: 'hardware-chip-outline' },
  mine: { color: 'accentText' },
  taken: { color: 'textSupporting' },
  closed: { color: 'textSupporting', icon: 'checkmark' },
};
