import { chunk } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { triggerHaptic } from '@/lib/haptics';
import { RADIUS, SPACE } from '@/theme/metrics';
import { defineStyles } from '@/theme/theme';
import { Column, Row } from '../Flex';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useCallLayout } from './useCallLayout';

const KEY_ROWS = chunk([...'123456789*0#'], 3);

/** With `hasPlus`, holding 0 enters a plus. */
export function Keypad({ hasPlus, onKey }: { hasPlus?: boolean; onKey(key: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useCallLayout();
  const gap = isCompact ? 6 : SPACE.sm;

  function pressKey(key: string): void {
    triggerHaptic('keyPress');
    onKey(key);
  }

  return (
    <Column gap={gap}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join('')} gap={gap}>
          {keys.map((key) => {
            const entersPlus = hasPlus && key === '0';
            return (
              <Touchable
                key={key}
                label={key}
                accessibilityHint={entersPlus ? t('phone.dialer.plusHint') : undefined}
                style={[styles.key, !isCompact && styles.tallKey]}
                onPress={() => pressKey(key)}
                onLongPress={entersPlus ? () => pressKey('+') : undefined}
              >
                <Text variant="figureLarge" isChrome style={styles.digit}>
                  {key}
                </Text>
                {entersPlus && (
                  <Text variant="figureLarge" color="textSupporting" isChrome style={styles.plus}>
                    +
                  </Text>
                )}
              </Touchable>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  tallKey: { minHeight: 58 },
  digit: { fontSize: 24, lineHeight: 32 },
  plus: { position: 'absolute', left: '50%', marginLeft: SPACE.md },
}));
