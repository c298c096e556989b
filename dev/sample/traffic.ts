import { range } from 'es-toolkit';
import { addDays, getDateInZone } from '@/domain/traffic/trafficDates';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { callApi } from '../companyApi';
import { buildTrafficReports, SAMPLE_TIME_ZONE } from '../traffic/trafficReports';

const HISTORY_DAY_COUNT = 30;

/** Reports the traffic of the date that lies `daysAgo` before the company's current one. */
export async function reportSampleTraffic(company: CompanyCredentials, daysAgo: number): Promise<void> {
  const now = Date.now();
  const date = addDays(getDateInZone(now, SAMPLE_TIME_ZONE), -daysAgo);
  for (const report of buildTrafficReports(date, now)) {
    await callApi(company, 'panel', 'PUT', `/v1/traffic/${date}`, report);
  }
}

export async function loadSampleTraffic(company: CompanyCredentials): Promise<void> {
  for (const daysAgo of range(HISTORY_DAY_COUNT)) await reportSampleTraffic(company, daysAgo);
}
