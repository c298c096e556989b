import type { NotificationType } from '@/domain/directory/user';
import type { IconName } from '../Icon';

export const NOTIFICATION_ICONS: Record<NotificationType, IconName> = {
  calls: 'call-outline',
  chats: 'chatbubbles-outline',
  leads: 'flash-outline',
  team: 'chatbox-ellipses-outline',
};
