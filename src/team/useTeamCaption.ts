import { useTranslation } from 'react-i18next';
import { getPresence } from '@/domain/directory/presence';
import { useFavorites } from './useFavorites';
import { usePresenceTime } from './usePresence';
import { useLatestThread } from './useThreadList';
import { useAttributedPreview } from './useThreadText';

/** Returns the lines under Team in the More hub. It counts favorites only, so its reads do not grow with the team. */
export function useTeamCaption(): { caption: string; detail: string | null } {
  const { t } = useTranslation();
  const preview = useAttributedPreview(useLatestThread()?.preview ?? null);
  const { favorites } = useFavorites();
  const now = usePresenceTime();
  const availableCount = favorites.filter((user) => getPresence(user, now) === 'available').length;
  return {
    caption: preview ?? t('team.caption.none'),
    detail: favorites.length > 0 ? t('team.caption.available', { availableCount, count: favorites.length }) : null,
  };
}
