import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { parseDialTarget } from '@/calls/dialTarget';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useCompany } from '@/session/sessionStore';
import { defineStyles, useTheme } from '@/theme/theme';
import { MAX_CHROME_FONT_SCALE, MONO_FONTS, SANS_FONTS } from '@/theme/typography';
import { Column } from '../Flex';
import { Text } from '../Text';

/** What fits on one line of the narrowest phone at the full size. */
const MAX_LARGE_LENGTH = 15;

interface DialerFieldProps {
  dialString: string;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** The dialed keys, with what they will reach. It takes a paste and a hardware keyboard, but opens no soft keyboard. */
export function DialerField({ dialString, onChangeText, onSubmit }: DialerFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { kind = 'code', number = '' } = parseDialTarget(dialString, useCompany().defaultCountry) ?? {};
  // A number that is still being typed gets a blank line, which keeps the matches below it in place.
  const captions = {
    emergency: t('phone.dialer.emergency'),
    extension: number.startsWith('0') ? ' ' : t('phone.extension', { number }),
    phone: formatPhoneNumber(number),
    code: ' ',
  };
  return (
    <Column>
      <TextInput
        aria-label={t('phone.dialer.number')}
        placeholder={t('phone.dialer.number')}
        placeholderTextColor={colors.textFaint}
        value={dialString}
        inputMode="none"
        caretHidden
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={[styles.input, dialString.length > MAX_LARGE_LENGTH && styles.long, !dialString && styles.empty]}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
      />
      <Text variant="label" color={kind === 'emergency' ? 'warning' : 'textSupporting'} align="center">
        {dialString ? captions[kind] : t('phone.dialer.hint')}
      </Text>
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  input: {
    height: 56,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    fontFamily: MONO_FONTS.medium,
    fontSize: 30,
  },
  long: { fontSize: 19 },
  empty: { fontFamily: SANS_FONTS.medium, fontSize: 20 },
}));
