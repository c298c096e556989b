import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { idSchema, makeNullable } from '@/domain/fields';
import { addDays, getDateInZone } from '@/domain/traffic/trafficDates';
import { trafficDateSchema, trafficInputSchema } from '@/domain/traffic/trafficSnapshot';
import { assertReferenceExists, getDocumentRef, readCompany } from '../core/firestore';
import { defineRoute } from '../core/route';

export const trafficRoutes = [
  defineRoute({
    method: 'PUT',
    path: '/v1/traffic/:date',
    params: z.object({ date: trafficDateSchema }),
    body: trafficInputSchema.extend({ departmentId: makeNullable(idSchema) }),
    async handle({ companyId, params: { date }, body: { departmentId, ...figures } }) {
      const { timeZone } = await readCompany(companyId);
      // Phones read the newest rows, so future dates would displace real ones. One day allows for the panel's clock.
      if (date > addDays(getDateInZone(Date.now(), timeZone), 1)) {
        throw new AppError('invalid_argument', `date: ${date} is in the future in ${timeZone}`);
      }
      if (departmentId) {
        await assertReferenceExists('departmentId', getDocumentRef(companyId, `departments/${departmentId}`));
      }
      const path = departmentId ? `departments/${departmentId}/traffic/${date}` : `traffic/${date}`;
      await getDocumentRef(companyId, path).set({ ...figures, date, updatedAt: FieldValue.serverTimestamp() });
      return { date };
    },
  }),
];
