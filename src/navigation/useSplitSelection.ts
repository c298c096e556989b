import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useShellGeometry } from './shellContext';

/**
 * Tracks which item of a list is open: as `?id=` beside the list in a wide window, and as `<detailPath>/<id>`
 * on top of it in a narrow one. With `SplitDetailRoute`, it carries the selection through a rotation.
 */
export function useSplitSelection(detailPath: string) {
  const { isSplit } = useShellGeometry();
  const { id } = useLocalSearchParams<{ id?: string }>();

  const selectItem = useCallback(
    (itemId: string) =>
      isSplit ? router.setParams({ id: itemId }) : router.navigate(`${detailPath}/${encodeURIComponent(itemId)}`),
    [isSplit, detailPath],
  );

  // Not `useIsFocused`, which would render the whole list again on every navigation to or from it.
  useFocusEffect(
    useCallback(() => {
      if (isSplit || !id) return;
      router.setParams({ id: undefined });
      selectItem(id);
    }, [isSplit, id, selectItem]),
  );

  return { selectedId: (isSplit && id) || null, selectItem };
}
