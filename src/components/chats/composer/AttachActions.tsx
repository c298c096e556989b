import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { ChatDetails } from '@/domain/chats/chat';
import { useShellGeometry } from '@/navigation/shellContext';
import { getServices } from '@/services/services';
import { Row } from '../../Flex';
import type { IconName } from '../../Icon';
import { IconButton } from '../../IconButton';
import { showMenuSheet } from '../../overlays/menuSheet';
import { showSheet } from '../../overlays/sheet';
import { attachFile } from './attachFile';
import { ProductPicker } from './ProductPicker';
import { SavedReplyPicker } from './SavedReplies';

/** In a narrower pane, five buttons would leave the input too little room. */
const MIN_INLINE_PANE_WIDTH = 560;

function useAttachActions(chat: ChatDetails): { title: string; icon: IconName; onPress(): void }[] {
  const { t } = useTranslation();
  const { pickPhoto, pickDocument } = getServices().files;
  return [
    { title: t('chats.kinds.photo'), icon: 'image-outline', onPress: () => attachFile(chat.id, pickPhoto) },
    { title: t('chats.kinds.file'), icon: 'attach', onPress: () => attachFile(chat.id, pickDocument) },
    {
      title: t('chats.kinds.product'),
      icon: 'pricetag-outline',
      onPress: () =>
        showSheet({ title: t('chats.products.title'), isTall: true, content: <ProductPicker chatId={chat.id} /> }),
    },
    {
      title: t('chats.kinds.poll'),
      icon: 'stats-chart-outline',
      onPress: () => router.navigate({ pathname: '/chat-poll', params: { chatId: chat.id } }),
    },
    {
      title: t('chats.savedReplies.title'),
      icon: 'chatbox-ellipses-outline',
      onPress: () =>
        showSheet({ title: t('chats.savedReplies.title'), isTall: true, content: <SavedReplyPicker chat={chat} /> }),
    },
  ];
}

/** What the composer offers besides text: side by side in a wide pane, and behind a plus button otherwise. */
export function AttachActions({ chat, disabled }: { chat: ChatDetails; disabled: boolean }) {
  const { t } = useTranslation();
  const actions = useAttachActions(chat);
  const { isSplit, listPaneWidth } = useShellGeometry();
  const paneWidth = useWindowDimensions().width - listPaneWidth;

  if (!isSplit || paneWidth < MIN_INLINE_PANE_WIDTH) {
    const label = t('chats.composer.attach');
    return (
      <IconButton
        icon="add"
        size={44}
        label={label}
        disabled={disabled}
        onPress={() => showMenuSheet(label, actions)}
      />
    );
  }
  return (
    <Row>
      {actions.map(({ title, ...action }) => (
        <IconButton
          key={title}
          label={title}
          size={44}
          variant="plain"
          color="textSupporting"
          disabled={disabled}
          {...action}
        />
      ))}
    </Row>
  );
}
