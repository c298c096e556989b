import type { department as english } from '../en/department';
import type { Translation } from '../translation';

export const department: Translation<typeof english> = {};
