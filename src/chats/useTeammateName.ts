import { useTranslation } from 'react-i18next';
import { useUserIdentity } from '@/session/directory';
import { useOwnUser } from '@/session/sessionStore';

/** Returns a user's name, or a neutral one while it is unknown. The viewer's own name costs no read. */
export function useTeammateName(userId: string | null): { name: string; isViewer: boolean } {
  const { t } = useTranslation();
  const ownUser = useOwnUser();
  const isViewer = userId === ownUser.id;
  const teammate = useUserIdentity(isViewer ? null : userId);
  return { name: isViewer ? ownUser.name : (teammate?.name ?? t('chats.teammate')), isViewer };
}
