import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { customerSchema } from '@/domain/customers/customer';
import type { Lead } from '@/domain/leads/lead';
import { canReopenLead } from '@/domain/leads/workflow';
import { callLead, reopenLead } from '@/leads/leadCommands';
import { showToast } from '@/lib/toast';
import { openCustomer } from '@/navigation/recordRoutes';
import { useAccess } from '@/session/sessionStore';
import { isOffline } from '@/sync/connectivity';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { Row } from '../Flex';

const BUTTON_STYLE = { flexGrow: 1 };

export function LeadActions({ lead, isEditable }: { lead: Lead; isEditable: boolean }) {
  const { t } = useTranslation();
  const access = useAccess();
  const customer = useLiveDocument(lead.customerId && `customers/${lead.customerId}`, customerSchema).item;
  const customerId = customer?.deleted ? null : lead.customerId;

  function openConversion(): void {
    if (isOffline()) showToast(t('leads.convert.offline'), 'negative');
    else router.navigate({ pathname: '/convert-lead', params: { id: lead.id } });
  }

  return (
    <Row gap={SPACE.sm} style={{ flexWrap: 'wrap' }}>
      <Button
        variant={lead.phone ? 'filled' : 'outlined'}
        icon="call"
        label={t('common.actions.call')}
        style={BUTTON_STYLE}
        onPress={() => callLead(lead)}
      />
      {customerId ? (
        <Button
          variant="outlined"
          icon="person-outline"
          label={t('leads.convert.openCustomer')}
          style={BUTTON_STYLE}
          onPress={() => openCustomer(customerId)}
        />
      ) : null}
      {!customerId && isEditable && (
        <Button
          variant="outlined"
          icon="person-add-outline"
          label={t('leads.convert.action')}
          style={BUTTON_STYLE}
          onPress={openConversion}
        />
      )}
      {canReopenLead(lead, access) && (
        <Button
          variant="outlined"
          icon="refresh"
          label={t('leads.reopen')}
          style={BUTTON_STYLE}
          onPress={() => reopenLead(lead.id)}
        />
      )}
    </Row>
  );
}
