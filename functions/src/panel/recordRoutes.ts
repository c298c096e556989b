import type { DocumentData } from 'firebase-admin/firestore';
import { z } from 'zod';
import { parseInput } from '@/domain/errors';
import { isoTimeSchema } from '@/domain/fields';
import { defineRoute, idParamsSchema, type Route } from '../core/route';
import { deleteRecord, saveRecords, type RecordStore } from './recordStore';

export const recordVersionSchema = z.object({ updatedAt: isoTimeSchema.nullish() });

interface RecordRoutesDefinition<Body> extends RecordStore {
  /** The PUT body, without `updatedAt`. */
  body: z.ZodType<Body>;
  /** Checks the body's references and returns the fields to store. An undefined field keeps its stored value. */
  toFields(body: Body, companyId: string): Promise<DocumentData>;
}

/** Declares the panel's `PUT` and `DELETE /v1/<collection>/:id` for records that agents also edit. */
export function defineRecordRoutes<Body>(definition: RecordRoutesDefinition<Body>): Route[] {
  const path = `/v1/${definition.collection}/:id`;
  return [
    defineRoute({
      method: 'PUT',
      path,
      params: idParamsSchema,
      async handle({ companyId, params: { id }, body }) {
        const { updatedAt } = parseInput(recordVersionSchema, body);
        const fields = await definition.toFields(parseInput(definition.body, body), companyId);
        await saveRecords(definition, companyId, [{ id, fields, updatedAt }]);
        return { id };
      },
    }),
    defineRoute({
      method: 'DELETE',
      path,
      params: idParamsSchema,
      async handle({ companyId, params: { id } }) {
        await deleteRecord(definition, companyId, id);
        return { id };
      },
    }),
  ];
}
