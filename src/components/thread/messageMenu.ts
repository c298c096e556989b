import { uniq } from 'es-toolkit';
import { translate } from '@/i18n/i18n';
import { copyText } from '@/lib/copyText';
import { triggerHaptic } from '@/lib/haptics';
import { openLink } from '@/lib/openLink';
import { splitTextSegments } from '@/lib/textSegments';
import { showMenuSheet, type MenuItem } from '../overlays/menuSheet';

function createLinkItem(url: string): MenuItem {
  return {
    title: translate('chats.thread.openLink'),
    subtitle: url,
    icon: 'open-outline',
    onPress: () => openLink(url),
  };
}

/** Offers Copy, and a full-size target for each link in `text`. */
export function showMessageMenu(text: string): void {
  const urls = uniq(splitTextSegments(text).flatMap(({ url }) => url ?? []));
  triggerHaptic('selection');
  showMenuSheet(translate('chats.thread.messageOptions'), [
    { title: translate('common.actions.copy'), icon: 'copy-outline', onPress: () => copyText(text) },
    ...urls.map(createLinkItem),
  ]);
}
