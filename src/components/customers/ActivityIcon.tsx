import type { ActivityType } from '@/domain/customers/activity';
import type { IconName } from '../Icon';
import { IconTile } from '../Indicators';

const ICONS_BY_TYPE: Record<ActivityType, IconName> = {
  call: 'call-outline',
  chat: 'chatbubbles-outline',
  note: 'document-text-outline',
  meeting: 'people-outline',
  email: 'mail-outline',
};

export function ActivityIcon({ type, ...tileProps }: { type: ActivityType; size?: number; isRound?: boolean }) {
  return <IconTile icon={ICONS_BY_TYPE[type]} {...tileProps} />;
}
