import { Linking } from 'react-native';
import { translate } from '@/i18n/i18n';
import { showToast } from './toast';

/** Opens the device's mail app with a new message to `address`. */
export function composeMail(address: string): void {
  // An address may contain `?` or `&`, which would otherwise add headers to the message.
  const url = `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
  Linking.openURL(url).catch(() => showToast(translate('common.noMailApp'), 'negative'));
}
