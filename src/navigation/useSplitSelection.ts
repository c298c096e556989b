import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useShellGeometry } from './shellContext';

/**
 * Tracks which item of a list is open: as `?id=` beside the list in a wide window, and as `<detailPath>/<id>`
 * on top of it in a narrow one. With `SplitDetailRoute`, it carries the selection through a rotation.
 */
export function useSplitSelection(detailPath: string) {
  const { isSplit } = useShellGeometry();
  const isFocused = useIsFocused();
  const { id } = useLocalSearchParams<{ id?: string }>();

  const selectItem = useCallback(
    (itemId: string) =>
      isSplit ? router.setParams({ id: itemId }) : router.navigate(`${detailPath}/${encodeURIComponent(itemId)}`),
    [isSplit, detailPath],
  );

  useEffect(() => {
    if (isSplit || !isFocused || !id) return;
    router.setParams({ id: undefined });
    selectItem(id);
  }, [isSplit, isFocused, id, selectItem]);

  return { selectedId: (isSplit && id) || null, selectItem };
}
