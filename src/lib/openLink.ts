import { Linking } from 'react-native';
import { showErrorToast } from './toast';

/** Opens an http(s) `url` in the browser. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(showErrorToast);
}
