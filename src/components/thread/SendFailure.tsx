import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/lib/dialog';
import { useIsOffline } from '@/sync/connectivity';
import { SPACE } from '@/theme/metrics';
import { Column, Row } from '../Flex';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Text } from '../Text';

interface SendFailureProps {
  reason: string | null;
  /** Omit it when the user may no longer write in the thread. */
  onRetry?(): void;
  onDelete(): void;
}

/** Stands under a group of failed messages, in place of its caption. */
export function SendFailure({ reason, onRetry, onDelete }: SendFailureProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('chats.thread.deleteTitle'),
      message: t('chats.thread.deleteMessage'),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onDelete();
  }

  return (
    <Column align="flex-end" style={{ paddingTop: SPACE.xs }}>
      <Text role="alert" aria-live="polite" variant="label" color="negative" align="right">
        {reason ? `${t('chats.thread.failed')} · ${reason}` : t('chats.thread.failed')}
      </Text>
      <Row gap={SPACE.sm}>
        <Pill label={t('common.actions.delete')} variant="outlined" onPress={confirmDeletion}>
          <Text variant="label">{t('common.actions.delete')}</Text>
        </Pill>
        {onRetry && (
          <Pill label={t('common.actions.retry')} variant="selected" disabled={isOffline} onPress={onRetry}>
            <Icon name="refresh" size={14} color="accentText" />
            <Text variant="label" color="accentText">
              {t('common.actions.retry')}
            </Text>
          </Pill>
        )}
      </Row>
    </Column>
  );
}
