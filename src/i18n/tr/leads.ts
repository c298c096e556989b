import type { leads as english } from '../en/leads';
import type { Translation } from '../translation';

export const leads: Translation<typeof english> = {};
