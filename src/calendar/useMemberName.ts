import { useTranslation } from 'react-i18next';
import { getFirstName } from '@/domain/text';
import { useUserIdentity } from '@/session/directory';
import { useOwnUser } from '@/session/sessionStore';

/** Returns how the calendar names `userId`. `identity` is null until a teammate has loaded. */
export function useMemberName(userId: string | null) {
  const { t } = useTranslation();
  const ownUser = useOwnUser();
  const isOwnUser = userId === ownUser.id;
  const teammate = useUserIdentity(isOwnUser ? null : userId);
  const name = isOwnUser ? t('common.you') : (teammate?.name ?? t('calendar.teammate'));
  return { identity: isOwnUser ? ownUser : teammate, isOwnUser, name, firstName: teammate ? getFirstName(name) : name };
}
