import type { CompanyCredentials } from '@functions/panel/createCompany';

export async function loadSampleTeam(_company: CompanyCredentials): Promise<void> {}
