import { once } from 'es-toolkit';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { fileOutbox, validateFile } from '@/chats/fileOutbox';
import { getErrorReason } from '@/domain/errors';
import { fileRefusalSchema, isImageType, normalizeFileName } from '@/domain/files/fileRules';
import { translate } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';
import type { PickedFile } from '@/services/files';
import { RADIUS, SPACE } from '@/theme/metrics';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { Row } from '../../Flex';
import { closeSheet, showSheet } from '../../overlays/sheet';
import { FileSummary } from '../messages/FileSummary';

/** The preview's share of the window's height, which leaves the buttons in view on a phone held sideways. */
const PREVIEW_HEIGHT_SHARE = 0.3;

function FilePreview({ file, onSend }: { file: PickedFile; onSend(): void }) {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * PREVIEW_HEIGHT_SHARE;
  return (
    <>
      <Card>
        {isImageType(file.contentType) && (
          <Image
            source={file.uri}
            accessibilityLabel={file.name}
            contentFit="contain"
            cachePolicy="none"
            style={{ height, borderRadius: RADIUS.sm }}
          />
        )}
        <FileSummary name={file.name} byteCount={file.byteCount} contentType={file.contentType} />
      </Card>
      <Row gap={SPACE.sm}>
        <Button
          variant="outlined"
          label={t('common.actions.cancel')}
          isLarge
          style={{ flex: 1 }}
          onPress={closeSheet}
        />
        <Button label={t('common.actions.send')} isLarge style={{ flex: 1 }} onPress={onSend} />
      </Row>
    </>
  );
}

function showFilePreview(chatId: string, file: PickedFile): void {
  // A second tap can arrive before the sheet has closed.
  const sendFile = once(() => {
    closeSheet();
    fileOutbox.enqueueEntry(chatId, file);
  });
  showSheet({
    title: translate(isImageType(file.contentType) ? 'chats.files.sendPhoto' : 'chats.files.sendFile'),
    content: <FilePreview file={file} onSend={sendFile} />,
  });
}

/** Opens a picker, then previews the file for sending or says why it cannot be sent. */
export async function attachFile(chatId: string, pickFile: () => Promise<PickedFile | null>): Promise<void> {
  try {
    const file = await pickFile();
    if (!file) return;
    await validateFile(file);
    showFilePreview(chatId, { ...file, name: normalizeFileName(file.name) });
  } catch (error) {
    const refusal = fileRefusalSchema.safeParse(getErrorReason(error)).data ?? 'unreadable';
    showToast(translate(`chats.files.refusals.${refusal}`), 'negative');
  }
}
