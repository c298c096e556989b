import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallStatus } from '@/calls/history/callStatus';
import type { RemoteParty } from '@/calls/history/useRemoteParty';
import type { Call } from '@/domain/calls/call';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Row } from '../Flex';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SwipeActions } from '../SwipeActions';
import { Text } from '../Text';
import { getPartyTitle, STATUS_COLORS } from './callAppearance';

interface PartyRowProps {
  party: RemoteParty;
  direction: Call['direction'];
  status: CallStatus;
  statusLabel: string;
  details: (string | null)[];
  /** A third line, in the accent color. */
  notice?: string | null;
  figures: (string | null)[];
  action?: ReactNode;
  isSelected: boolean;
  onPress(): void;
  /** Null when the row cannot be swiped to call. */
  onCall: (() => void) | null;
}

/** Ionicons has no diagonal arrows. */
const DIAGONAL = { transform: [{ rotate: '45deg' }] };
/** Fits a whole mobile number beside the call button on a 320-point screen. */
const CONDENSED = { letterSpacing: -0.4 };

function StatusIcon({ direction, status }: Pick<PartyRowProps, 'direction' | 'status'>) {
  if (status === 'transferred') return <Icon name="swap-horizontal" size={13} />;
  return (
    <View style={DIAGONAL}>
      <Icon name={direction === 'in' ? 'arrow-down' : 'arrow-up'} size={13} color={STATUS_COLORS[status]} />
    </View>
  );
}

/** The layout that calls and call-backs share. */
export function PartyRow({
  party,
  direction,
  status,
  statusLabel,
  details,
  notice,
  figures,
  onCall,
  ...rowProps
}: PartyRowProps) {
  const { t } = useTranslation();
  const title = getPartyTitle(t, party);
  const isNumber = party.name === null && party.number !== '';
  return (
    <SwipeActions
      left={
        onCall ? { label: t('common.actions.call'), icon: 'call', color: 'positive', onTrigger: onCall } : undefined
      }
    >
      <ListRow
        {...rowProps}
        label={compact([title, statusLabel, ...details, notice, ...figures]).join(', ')}
        leading={<Avatar name={party.name} />}
        trailing={compact(figures).map((figure, index) => (
          <Text key={index} variant="figure" color={index === 0 ? 'textFaint' : undefined} isChrome>
            {figure}
          </Text>
        ))}
      >
        <Text variant={isNumber ? 'figureLarge' : 'rowTitle'} numberOfLines={1} style={isNumber && CONDENSED}>
          {title}
        </Text>
        <Row gap={SPACE.xs}>
          <StatusIcon direction={direction} status={status} />
          <Text variant="label" numberOfLines={1}>
            <Text variant="label" color={STATUS_COLORS[status]}>
              {statusLabel}
            </Text>
            {compact(details).map((detail) => ` · ${detail}`)}
          </Text>
        </Row>
        {notice ? (
          <Text variant="label" color="accentText" numberOfLines={1}>
            {notice}
          </Text>
        ) : null}
      </ListRow>
    </SwipeActions>
  );
}
