import { departmentSchema } from '../directory/department';
import { defineQuery } from '../query';
import { trafficSnapshotSchema } from './trafficSnapshot';

// Each page has room for one more row than it needs, because the API also accepts the company's next date.

export const queryTraffic = defineQuery({
  path: 'traffic',
  schema: trafficSnapshotSchema,
  orderBy: [['date', 'desc']],
  pageSize: 31,
});

export const queryLatestTraffic = defineQuery({ ...queryTraffic.declaration, pageSize: 2 });

export const queryDepartmentTraffic = defineQuery({
  ...queryTraffic.declaration,
  path: 'departments/{departmentId}/traffic',
});

export const queryDepartmentsByIds = defineQuery({
  path: 'departments',
  schema: departmentSchema,
  parameters: { departmentIds: ['__name__', 'in'] },
  pageSize: 10,
});
