import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabName } from '@/navigation/tabs';
import { defineStyles } from '@/theme/theme';
import { Icon, type IconName } from '../Icon';
import { CountBadge } from '../Indicators';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TAB_ICONS: Record<TabName, IconName> = {
  calls: 'call',
  chats: 'chatbubbles',
  leads: 'flash',
  customers: 'people',
  more: 'grid',
};

export const TabButton = memo(function TabButton({
  name,
  badgeCount,
  isSelected,
  onSelect,
}: {
  name: TabName;
  badgeCount: number;
  isSelected: boolean;
  onSelect(name: TabName): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={badgeCount > 0 ? `${title}, ${badgeCount}` : title}
      style={styles.tab}
      onPress={() => onSelect(name)}
    >
      <View style={styles.icon}>
        <Icon name={TAB_ICONS[name]} size={22} color={isSelected ? 'accent' : 'textFaint'} />
        <CountBadge count={badgeCount} color={name === 'calls' ? 'negative' : 'accent'} style={styles.badge} />
      </View>
      <Text
        variant="label"
        color={isSelected ? 'accentText' : 'textFaint'}
        isChrome
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingTop: 6 },
  icon: { alignSelf: 'stretch', alignItems: 'center' },
  badge: {
    position: 'absolute',
    top: -6,
    left: '50%',
    marginLeft: 6,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 3,
    borderWidth: 2,
    borderColor: colors.bar,
  },
  title: { fontSize: 10, lineHeight: 13 },
}));
