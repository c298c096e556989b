import type { calls as english } from '../en/calls';
import type { Translation } from '../translation';

export const calls: Translation<typeof english> = {};
