import { isDepartmentMember } from '@/domain/linking/access';
import { queryUnreadMarks } from '@/domain/team/queries';
import type { ReadMark } from '@/domain/team/readMark';
import { useAccess } from '@/session/sessionStore';
import { useLiveList } from '@/sync/useLiveList';

/** Returns the marks of the threads that have unread messages, without those of departments that the user has left. */
export function useUnreadMarks(): ReadMark[] {
  const access = useAccess();
  const { items } = useLiveList(queryUnreadMarks({ userId: access.userId }));
  return items.filter(({ departmentId }) => departmentId === null || isDepartmentMember(access, departmentId));
}
