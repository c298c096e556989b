import type { chats as english } from '../en/chats';
import type { Translation } from '../translation';

export const chats: Translation<typeof english> = {};
