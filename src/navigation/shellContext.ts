import { createContext, use } from 'react';
import type { ShellGeometry } from './shellGeometry';

/** Computed once at the root, where the window's insets are not yet consumed by the shell. */
export const ShellGeometryContext = createContext<ShellGeometry>({
  navigation: 'bottom',
  isSplit: false,
  listPaneWidth: 0,
});

export function useShellGeometry(): ShellGeometry {
  return use(ShellGeometryContext);
}
