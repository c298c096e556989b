import { sumBy } from 'es-toolkit';
import { callBackCountSchema } from '@/domain/calls/callBack';
import { useAccess } from '@/session/sessionStore';
import { useLiveDocuments } from '@/sync/useLiveDocuments';

/** Returns how many numbers the user's departments have to call back. */
export function useCallBadgeCount(): number {
  const { items } = useLiveDocuments('callBackCounts', useAccess().departmentIds, callBackCountSchema);
  return sumBy(items, ({ openCount }) => openCount);
}
