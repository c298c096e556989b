import { getLeadPath, type Lead, type LeadStatus } from '@/domain/leads/lead';
import { canEditLead, isClosedStatus, listNextStatuses } from '@/domain/leads/workflow';
import { SERVER_TIME, toTimeValue } from '@/domain/timeValue';
import type { NewEdit } from '@/sync/editQueue';
import type { QueuedEdit } from '@/sync/queuedEdit';

export type OwnedLead = Pick<Lead, 'id' | 'assigneeId'>;

/** Builds an update that names `userId` as the assignee: it claims an unowned lead and conflicts with a reassignment. */
export function buildClaimEdit(
  lead: OwnedLead,
  userId: string,
  { base, changes, derived }: Partial<NewEdit> = {},
): NewEdit {
  return {
    kind: 'update',
    path: getLeadPath(lead.id),
    base: { ...base, assigneeId: lead.assigneeId },
    changes: { ...changes, assigneeId: userId },
    derived: { ...derived, updatedAt: SERVER_TIME },
  };
}

export function buildStatusEdit(lead: Lead, userId: string, status: LeadStatus): NewEdit {
  return buildClaimEdit(lead, userId, {
    base: { status: lead.status },
    changes: { status },
    derived: isClosedStatus(status) ? { followUpAt: null, reminderAt: null } : {},
  });
}

const toOptionalTimeValue = (epochMs: number | null) => (epochMs === null ? null : toTimeValue(epochMs));

export function buildFollowUpEdit(lead: Lead, userId: string, followUpAt: number | null): NewEdit {
  return buildClaimEdit(lead, userId, {
    base: { followUpAt: toOptionalTimeValue(lead.followUpAt) },
    changes: { followUpAt: toOptionalTimeValue(followUpAt) },
    derived: { reminderAt: toOptionalTimeValue(followUpAt) },
  });
}

export function buildNoteEdit(leadId: string, noteId: string, authorId: string, text: string): NewEdit {
  return {
    kind: 'create',
    path: `${getLeadPath(leadId)}/notes/${noteId}`,
    subjectPath: getLeadPath(leadId),
    changes: { leadId, authorId, text },
    derived: { createdAt: SERVER_TIME },
  };
}

/** True when the rules would accept a refused update's `changes` on `serverLead`. */
export function canResendEdit({ changes }: Pick<QueuedEdit, 'changes'>, serverLead: Lead, userId: string): boolean {
  if (!canEditLead(serverLead, userId)) return false;
  if ('status' in changes) return listNextStatuses(serverLead.status).some((status) => status === changes.status);
  return !changes.followUpAt || !isClosedStatus(serverLead.status);
}
