import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useActivityForm } from '@/customers/activityForm';
import { deleteActivity, saveActivity } from '@/customers/customerEdits';
import { useCustomer } from '@/customers/useCustomerRecords';
import { activitySchema, activityTypeSchema, canEditActivity, type Activity } from '@/domain/customers/activity';
import { useEditedRecord } from '@/sync/useEditedRecord';
import { DateTimeField } from '../DateTimeField';
import { FormTextField } from '../FormTextField';
import { RecordLoader, type FormTarget } from '../screen/RecordLoader';
import { ChoiceField } from './ChoiceField';
import { RecordFormScreen } from './RecordFormScreen';

function ActivityEditor({ id, original, customerId }: FormTarget<Activity> & { customerId: string }) {
  const { t } = useTranslation();
  const form = useActivityForm(customerId, original);
  const { control } = form;
  const { value: time, onChange: setTime } = useController({ control, name: 'at' }).field;

  return (
    <RecordFormScreen
      kind="activity"
      subtitle={useCustomer(customerId).item?.name}
      form={form}
      onSave={(values) => saveActivity({ id, customerId }, form.original, values)}
      onDelete={deleteActivity}
    >
      <ChoiceField
        control={control}
        name="type"
        label={t('customers.fields.type')}
        options={activityTypeSchema.options.map((value) => ({ value, label: t(`customers.activityTypes.${value}`) }))}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('customers.fields.text')}
        hint={t('customers.hints.text')}
        multiline
        textAlignVertical="top"
        style={{ minHeight: 120, maxHeight: 220 }}
      />
      <DateTimeField label={t('customers.fields.at')} value={time} onChange={setTime} />
    </RecordFormScreen>
  );
}

export function ActivityFormScreen({ id, customerId }: { id?: string; customerId: string }) {
  const { t } = useTranslation();
  const activity = useEditedRecord('activities', id ?? null, activitySchema);
  return (
    <RecordLoader
      title={t('customers.activity.edit')}
      namespace="customers"
      record={id ? activity : null}
      canEdit={canEditActivity}
    >
      {(target) => <ActivityEditor {...target} customerId={customerId} />}
    </RecordLoader>
  );
}
