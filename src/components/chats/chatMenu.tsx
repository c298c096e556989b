import { router } from 'expo-router';
import { canAssignChat, isChatOwner, type ChatDetails } from '@/domain/chats/chat';
import { translate } from '@/i18n/i18n';
import { getSession } from '@/session/sessionStore';
import { showMenuSheet, type MenuItem } from '../overlays/menuSheet';
import { showSheet } from '../overlays/sheet';
import { requestHandBack, showChatAssigneePicker } from './chatActions';
import { DepartmentPicker } from './DepartmentPicker';

/** Opens the actions that the user may take on `chat`. */
export function showChatMenu(chat: ChatDetails): void {
  const { access } = getSession();
  const isOwner = isChatOwner(chat, access.userId);
  const canAssign = canAssignChat(chat, access);
  const assignTitle = translate(isOwner ? 'chats.actions.passToTeammate' : 'chats.actions.reassign');
  const moveTitle = translate('chats.actions.passToDepartment');

  const items: (MenuItem | false)[] = [
    {
      title: translate('chats.actions.makeLead'),
      icon: 'flash-outline',
      onPress: () => router.navigate({ pathname: '/lead-from-chat', params: { chatId: chat.id } }),
    },
    canAssign && {
      title: assignTitle,
      icon: 'person-outline',
      onPress: () => showChatAssigneePicker(chat, assignTitle),
    },
    isOwner && {
      title: moveTitle,
      icon: 'business-outline',
      onPress: () => showSheet({ title: moveTitle, content: <DepartmentPicker chat={chat} /> }),
    },
    canAssign &&
      chat.status === 'mine' && {
        title: translate('chats.actions.handBack'),
        icon: 'arrow-undo-outline',
        onPress: () => requestHandBack(chat),
      },
  ];
  showMenuSheet(
    chat.visitorName || translate('chats.visitor'),
    items.filter((item) => item !== false),
  );
}
