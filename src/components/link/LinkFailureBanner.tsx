import { useTranslation } from 'react-i18next';
import type { LinkFailure } from '@/session/useLinkFlow';
import { Banner } from '../Banner';

export function LinkFailureBanner({ failure, onRetry }: { failure: LinkFailure; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-circle-outline"
      color="negative"
      title={t(`link.failures.${failure}.title`)}
      message={t(`link.failures.${failure}.message`)}
      action={failure === 'unreachable' ? { label: t('common.actions.retry'), onPress: onRetry } : undefined}
    />
  );
}
