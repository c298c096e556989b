import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { FloatingCard } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Floats over a thread that is scrolled away from its end. */
export function JumpButton({ newMessageCount, onPress }: { newMessageCount: number; onPress(): void }) {
  const { t } = useTranslation();
  const countText = newMessageCount > 0 ? t('chats.thread.newMessages', { count: newMessageCount }) : null;
  return (
    <FloatingCard style={styles.card}>
      <Touchable label={countText ?? t('chats.thread.jumpToLatest')} onPress={onPress} style={styles.button}>
        <Icon name="arrow-down" size={18} color="accentText" />
        {countText && (
          <Text variant="label" weight="semibold" color="accentText">
            {countText}
          </Text>
        )}
      </Touchable>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', right: GUTTER, bottom: SPACE.md, borderRadius: RADIUS.pill },
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 13 },
});
