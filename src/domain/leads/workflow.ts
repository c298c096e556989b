import { isDepartmentManager, type Access } from '../linking/access';
import type { Lead, LeadStatus } from './lead';

export type NextLeadStatus = Exclude<LeadStatus, 'new'>;

/** The security rules hold the same table. */
const NEXT_STATUSES: Record<LeadStatus, readonly NextLeadStatus[]> = {
  new: ['contacted'],
  contacted: ['qualified'],
  qualified: ['won', 'lost'],
  won: [],
  lost: [],
};

export function listNextStatuses(status: LeadStatus): readonly NextLeadStatus[] {
  return NEXT_STATUSES[status];
}

export function isClosedStatus(status: LeadStatus): status is 'won' | 'lost' {
  return status === 'won' || status === 'lost';
}

/** True for the lead's owner, and for any department member while it has none: their first edit claims it. */
export function canEditLead(lead: Pick<Lead, 'assigneeId'>, userId: string): boolean {
  return lead.assigneeId === null || lead.assigneeId === userId;
}

export function canReopenLead(lead: Pick<Lead, 'status' | 'departmentId'>, access: Access): boolean {
  return lead.status === 'lost' && isDepartmentManager(access, lead.departmentId);
}

export function isFollowUpOverdue(lead: Pick<Lead, 'followUpAt'>, now: number): boolean {
  return lead.followUpAt !== null && lead.followUpAt <= now;
}
