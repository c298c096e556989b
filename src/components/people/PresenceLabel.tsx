import { useTranslation } from 'react-i18next';
import type { Presence } from '@/domain/directory/presence';
import type { ColorName } from '@/theme/palette';
import { Row } from '../Flex';
import { StatusDot } from '../Indicators';
import { Text } from '../Text';

export const PRESENCE_COLORS: Record<Presence, ColorName> = {
  available: 'positive',
  break: 'warning',
  on_call: 'negative',
  off_shift: 'textSupporting',
  offline: 'textSupporting',
};

export function PresenceLabel({ presence }: { presence: Presence }) {
  const { t } = useTranslation();
  return (
    <Row gap={6}>
      <StatusDot color={PRESENCE_COLORS[presence]} />
      <Text variant="label" color={PRESENCE_COLORS[presence]}>
        {t(`common.presence.${presence}`)}
      </Text>
    </Row>
  );
}
