import { useTranslation } from 'react-i18next';
import type { LiveTraffic } from '@/domain/traffic/liveTraffic';
import { useFormatters } from '@/i18n/useFormatters';
import { useIsOffline } from '@/sync/connectivity';
import { SPACE } from '@/theme/metrics';
import { Card } from '../Card';
import { Column, Row } from '../Flex';
import { StatusDot } from '../Indicators';
import { Text } from '../Text';

export function LiveVisitorsCard({ live, now }: { live: LiveTraffic; now: number }) {
  const { t } = useTranslation();
  const { formatNumber, toMoment } = useFormatters();
  const isLive = !useIsOffline() && !live.isStale;
  // `now` advances in steps, so a report can be newer than it.
  const age = toMoment(Math.min(live.measuredAt, now)).from(now);

  return (
    <Card accessible>
      <Row gap={SPACE.md}>
        <Text variant="title" isChrome style={{ fontSize: 44, lineHeight: 48, fontVariant: ['tabular-nums'] }}>
          {formatNumber(live.liveVisitors)}
        </Text>
        <Column fill gap={2}>
          <Text variant="rowTitle" weight="semibold">
            {t(isLive ? 'traffic.live.title' : 'traffic.live.staleTitle')}
          </Text>
          {!isLive && (
            <Text variant="label" color="warning">
              {t('traffic.live.updated', { age })}
            </Text>
          )}
          {live.todayVisitors !== null && (
            <Text variant="label">{t('traffic.live.today', { visitors: live.todayVisitors })}</Text>
          )}
        </Column>
        {isLive && (
          <Row gap={6}>
            <StatusDot color="positive" />
            <Text variant="label" color="positive" isChrome>
              {t('traffic.live.badge')}
            </Text>
          </Row>
        )}
      </Row>
    </Card>
  );
}
