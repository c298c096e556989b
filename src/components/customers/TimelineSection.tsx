import { compact } from 'es-toolkit';
import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallDescription } from '@/calls/history/useCallDescription';
import { useActivities } from '@/customers/useCustomerRecords';
import { canEditActivity, type Activity } from '@/domain/customers/activity';
import { useFormatters } from '@/i18n/useFormatters';
import { getRecordHref } from '@/navigation/recordRoutes';
import { useAccess } from '@/session/sessionStore';
import { useUserName } from '@/session/useUserName';
import { useSyncState } from '@/sync/useQueuedEdits';
import { RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Column } from '../Flex';
import { SyncMarker } from '../sync/SyncMarker';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ActivityIcon } from './ActivityIcon';
import { RecordSection } from './RecordSection';

const MAX_SUMMARY_LINE_COUNT = 2;

function getActivityHref(activity: Activity, userId: string): Href | null {
  const { id, customerId, callId } = activity;
  if (callId) return getRecordHref('call', callId);
  return canEditActivity(activity, userId) ? { pathname: '/activity-form', params: { id, customerId } } : null;
}

function TimelineRow({ activity, isLast }: { activity: Activity; isLast: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useAccess();
  const author = useUserName(activity.userId);
  const syncState = useSyncState(`activities/${activity.id}`);
  const time = useFormatters().formatRowTime(activity.at);
  const description = useCallDescription(activity.callId) ?? activity.text;
  const text = description || t('customers.activity.loggedCall');
  const byline = compact([t(`customers.activityTypes.${activity.type}`), author.identity && author.label]);
  const href = getActivityHref(activity, userId);

  const content = (
    <>
      <Column align="center">
        <ActivityIcon type={activity.type} size={32} isRound />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column fill gap={2} style={styles.text}>
        <Text
          selectable={!href}
          color={description ? 'text' : 'accentText'}
          numberOfLines={activity.callId ? MAX_SUMMARY_LINE_COUNT : undefined}
        >
          {text}
        </Text>
        <Text variant="label">{byline.join(' · ')}</Text>
        <SyncMarker state={syncState} />
      </Column>
      <Text variant="figure" style={styles.time}>
        {time}
      </Text>
    </>
  );
  if (!href) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={compact([text, ...byline, time, syncState && t(`common.sync.${syncState}`)]).join(', ')}
      feedback="highlight"
      style={styles.row}
      onPress={() => router.navigate(href)}
    >
      {content}
    </Touchable>
  );
}

export function TimelineSection({ customerId }: { customerId: string }) {
  const activities = useActivities(customerId);
  return (
    <RecordSection kind="activity" customerId={customerId} list={activities}>
      {activities.items.map((activity, index) => (
        <TimelineRow key={activity.id} activity={activity} isLast={index === activities.items.length - 1} />
      ))}
    </RecordSection>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACE.md, borderRadius: RADIUS.md },
  connector: { flex: 1, width: 1, backgroundColor: colors.hairline },
  text: { paddingBottom: 14 },
  time: { paddingTop: 2 },
}));
