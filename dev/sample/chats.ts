import type { CompanyCredentials } from '@functions/panel/createCompany';

export async function loadSampleChats(_company: CompanyCredentials): Promise<void> {}
