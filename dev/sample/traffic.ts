import type { CompanyCredentials } from '@functions/panel/createCompany';

export async function loadSampleTraffic(_company: CompanyCredentials): Promise<void> {}
