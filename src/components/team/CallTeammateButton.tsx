import { useTranslation } from 'react-i18next';
import type { User } from '@/domain/directory/user';
import { callTeammate } from '@/team/callTeammate';
import { IconButton } from '../IconButton';

export function CallTeammateButton({ user }: { user: User }) {
  const { t } = useTranslation();
  const hasExtension = user.extensionNumber !== null;
  return (
    <IconButton
      icon={hasExtension ? 'call' : 'call-outline'}
      variant={hasExtension ? 'tinted' : 'plain'}
      color={hasExtension ? 'accent' : 'textFaint'}
      label={t('team.members.call', { name: user.name })}
      onPress={() => callTeammate(user)}
    />
  );
}
