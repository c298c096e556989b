import { orderBy, sumBy } from 'es-toolkit';
import { formatCount } from '@/domain/counts';
import { getPresence } from '@/domain/directory/presence';
import type { User } from '@/domain/directory/user';
import { getFirstName, getInitials } from '@/domain/text';
import type { LiveTraffic } from '@/domain/traffic/liveTraffic';
import type { WidgetSnapshot } from '@/domain/widgets/widgetSnapshot';
import { getLanguage, translate } from '@/i18n/i18n';
import { getFormatters } from '@/i18n/useFormatters';
import { buildUnlinkedWidgetContent } from '@/services/unlinkedWidgetContent';
import type { LeadsWidget, QuickDialWidget, VisitorsWidget, WidgetContent } from '@/services/widgets';
import { PRESENCE_COLORS } from '@/theme/presenceColors';

const LATEST_LEAD_COUNT = 3;

export interface WidgetData {
  favorites: User[];
  snapshots: WidgetSnapshot[];
  traffic: LiveTraffic | null;
  now: number;
}

/** Includes the day, because a widget may stay on the home screen overnight without being redrawn. */
function formatAsOf(time: number): string {
  return translate('widgets.asOf', { time: getFormatters(getLanguage()).toMoment(time).format('D MMM HH:mm') });
}

function describeQuickDial({ favorites, now }: WidgetData): Partial<QuickDialWidget> {
  const members = favorites
    .filter((user) => !user.deleted)
    .map((user) => {
      const presence = getPresence(user, now);
      return {
        name: user.name,
        firstName: getFirstName(user.name),
        initials: getFormatters(getLanguage()).toUpperCase(getInitials(user.name)),
        extensionNumber: user.extensionNumber ?? '',
        status: { text: translate(`common.presence.${presence}`), color: PRESENCE_COLORS[presence] },
        url: `ahize://teammate/${encodeURIComponent(user.id)}`,
      };
    });
  return { members, timeText: formatAsOf(now), notice: members.length > 0 ? '' : translate('widgets.quickDial.empty') };
}

function describeLeads({ snapshots, now }: WidgetData): Partial<LeadsWidget> {
  const { formatRowTime } = getFormatters(getLanguage());
  const count = sumBy(snapshots, ({ newLeadCount }) => newLeadCount);
  const leads = orderBy(
    snapshots.flatMap(({ latestLeads }) => latestLeads),
    ['createdAt'],
    ['desc'],
  )
    .slice(0, LATEST_LEAD_COUNT)
    .map(({ id, name, source, createdAt }) => ({
      name,
      sourceText: translate(`leads.sources.${source}`),
      timeText: formatRowTime(createdAt),
      url: `ahize://lead/${encodeURIComponent(id)}`,
    }));
  return {
    leads,
    countText: formatCount(count),
    countLabel: translate('widgets.leads.countLabel', { count }),
    timeText: formatAsOf(now),
    notice: leads.length > 0 ? '' : translate('widgets.leads.empty'),
  };
}

function describeVisitors({ traffic }: WidgetData): Partial<VisitorsWidget> {
  if (!traffic) return { notice: translate('widgets.visitors.empty') };
  return {
    countText: getFormatters(getLanguage()).formatNumber(traffic.liveVisitors),
    status: traffic.isStale
      ? { text: translate('widgets.visitors.stale'), color: 'warning' }
      : { text: translate('widgets.visitors.live'), color: 'positive' },
    timeText: formatAsOf(traffic.measuredAt),
    notice: '',
  };
}

export function buildWidgetContent(data: WidgetData): WidgetContent {
  const { QuickDial, Leads, Visitors } = buildUnlinkedWidgetContent();
  return {
    QuickDial: { ...QuickDial, ...describeQuickDial(data) },
    Leads: { ...Leads, ...describeLeads(data) },
    Visitors: { ...Visitors, ...describeVisitors(data) },
  };
}
