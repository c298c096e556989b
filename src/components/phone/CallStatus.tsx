import { useTranslation } from 'react-i18next';
import { getLegStatus, type LegStatus } from '@/calls/machine/legStatus';
import type { Leg, LiveCall } from '@/calls/machine/liveCall';
import { usePhoneStore } from '@/calls/phoneStore';
import { formatTimer } from '@/i18n/formatters';
import { useNow } from '@/lib/useNow';
import type { ColorName } from '@/theme/palette';
import { Row } from '../Flex';
import { StatusDot } from '../Indicators';
import { Text, type TextProps } from '../Text';

/** Shorter than a second, so that a displayed second is never skipped or visibly late. */
export const CLOCK_INTERVAL_MS = 250;

const STATUS_COLORS: Record<LegStatus, ColorName> = {
  calling: 'accentText',
  ringing: 'accentText',
  connecting: 'accentText',
  transferring: 'accentText',
  connected: 'positive',
  held: 'warning',
  reconnecting: 'warning',
  ended: 'negative',
};

export function useLegStatus(call: LiveCall, leg: Leg) {
  const { t } = useTranslation();
  const isRegistered = usePhoneStore(({ registration }) => registration === 'registered');
  const status = getLegStatus(call, leg, isRegistered);
  const label = call.failure ? t(`phone.failures.${call.failure}.title`) : t(`phone.status.${status}`);
  return { status, label, color: STATUS_COLORS[status] };
}

export function StatusLabel({ label, color, dotColor }: { label: string; color: ColorName; dotColor?: ColorName }) {
  return (
    <Row gap={6} style={{ flexShrink: 1 }}>
      <StatusDot color={dotColor ?? color} />
      <Text aria-live="polite" variant="label" color={color} isChrome numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

export function CallTimer({ connectedAt, ...textProps }: TextProps & { connectedAt: number | null }) {
  const now = useNow(CLOCK_INTERVAL_MS);
  return (
    <Text role="timer" variant="figure" color={connectedAt === null ? 'textFaint' : 'text'} isChrome {...textProps}>
      {formatTimer(now - (connectedAt ?? now))}
    </Text>
  );
}
