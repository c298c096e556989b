import type { CompanyCredentials } from '@functions/panel/createCompany';

export async function loadSampleCustomers(_company: CompanyCredentials): Promise<void> {}
