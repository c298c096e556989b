import type { CompanyCredentials } from '@functions/panel/createCompany';

export async function loadSampleMail(_company: CompanyCredentials): Promise<void> {}
