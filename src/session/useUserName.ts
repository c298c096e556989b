import { useTranslation } from 'react-i18next';
import type { User } from '@/domain/directory/user';
import { getFirstName } from '@/domain/text';
import { useUserIdentity } from './directory';
import { useOwnIdentity } from './sessionStore';

/** Returns the ways in which screens name `userId`. The viewer's own name and a `knownIdentity` cost no read. */
export function useUserName(userId: string | null, knownIdentity?: Pick<User, 'name' | 'avatarUrl'> | null) {
  const { t } = useTranslation();
  const ownUser = useOwnIdentity();
  const isViewer = userId === ownUser.id;
  const teammate = useUserIdentity(isViewer || knownIdentity ? null : userId);
  const identity = isViewer ? ownUser : (knownIdentity ?? teammate);
  const name = identity?.name ?? t('common.teammate');
  const firstName = identity ? getFirstName(name) : name;

  return {
    /** Null until a teammate has loaded. */
    identity,
    isViewer,
    /** The full name, or a neutral word while it is unknown. */
    name,
    /** "You", or else `name`. */
    label: isViewer ? t('common.you') : name,
    /** "You", or else the first name. */
    shortLabel: isViewer ? t('common.you') : firstName,
  };
}
