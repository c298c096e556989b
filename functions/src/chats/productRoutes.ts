import { getProductSearchFields, productCardSchema } from '@/domain/chats/product';
import { buildSearchTokens } from '@/domain/search';
import { foldText } from '@/domain/text';
import { getDocumentRef } from '../core/firestore';
import { defineRoute, idParamsSchema } from '../core/route';

export const productRoutes = [
  defineRoute({
    method: 'PUT',
    path: '/v1/products/:id',
    params: idParamsSchema,
    body: productCardSchema,
    async handle({ companyId, params: { id }, body }) {
      await getDocumentRef(companyId, `products/${id}`).set({
        ...body,
        sortName: foldText(body.name),
        searchTokens: buildSearchTokens(getProductSearchFields(body)),
      });
      return { id };
    },
  }),
  defineRoute({
    method: 'DELETE',
    path: '/v1/products/:id',
    params: idParamsSchema,
    async handle({ companyId, params: { id } }) {
      await getDocumentRef(companyId, `products/${id}`).delete();
      return { id };
    },
  }),
];
