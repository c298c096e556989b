import type { ApiScope } from '@functions/core/apiKeys';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { FUNCTIONS_URL } from './addresses';

/** Calls one of a company's HTTP APIs as its back end would, and returns the reply whatever its status. */
export function sendApiRequest(
  { keys }: CompanyCredentials,
  scope: ApiScope,
  method: string,
  path: string,
  body?: unknown,
): Promise<Response> {
  return fetch(`${FUNCTIONS_URL}/${scope}${path}`, {
    method,
    headers: {
      authorization: `Bearer ${keys[scope]}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
}

/** Like `sendApiRequest`, but returns the JSON body and throws on an error status. */
export async function callApi<Reply = unknown>(
  company: CompanyCredentials,
  scope: ApiScope,
  method: string,
  path: string,
  body?: unknown,
): Promise<Reply> {
  const response = await sendApiRequest(company, scope, method, path, body);
  if (!response.ok) throw new Error(`${method} ${scope}${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}
