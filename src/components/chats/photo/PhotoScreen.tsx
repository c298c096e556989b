import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getChatPath } from '@/chats/chatPath';
import { useFileDownload, useFileLink } from '@/chats/fileLinks';
import { chatMessageSchema } from '@/domain/chats/message';
import { useDocumentOnce } from '@/sync/useLiveDocument';
import { useTheme } from '@/theme/theme';
import { Column } from '../../Flex';
import { IconButton } from '../../IconButton';
import { Screen } from '../../screen/Screen';
import { TopBar } from '../../screen/TopBar';
import { StateMessage } from '../../States';
import { ZoomableImage } from './ZoomableImage';

interface PhotoScreenProps {
  chatId: string;
  messageId: string;
}

function Photo({ chatId, messageId, name }: PhotoScreenProps & { name: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const link = useFileLink(chatId, messageId);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  function reloadPhoto(): void {
    setFailedUrl(null);
    void link.refetch();
  }

  if (link.data && link.data !== failedUrl)
    return <ZoomableImage url={link.data} label={name} onError={() => setFailedUrl(link.data)} />;
  if (link.isFetching) return <ActivityIndicator aria-label={t('common.states.loading')} color={colors.accent} />;
  return (
    <StateMessage
      icon="image-outline"
      color="negative"
      title={t('common.states.failedTitle')}
      message={t('chats.files.photoFailed')}
      action={{ label: t('common.actions.retry'), onPress: reloadPhoto }}
    />
  );
}

export function PhotoScreen({ chatId, messageId }: PhotoScreenProps) {
  const { t } = useTranslation();
  const message = useDocumentOnce(`${getChatPath(chatId)}/messages/${messageId}`, chatMessageSchema).item;
  const download = useFileDownload(chatId, messageId);
  const name = message?.fileName ?? t('chats.kinds.photo');
  return (
    <Screen>
      <TopBar
        title={name}
        isCollapsed
        actions={
          <IconButton
            icon="download-outline"
            label={t('chats.files.download', { name })}
            disabled={download.isPending}
            onPress={() => download.mutate()}
          />
        }
      />
      <Column fill justify="center">
        <Photo chatId={chatId} messageId={messageId} name={name} />
      </Column>
    </Screen>
  );
}
