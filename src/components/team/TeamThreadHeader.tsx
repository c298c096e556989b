import { useTranslation } from 'react-i18next';
import { getPresence } from '@/domain/directory/presence';
import type { User } from '@/domain/directory/user';
import { usePresenceTime } from '@/team/usePresence';
import type { ThreadIdentity } from '@/team/useThreadText';
import { PRESENCE_COLORS } from '@/theme/presenceColors';
import { Text } from '../Text';
import { ThreadHeader } from '../thread/ThreadHeader';
import { CallTeammateButton } from './CallTeammateButton';
import { ThreadAvatar } from './ThreadAvatar';

function TeammateStatus({ user }: { user: User }) {
  const { t } = useTranslation();
  const presence = getPresence(user, usePresenceTime());
  if (user.deleted) return t('team.thread.formerTeammate');
  return (
    <>
      <Text variant="label" weight="semibold" color={PRESENCE_COLORS[presence]} isChrome>
        {t(`common.presence.${presence}`)}
      </Text>
      {` · ${t(`common.roles.${user.role}`)}`}
    </>
  );
}

/** `teammate` is absent for a department thread, and while it loads. */
export function TeamThreadHeader({ identity, teammate }: { identity: ThreadIdentity; teammate?: User }) {
  const { t } = useTranslation();
  const isDepartment = identity.recipient.kind === 'department';
  return (
    <ThreadHeader
      avatar={<ThreadAvatar identity={identity} size={36} />}
      title={identity.name}
      subtitle={isDepartment ? t('team.thread.departmentAudience') : teammate && <TeammateStatus user={teammate} />}
      actions={teammate && !teammate.deleted && <CallTeammateButton user={teammate} />}
    />
  );
}
