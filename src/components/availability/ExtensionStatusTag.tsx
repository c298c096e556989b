import { useTranslation } from 'react-i18next';
import type { ExtensionStatus } from '@/domain/directory/extension';
import { useOwnExtension } from '@/session/profile';
import { useIsOffline } from '@/sync/connectivity';
import type { ColorName } from '@/theme/palette';
import { Tag } from '../Indicators';

export const EXTENSION_STATUS_COLORS: Record<ExtensionStatus, ColorName> = {
  registered: 'positive',
  linked: 'warning',
  offline: 'textSupporting',
  unlinked: 'textSupporting',
};

/** Null while loading. Without the server no call is routed here, whatever the cached status says. */
export function useExtensionStatus(): ExtensionStatus | null {
  const extension = useOwnExtension();
  return useIsOffline() ? 'offline' : (extension?.status ?? null);
}

/** The status of this phone's extension. */
export function ExtensionStatusTag() {
  const { t } = useTranslation();
  const status = useExtensionStatus();
  return status && <Tag label={t(`common.extensionStatus.${status}`)} color={EXTENSION_STATUS_COLORS[status]} />;
}
