import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPresence, type Presence } from '@/domain/directory/presence';
import { MAX_FAVORITE_COUNT, type User } from '@/domain/directory/user';
import { getFirstName } from '@/domain/text';
import { callTeammate } from '@/team/callTeammate';
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { PRESENCE_COLORS } from '@/theme/presenceColors';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function FavoriteTile({ user, presence }: { user: User; presence: Presence }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const presenceText = t(`common.presence.${presence}`);
  return (
    <Touchable
      label={`${t('team.members.call', { name: user.name })}, ${presenceText}`}
      style={styles.tile}
      onPress={() => callTeammate(user)}
    >
      <View style={styles.picture}>
        <Avatar name={user.name} imageUrl={user.avatarUrl} />
        <View style={styles.callMark}>
          <Icon name="call" size={10} color="onAccent" />
        </View>
      </View>
      <Text variant="label" color="text" isChrome numberOfLines={1} style={styles.text}>
        {getFirstName(user.name)}
      </Text>
      <Text variant="caption" color={PRESENCE_COLORS[presence]} isChrome numberOfLines={1} style={styles.text}>
        {presenceText}
      </Text>
    </Touchable>
  );
}

function EmptyTile({ hasText, onPress }: { hasText: boolean; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable label={t('team.favorites.choose')} style={styles.tile} onPress={onPress}>
      <View style={[styles.picture, styles.emptyPicture]}>
        <Icon name="star-outline" size={18} color="textFaint" />
      </View>
      {hasText && (
        <Text variant="caption" color="textSupporting" align="center" isChrome numberOfLines={2} style={styles.text}>
          {t('team.favorites.choose')}
        </Text>
      )}
    </Touchable>
  );
}

/** The favorites, each one tap from a call. Empty slots keep the card's size, so starring a row does not move the list. */
export function QuickDial({ favorites, now, onChoose }: { favorites: User[]; now: number; onChoose(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card role="group" aria-label={t('team.favorites.title')} style={styles.card}>
      {favorites.map((user) => (
        <FavoriteTile key={user.id} user={user} presence={getPresence(user, now)} />
      ))}
      {range(favorites.length, MAX_FAVORITE_COUNT).map((index) => (
        <EmptyTile key={index} hasText={index === favorites.length} onPress={onChoose} />
      ))}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { flexDirection: 'row', gap: 0, marginHorizontal: GUTTER, padding: SPACE.xs },
  tile: { flex: 1, alignItems: 'center', minHeight: 98, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.xs },
  picture: { width: 44, height: 44, marginBottom: 6, alignItems: 'center', justifyContent: 'center' },
  emptyPicture: { borderRadius: RADIUS.pill, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.rim },
  callMark: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  text: { maxWidth: '100%' },
}));
