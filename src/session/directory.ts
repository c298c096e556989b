import { departmentSchema, type Department } from '@/domain/directory/department';
import { userSchema } from '@/domain/directory/user';
import { useDocumentOnce, useLiveDocument } from '@/sync/useLiveDocument';

const userIdentitySchema = userSchema.pick({ id: true, name: true, avatarUrl: true, extensionNumber: true });

/** Returns a teammate's name, avatar and extension. It holds no listener, so their presence changes cost no reads. */
export function useUserIdentity(userId: string | null) {
  return useDocumentOnce(userId && `users/${userId}`, userIdentitySchema).item;
}

export function useDepartment(departmentId: string | null): Department | null {
  return useLiveDocument(departmentId && `departments/${departmentId}`, departmentSchema).item;
}
