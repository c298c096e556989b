import { useTranslation } from 'react-i18next';
import { useCustomer } from '@/customers/useCustomerRecords';
import { useUserName } from '@/session/useUserName';
import { Avatar } from '../Avatar';
import { CardList, CardRow } from '../Card';
import { Row } from '../Flex';
import { IconButton } from '../IconButton';
import { showTeammatePicker } from '../people/teammatePicker';
import { Field } from '../TextField';
import { showCustomerPicker } from './customerPicker';

export function AssigneeField({ assigneeId, onChange }: { assigneeId: string; onChange(userId: string): void }) {
  const { t } = useTranslation();
  const { identity, label: name } = useUserName(assigneeId);
  const label = t('calendar.fields.assignee');
  return (
    <Field label={label}>
      <CardList>
        <CardRow
          label={`${label}, ${name}`}
          title={name}
          leading={<Avatar name={identity?.name ?? null} imageUrl={identity?.avatarUrl} size={32} />}
          hasChevron
          onPress={() => showTeammatePicker(label, { onPick: ({ id }) => onChange(id) })}
        />
      </CardList>
    </Field>
  );
}

export function CustomerField({
  customerId,
  onChange,
}: {
  customerId: string | null;
  onChange(customerId: string | null): void;
}) {
  const { t } = useTranslation();
  const customer = useCustomer(customerId).item;
  const label = t('calendar.fields.customer');
  const title = customerId ? (customer?.name ?? label) : t('calendar.form.noCustomer');
  return (
    <Field label={label}>
      <CardList>
        <Row>
          <CardRow
            label={`${label}, ${title}`}
            title={title}
            color={customerId ? undefined : 'textSupporting'}
            leading={<Avatar name={customer?.name ?? null} size={32} />}
            hasChevron={!customerId}
            style={{ flex: 1 }}
            onPress={() => showCustomerPicker(label, onChange)}
          />
          {customerId && (
            <IconButton
              icon="close-circle"
              variant="plain"
              color="textFaint"
              label={t('calendar.form.removeCustomer')}
              onPress={() => onChange(null)}
            />
          )}
        </Row>
      </CardList>
    </Field>
  );
}
