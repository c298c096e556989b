import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets, type Edge } from 'react-native-safe-area-context';

/** Tells descendants that an ancestor already keeps them clear of the given edges. */
export function ConsumedInsets({
  top,
  right,
  bottom,
  left,
  children,
}: Partial<Record<Edge, boolean>> & { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => ({
      top: top ? 0 : insets.top,
      right: right ? 0 : insets.right,
      bottom: bottom ? 0 : insets.bottom,
      left: left ? 0 : insets.left,
    }),
    [insets, top, right, bottom, left],
  );
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
