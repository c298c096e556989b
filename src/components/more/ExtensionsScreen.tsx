import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Extension } from '@/domain/directory/extension';
import { queryExtensions } from '@/domain/team/queries';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';
import { useLiveList } from '@/sync/useLiveList';
import { GUTTER, SPACE } from '@/theme/metrics';
import { EXTENSION_STATUS_COLORS } from '../availability/ExtensionStatusTag';
import { Avatar } from '../Avatar';
import { Divider } from '../Card';
import { Column, Row } from '../Flex';
import { Tag } from '../Indicators';
import { ListScreen } from '../screen/ListScreen';
import { ScrollScreen } from '../screen/ScrollScreen';
import { StateMessage } from '../States';
import { Text } from '../Text';

function ExtensionRow({ extension: { userId, number, status } }: { extension: Extension }) {
  const { t } = useTranslation();
  const user = useUserIdentity(userId);
  const statusText = t(`common.extensionStatus.${status}`);
  return (
    <View accessible role="group" aria-label={compact([user?.name, number, statusText]).join(', ')}>
      <Row gap={SPACE.md} style={styles.row}>
        <Avatar name={user?.name ?? null} imageUrl={user?.avatarUrl} />
        <Column fill gap={2}>
          <Text variant="rowTitle" numberOfLines={1}>
            {user?.name ?? t('team.unnamed.user')}
          </Text>
          <Text variant="figure">{number}</Text>
        </Column>
        <Tag label={statusText} color={EXTENSION_STATUS_COLORS[status]} />
      </Row>
      <View style={styles.divider}>
        <Divider />
      </View>
    </View>
  );
}

function ExtensionList() {
  const { t } = useTranslation();
  const extensions = useLiveList(queryExtensions({}), { isPaused: useIsScreenHidden() });
  return (
    <ListScreen
      title={t('more.extensions.title')}
      subtitle={t('more.extensions.subtitle')}
      list={extensions}
      empty={{
        icon: 'keypad-outline',
        title: t('more.extensions.empty.title'),
        message: t('more.extensions.empty.message'),
      }}
      renderItem={({ item }) => <ExtensionRow extension={item} />}
    />
  );
}

export function ExtensionsScreen() {
  const { t } = useTranslation();
  if (useAccess().role === 'admin') return <ExtensionList />;
  return (
    <ScrollScreen title={t('more.extensions.title')}>
      <StateMessage
        icon="lock-closed-outline"
        title={t('more.extensions.notAdmin.title')}
        message={t('more.extensions.notAdmin.message')}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  divider: { marginLeft: GUTTER + 44 + SPACE.md },
});
