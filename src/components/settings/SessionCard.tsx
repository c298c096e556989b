import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { requestConfirmation } from '@/lib/dialog';
import { describeError, showToast } from '@/lib/toast';
import { endSession } from '@/session/sessionLifecycle';
import { useEditQueueStore } from '@/sync/editQueue';
import { SPACE } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { CardList, CardRow } from '../Card';
import { countUnsentMessages } from './unsentMessages';

const END_MODES = [
  { mode: 'unlink', icon: 'unlink-outline' },
  { mode: 'sign_out', icon: 'log-out-outline' },
] as const;
type EndMode = (typeof END_MODES)[number]['mode'];

export function SessionCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const request = useMutation({
    mutationFn: (mode: EndMode) => endSession(mode),
    onError: (error, mode) => showToast(t(`settings.${mode}.failed`, { cause: describeError(error) }), 'negative'),
  });

  async function confirmEndSession(mode: EndMode): Promise<void> {
    const unsentEditCount = useEditQueueStore.getState().edits.length;
    const unsentMessageCount = countUnsentMessages();
    const isConfirmed = await requestConfirmation({
      title: t(`settings.${mode}.confirmTitle`),
      message: compact([
        unsentEditCount > 0 && t('settings.unsentEdits', { count: unsentEditCount }),
        unsentMessageCount > 0 && t('settings.unsentMessages', { count: unsentMessageCount }),
        t(`settings.${mode}.confirmMessage`),
      ]).join('\n\n'),
      confirmLabel: t(`settings.${mode}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) request.mutate(mode);
  }

  return (
    <CardList style={{ marginTop: SPACE.md }}>
      {END_MODES.map(({ mode, icon }) => (
        <CardRow
          key={mode}
          icon={icon}
          color="negative"
          title={t(`settings.${mode}.title`)}
          trailing={
            request.isPending && request.variables === mode && <ActivityIndicator aria-hidden color={colors.text} />
          }
          disabled={request.isPending}
          onPress={() => confirmEndSession(mode)}
        />
      ))}
    </CardList>
  );
}
