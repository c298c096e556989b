import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { translate } from '@/i18n/i18n';
import { requestConfirmation } from '@/lib/dialog';
import { Button } from '../Button';
import { ScrollScreen, type ScrollScreenProps } from './ScrollScreen';

interface FormScreenProps extends Omit<ScrollScreenProps, 'footer'> {
  isDirty: boolean;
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
export function FormScreen({ isDirty, isSubmitting, submitLabel, onSubmit, ...screenProps }: FormScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  return (
    <ScrollScreen
      {...screenProps}
      footer={
        <Button
          label={submitLabel ?? t('common.actions.save')}
          isLarge
          isBusy={isSubmitting}
          onPress={() => onSubmit()}
        />
      }
    />
  );
}
