import { useCallback, useState } from 'react';
import { MAX_FAVORITE_COUNT } from '@/domain/directory/user';
import { translate } from '@/i18n/i18n';
import { triggerHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { getSession, useOwnUser } from '@/session/sessionStore';
import { saveUserSettings } from '@/session/userSettings';
import { toggleFavoriteId } from './favoriteIds';
import { useLiveUsers } from './usePresence';

/** Returns the user's favorite teammates with their live presence, and the command that adds or removes one. */
export function useFavorites() {
  const { favoriteIds } = useOwnUser();
  const { items, status } = useLiveUsers(favoriteIds);
  // A change of the ids starts new listeners. The previous users stay until those answer.
  const [users, setUsers] = useState(items);
  if (status === 'ready' && users !== items) setUsers(items);

  const toggleFavorite = useCallback(
    (userId: string) => {
      const removedUserIds = users.filter(({ deleted }) => deleted).map(({ id }) => id);
      const nextIds = toggleFavoriteId(getSession().user.favoriteIds, userId, removedUserIds);
      triggerHaptic(nextIds ? 'selection' : 'failure');
      if (nextIds) saveUserSettings({ favoriteIds: nextIds });
      else showToast(translate('team.favorites.full', { maxCount: MAX_FAVORITE_COUNT }), 'negative');
    },
    [users],
  );

  return { favorites: users.filter(({ id, deleted }) => !deleted && favoriteIds.includes(id)), toggleFavorite };
}
