import type { widgets as english } from '../en/widgets';
import type { Translation } from '../translation';

export const widgets: Translation<typeof english> = {};
