import type { Call } from '../calls/call';
import { isDepartmentManager, type Access } from '../linking/access';

/** An agent hears the calls that they took part in, and a manager every call of their departments. */
export function canHearRecording(
  access: Pick<Access, 'userId' | 'role' | 'departmentIds'>,
  { participantIds, departmentId }: Pick<Call, 'participantIds' | 'departmentId'>,
): boolean {
  return participantIds.includes(access.userId) || (departmentId !== null && isDepartmentManager(access, departmentId));
}
