import { orderBy } from 'es-toolkit';
import { getLeadPath, leadSchema } from '@/domain/leads/lead';
import { noteSchema, type Note } from '@/domain/leads/note';
import { queryLeadNotes } from '@/domain/leads/queries';
import { canEditLead } from '@/domain/leads/workflow';
import { useAccess } from '@/session/sessionStore';
import { useEditedRecord } from '@/sync/useEditedRecord';
import { useLiveList, type LiveList } from '@/sync/useLiveList';
import { useConflictedIds, useEditedItems, useUnsentEdits } from '@/sync/useQueuedEdits';

/** Returns the live lead with its queued edits. During a conflict it is the server's version, and is not editable. */
export function useLead(leadId: string) {
  const path = getLeadPath(leadId);
  const { userId } = useAccess();
  const { item: editedLead, storedItem: serverLead, ...loadState } = useEditedRecord('leads', leadId, leadSchema);
  const unsentEdits = useUnsentEdits(path);
  const refusedEdits = unsentEdits.filter((edit) => edit.conflict);
  const hasConflict = refusedEdits.some((edit) => edit.path === path);
  const lead = hasConflict ? serverLead : editedLead;
  return {
    lead,
    loadState,
    refusedEdits,
    isPending: !hasConflict && unsentEdits.some((edit) => edit.path === path),
    isEditable: lead !== null && !hasConflict && canEditLead(lead, userId),
  };
}

/** Returns the lead's notes, newest first, with the queued ones. */
export function useLeadNotes(leadId: string): LiveList<Note> {
  const query = queryLeadNotes({ leadId });
  const list = useLiveList(query);
  return { ...list, items: orderBy(useEditedItems(query.path, list.items, noteSchema), ['createdAt'], ['desc']) };
}

export function useConflictedLeadIds(): string[] {
  return useConflictedIds('leads');
}
