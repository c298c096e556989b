import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { LoadStatus } from '@/sync/liveData';
import { GUTTER, SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { FloatingCard } from '../Card';
import { Column } from '../Flex';
import { IconTile } from '../Indicators';
import type { StateMessageProps } from '../States';
import { Text } from '../Text';

/** Says why the grid is empty or incomplete. It lets taps through, so the slots under it still create events. */
export function GridNotice({ status, empty }: { status: LoadStatus; empty: StateMessageProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offline: StateMessageProps = {
    icon: 'cloud-offline-outline',
    title: t('calendar.incomplete'),
    message: t('common.states.offlineMessage'),
  };
  const { icon, title, message } = status === 'offline' ? offline : empty;

  return (
    <Column align="center" style={styles.host}>
      <FloatingCard style={styles.card}>
        {status === 'loading' ? (
          <ActivityIndicator aria-label={t('common.states.loading')} color={colors.accent} />
        ) : (
          <>
            <IconTile icon={icon} isRound />
            <Column style={styles.text}>
              <Text weight="semibold">{title}</Text>
              <Text variant="label" weight="regular">
                {message}
              </Text>
            </Column>
          </>
        )}
      </FloatingCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: GUTTER, right: GUTTER, bottom: GUTTER, pointerEvents: 'none' },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, maxWidth: '100%', padding: SPACE.md },
  text: { flexShrink: 1, paddingRight: SPACE.xs },
});
