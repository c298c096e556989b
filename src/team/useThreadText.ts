import { useTranslation } from 'react-i18next';
import { getRecipient, type TeamThread } from '@/domain/team/thread';
import { useDepartment, useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';
import { useUserName } from '@/session/useUserName';

/** Returns whom the user writes to in `thread`, with their name and picture. */
export function useThreadIdentity(thread: TeamThread) {
  const { t } = useTranslation();
  const recipient = getRecipient(thread, useAccess().userId);
  const teammate = useUserIdentity(recipient.kind === 'user' ? recipient.id : null);
  const department = useDepartment(thread.departmentId);
  return {
    recipient,
    name: (teammate ?? department)?.name ?? t(`team.unnamed.${recipient.kind}`),
    avatarUrl: teammate?.avatarUrl ?? null,
  };
}

export type ThreadIdentity = ReturnType<typeof useThreadIdentity>;

/** Returns the last message after its author's first name, or null when there is none. */
export function useAttributedPreview(preview: TeamThread['preview']): string | null {
  const { t } = useTranslation();
  const author = useUserName(preview?.authorId ?? null).shortLabel;
  return preview && t('chats.list.preview', { author, text: preview.text });
}
