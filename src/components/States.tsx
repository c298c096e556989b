import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LoadState } from '@/sync/liveData';
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Button } from './Button';
import { Column, Row } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './Indicators';
import { Text } from './Text';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Says why there is nothing to show, and what to do next. */
export function StateMessage({ icon, title, message, action }: StateMessageProps) {
  const styles = useStyles();
  return (
    <Column align="center" gap={SPACE.lg} style={styles.message}>
      <IconTile icon={icon} size={56} isRound />
      <Column gap={6}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        <Text color="textSupporting" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="outlined" {...action} />}
    </Column>
  );
}

export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.states.loading')}>
      {range(rowCount).map((index) => (
        <Row key={index} gap={SPACE.md} style={[styles.skeletonRow, { opacity: 1 - index / (rowCount + 1) }]}>
          <View style={[styles.placeholder, { width: 44, height: 44 }]} />
          <Column fill gap={SPACE.sm}>
            <View style={[styles.placeholder, { width: '45%', height: 12 }]} />
            <View style={[styles.placeholder, { width: '70%', height: 10 }]} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

interface LoadStateViewProps {
  state: LoadState;
  empty: StateMessageProps;
  /** Replaces the general failure when the rules refuse the read. */
  forbidden?: StateMessageProps;
}

/** Stands where data would be: loading, offline, failed, or `empty` once the data is ready. */
export function LoadStateView({ state, empty, forbidden }: LoadStateViewProps) {
  const { t } = useTranslation();
  if (forbidden && state.errorCode === 'forbidden') return <StateMessage {...forbidden} />;

  switch (state.status) {
    case 'loading':
      return <SkeletonRows />;
    case 'offline':
      return (
        <StateMessage
          icon="cloud-offline-outline"
          title={t('common.states.offlineTitle')}
          message={t('common.states.offlineMessage')}
        />
      );
    case 'failed':
      return (
        <StateMessage
          icon="alert-circle-outline"
          title={t('common.states.failedTitle')}
          message={t(`common.errors.${state.errorCode ?? 'internal'}`)}
          action={{ label: t('common.actions.retry'), onPress: state.retry }}
        />
      );
    case 'ready':
      return <StateMessage {...empty} />;
  }
}

const useStyles = defineStyles(({ colors }) => ({
  message: { alignSelf: 'center', maxWidth: 400, paddingHorizontal: SPACE.xxl, paddingVertical: 48 },
  skeletonRow: { height: 64, paddingHorizontal: GUTTER },
  placeholder: { borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
}));
