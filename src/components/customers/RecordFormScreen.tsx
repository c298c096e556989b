import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { triggerHaptic } from '@/lib/haptics';
import { showErrorToast } from '@/lib/toast';
import { goBack } from '@/navigation/goBack';
import type { DraftedForm } from '@/sync/useDraftedForm';
import { SPACE } from '@/theme/metrics';
import { Banner } from '../Banner';
import { CardList, CardRow } from '../Card';
import { FormScreen } from '../screen/FormScreen';
import { confirmDeletion, type RecordKind } from './confirmDeletion';

interface RecordFormScreenProps<Item, Values extends FieldValues, Output> {
  kind: RecordKind;
  subtitle?: string;
  form: DraftedForm<Values, Output, Item>;
  onSave(values: Output): Promise<void>;
  /** Leaves the form. It goes back by default. */
  onSaved?(): void;
  onDelete?(original: Item): Promise<void>;
  children: ReactNode;
}

export function RecordFormScreen<Item extends object, Values extends FieldValues, Output>({
  kind,
  subtitle,
  form,
  onSave,
  onSaved = goBack,
  onDelete,
  children,
}: RecordFormScreenProps<Item, Values, Output>) {
  const { t } = useTranslation();
  const { draft, original } = form;
  const { isSubmitting, isSubmitSuccessful } = form.formState;
  const [isDeleted, setIsDeleted] = useState(false);
  const isUnowned = original !== null && 'ownerId' in original && original.ownerId === null;

  // Leaving waits for the render in which the form has stopped guarding its unsaved input.
  useEffect(() => {
    if (isDeleted) goBack();
  }, [isDeleted]);

  const submitForm = form.handleSubmit(
    async (values) => {
      await onSave(values);
      draft.closeDraft();
      triggerHaptic('success');
      onSaved();
    },
    () => triggerHaptic('failure'),
  );

  return (
    <FormScreen
      title={t(original ? `customers.${kind}.edit` : `customers.${kind}.new`)}
      subtitle={subtitle}
      draft={draft}
      isSubmitting={isSubmitting || isSubmitSuccessful || isDeleted}
      onSubmit={() => submitForm().catch(showErrorToast)}
    >
      {isUnowned && (
        <Banner
          icon="person-add-outline"
          color="accentText"
          title={t('customers.form.claimTitle')}
          message={t('customers.form.claimMessage')}
        />
      )}
      {children}
      {original && onDelete && (
        <CardList style={{ marginTop: SPACE.md }}>
          <CardRow
            icon="trash-outline"
            color="negative"
            title={t(`customers.${kind}.delete`)}
            onPress={() => confirmDeletion(kind, () => onDelete(original).then(draft.closeDraft)).then(setIsDeleted)}
          />
        </CardList>
      )}
    </FormScreen>
  );
}
