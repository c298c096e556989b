import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Call, Sentiment } from '@/domain/calls/call';
import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { Card } from '../../Card';
import { Column, Row } from '../../Flex';
import { Icon, type IconName } from '../../Icon';
import { Tag } from '../../Indicators';
import { Text } from '../../Text';

const SENTIMENT_TAGS: Record<Sentiment, { icon: IconName; color: ColorName }> = {
  positive: { icon: 'happy-outline', color: 'positive' },
  neutral: { icon: 'remove-circle-outline', color: 'textSupporting' },
  negative: { icon: 'sad-outline', color: 'negative' },
};

function SummaryText({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (call.analysisState === 'ready') {
    return (
      <Text variant="message" selectable>
        {call.summary}
      </Text>
    );
  }

  const hasFailed = call.analysisState === 'failed';
  const failureMessage = call.recordingKey ? t('calls.summary.failedMessage') : t('calls.summary.noRecordingMessage');
  return (
    <Row gap={SPACE.md}>
      <Column fill gap={2}>
        <Text variant="message">{t(hasFailed ? 'calls.summary.unavailable' : 'calls.summary.processing')}</Text>
        <Text variant="label" weight="regular">
          {hasFailed ? failureMessage : t('calls.summary.processingMessage')}
        </Text>
      </Column>
      {!hasFailed && <ActivityIndicator aria-hidden color={colors.accent} />}
    </Row>
  );
}

export function SummaryCard({ call }: { call: Call }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={6} justify="space-between" style={{ flexWrap: 'wrap' }}>
        <Row gap={6}>
          <Icon name="sparkles" size={16} color="accent" />
          <Text role="heading" aria-level={2} weight="semibold">
            {t('calls.summary.title')}
          </Text>
        </Row>
        {call.sentiment && (
          <Row accessible gap={6}>
            <Text variant="caption" color="textSupporting">
              {t('calls.summary.sentiment')}
            </Text>
            <Tag label={t(`calls.sentiments.${call.sentiment}`)} {...SENTIMENT_TAGS[call.sentiment]} />
          </Row>
        )}
      </Row>
      <Column aria-live="polite">
        <SummaryText call={call} />
      </Column>
    </Card>
  );
}
