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
