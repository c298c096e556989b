import { clamp } from 'es-toolkit';

export const RAIL_WIDTH = 88;
/** Material's boundary between phones and tablets. */
const TABLET_MIN_SIDE = 600;
const SPLIT_MIN_CONTENT_WIDTH = 720;
const LIST_PANE_WIDTH = { min: 320, max: 400, share: 0.4 };

export interface ShellGeometry {
  navigation: 'bottom' | 'rail' | 'floating';
  /** True when a list and its detail fit side by side. */
  isSplit: boolean;
  listPaneWidth: number;
}

function chooseNavigation(width: number, height: number): ShellGeometry['navigation'] {
  if (Math.min(width, height) >= TABLET_MIN_SIDE) return 'floating';
  return width > height ? 'rail' : 'bottom';
}

export function computeShellGeometry(
  { width, height }: { width: number; height: number },
  insets: { left: number; right: number },
): ShellGeometry {
  const navigation = chooseNavigation(width, height);
  const contentWidth = width - insets.left - insets.right - (navigation === 'rail' ? RAIL_WIDTH : 0);
  const preferredPaneWidth = Math.round(contentWidth * LIST_PANE_WIDTH.share);
  return {
    navigation,
    isSplit: contentWidth >= SPLIT_MIN_CONTENT_WIDTH,
    listPaneWidth: clamp(preferredPaneWidth, LIST_PANE_WIDTH.min, LIST_PANE_WIDTH.max),
  };
}
