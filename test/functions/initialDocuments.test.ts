import { beforeAll, expect, test } from 'vitest';
import { callBackCountSchema } from '@/domain/calls/callBack';
import { departmentChatCountsSchema, userChatCountsSchema } from '@/domain/chats/chat';
import { CUSTOMER_COUNTS_PATH, customerCountsSchema } from '@/domain/customers/customer';
import { leadStatusSchema } from '@/domain/leads/lead';
import { getLeadCountsPath, leadCountsSchema } from '@/domain/leads/leadCounts';
import { MAILBOX_SUMMARY_PATH, mailboxSummarySchema } from '@/domain/mail/mail';
import { buildDepartmentThread, getThreadPath, teamThreadSchema } from '@/domain/team/thread';
import { widgetSnapshotSchema } from '@/domain/widgets/widgetSnapshot';
import { createTestCompany } from '@test/support/company';

let company;

beforeAll(async () => {
  company = await createTestCompany();
});

test.each([
  [CUSTOMER_COUNTS_PATH, customerCountsSchema],
  [MAILBOX_SUMMARY_PATH, mailboxSummarySchema],
  ['callBackCounts/sales', callBackCountSchema],
  ['chatCounts/sales', departmentChatCountsSchema],
  ...leadStatusSchema.options.map((status) => [`${getLeadCountsPath(status)}/sales`, leadCountsSchema]),
  ['widgetSnapshots/sales', widgetSnapshotSchema],
  [getThreadPath(buildDepartmentThread('sales').id), teamThreadSchema],
  ['userChatCounts/deniz', userChatCountsSchema],
])('a new company has a valid %s', async (path, schema) => {
  const snapshot = await company.getRef(path).get();
  expect(snapshot.exists).toBe(true);
  expect(schema.safeParse({ id: snapshot.id, ...snapshot.data() }).error).toBeUndefined();
});

test('saving a department again keeps its counts', async () => {
  await company.getRef('callBackCounts/support').set({ openCount: 2 });
  await company.callApi('panel', 'PUT', '/v1/departments/support', { name: 'Help desk', ringOrder: [] });
  expect(await company.readDocument('callBackCounts/support')).toEqual({ openCount: 2 });
});
