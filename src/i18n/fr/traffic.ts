import type { traffic as english } from '../en/traffic';
import type { Translation } from '../translation';

export const traffic: Translation<typeof english> = {};
