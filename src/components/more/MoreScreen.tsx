import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useAccess, useOwnUser } from '@/session/sessionStore';
import { useOwnDepartments } from '@/session/useOwnDepartments';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Column, Row } from '../Flex';
import { NotificationPermissionBanner } from '../notifications/NotificationPermissionBanner';
import { ScrollScreen } from '../screen/ScrollScreen';
import { TabActions } from '../shell/TabActions';
import { useTabBadges } from '../shell/useTabBadges';
import { Text } from '../Text';
import { HUB_CARD_INSET } from './HubCard';
import {
  CalendarCard,
  DepartmentCard,
  ExtensionsCard,
  InboxCard,
  SettingsCard,
  TeamCard,
  TrafficCard,
} from './hubCards';

function Profile() {
  const { t } = useTranslation();
  const { name, avatarUrl, role } = useOwnUser();
  const departmentNames = useOwnDepartments().map((department) => department.name);
  return (
    <Row gap={SPACE.md} style={{ paddingTop: SPACE.md, paddingBottom: SPACE.lg }}>
      <Avatar name={name} imageUrl={avatarUrl} size={52} />
      <Column fill gap={2}>
        <Text variant="subheading">{name}</Text>
        <Text variant="label">{compact([t(`common.roles.${role}`), departmentNames.join(', ')]).join(' · ')}</Text>
      </Column>
    </Row>
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const { role } = useAccess();
  const unreadCount = useTabBadges().more;
  return (
    <ScrollScreen
      isTabRoot
      title={t('common.tabs.more')}
      subtitle={t('inbox.unreadCount', { count: unreadCount })}
      actions={<TabActions />}
    >
      <NotificationPermissionBanner />
      <Profile />
      <Row align="stretch" style={{ flexWrap: 'wrap', margin: -HUB_CARD_INSET }}>
        {role === 'manager' && <DepartmentCard />}
        {role === 'admin' && <ExtensionsCard />}
        <CalendarCard />
        <TeamCard />
        <InboxCard />
        <TrafficCard />
        <SettingsCard />
      </Row>
    </ScrollScreen>
  );
}
