import { companySchema } from '@/domain/directory/company';
import { defineQuery } from '@/domain/query';

export const queryCompaniesWithMail = defineQuery({
  path: 'companies',
  schema: companySchema,
  filters: [['mailEnabled', '==', true]],
  pageSize: 200,
  isCollectionGroup: true,
});
