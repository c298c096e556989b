import { useTranslation } from 'react-i18next';
import type { SyncState } from '@/sync/useQueuedEdits';
import { SPACE } from '@/theme/metrics';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** Marks a row that has an unsent or refused edit. `state` comes from `useSyncState`. */
export function SyncMarker({ state }: { state: SyncState | null }) {
  const { t } = useTranslation();
  if (!state) return null;
  const color = state === 'conflict' ? 'negative' : 'warning';
  return (
    <Row gap={SPACE.xs}>
      <Icon name={state === 'conflict' ? 'alert-circle' : 'time-outline'} size={14} color={color} />
      <Text variant="label" color={color}>
        {t(`common.sync.${state}`)}
      </Text>
    </Row>
  );
}
