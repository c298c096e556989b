import { useTranslation } from 'react-i18next';
import type { Call, RingAttempt } from '@/domain/calls/call';
import { useFormatters } from '@/i18n/useFormatters';
import { useDepartment } from '@/session/directory';
import { useUserName } from '@/session/useUserName';
import { MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { Avatar } from '../../Avatar';
import { CardList } from '../../Card';
import { Row } from '../../Flex';
import { Tag } from '../../Indicators';
import { Section } from '../../SectionHeader';
import { Text } from '../../Text';

const RESULT_COLORS: Partial<Record<RingAttempt['result'], ColorName>> = {
  ringing: 'accentText',
  answered: 'positive',
  no_answer: 'warning',
  declined: 'negative',
};

function AttemptRow({ attempt, position }: { attempt: RingAttempt; position: number }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { userId, extension, result, skipReason, startedAt, endedAt } = attempt;
  const { identity: user, label } = useUserName(userId);
  // A timer that fires a few milliseconds early must still read as the full timeout.
  const ringMs = result === 'skipped' || endedAt === null ? null : Math.round((endedAt - startedAt) / 1000) * 1000;

  return (
    <Row
      accessible
      role="listitem"
      gap={10}
      style={{ minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 14, paddingVertical: SPACE.sm }}
    >
      <Text variant="figure">{position}</Text>
      <Avatar name={user?.name ?? null} imageUrl={user?.avatarUrl} size={28} />
      <Row fill justify="space-between" style={{ flexWrap: 'wrap', columnGap: SPACE.sm }}>
        <Text numberOfLines={1}>{user ? label : extension}</Text>
        <Tag
          label={skipReason ? t(`calls.attempts.skipped.${skipReason}`) : t(`calls.attempts.results.${result}`)}
          color={RESULT_COLORS[result]}
        />
      </Row>
      <Text variant="figure" align="right" style={{ minWidth: 34 }}>
        {ringMs === null ? '–' : formatDuration(ringMs)}
      </Text>
    </Row>
  );
}

export function RingAttempts({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const department = useDepartment(call.departmentId);
  return (
    <Section
      title={t('calls.attempts.title')}
      trailing={
        department &&
        call.ringTimeoutSec !== null && (
          <Text variant="caption" numberOfLines={1} style={{ maxWidth: '50%' }}>
            {t('calls.attempts.timeout', {
              department: department.name,
              duration: formatDuration(call.ringTimeoutSec * 1000),
            })}
          </Text>
        )
      }
    >
      <CardList role="list">
        {call.attempts.map((attempt, index) => (
          <AttemptRow key={index} attempt={attempt} position={index + 1} />
        ))}
      </CardList>
    </Section>
  );
}
