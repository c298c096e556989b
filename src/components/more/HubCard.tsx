import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShellGeometry } from '@/navigation/shellContext';
import { SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { CardList } from '../Card';
import { Column } from '../Flex';
import { Icon, type IconName } from '../Icon';
import { CountBadge, IconTile } from '../Indicators';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface HubCardProps {
  path: string;
  icon: IconName;
  title: string;
  caption: string;
  detail?: string | null;
  unreadCount?: number;
}

/** Half of the gap between two cards. The grid offsets it with a negative margin. */
export const HUB_CARD_INSET = SPACE.xs;

/** A cell of the More hub's grid, which has two columns in a wide window. */
export function HubCard({ path, icon, title, caption, detail, unreadCount = 0 }: HubCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasTwoColumns = useShellGeometry().navigation !== 'bottom';
  const unreadText = unreadCount > 0 && t('inbox.unreadCount', { count: unreadCount });
  return (
    <View style={{ width: hasTwoColumns ? '50%' : '100%', padding: HUB_CARD_INSET }}>
      <CardList style={styles.card}>
        <Touchable
          feedback="highlight"
          label={compact([title, unreadText, caption, detail]).join(', ')}
          style={styles.content}
          onPress={() => router.navigate(path)}
        >
          <IconTile icon={icon} />
          <Column fill gap={2}>
            <Text variant="rowTitle" weight="semibold">
              {title}
            </Text>
            <Text variant="label" weight="regular" numberOfLines={detail ? 1 : 2}>
              {caption}
            </Text>
            {detail ? <Text variant="caption">{detail}</Text> : null}
          </Column>
          <CountBadge count={unreadCount} />
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      </CardList>
    </View>
  );
}

const useStyles = defineStyles(() => ({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: 84, padding: 14 },
}));
