import { placeCall } from '@/calls/placeCall';
import type { User } from '@/domain/directory/user';
import { reassignLeadAction, reopenLeadAction } from '@/domain/leads/actions';
import type { Lead, LeadStatus } from '@/domain/leads/lead';
import { canEditLead, isClosedStatus } from '@/domain/leads/workflow';
import { parsePhoneNumber } from '@/domain/phoneNumber';
import { translate } from '@/i18n/i18n';
import { requestConfirmation } from '@/lib/dialog';
import { triggerHaptic } from '@/lib/haptics';
import { showErrorToast, showToast } from '@/lib/toast';
import { createId } from '@/services/ids';
import { getSession } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { enqueueEdit } from '@/sync/editQueue';
import { buildClaimEdit, buildFollowUpEdit, buildNoteEdit, buildStatusEdit, type OwnedLead } from './leadEdits';

// Each command shows its own failure, except `addLeadNote`, whose caller holds the text.

const getUserId = () => getSession().access.userId;

export function claimLead(lead: OwnedLead): Promise<void> {
  return enqueueEdit(buildClaimEdit(lead, getUserId())).catch(showErrorToast);
}

/** Queues a note, and claims the lead if it is unowned. Rejects when the note cannot be stored on the device. */
export async function addLeadNote(lead: OwnedLead, text: string): Promise<void> {
  await enqueueEdit(buildNoteEdit(lead.id, createId(), getUserId(), text));
  if (lead.assigneeId === null) await claimLead(lead);
}

/** Queues a status step. It asks first before `won` and `lost`, which the owner cannot undo. */
export async function changeLeadStatus(lead: Lead, status: LeadStatus): Promise<void> {
  if (isClosedStatus(status)) {
    const isConfirmed = await requestConfirmation({
      title: translate(`leads.confirm.${status}.title`, { name: lead.name }),
      message: translate(`leads.confirm.${status}.message`),
      confirmLabel: translate(`leads.markAs.${status}`),
      isDestructive: status === 'lost',
    });
    if (!isConfirmed) return;
  }
  triggerHaptic(status === 'won' ? 'success' : 'selection');
  await enqueueEdit(buildStatusEdit(lead, getUserId(), status)).catch(showErrorToast);
}

export function setLeadFollowUp(lead: Lead, followUpAt: number | null): Promise<void> {
  return enqueueEdit(buildFollowUpEdit(lead, getUserId(), followUpAt)).catch(showErrorToast);
}

/** Calls the lead. A `new` lead becomes `contacted` only once the call has been placed. */
export async function callLead(lead: Lead): Promise<void> {
  if (!lead.phone) return showToast(translate('leads.call.noNumber'), 'negative');
  // A visitor typed this, so it must never be dialled as an extension or an emergency number.
  const number = parsePhoneNumber(lead.phone, getSession().company.defaultCountry);
  if (!number) return showToast(translate('leads.call.invalidNumber'), 'negative');

  const isPlaced = await placeCall({ number, name: lead.name });
  if (isPlaced && lead.status === 'new' && canEditLead(lead, getUserId())) await changeLeadStatus(lead, 'contacted');
}

/** For a manager of the lead's department. */
export function reassignLead(leadId: string, assignee: Pick<User, 'id' | 'name'>): Promise<void> {
  return callAction(reassignLeadAction, { leadId, assigneeId: assignee.id }).then(
    () => showToast(translate('leads.owner.reassigned', { name: assignee.name })),
    showErrorToast,
  );
}

/** For a manager of the lead's department. */
export function reopenLead(leadId: string): Promise<void> {
  return callAction(reopenLeadAction, { leadId }).then(() => showToast(translate('leads.reopened')), showErrorToast);
}
