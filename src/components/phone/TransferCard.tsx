import { useTranslation } from 'react-i18next';
import { describeParty } from '@/calls/describeParty';
import type { Leg, LiveCall } from '@/calls/machine/liveCall';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { Avatar } from '../Avatar';
import { CardList, CardRow } from '../Card';
import { Tag } from '../Indicators';
import { Text } from '../Text';
import { useLegStatus } from './CallStatus';

function LegRow({ call, leg, subtitle }: { call: LiveCall; leg: Leg; subtitle?: string }) {
  const { label, color } = useLegStatus(call, leg);
  return (
    <CardRow
      leading={<Avatar name={leg.name} />}
      title={describeParty(leg)}
      subtitle={subtitle}
      trailing={<Tag label={label} color={color} />}
      style={{ minHeight: 64 }}
    />
  );
}

/** The held caller and the teammate of an attended transfer. */
export function TransferCard({ call, consultation }: { call: LiveCall; consultation: Leg }) {
  const { t } = useTranslation();
  const { leg } = call;
  return (
    <>
      <CardList>
        <LegRow call={call} leg={leg} subtitle={leg.name ? formatPhoneNumber(leg.number) : undefined} />
        <LegRow call={call} leg={consultation} subtitle={t('phone.extension', { number: consultation.number })} />
      </CardList>
      <Text aria-live="polite" color="textSupporting" align="center">
        {t(leg.phase === 'ended' ? 'phone.transfer.callerGone' : 'phone.transfer.hint')}
      </Text>
    </>
  );
}
