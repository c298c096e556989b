import { useTranslation } from 'react-i18next';
import { describeChatEvent } from '@/chats/describeChatEvent';
import type { ChatEvent } from '@/domain/chats/message';
import { useFormatters } from '@/i18n/useFormatters';
import { useDepartment } from '@/session/directory';
import { useUserName } from '@/session/useUserName';
import type { IconName } from '../../Icon';
import { ThreadLine } from '../../thread/ThreadLine';

const ICON_BY_TYPE: Record<ChatEvent['type'], IconName> = {
  handed_off: 'time-outline',
  took_over_from_bot: 'hand-left-outline',
  took_over: 'hand-left-outline',
  handed_back: 'arrow-undo-outline',
  assigned: 'person-outline',
  moved: 'business-outline',
  released: 'arrow-undo-outline',
  closed: 'checkmark',
  reopened: 'refresh',
};

export function EventLine({ event, actorId, sentAt }: { event: ChatEvent; actorId: string | null; sentAt: number }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const actor = useUserName(actorId);
  const owner = useUserName(event.userId);
  const departmentName = useDepartment(event.type === 'moved' ? event.departmentId : null)?.name ?? '…';
  const text = describeChatEvent(t, event.type, { actor: actorId ? actor : null, owner, departmentName });
  return <ThreadLine icon={ICON_BY_TYPE[event.type]} text={`${text} · ${formatTime(sentAt)}`} />;
}
