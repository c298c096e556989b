import type { CompanyCredentials } from '@functions/panel/createCompany';

export async function loadSampleCalls(_company: CompanyCredentials): Promise<void> {}
