import { setStringAsync } from 'expo-clipboard';
import { translate } from '@/i18n/i18n';
import { showErrorToast, showToast } from './toast';

export function copyText(text: string): void {
  setStringAsync(text).then(() => showToast(translate('common.copied')), showErrorToast);
}
