import { useTranslation } from 'react-i18next';
import { placeCall } from '@/calls/placeCall';
import { useDialerMatches } from '@/calls/useDialerMatches';
import { getPresence } from '@/domain/directory/presence';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { getNow } from '@/lib/clock';
import { callTeammate } from '@/team/callTeammate';
import { Avatar } from '../Avatar';
import { CardList, CardRow } from '../Card';
import { Icon } from '../Icon';
import { PresenceLabel } from '../people/PresenceLabel';

/** Tapping a match calls it. */
export function DialerMatches({ dialString }: { dialString: string }) {
  const { t } = useTranslation();
  const { teammates, customerNumbers } = useDialerMatches(dialString);
  if (teammates.length + customerNumbers.length === 0) return null;
  return (
    <CardList>
      {teammates.map((user) => (
        <CardRow
          key={user.id}
          title={user.name}
          subtitle={t('phone.extension', { number: user.extensionNumber ?? '' })}
          label={t('phone.dialer.callParty', { name: user.name })}
          leading={<Avatar name={user.name} imageUrl={user.avatarUrl} size={36} />}
          trailing={<PresenceLabel presence={getPresence(user, getNow())} />}
          onPress={() => callTeammate(user)}
        />
      ))}
      {customerNumbers.map(({ customer: { id, name }, number }) => (
        <CardRow
          key={id}
          title={name}
          subtitle={formatPhoneNumber(number)}
          subtitleVariant="figure"
          label={t('phone.dialer.callParty', { name })}
          leading={<Avatar name={name} size={36} />}
          trailing={<Icon name="call" size={18} color="positive" />}
          onPress={() => placeCall({ number, name })}
        />
      ))}
    </CardList>
  );
}
