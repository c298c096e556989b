import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '@/domain/leads/lead';
import { isFollowUpOverdue } from '@/domain/leads/workflow';
import { getFollowUpPresets } from '@/leads/followUpPresets';
import { setLeadFollowUp } from '@/leads/leadCommands';
import { OVERDUE_CHECK_INTERVAL_MS } from '@/leads/leadList';
import { getNow } from '@/lib/clock';
import { useNow } from '@/lib/useNow';
import { useAccess } from '@/session/sessionStore';
import { useFormatters } from '@/i18n/useFormatters';
import { Button } from '../Button';
import { CardList, CardRow } from '../Card';
import { DateTimeField } from '../DateTimeField';
import { IconTile } from '../Indicators';
import { closeSheet, showSheet } from '../overlays/sheet';
import { Text } from '../Text';
import { useDayTimeFormatter } from './leadText';

const PRESET_NAMES = ['inOneHour', 'tomorrow', 'inOneWeek'] as const;

function FollowUpSheet({ lead }: { lead: Lead }) {
  const { t } = useTranslation();
  const formatDayTime = useDayTimeFormatter();
  const now = useNow(OVERDUE_CHECK_INTERVAL_MS);
  const presets = getFollowUpPresets(now);
  const [time, setTime] = useState(lead.followUpAt && lead.followUpAt > now ? lead.followUpAt : presets.tomorrow);
  const isPast = time <= getNow();

  function saveFollowUp(followUpAt: number | null): Promise<void> {
    closeSheet();
    return setLeadFollowUp(lead, followUpAt);
  }

  return (
    <>
      <CardList>
        {PRESET_NAMES.map((name) => (
          <CardRow
            key={name}
            title={t(`leads.followUp.presets.${name}`)}
            trailing={<Text variant="label">{formatDayTime(presets[name])}</Text>}
            onPress={() => saveFollowUp(presets[name])}
          />
        ))}
      </CardList>
      <DateTimeField
        label={t('leads.followUp.otherTime')}
        value={time}
        onChange={setTime}
        error={isPast ? t('leads.followUp.past') : undefined}
      />
      <Button label={t('common.actions.save')} disabled={isPast} onPress={() => saveFollowUp(time)} />
      {lead.followUpAt !== null && (
        <Button variant="plain" label={t('leads.followUp.remove')} onPress={() => saveFollowUp(null)} />
      )}
    </>
  );
}

export function FollowUpRow({ lead, isEditable }: { lead: Lead; isEditable: boolean }) {
  const { t } = useTranslation();
  const { formatDay, formatTime, toMoment } = useFormatters();
  const formatDayTime = useDayTimeFormatter();
  const { userId } = useAccess();
  const now = useNow(OVERDUE_CHECK_INTERVAL_MS);
  const isOverdue = isFollowUpOverdue(lead, now);

  function describeUpcomingTime(followUpAt: number): string {
    const time = formatTime(followUpAt);
    if (toMoment(now).isSame(followUpAt, 'day')) return t('leads.followUp.today', { time });
    if (toMoment(now).add(1, 'day').isSame(followUpAt, 'day')) return t('leads.followUp.tomorrow', { time });
    return t('leads.followUp.later', { day: formatDay(followUpAt), time });
  }

  function describeFollowUp({ followUpAt, assigneeId }: Lead) {
    if (followUpAt === null) return { title: t('leads.followUp.add'), subtitle: t('leads.followUp.addHint') };
    if (isOverdue) return { title: t('leads.followUp.overdueTitle'), subtitle: formatDayTime(followUpAt) };
    return {
      title: describeUpcomingTime(followUpAt),
      subtitle: t(assigneeId === userId ? 'leads.followUp.ownHint' : 'leads.followUp.otherHint'),
    };
  }

  const showEditor = () => showSheet({ title: t('leads.fields.followUp'), content: <FollowUpSheet lead={lead} /> });
  return (
    <CardRow
      {...describeFollowUp(lead)}
      color={isOverdue ? 'negative' : undefined}
      leading={<IconTile icon="alarm-outline" />}
      hasChevron={isEditable}
      onPress={isEditable ? showEditor : undefined}
    />
  );
}
