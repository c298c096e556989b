import type { CompanyCredentials } from '@functions/panel/createCompany';

export async function loadSampleLeads(_company: CompanyCredentials): Promise<void> {}
