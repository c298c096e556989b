import type { GridColumn } from '@/calendar/gridLayout';
import { useUserName } from '@/session/useUserName';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Row } from '../Flex';
import { Text } from '../Text';
import { DayButton } from './DayStrip';

function PersonHeader({ userId }: { userId: string }) {
  const { identity, shortLabel } = useUserName(userId);
  return (
    <Row fill gap={SPACE.xs} style={{ paddingHorizontal: SPACE.xs }}>
      <Avatar name={identity?.name ?? null} imageUrl={identity?.avatarUrl} size={26} />
      <Text variant="label" color="text" isChrome numberOfLines={1}>
        {shortLabel}
      </Text>
    </Row>
  );
}

export function ColumnHeader({ column: { userId, day, left, width } }: { column: GridColumn }) {
  return (
    <Row style={{ position: 'absolute', top: 0, bottom: 0, left, width }}>
      {userId ? <PersonHeader userId={userId} /> : <DayButton day={day} />}
    </Row>
  );
}
