import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { getErrorReason } from '@/domain/errors';
import { fileRefusalSchema } from '@/domain/files/fileRules';
import type { MailMessage } from '@/domain/mail/mail';
import { useFormatters } from '@/i18n/useFormatters';
import { openMailAttachment } from '@/inbox/mailCommands';
import { describeError, showToast } from '@/lib/toast';
import { useTheme } from '@/theme/theme';
import { CardRow } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../Indicators';

interface AttachmentRowProps {
  message: MailMessage;
  attachmentIndex: number;
  fileName: string;
  bytes: number;
}

export function AttachmentRow({ message, attachmentIndex, fileName, bytes }: AttachmentRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatFileSize } = useFormatters();
  const { mutate: openAttachment, isPending } = useMutation({
    mutationFn: () => openMailAttachment(message, attachmentIndex),
    onError(error) {
      const refusal = fileRefusalSchema.safeParse(getErrorReason(error)).data;
      showToast(refusal ? t(`inbox.attachmentRefusals.${refusal}`) : describeError(error), 'negative');
    },
  });

  return (
    <CardRow
      title={fileName}
      titleVariant="body"
      subtitle={formatFileSize(bytes)}
      leading={<IconTile icon="document-outline" />}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.accent} />
        ) : (
          <Icon name="download-outline" color="accentText" />
        )
      }
      disabled={isPending}
      onPress={() => openAttachment()}
    />
  );
}
