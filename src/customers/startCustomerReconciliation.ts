import { difference } from 'es-toolkit';
import { reconcileCustomerAction } from '@/domain/customers/actions';
import type { Unsubscribe } from '@/services/backend';
import { reportUnexpectedError } from '@/services/errorReporting';
import { callAction } from '@/sync/callAction';
import { splitDocumentPath } from '@/sync/documentPath';
import { useEditQueueStore } from '@/sync/editQueue';
import { findNextEdit } from '@/sync/queuedEdit';

/** Asks the server to update counts and totals after this phone's edits. The sweep repairs a request that is lost. */
export function startCustomerReconciliation(): Unsubscribe {
  const customerIds = new Set<string>();
  return useEditQueueStore.subscribe(({ edits, sentEdits }, previousState) => {
    for (const { derived, subjectPath } of difference(sentEdits, previousState.sentEdits)) {
      if (derived.needsReconcile) customerIds.add(splitDocumentPath(subjectPath).id);
    }
    // The server's write would abort the transaction of a later edit to the same customer.
    if (findNextEdit(edits)) return;
    for (const customerId of customerIds) {
      callAction(reconcileCustomerAction, { customerId }).catch(reportUnexpectedError);
    }
    customerIds.clear();
  });
}
