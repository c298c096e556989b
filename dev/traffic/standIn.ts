import { findCompany, SAMPLE_COMPANY_ID } from '../companies';
import { reportSampleTraffic } from '../sample/traffic';
import type { StandIn } from '../standIn';

const REPORT_INTERVAL_MS = 15_000;

function reportToday(): void {
  const company = findCompany(SAMPLE_COMPANY_ID);
  if (company) reportSampleTraffic(company, 0).catch((error: Error) => console.error(error.message));
}

/** Keeps the sample company's live visitor count current, as its web panel would. */
export const trafficStandIn: StandIn = {
  async start() {
    const timer = setInterval(reportToday, REPORT_INTERVAL_MS);
    return async () => clearInterval(timer);
  },
};
