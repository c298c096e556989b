import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { addDays } from '@/calendar/calendarTime';
import { useCalendarViewStore } from '@/calendar/calendarViewStore';
import type { CalendarView } from '@/calendar/gridLayout';
import { SPACE } from '@/theme/metrics';
import { Segments } from '../Chips';
import { Row } from '../Flex';
import { IconButton } from '../IconButton';

const MODES = ['day', 'week'] as const;
const SCOPES = ['me', 'team'] as const;

export function ViewSegments({ view, style }: { view: CalendarView; style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  return (
    <Row gap={SPACE.sm} style={style}>
      <Segments
        label={t('calendar.modes.label')}
        options={MODES.map((value) => ({ value, label: t(`calendar.modes.${value}`) }))}
        value={view.mode}
        onChange={(mode) => useCalendarViewStore.setState({ mode })}
        style={{ flexGrow: 1, flexShrink: 1 }}
      />
      <Segments
        label={t('calendar.scopes.label')}
        options={SCOPES.map((value) => ({ value, label: t(`calendar.scopes.${value}`) }))}
        value={view.scope}
        onChange={(scope) => useCalendarViewStore.setState({ scope })}
        style={{ flexGrow: 1, flexShrink: 1 }}
      />
    </Row>
  );
}

export function WeekStepper({ dayTime }: { dayTime: number }) {
  const { t } = useTranslation();
  const moveByDays = (dayCount: number) => useCalendarViewStore.setState({ dayTime: addDays(dayTime, dayCount) });
  return (
    <Row style={{ marginRight: -SPACE.xs }}>
      <IconButton icon="chevron-back" label={t('calendar.previousWeek')} onPress={() => moveByDays(-7)} />
      <IconButton icon="chevron-forward" label={t('calendar.nextWeek')} onPress={() => moveByDays(7)} />
    </Row>
  );
}
