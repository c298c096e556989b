import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '@/domain/errors';
import { getRequestCompany } from '../companies';

const faultSettingSchema = z.object({
  fault: z.enum(['none', 'rate_limited', 'server_error', 'bad_reply', 'timeout']),
  /** How many summary requests fail. Without it, all do. */
  requestCount: z.int().min(0).optional(),
});
type FaultSetting = z.infer<typeof faultSettingSchema>;

const settingsByCompanyId = new Map<string, FaultSetting>();

/** Returns the fault to apply to the company's current summary request. */
export function consumeFault(companyId: string): FaultSetting['fault'] {
  const setting = settingsByCompanyId.get(companyId);
  if (!setting || setting.requestCount === 0) return 'none';
  if (setting.requestCount !== undefined) setting.requestCount -= 1;
  return setting.fault;
}

/** Unlike the panel's failure switch, a fault affects one company, so tests that run in parallel can set it. */
export const faultRouter = Router()
  .get('/api/analysis/fault', (request, response) => {
    response.json(settingsByCompanyId.get(getRequestCompany(request).companyId) ?? { fault: 'none' });
  })
  .put('/api/analysis/fault', (request, response) => {
    const setting = parseInput(faultSettingSchema, request.body);
    settingsByCompanyId.set(getRequestCompany(request).companyId, setting);
    response.json(setting);
  });
