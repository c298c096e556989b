import type { CompanyCredentials } from '@functions/panel/createCompany';

export async function loadSampleCalendar(_company: CompanyCredentials): Promise<void> {}
