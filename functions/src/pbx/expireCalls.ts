import { queryEarlyReports, queryExpiredCalls } from '@/domain/calls/queries';
import { expireCall } from '@/domain/calls/transitions';
import { toTimeValue } from '@/domain/timeValue';
import { readCollectionGroup } from '../core/firestore';
import { changeCall } from './callStore';
import { followUpCall } from './followUp';
import { getEarlyReportRef } from './reports';

const EARLY_REPORT_LIFETIME_MS = 60 * 60_000;

/** Ends the calls whose end was never reported, and deletes the reports whose call never started. */
export async function expireCalls(now: number): Promise<void> {
  const [calls, reports] = await Promise.all([
    readCollectionGroup(queryExpiredCalls({ before: toTimeValue(now) })),
    readCollectionGroup(queryEarlyReports({ before: toTimeValue(now - EARLY_REPORT_LIFETIME_MS) })),
  ]);
  await Promise.all([
    ...calls.map(async ({ companyId, item }) => {
      await followUpCall(companyId, await changeCall(companyId, item.id, (call) => expireCall(call, now)));
    }),
    ...reports.map(({ companyId, item }) => getEarlyReportRef(companyId, item.id).delete()),
  ]);
}
