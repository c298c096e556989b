import type { phone as english } from '../en/phone';
import type { Translation } from '../translation';

export const phone: Translation<typeof english> = {};
