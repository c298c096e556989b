export const TAB_NAMES = ['calls', 'chats', 'leads', 'customers', 'more'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const HOME_PATH = '/calls';
