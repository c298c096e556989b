import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CallParty } from '@/calls/useCallParty';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Avatar } from '../Avatar';
import { Column } from '../Flex';
import { Text, type TextProps } from '../Text';
import { useCallLayout } from './useCallLayout';

export function PartyNumber({ party, ...textProps }: TextProps & { party: CallParty }) {
  const { t } = useTranslation();
  const { number, teammateId } = party;
  return (
    <Text variant="figure" color="textSupporting" {...textProps}>
      {teammateId ? t('phone.extension', { number }) : formatPhoneNumber(number) || t('phone.withheldNumber')}
    </Text>
  );
}

/** The party's avatar, `title`, company and number, large and centered. */
export function PartyIdentity({ party, title }: { party: CallParty; title: string }) {
  const styles = useStyles();
  const { isCompact, isSideBySide } = useCallLayout();
  return (
    <Column align="center" gap={2} style={!isCompact && styles.fullSize}>
      {!isSideBySide && (
        <View style={isCompact ? styles.compactAvatar : [styles.ring, styles.outerRing]}>
          <View style={!isCompact && styles.ring}>
            <Avatar name={party.name} imageUrl={party.avatarUrl} size={isCompact ? 56 : 88} />
          </View>
        </View>
      )}
      <Text role="heading" aria-level={1} variant={isCompact ? 'display' : 'title'} align="center" numberOfLines={3}>
        {title}
      </Text>
      {party.contact?.companyName ? (
        <Text variant="input" weight="medium" align="center">
          {party.contact.companyName}
        </Text>
      ) : null}
      <PartyNumber party={party} variant="figureLarge" />
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  fullSize: { paddingTop: SPACE.xl, paddingBottom: SPACE.md },
  ring: { padding: 10, borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.rim },
  outerRing: { marginBottom: SPACE.md, borderColor: colors.hairline },
  compactAvatar: { marginVertical: SPACE.xs },
}));
