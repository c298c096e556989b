import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFileDownload, useFileLink } from '@/chats/fileLinks';
import { fileOutbox, useUploadPercent } from '@/chats/fileOutbox';
import type { ChatMessage } from '@/domain/chats/message';
import { isImageType } from '@/domain/files/fileRules';
import { SPACE } from '@/theme/metrics';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { ProgressBar } from '../../Indicators';
import type { BubblePlacement } from '../../thread/bubbleShape';
import { Touchable } from '../../Touchable';
import { CardBubble } from './CardBubble';
import { FileSummary, type FileFacts } from './FileSummary';

function getFileFacts({ fileName, fileBytes, fileType }: ChatMessage): FileFacts {
  return { name: fileName ?? '', byteCount: fileBytes ?? 0, contentType: fileType };
}

function UploadProgress({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const percent = useUploadPercent(message.id);
  const cancelButton = (
    <IconButton
      icon="close"
      label={t('chats.files.cancelUpload')}
      onPress={() => fileOutbox.discardEntry(message.id)}
    />
  );
  return (
    <>
      <FileSummary
        {...getFileFacts(message)}
        status={t('chats.files.percent', { percent })}
        trailing={percent < 100 && cancelButton}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('chats.files.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressBar fraction={percent / 100} />
      </View>
    </>
  );
}

function StoredDocument({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const file = getFileFacts(message);
  const download = useFileDownload(message.chatId, message.id);
  return (
    <Touchable
      label={t('chats.files.download', { name: file.name })}
      feedback="highlight"
      disabled={download.isPending}
      style={styles.content}
      onPress={() => download.mutate()}
    >
      <FileSummary {...file} trailing={<Icon name="download-outline" color="accentText" />} />
    </Touchable>
  );
}

/** An image that cannot be loaded or decoded is offered as a download instead. */
function StoredImage({ message }: { message: ChatMessage }) {
  const { t } = useTranslation();
  const { chatId, id: messageId } = message;
  const { name } = getFileFacts(message);
  const link = useFileLink(chatId, messageId);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const isUnavailable = link.data ? link.data === failedUrl : !link.isFetching;
  if (isUnavailable) return <StoredDocument message={message} />;

  return (
    <Touchable
      label={t('chats.files.viewPhoto', { name })}
      style={styles.image}
      onPress={() => router.navigate({ pathname: '/chat-photo', params: { chatId, messageId } })}
    >
      {link.data ? (
        // Only the memory cache is used: a visitor's photo must not stay on the phone after it is unlinked.
        <Image
          source={link.data}
          recyclingKey={messageId}
          cachePolicy="memory"
          accessibilityLabel={name}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(link.data)}
        />
      ) : (
        <Icon name="image-outline" size={32} color="textFaint" />
      )}
    </Touchable>
  );
}

interface FileBubbleProps {
  message: ChatMessage;
  placement: BubblePlacement;
}

export function FileBubble({ message, placement }: FileBubbleProps) {
  return (
    <CardBubble placement={placement}>
      {isImageType(message.fileType) ? <StoredImage message={message} /> : <StoredDocument message={message} />}
    </CardBubble>
  );
}

/** A file that is still in the outbox, drawn from the phone's copy. */
export function PendingFileBubble({
  message,
  placement,
  localUri,
  isUploading,
}: FileBubbleProps & { localUri: string; isUploading: boolean }) {
  const file = getFileFacts(message);
  return (
    <CardBubble placement={placement}>
      {isImageType(file.contentType) && (
        <Image
          source={localUri}
          recyclingKey={message.id}
          cachePolicy="none"
          accessibilityLabel={file.name}
          style={styles.image}
        />
      )}
      <View style={styles.content}>
        {isUploading ? <UploadProgress message={message} /> : <FileSummary {...file} />}
      </View>
    </CardBubble>
  );
}

const styles = StyleSheet.create({
  content: { padding: 10, gap: SPACE.sm },
  // A fixed shape, so that the thread does not move when the image arrives.
  image: { aspectRatio: 4 / 3, alignItems: 'center', justifyContent: 'center' },
});
