import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ChatDetails } from '@/domain/chats/chat';
import { useDepartment } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';
import { useUserName } from '@/session/useUserName';
import { useIsOffline } from '@/sync/connectivity';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Pill } from '../Pill';
import { DetailPaneContext } from '../screen/TopBar';
import { Text } from '../Text';
import { ThreadHeader } from '../thread/ThreadHeader';
import { requestClose } from './chatActions';
import { showChatMenu } from './chatMenu';
import { getViewerStatus, STATUS_STYLES } from './chatStatus';

/** In a narrower window the Close button's text would cut off the visitor's name. */
const MIN_CLOSE_TEXT_WIDTH = 360;

export function ChatHeader({ chat }: { chat: ChatDetails }) {
  const { t } = useTranslation();
  const { userId, departmentIds } = useAccess();
  const isInPane = use(DetailPaneContext);
  const hasCloseText = useWindowDimensions().width >= MIN_CLOSE_TEXT_WIDTH;
  const isOffline = useIsOffline();
  const owner = useUserName(chat.assigneeId);
  const department = useDepartment(isInPane || departmentIds.length > 1 ? chat.departmentId : null);
  const status = getViewerStatus(chat, userId);
  const details = [department?.name, chat.visitorPage].filter(Boolean);

  return (
    <ThreadHeader
      avatar={<Avatar name={chat.visitorName} size={36} />}
      title={chat.visitorName || t('chats.visitor')}
      subtitle={
        <>
          <Text variant="label" weight="semibold" color={STATUS_STYLES[status].color} isChrome>
            {status === 'taken' ? t('chats.withTeammate', { name: owner.name }) : t(`chats.status.${status}`)}
          </Text>
          {details.map((detail) => ` · ${detail}`).join('')}
        </>
      }
      actions={
        <>
          {status === 'mine' && (
            <Pill label={t('chats.actions.closeChat')} disabled={isOffline} onPress={() => requestClose(chat.id)}>
              <Icon name="checkmark" size={hasCloseText ? 14 : 18} color="text" />
              {hasCloseText && (
                <Text variant="label" color="text" isChrome>
                  {t(isInPane ? 'chats.actions.closeChat' : 'chats.actions.close')}
                </Text>
              )}
            </Pill>
          )}
          <IconButton icon="ellipsis-horizontal" label={t('chats.actions.more')} onPress={() => showChatMenu(chat)} />
        </>
      }
    />
  );
}
