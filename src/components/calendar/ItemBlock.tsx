import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalendarItem } from '@/calendar/calendarItem';
import { formatTimeRange } from '@/calendar/formatTimeRange';
import { getEventPath } from '@/domain/calendar/event';
import { customerSchema } from '@/domain/customers/customer';
import { getLeadPath } from '@/domain/leads/lead';
import { useFormatters } from '@/i18n/useFormatters';
import { openLead } from '@/navigation/recordRoutes';
import { useUserName } from '@/session/useUserName';
import { useDocumentOnce } from '@/sync/useLiveDocument';
import { useSyncState } from '@/sync/useQueuedEdits';
import { applyAlpha, getIdentityColor } from '@/theme/palette';
import { useTheme } from '@/theme/theme';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { BlockSurface, type BlockFrame } from './BlockSurface';
import { BlockTitle, LINE_HEIGHT } from './BlockTitle';
import { showEventSheet } from './EventSheet';

const VERTICAL_INSET = 13;
/** A narrower block shows only its title. */
const MIN_DETAILED_WIDTH = 64;
const MIN_END_TIME_WIDTH = 130;

const customerNameSchema = customerSchema.pick({ id: true, name: true, deleted: true });

interface ItemBlockProps {
  item: CalendarItem;
  frame: BlockFrame;
  /** For a column that mixes people. */
  showsAssignee: boolean;
}

export function ItemBlock({ item, frame, showsAssignee }: ItemBlockProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatters = useFormatters();
  const isFollowUp = item.kind === 'follow_up';
  const isDetailed = frame.width >= MIN_DETAILED_WIDTH;
  const lineCount = Math.floor((frame.height - VERTICAL_INSET) / LINE_HEIGHT);

  const assignee = useUserName(item.assigneeId, item.assignee);
  const customerPath = item.customerId && isDetailed && !showsAssignee ? `customers/${item.customerId}` : null;
  const customer = useDocumentOnce(customerPath, customerNameSchema).item;
  const syncState = useSyncState(isFollowUp ? getLeadPath(item.id) : getEventPath(item.id));

  const notes = compact([
    isFollowUp && t('calendar.followUp'),
    item.declinedBy && t('calendar.declined'),
    !customer?.deleted && customer?.name,
  ]);
  const detail = isDetailed && lineCount > 2 && (showsAssignee ? assignee.shortLabel : notes[0]);
  const times = isFollowUp
    ? `${formatters.formatDay(item.start)}, ${formatters.formatTime(item.start)}`
    : formatTimeRange(item, formatters);
  const teammateColor = assignee.identity ? getIdentityColor(theme, assignee.identity.name) : theme.colors.text;
  const color = assignee.isViewer ? theme.colors.accentText : teammateColor;
  const tint = applyAlpha(assignee.isViewer ? theme.colors.accent : teammateColor, theme.avatarAlpha);
  const shownTimes = isFollowUp || frame.width < MIN_END_TIME_WIDTH ? [item.start] : [item.start, item.end];

  return (
    <BlockSurface
      label={compact([item.title, times, assignee.label, ...notes, syncState && t(`common.sync.${syncState}`)]).join(
        ', ',
      )}
      frame={frame}
      contentStyle={[
        styles.content,
        { paddingHorizontal: isDetailed ? 5 : 1 },
        isFollowUp ? { borderColor: color } : { backgroundColor: tint },
      ]}
      onPress={() => (isFollowUp ? openLead(item.id) : showEventSheet(item))}
    >
      <BlockTitle
        title={item.title}
        color={color}
        blockWidth={frame.width}
        lineCount={lineCount - compact([detail, isDetailed || syncState]).length}
        isSmall={!isDetailed}
      />
      {detail && (
        <Text variant="caption" color="text" isChrome numberOfLines={1} style={styles.supporting}>
          {detail}
        </Text>
      )}
      <Row gap={3}>
        {isDetailed && isFollowUp && <Icon name="alarm-outline" size={11} color="text" />}
        {isDetailed && (
          <Text variant="figure" color="text" isChrome style={[styles.small, styles.supporting]}>
            {shownTimes.map(formatters.formatTime).join(' – ')}
          </Text>
        )}
        {syncState === 'pending' && <Icon name="time-outline" size={12} color="warning" />}
        {syncState === 'conflict' && <Icon name="alert-circle" size={12} color="negative" />}
      </Row>
    </BlockSurface>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: 'transparent' },
  small: { fontSize: 10, lineHeight: LINE_HEIGHT - 1, letterSpacing: -0.3 },
  // The palette's supporting text falls below 4.5:1 on the darker tints.
  supporting: { opacity: 0.75 },
});
