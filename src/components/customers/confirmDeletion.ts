import { translate } from '@/i18n/i18n';
import { requestConfirmation } from '@/lib/dialog';
import { showErrorToast, showToast } from '@/lib/toast';

export type RecordKind = 'customer' | 'proposal' | 'activity';

/** Asks, saying what goes with the record, and then runs `deleteRecord`. Resolves to true when it was deleted. */
export async function confirmDeletion(kind: RecordKind, deleteRecord: () => Promise<void>): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: translate(`customers.${kind}.deleteTitle`),
    message: translate(`customers.${kind}.deleteMessage`),
    confirmLabel: translate('common.actions.delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return false;
  try {
    await deleteRecord();
    showToast(translate(`customers.${kind}.deleted`));
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}
