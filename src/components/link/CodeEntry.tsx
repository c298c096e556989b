import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LINK_CODE_LENGTH, normalizeLinkCode, parseLinkCode } from '@/domain/linking/linkCode';
import { useSessionStore } from '@/session/sessionStore';
import type { LinkFailure } from '@/session/useLinkFlow';
import { SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column } from '../Flex';
import { useIsShortWindow } from '../screen/useIsShortWindow';
import { Section } from '../SectionHeader';
import { Text } from '../Text';
import { ClearButton, Input } from '../TextField';
import { LinkFailureBanner } from './LinkFailureBanner';
import { QrScanner } from './QrScanner';

interface CodeEntryProps {
  codeText: string;
  isBusy: boolean;
  failure: LinkFailure | null;
  onChangeCodeText(text: string): void;
  onSubmit(text: string): void;
}

export function CodeEntry({ codeText, isBusy, failure, onChangeCodeText, onSubmit }: CodeEntryProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const wasRevoked = useSessionStore((state) => state.wasRevoked);
  const [wasCodeTyped, setWasCodeTyped] = useState(false);

  function submitTypedCode(): void {
    setWasCodeTyped(true);
    onSubmit(codeText);
  }

  // A short screen cannot show both the scanner and the field, so the failure appears where the code came from.
  const failureBanner = failure && <LinkFailureBanner failure={failure} onRetry={() => onSubmit(codeText)} />;

  return (
    <>
      <Column gap={SPACE.sm}>
        <Text role="heading" aria-level={1} variant={isShortWindow ? 'heading' : 'title'} isChrome>
          {t('link.title')}
        </Text>
        <Text variant="message" color="textSupporting">
          {t('link.introduction')}
        </Text>
      </Column>
      {wasRevoked && (
        <Banner icon="unlink-outline" title={t('link.revoked.title')} message={t('link.revoked.message')} />
      )}
      {!wasCodeTyped && failureBanner}
      <QrScanner
        onScan={(text) => {
          setWasCodeTyped(false);
          onChangeCodeText(parseLinkCode(text) ?? codeText);
          onSubmit(text);
        }}
      />
      {wasCodeTyped && failureBanner}
      <Section
        title={t('link.manualEntry')}
        trailing={<Text variant="figure">{`${normalizeLinkCode(codeText).length}/${LINK_CODE_LENGTH}`}</Text>}
      >
        <Input
          label={t('link.codeLabel')}
          value={codeText}
          onChangeText={(text) => onChangeCodeText(parseLinkCode(text) ?? text)}
          onSubmitEditing={submitTypedCode}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          isMono
          isInvalid={failure !== null && failure !== 'unreachable'}
          style={{ fontSize: 15 }}
          trailing={codeText ? <ClearButton onPress={() => onChangeCodeText('')} /> : null}
        />
      </Section>
      <Button label={t('link.submit')} isLarge isBusy={isBusy} onPress={submitTypedCode} />
      <Text variant="label" weight="regular" align="center">
        {t('link.noCode')}
      </Text>
    </>
  );
}
