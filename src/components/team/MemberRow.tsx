import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Presence } from '@/domain/directory/presence';
import type { User } from '@/domain/directory/user';
import type { Recipient } from '@/domain/team/thread';
import { prepareThread } from '@/team/useTeamThread';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { PresenceLabel } from '../people/PresenceLabel';
import { Text } from '../Text';
import { CallTeammateButton } from './CallTeammateButton';

interface MemberRowProps {
  user: User;
  presence: Presence;
  isFavorite?: boolean;
  /** Adds the star button. */
  onToggleFavorite?(userId: string): void;
  onOpen?(recipient: Recipient): void;
}

function openThread(recipient: Recipient): void {
  router.navigate(`/thread/${prepareThread(recipient)}`);
}

/** A teammate. The row opens the direct thread, and its button calls their extension. */
export const MemberRow = memo(function MemberRow(props: MemberRowProps) {
  const { user, presence, isFavorite, onToggleFavorite, onOpen = openThread } = props;
  const { t } = useTranslation();
  return (
    <ListRow
      label={compact([user.name, t(`common.presence.${presence}`), user.extensionNumber]).join(', ')}
      accessibilityHint={t('team.members.openHint')}
      leading={<Avatar name={user.name} imageUrl={user.avatarUrl} />}
      action={
        <>
          {onToggleFavorite && (
            <IconButton
              icon={isFavorite ? 'star' : 'star-outline'}
              variant="plain"
              color={isFavorite ? 'warning' : 'textFaint'}
              label={t(isFavorite ? 'team.favorites.remove' : 'team.favorites.add', { name: user.name })}
              onPress={() => onToggleFavorite(user.id)}
            />
          )}
          <CallTeammateButton user={user} />
        </>
      }
      onPress={() => onOpen({ kind: 'user', id: user.id })}
    >
      <Text variant="rowTitle" numberOfLines={1}>
        {user.name}
      </Text>
      <Row style={{ flexWrap: 'wrap', columnGap: SPACE.sm }}>
        <PresenceLabel presence={presence} />
        <Text variant="figure">{user.extensionNumber}</Text>
      </Row>
    </ListRow>
  );
});
