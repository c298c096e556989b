export { LinkedStack as default } from '@/components/shell/LinkedStack';

/** Keeps the tabs under a deep-linked screen, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };
