import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DIAL_LENGTH, toDialString } from '@/calls/dialTarget';
import { placeCall } from '@/calls/placeCall';
import { useIsScreenVisible } from '@/calls/useIsScreenVisible';
import { showErrorToast, showToast } from '@/lib/toast';
import { useCompany } from '@/session/sessionStore';
import { useIsOffline } from '@/sync/connectivity';
import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { ContentColumn } from '../screen/ContentColumn';
import { Screen } from '../screen/Screen';
import { TopBar } from '../screen/TopBar';
import { Banner } from '../Banner';
import { Touchable } from '../Touchable';
import { CallDisc } from './CallButton';
import { CallPanes } from './CallFrame';
import { DialerField } from './DialerField';
import { DialerMatches } from './DialerMatches';
import { Keypad } from './Keypad';
import { PhoneStatusBanner } from './PhoneStatusBanner';
import { useCallLayout } from './useCallLayout';

/** `initialNumber` can come from a deep link, so it only fills the field. */
export function DialerScreen({ initialNumber }: { initialNumber: string }) {
  const { t } = useTranslation();
  const { defaultCountry } = useCompany();
  const { isCompact } = useCallLayout();
  const isOffline = useIsOffline();
  const isVisible = useIsScreenVisible();
  const [dialString, setDialString] = useState(() => toDialString(initialNumber, defaultCountry));
  const dial = () => placeCall({ number: dialString });

  function enterText(text: string): void {
    const enteredString = toDialString(text, defaultCountry);
    if (enteredString) setDialString(enteredString);
    else showToast(t('phone.dialer.notANumber'), 'negative');
  }

  return (
    <Screen>
      <ContentColumn>
        <TopBar title={t('phone.controls.keypad')} isCollapsed />
      </ContentColumn>
      <CallPanes
        isCovered={!isVisible}
        controls={
          <>
            <Keypad hasPlus onKey={(key) => setDialString((keys) => `${keys}${key}`.slice(0, MAX_DIAL_LENGTH))} />
            <Row justify="space-around">
              <IconButton
                icon="clipboard-outline"
                variant="plain"
                size={48}
                label={t('phone.dialer.paste')}
                onPress={() => getStringAsync().then(enterText, showErrorToast)}
              />
              <Touchable label={t('common.actions.call')} disabled={!dialString} onPress={dial}>
                <CallDisc icon="call" fill="positive" size={isCompact ? 56 : 72} />
              </Touchable>
              <IconButton
                icon="backspace-outline"
                variant="plain"
                size={48}
                label={t('phone.dialer.deleteDigit')}
                disabled={!dialString}
                onPress={() => setDialString((keys) => keys.slice(0, -1))}
                onLongPress={() => setDialString('')}
              />
            </Row>
          </>
        }
      >
        <DialerField
          dialString={dialString}
          onChangeText={(text) => (text ? enterText(text) : setDialString(''))}
          onSubmit={dial}
        />
        {isOffline && (
          <Banner
            icon="cloud-offline-outline"
            title={t('common.offline.title')}
            message={t('phone.refusals.offline')}
          />
        )}
        <PhoneStatusBanner />
        <DialerMatches dialString={dialString} />
      </CallPanes>
    </Screen>
  );
}
