import { uniq } from 'es-toolkit';
import { departmentInputSchema } from '@/domain/directory/department';
import { queryDepartmentMembers, queryDepartmentsByNumbers } from '@/domain/directory/queries';
import { AppError } from '@/domain/errors';
import { normalizePhoneNumber } from '@/domain/phoneNumber';
import { firestore, getDocumentRef, readCompany, readQuery } from '../core/firestore';
import { defineRoute, idParamsSchema } from '../core/route';
import { createInitialDocuments, listDepartmentDocuments } from './initialDocuments';

export const departmentRoutes = [
  defineRoute({
    method: 'PUT',
    path: '/v1/departments/:id',
    params: idParamsSchema,
    body: departmentInputSchema,
    async handle({ companyId, params: { id }, body }) {
      const { defaultCountry } = await readCompany(companyId);
      const numbers = uniq(body.numbers.map((number) => normalizePhoneNumber(number, defaultCountry)));
      await firestore.runTransaction(async (transaction) => {
        const departments = await readQuery(companyId, queryDepartmentsByNumbers({ numbers }), transaction);
        const other = departments.find((department) => department.id !== id);
        if (other) throw new AppError('conflict', `numbers: one already reaches department ${other.id}`);
        await createInitialDocuments(transaction, companyId, listDepartmentDocuments(id));
        const department = { ...body, ringOrder: uniq(body.ringOrder), numbers, deleted: false };
        transaction.set(getDocumentRef(companyId, `departments/${id}`), department);
      });
      return { id };
    },
  }),
  defineRoute({
    method: 'DELETE',
    path: '/v1/departments/:id',
    params: idParamsSchema,
    async handle({ companyId, params: { id } }) {
      await firestore.runTransaction(async (transaction) => {
        const department = await transaction.get(getDocumentRef(companyId, `departments/${id}`));
        if (!department.exists) return;
        const [member] = await readQuery(companyId, queryDepartmentMembers({ departmentId: id }), transaction);
        if (member) throw new AppError('conflict', `id: department ${id} still has members, such as ${member.id}`);
        transaction.update(department.ref, { deleted: true, numbers: [], ringOrder: [] });
      });
      return { id };
    },
  }),
];
