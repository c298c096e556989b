import { assignChat, closeChat, handBackChat, takeOverChat } from '@/chats/chatCommands';
import { ASSIGNEE_OFF_SHIFT_REASON } from '@/domain/chats/actions';
import type { ChatDetails } from '@/domain/chats/chat';
import { userSchema } from '@/domain/directory/user';
import { getErrorReason } from '@/domain/errors';
import { translate } from '@/i18n/i18n';
import { requestConfirmation } from '@/lib/dialog';
import { triggerHaptic } from '@/lib/haptics';
import { showErrorToast, showToast } from '@/lib/toast';
import { getSession } from '@/session/sessionStore';
import { fetchDocument } from '@/sync/companyDatabase';
import { showTeammatePicker } from '../people/teammatePicker';

// The chat commands with their questions and feedback. None of these functions rejects.

async function showTakenToast(ownerId: string): Promise<void> {
  const owner = await fetchDocument(`users/${ownerId}`, userSchema);
  showToast(translate('chats.alreadyTaken', { name: owner?.name ?? translate('common.teammate') }), 'negative');
}

export async function requestTakeOver(chatId: string): Promise<void> {
  try {
    const ownerId = await takeOverChat(chatId);
    if (ownerId === getSession().access.userId) triggerHaptic('success');
    else await showTakenToast(ownerId);
  } catch (error) {
    showErrorToast(error);
  }
}

export async function requestClose(chatId: string): Promise<void> {
  const isConfirmed = await requestConfirmation({
    title: translate('chats.closeTitle'),
    message: translate('chats.closeMessage'),
    confirmLabel: translate('chats.actions.closeChat'),
  });
  if (isConfirmed) await closeChat(chatId).catch(showErrorToast);
}

/** The owner writes the chat directly. A manager, who does not own it, asks the server. */
export function requestHandBack(chat: ChatDetails): void {
  const isOwner = chat.assigneeId === getSession().access.userId;
  (isOwner ? handBackChat(chat.id) : assignChat(chat.id, null)).catch(showErrorToast);
}

/** Lets the owner or a manager pick the member of the chat's department who gets it. See `canAssignChat`. */
export function showChatAssigneePicker(chat: ChatDetails, title: string = translate('chats.actions.reassign')): void {
  showTeammatePicker(title, {
    departmentId: chat.departmentId,
    excludedUserIds: [chat.assigneeId],
    isSelectable: (user) => user.availability !== 'off_shift',
    async onPick({ id, name }) {
      try {
        await assignChat(chat.id, id);
        showToast(translate('chats.passedTo', { name }));
      } catch (error) {
        if (getErrorReason(error) !== ASSIGNEE_OFF_SHIFT_REASON) showErrorToast(error);
        else showToast(translate('chats.assigneeOffShift', { name }), 'negative');
      }
    },
  });
}
