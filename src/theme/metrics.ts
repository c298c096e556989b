export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 6, md: 10, lg: 16, pill: 999 } as const;
export const GUTTER = SPACE.lg;
export const MIN_TOUCH_SIZE = 44;
/** Keeps lines readable when a single column fills a tablet. */
export const MAX_CONTENT_WIDTH = 760;
