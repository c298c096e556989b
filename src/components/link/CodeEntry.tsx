import { useTranslation } from 'react-i18next';
import { LINK_CODE_LENGTH, normalizeLinkCode, parseLinkCode } from '@/domain/linking/linkCode';
import { useSessionStore } from '@/session/sessionStore';
import type { LinkFailure } from '@/session/useLinkFlow';
import { SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Column } from '../Flex';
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
  const wasRevoked = useSessionStore((state) => state.wasRevoked);
  const submitTypedCode = () => onSubmit(codeText);

  return (
    <>
      <Column gap={SPACE.sm}>
        <Text role="heading" aria-level={1} variant="title" isChrome>
          {t('link.title')}
        </Text>
        <Text variant="message" color="textSupporting">
          {t('link.introduction')}
        </Text>
      </Column>
      {wasRevoked && (
        <Banner icon="unlink-outline" title={t('link.revoked.title')} message={t('link.revoked.message')} />
      )}
      <QrScanner
        onScan={(text) => {
          onChangeCodeText(parseLinkCode(text) ?? codeText);
          onSubmit(text);
        }}
      />
      {failure && <LinkFailureBanner failure={failure} onRetry={submitTypedCode} />}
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
