import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { placeCall } from '@/calls/placeCall';
import type { Customer } from '@/domain/customers/customer';
import { canEditRecord } from '@/domain/customers/record';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { composeMail } from '@/lib/composeMail';
import { useUserIdentity } from '@/session/directory';
import { useAccess } from '@/session/sessionStore';
import { SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { CardList, CardRow } from '../Card';
import { Row } from '../Flex';

export function CustomerContacts({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const canEdit = canEditRecord(customer, useAccess().userId);
  const owner = useUserIdentity(canEdit ? null : customer.ownerId);
  const { id, name, phones, email } = customer;
  const [firstPhone] = phones;

  return (
    <>
      <Row gap={SPACE.sm}>
        {firstPhone ? (
          <Button
            icon="call"
            label={t('common.actions.call')}
            style={{ flex: 1 }}
            onPress={() => placeCall({ number: firstPhone, name })}
          />
        ) : null}
        {!firstPhone && email ? (
          <Button
            icon="mail"
            label={t('customers.card.write')}
            style={{ flex: 1 }}
            onPress={() => composeMail(email)}
          />
        ) : null}
        {canEdit && (
          <Button
            variant="outlined"
            icon="create-outline"
            label={t('common.actions.edit')}
            style={{ flex: 1 }}
            onPress={() => router.navigate({ pathname: '/customer-form', params: { id } })}
          />
        )}
      </Row>
      <CardList>
        {phones.map((number) => (
          <CardRow
            key={number}
            icon="call-outline"
            title={formatPhoneNumber(number)}
            titleVariant="figureLarge"
            label={t('customers.card.callNumber', { number: formatPhoneNumber(number) })}
            onPress={() => placeCall({ number, name })}
          />
        ))}
        {email ? (
          <CardRow
            icon="mail-outline"
            title={email}
            titleVariant="body"
            label={t('customers.card.writeTo', { address: email })}
            onPress={() => composeMail(email)}
          />
        ) : null}
        {!canEdit && (
          <CardRow
            icon="lock-closed-outline"
            title={t('customers.card.ownedBy', { name: owner?.name ?? t('customers.teammate') })}
            titleVariant="body"
            subtitle={t('customers.card.ownerOnly')}
          />
        )}
      </CardList>
    </>
  );
}
