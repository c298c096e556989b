import type { CalendarItem } from '@/calendar/calendarItem';
import type { GridColumn } from '@/calendar/gridLayout';
import { useUserName } from '@/session/useUserName';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Row } from '../Flex';
import { Text } from '../Text';
import { DayButton } from './DayStrip';

function PersonHeader({ userId, item }: { userId: string; item?: CalendarItem }) {
  const { identity, shortLabel } = useUserName(userId, item?.assignee);
  return (
    <Row fill gap={SPACE.xs} style={{ paddingHorizontal: SPACE.xs }}>
      <Avatar name={identity?.name ?? null} imageUrl={identity?.avatarUrl} size={26} />
      <Text variant="label" color="text" isChrome numberOfLines={1}>
        {shortLabel}
      </Text>
    </Row>
  );
}

export function ColumnHeader({ column: { userId, blocks, day, left, width } }: { column: GridColumn }) {
  return (
    <Row style={{ position: 'absolute', top: 0, bottom: 0, left, width }}>
      {userId ? <PersonHeader userId={userId} item={blocks[0]?.entries[0]} /> : <DayButton day={day} />}
    </Row>
  );
}
