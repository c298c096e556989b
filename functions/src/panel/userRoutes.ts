import { difference, union, uniq } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { userInputSchema, userSchema } from '@/domain/directory/user';
import { languageSchema } from '@/domain/fields';
import { buildSearchTokens } from '@/domain/search';
import { foldText } from '@/domain/text';
import { summarizeUserEvents } from '../calendar/eventSummaries';
import { getAccessRef } from '../core/access';
import { firestore, getDocumentRef, readDocument } from '../core/firestore';
import { defineRoute, idParamsSchema } from '../core/route';
import type { MembershipLoss } from '../core/serverModule';
import { getUserRef } from '../core/users';
import { revokeDeviceAccess } from '../linking/devices';
import { SUBJECT_MODULES } from '../modules';
import { createInitialDocuments, listUserDocuments } from './initialDocuments';

const storedUserSchema = userSchema.extend({
  /** The language in the panel's last request. The user's own choice stands until the panel sends another. */
  panelLanguage: languageSchema.optional(),
  /** Departments that the user has left and still owns documents in. A repeated request finishes the release. */
  unreleasedDepartmentIds: z.array(z.string()).default([]),
  /** True until the calendar's summaries have the user's new name or avatar. A repeated request finishes that too. */
  hasStaleSummaries: z.boolean().default(false),
});

const NEW_USER_FIELDS = {
  deleted: false,
  extensionId: null,
  extensionNumber: null,
  activeCall: null,
  availability: 'available',
  notificationSettings: { calls: true, chats: true, leads: true, team: true },
  favoriteIds: [],
  isOnline: false,
  hasMicrophone: false,
};

async function releaseOwnership(loss: MembershipLoss): Promise<void> {
  if (loss.departmentIds.length === 0 && !loss.isRemoved) return;
  await Promise.all(SUBJECT_MODULES.map((module) => module.releaseOwnership?.(loss)));
  await getUserRef(loss.companyId, loss.userId).update({ unreleasedDepartmentIds: FieldValue.delete() });
}

async function refreshSummaries(companyId: string, userId: string): Promise<void> {
  await summarizeUserEvents(companyId, userId);
  await getUserRef(companyId, userId).update({ hasStaleSummaries: false });
}

/** Creates or updates a user. Returns the work that the change leaves to do. */
function saveUser(companyId: string, userId: string, input: z.infer<typeof userInputSchema>) {
  const userRef = getUserRef(companyId, userId);
  const departmentIds = uniq(input.departmentIds);
  const fields = {
    ...input,
    departmentIds,
    sortName: foldText(input.name),
    searchTokens: buildSearchTokens({ texts: [input.name] }),
    panelLanguage: input.language,
  };

  return firestore.runTransaction(async (transaction) => {
    const stored = await readDocument(userRef, storedUserSchema, transaction);
    if (!stored || stored.deleted) {
      await createInitialDocuments(transaction, companyId, listUserDocuments(userId));
      transaction.set(userRef, { ...NEW_USER_FIELDS, ...fields });
      return { unreleasedDepartmentIds: [], hasStaleSummaries: stored !== null };
    }
    const access = await transaction.get(getAccessRef(companyId, userId));
    const language = stored.panelLanguage === input.language ? stored.language : input.language;
    const unreleasedDepartmentIds = difference(
      union(stored.departmentIds, stored.unreleasedDepartmentIds),
      departmentIds,
    );
    const hasStaleSummaries =
      stored.hasStaleSummaries || stored.name !== input.name || stored.avatarUrl !== input.avatarUrl;
    transaction.update(userRef, { ...fields, language, unreleasedDepartmentIds, hasStaleSummaries });
    if (access.exists) transaction.update(access.ref, { role: input.role, departmentIds });
    return { unreleasedDepartmentIds, hasStaleSummaries };
  });
}

/** Leaves a tombstone that keeps the name on past notes. Returns the user's departments, or null for an unknown id. */
function removeUser(companyId: string, userId: string): Promise<string[] | null> {
  const userRef = getUserRef(companyId, userId);
  return firestore.runTransaction(async (transaction) => {
    const stored = await readDocument(userRef, storedUserSchema, transaction);
    if (!stored) return null;
    if (stored.extensionId) {
      revokeDeviceAccess(transaction, companyId, { id: stored.extensionId, userId }, 'unlinked');
      transaction.delete(getDocumentRef(companyId, `extensions/${stored.extensionId}`));
    }
    const unreleasedDepartmentIds = union(stored.departmentIds, stored.unreleasedDepartmentIds);
    transaction.update(userRef, { ...NEW_USER_FIELDS, deleted: true, departmentIds: [], unreleasedDepartmentIds });
    return unreleasedDepartmentIds;
  });
}

export const userRoutes = [
  defineRoute({
    method: 'PUT',
    path: '/v1/users/:id',
    params: idParamsSchema,
    body: userInputSchema,
    async handle({ companyId, params: { id }, body }) {
      const { unreleasedDepartmentIds: departmentIds, hasStaleSummaries } = await saveUser(companyId, id, body);
      await releaseOwnership({ companyId, userId: id, departmentIds, isRemoved: false });
      if (hasStaleSummaries) await refreshSummaries(companyId, id);
      return { id };
    },
  }),
  defineRoute({
    method: 'DELETE',
    path: '/v1/users/:id',
    params: idParamsSchema,
    async handle({ companyId, params: { id } }) {
      const departmentIds = await removeUser(companyId, id);
      if (departmentIds) await releaseOwnership({ companyId, userId: id, departmentIds, isRemoved: true });
      return { id };
    },
  }),
];
