import { getFixedT } from 'i18next';
import type { Language } from '@/domain/fields';
import { NOTIFICATION_TYPE_BY_KIND, type Notification } from '@/domain/notifications/notification';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { toPreview } from '@/domain/text';
import '@/i18n/i18n';
import type { AlertContent } from '@/services/push';

/** Composes an alert in `language`. `otherCount` is the number of further subjects that it stands for. */
export function composeAlert(
  { kind, subjectPath, name, preview }: Pick<Notification, 'kind' | 'subjectPath' | 'name' | 'preview'>,
  language: Language,
  otherCount = 0,
): AlertContent {
  const t = getFixedT(language);
  const type = NOTIFICATION_TYPE_BY_KIND[kind];
  const displayName = formatPhoneNumber(toPreview(name)) || t(`notifications.unnamed.${type}`);
  return {
    subjectPath,
    type,
    title: t(`notifications.titles.${kind}`, { name: displayName }),
    body:
      otherCount > 0
        ? t('notifications.otherAlerts', { count: otherCount })
        : formatPhoneNumber(toPreview(preview)) || t(`notifications.prompts.${type}`),
  };
}
