import { create } from 'zustand';
import { getErrorCode, getErrorReason, STORAGE_FULL_REASON } from '@/domain/errors';
import { translate } from '@/i18n/i18n';

export interface Toast {
  message: string;
  tone: 'neutral' | 'negative';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'neutral'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the general explanation of `error` in the user's language. */
export function describeError(error: unknown): string {
  if (getErrorReason(error) === STORAGE_FULL_REASON) return translate('common.errors.storageFull');
  return translate(`common.errors.${getErrorCode(error)}`);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'negative');
}
