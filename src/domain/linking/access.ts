import { z } from 'zod';
import { roleSchema } from '../directory/user';

/** The custom token's claims. The server keeps their current values in `access/{uid}`, because claims outlive a change. */
export const accessSchema = z.object({
  companyId: z.string(),
  userId: z.string(),
  deviceId: z.string(),
  role: roleSchema,
  departmentIds: z.array(z.string()),
});
export type Access = z.infer<typeof accessSchema>;

export function isDepartmentMember(access: Pick<Access, 'departmentIds'>, departmentId: string): boolean {
  return access.departmentIds.includes(departmentId);
}

export function isDepartmentManager(access: Pick<Access, 'role' | 'departmentIds'>, departmentId: string): boolean {
  return access.role === 'manager' && isDepartmentMember(access, departmentId);
}
