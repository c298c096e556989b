import { useTranslation } from 'react-i18next';
import { showDay } from '@/calendar/calendarViewStore';
import { useFormatters } from '@/i18n/useFormatters';
import { useTheme } from '@/theme/theme';
import { Text } from '../Text';
import { BlockSurface, type BlockFrame } from './BlockSurface';

/** Stands for `count` events that the week has no room for, and opens their day. */
export function OverflowBlock({ count, start, frame }: { count: number; start: number; frame: BlockFrame }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatTime } = useFormatters();
  return (
    <BlockSurface
      label={`${t('calendar.moreEvents', { count })}, ${formatDay(start)}, ${formatTime(start)}`}
      frame={frame}
      contentStyle={{ alignItems: 'center', justifyContent: 'center', backgroundColor: colors.raised }}
      onPress={() => showDay(start)}
    >
      <Text variant="figure" color="text" isChrome>{`+${count}`}</Text>
    </BlockSurface>
  );
}
