import { useTranslation } from 'react-i18next';
import type { Presence } from '@/domain/directory/presence';
import { PRESENCE_COLORS } from '@/theme/presenceColors';
import { Row } from '../Flex';
import { StatusDot } from '../Indicators';
import { Text } from '../Text';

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
