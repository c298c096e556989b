import { z } from 'zod';
import { defineQuery } from '@/domain/query';

export const queryChanges = defineQuery({
  path: '{collection}',
  schema: z.unknown(),
  orderBy: [['updatedAt', 'asc']],
  pageSize: 200,
});
