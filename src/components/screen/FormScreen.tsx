import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { translate } from '@/i18n/i18n';
import { requestConfirmation } from '@/lib/dialog';
import type { DraftControls } from '@/sync/useDraftedForm';
import { SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';

interface FormScreenProps extends Omit<ScrollScreenProps, 'footer'> {
  draft: DraftControls;
  /** Leaving is allowed while this is true, so `onSubmit` can navigate away after saving. */
  isSubmitting: boolean;
  submitLabel?: string;
  onSubmit(): void;
}

function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: translate('common.form.discardTitle'),
    message: translate('common.form.discardMessage'),
    confirmLabel: translate('common.actions.discard'),
    cancelLabel: translate('common.form.keepEditing'),
    isDestructive: true,
  });
}

/** A form whose submit button stays above the keyboard. It asks before discarding unsaved input. */
export function FormScreen({ draft, isSubmitting, submitLabel, onSubmit, children, ...screenProps }: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(draft.isDirty && !isSubmitting, async ({ data }) => {
    if (!(await confirmDiscard())) return;
    draft.closeDraft();
    navigation.dispatch(data.action);
  });

  async function discardRestoredDraft(): Promise<void> {
    if (await confirmDiscard()) draft.resetForm();
  }

  return (
    <ScrollScreen
      {...screenProps}
      footer={
        <Button
          label={submitLabel ?? t('common.actions.save')}
          isLarge
          isBusy={isSubmitting}
          style={{ marginHorizontal: SPACE.xs }}
          onPress={() => onSubmit()}
        />
      }
    >
      {draft.isRestored && (
        <Banner
          icon="time-outline"
          color="accentText"
          title={t('common.form.restoredTitle')}
          message={t('common.form.restoredMessage')}
          action={{ label: t('common.form.discardDraft'), onPress: discardRestoredDraft }}
        />
      )}
      {children}
    </ScrollScreen>
  );
}
