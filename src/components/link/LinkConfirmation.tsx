import { useTranslation } from 'react-i18next';
import type { LinkPreview } from '@/domain/linking/actions';
import { useSessionStore } from '@/session/sessionStore';
import type { LinkFailure } from '@/session/useLinkFlow';
import { SPACE } from '@/theme/metrics';
import { Avatar } from '../Avatar';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { CardList, CardRow } from '../Card';
import { Column } from '../Flex';
import { useIsShortWindow } from '../screen/useIsShortWindow';
import { Text } from '../Text';
import { LinkFailureBanner } from './LinkFailureBanner';

interface LinkConfirmationProps {
  preview: LinkPreview;
  isBusy: boolean;
  failure: LinkFailure | null;
  onConfirm(): void;
  onCancel(): void;
}

export function LinkConfirmation({ preview, isBusy, failure, onConfirm, onCancel }: LinkConfirmationProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const linkedUserName = useSessionStore(({ phase, session }) => (phase === 'linked' ? session?.user.name : undefined));

  return (
    <>
      <Text role="heading" aria-level={1} variant={isShortWindow ? 'display' : 'title'} isChrome>
        {t('link.confirmation.title')}
      </Text>
      {isShortWindow ? (
        <CardList>
          <CardRow
            leading={<Avatar name={preview.userName} />}
            title={preview.userName}
            titleVariant="subheading"
            subtitle={preview.companyName}
            trailing={<Text variant="figureLarge">{preview.extensionNumber}</Text>}
          />
        </CardList>
      ) : (
        <CardList>
          <Column align="center" gap={SPACE.lg} style={{ padding: SPACE.xxl }}>
            <Avatar name={preview.userName} size={88} />
            <Column gap={SPACE.xs}>
              <Text variant="display" align="center">
                {preview.userName}
              </Text>
              <Text variant="rowTitle" color="textSupporting" align="center">
                {preview.companyName}
              </Text>
            </Column>
          </Column>
          <CardRow
            icon="keypad-outline"
            title={t('link.confirmation.extension')}
            trailing={<Text variant="figureLarge">{preview.extensionNumber}</Text>}
          />
        </CardList>
      )}
      <Text color="textSupporting" align="center">
        {t('link.confirmation.replacesDevice')}
      </Text>
      {linkedUserName !== undefined && !isBusy && (
        <Banner
          icon="warning-outline"
          title={t('link.confirmation.replacesSession', { name: linkedUserName })}
          message={t('link.confirmation.replacesSessionMessage')}
        />
      )}
      {failure && <LinkFailureBanner failure={failure} onRetry={onConfirm} />}
      <Column fill justify="flex-end" gap={SPACE.sm}>
        <Button
          label={t('link.confirmation.summary', { name: preview.userName, number: preview.extensionNumber })}
          isLarge
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={t('link.confirmation.cancel')} variant="plain" disabled={isBusy} onPress={onCancel} />
      </Column>
    </>
  );
}
