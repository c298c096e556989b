import { departmentSchema, type Department } from '@/domain/directory/department';
import { useLiveDocuments } from '@/sync/useLiveDocuments';
import { useAccess } from './sessionStore';

export function useOwnDepartments(): Department[] {
  return useLiveDocuments('departments', useAccess().departmentIds, departmentSchema).items;
}
