import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShellGeometry } from '@/navigation/shellContext';
import type { LoadState } from '@/sync/liveData';
import { SPACE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './Indicators';
import { useIsShortWindow } from './screen/useIsShortWindow';
import { SkeletonRows } from './Skeletons';
import { Text } from './Text';

export interface StateMessageProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Says why there is nothing to show, and what to do next. In a short, wide window its parts share a row. */
export function StateMessage({ icon, color, title, message, action }: StateMessageProps) {
  const { navigation, isSplit } = useShellGeometry();
  const isCompact = useIsShortWindow();
  const isInline = navigation === 'rail' && !isSplit;
  const textAlign = isInline ? undefined : 'center';
  return (
    <View style={[styles.message, isCompact && styles.compact, isInline && styles.inline]}>
      <IconTile icon={icon} color={color} size={isCompact ? 44 : 56} isRound />
      <View style={[styles.text, isInline && styles.inlineText]}>
        <Text variant="subheading" align={textAlign}>
          {title}
        </Text>
        <Text color="textSupporting" align={textAlign}>
          {message}
        </Text>
      </View>
      {action && <Button variant="outlined" {...action} />}
    </View>
  );
}

interface LoadStateViewProps {
  state: LoadState;
  empty: StateMessageProps;
  /** Replaces the general failure when the rules refuse the read. */
  forbidden?: StateMessageProps;
  skeleton?: ReactNode;
}

/** Stands where data would be: loading, offline, failed, or `empty` once the data is ready. */
export function LoadStateView({ state, empty, forbidden, skeleton = <SkeletonRows /> }: LoadStateViewProps) {
  const { t } = useTranslation();
  if (forbidden && state.errorCode === 'forbidden') return <StateMessage {...forbidden} />;

  switch (state.status) {
    case 'loading':
      return skeleton;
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
          color="negative"
          title={t('common.states.failedTitle')}
          message={t(`common.errors.${state.errorCode ?? 'internal'}`)}
          action={{ label: t('common.actions.retry'), onPress: state.retry }}
        />
      );
    case 'ready':
      return <StateMessage {...empty} />;
  }
}

const styles = StyleSheet.create({
  message: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACE.lg,
    maxWidth: 400,
    paddingHorizontal: SPACE.xxl,
    paddingVertical: 48,
  },
  compact: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl },
  inline: { flexDirection: 'row', gap: SPACE.lg, maxWidth: '100%', paddingVertical: SPACE.lg },
  text: { flexShrink: 1, gap: SPACE.xs },
  // Stays clear of a floating button in the corner.
  inlineText: { maxWidth: 300 },
});
