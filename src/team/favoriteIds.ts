import { difference, without } from 'es-toolkit';
import { MAX_FAVORITE_COUNT } from '@/domain/directory/user';

/** Adds or removes `userId`, and drops `removedUserIds`. Returns null when the list would exceed its limit. */
export function toggleFavoriteId(
  favoriteIds: readonly string[],
  userId: string,
  removedUserIds: readonly string[],
): string[] | null {
  const currentIds = difference(favoriteIds, removedUserIds);
  if (currentIds.includes(userId)) return without(currentIds, userId);
  return currentIds.length < MAX_FAVORITE_COUNT ? [...currentIds, userId] : null;
}
