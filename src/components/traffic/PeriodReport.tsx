import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { summarizePeriod } from '@/domain/traffic/trafficPeriod';
import type { TrafficSnapshot } from '@/domain/traffic/trafficSnapshot';
import { SPACE } from '@/theme/metrics';
import { Card, Divider } from '../Card';
import { Segments } from '../Chips';
import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { TopPages } from './TopPages';
import { useDayLabels } from './useDayLabels';
import { VisitorsChart } from './VisitorsChart';

const DAY_COUNTS = { week: 7, month: 30 };
type PeriodName = keyof typeof DAY_COUNTS;
const PERIOD_NAMES: PeriodName[] = ['week', 'month'];

/** The chart and the top pages of the last 7 or 30 days. */
export function PeriodReport({ snapshots, today }: { snapshots: TrafficSnapshot[]; today: string }) {
  const { t } = useTranslation();
  const { formatFullDay, formatVisitors } = useDayLabels(today);
  const [periodName, setPeriodName] = useState<PeriodName>('week');
  const [scrubbedDate, setScrubbedDate] = useState<string | null>(null);

  const { days, visitors, pageViews, topPages } = summarizePeriod(snapshots, today, DAY_COUNTS[periodName]);
  const selectedDay = days.find(({ date }) => date === scrubbedDate) ?? days.at(-1);
  if (!selectedDay) return null;

  return (
    <>
      <Card style={{ gap: SPACE.md }}>
        <Row gap={SPACE.sm}>
          <Column fill>
            <Text variant="label">{formatFullDay(selectedDay.date)}</Text>
            <Text variant="subheading">{formatVisitors(selectedDay)}</Text>
          </Column>
          <Segments<PeriodName>
            label={t('traffic.period.label')}
            options={PERIOD_NAMES.map((value) => ({ value, label: t(`traffic.period.${value}`) }))}
            value={periodName}
            onChange={setPeriodName}
          />
        </Row>
        <VisitorsChart days={days} today={today} selectedDate={selectedDay.date} onSelectDate={setScrubbedDate} />
        <Divider />
        <Text variant="label">
          {t('traffic.period.totals', {
            dayCount: days.length,
            visitors: t('traffic.visitors', { count: visitors }),
            pageViews: t('traffic.pageViews', { count: pageViews }),
          })}
        </Text>
      </Card>
      <TopPages pages={topPages} />
    </>
  );
}
