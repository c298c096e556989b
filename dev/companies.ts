import type { CompanyCredentials } from '@functions/panel/createCompany';

export const SAMPLE_COMPANY_ID = 'lodos';

/** The stand-ins serve the sample company and each company that a test creates. They keep the keys here. */
const companiesById = new Map<string, CompanyCredentials>();

export function registerCompany(company: CompanyCredentials): void {
  companiesById.set(company.companyId, company);
}

export function findCompany(companyId: string): CompanyCredentials | undefined {
  return companiesById.get(companyId);
}

/** Returns the company that a dev panel request names in `?companyId=`, by default the sample company. */
export function getRequestCompany({ query }: { query: Record<string, unknown> }): CompanyCredentials {
  const companyId = String(query.companyId ?? SAMPLE_COMPANY_ID);
  const company = findCompany(companyId);
  if (!company) throw new Error(`companyId: ${companyId} is not loaded`);
  return company;
}
