import type { DocumentReference } from 'firebase-admin/firestore';
import { getLeadPath } from '@/domain/leads/lead';
import { getDocumentRef } from '../core/firestore';

export function getLeadRef(companyId: string, leadId: string): DocumentReference {
  return getDocumentRef(companyId, getLeadPath(leadId));
}
