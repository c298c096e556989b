import { useTranslation } from 'react-i18next';
import { useCalendarCaption } from '@/calendar/useCalendarCaption';
import { useCallBadgeCount } from '@/calls/history/useCallBadgeCount';
import { useChatCounts } from '@/chats/useChatCounts';
import { LANGUAGE_NAMES } from '@/i18n/i18n';
import { useFormatters } from '@/i18n/useFormatters';
import { useMailboxSummary } from '@/inbox/useMail';
import { useLeadBadgeCount } from '@/leads/useLeadBadgeCount';
import { getNow } from '@/lib/clock';
import { useDevicePreferences } from '@/session/devicePreferences';
import { useCompany, useOwnUser } from '@/session/sessionStore';
import { useTeamBadgeCount } from '@/team/useTeamBadgeCount';
import { useTeamCaption } from '@/team/useTeamCaption';
import { useTrafficCaption } from '@/traffic/useTrafficCaption';
import { useExtensionStatus } from '../availability/ExtensionStatusTag';
import { HubCard } from './HubCard';

export function DepartmentCard() {
  const { t } = useTranslation();
  const chatCount = useChatCounts()?.waiting ?? 0;
  const callCount = useCallBadgeCount();
  const leadCount = useLeadBadgeCount();
  return (
    <HubCard
      path="/more/department"
      icon="business-outline"
      title={t('department.title')}
      caption={t('more.department.chats', { count: chatCount })}
      detail={`${t('more.department.calls', { count: callCount })} · ${t('more.department.leads', { count: leadCount })}`}
    />
  );
}

export function ExtensionsCard() {
  const { t } = useTranslation();
  return (
    <HubCard
      path="/more/extensions"
      icon="keypad-outline"
      title={t('more.extensions.title')}
      caption={t('more.extensions.caption')}
    />
  );
}

export function CalendarCard() {
  const { t } = useTranslation();
  const lines = useCalendarCaption();
  return <HubCard path="/more/calendar" icon="calendar-outline" title={t('calendar.title')} {...lines} />;
}

export function TeamCard() {
  const { t } = useTranslation();
  const lines = useTeamCaption();
  const unreadCount = useTeamBadgeCount();
  return (
    <HubCard
      path="/more/team"
      icon="chatbox-ellipses-outline"
      title={t('team.title')}
      unreadCount={unreadCount}
      {...lines}
    />
  );
}

export function InboxCard() {
  const { t } = useTranslation();
  const { formatTime, formatDate, toMoment } = useFormatters();
  const { mailEnabled } = useCompany();
  const summary = useMailboxSummary();
  const card = { path: '/more/inbox', icon: 'mail-outline', title: t('inbox.title') } as const;
  if (!mailEnabled) return <HubCard {...card} caption={t('inbox.addOnOff.title')} />;
  if (!summary?.latestThread) return <HubCard {...card} caption={t('more.inbox.none')} />;

  const { from, subject, updatedAt } = summary.latestThread;
  return (
    <HubCard
      {...card}
      caption={t('chats.list.preview', {
        author: from || t('inbox.unknownSender'),
        text: subject || t('inbox.noSubject'),
      })}
      detail={
        toMoment(updatedAt).isSame(getNow(), 'day')
          ? t('more.inbox.latestAt', { time: formatTime(updatedAt) })
          : t('more.inbox.latestOn', { date: formatDate(updatedAt) })
      }
      unreadCount={summary.unreadCount ?? 0}
    />
  );
}

export function TrafficCard() {
  const { t } = useTranslation();
  const lines = useTrafficCaption();
  return <HubCard path="/more/traffic" icon="bar-chart-outline" title={t('traffic.title')} {...lines} />;
}

export function SettingsCard() {
  const { t } = useTranslation();
  const { language, extensionNumber } = useOwnUser();
  const { appearance } = useDevicePreferences();
  const status = useExtensionStatus();
  return (
    <HubCard
      path="/more/settings"
      icon="settings-outline"
      title={t('settings.title')}
      caption={`${LANGUAGE_NAMES[language]} · ${t(`more.appearance.${appearance}`)}`}
      detail={status && t(`more.ownExtension.${status}`, { number: extensionNumber ?? '' })}
    />
  );
}
