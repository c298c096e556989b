import '@dev/emulatorEnvironment';
import { PANEL_URL } from '@dev/addresses';
import { callApi, sendApiRequest } from '@dev/companyApi';
import { createSampleLinkCode, SAMPLE_PEOPLE } from '@dev/sample/directory';
import { getCompanyRef, getDocumentRef } from '@functions/core/firestore';

async function callDevPanel(method: string, url: URL, body?: unknown) {
  const response = await fetch(url, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url.pathname} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/** Creates an isolated company with the sample departments and people, and the named sample data sets. */
export async function createTestCompany(sampleSets: 'all' | string[] = []) {
  return connectTestCompany(await callDevPanel('POST', new URL('/api/companies', PANEL_URL), { sampleSets }));
}

export function connectTestCompany(credentials) {
  const { companyId } = credentials;

  return {
    ...credentials,
    /** Calls the panel, site or pbx API, and throws on an error status. */
    callApi: (scope, method: string, path: string, body?: unknown) => callApi(credentials, scope, method, path, body),

    /** Like `callApi`, but returns `{ status, body }` whatever the status. */
    async sendRequest(scope, method: string, path: string, body?: unknown) {
      const response = await sendApiRequest(credentials, scope, method, path, body);
      return { status: response.status, body: await response.json() };
    },

    /** Calls a route of the dev panel or a stand-in for this company. */
    callDevPanel(method: string, path: string, body?: unknown) {
      const url = new URL(path, PANEL_URL);
      url.searchParams.set('companyId', companyId);
      return callDevPanel(method, url, body);
    },

    /** Updates a sample person or, for another id, creates a sales agent. `extension` gives the user that number. */
    async putUser(id: string, { extension, ...changes }: Record<string, unknown> = {}) {
      const person = SAMPLE_PEOPLE.find((candidate) => candidate.id === id) ?? {
        name: id,
        role: 'agent',
        departmentIds: ['sales'],
      };
      await callApi(credentials, 'panel', 'PUT', `/v1/users/${id}`, {
        ...person,
        email: `${id}@lodosofis.example`,
        language: 'en',
        ...changes,
      });
      if (extension)
        await callApi(credentials, 'panel', 'PUT', `/v1/extensions/${id}`, { userId: id, number: extension });
    },

    createLinkCode: (userId: string) => createSampleLinkCode(credentials, userId),

    // Admin SDK access, for state that the public APIs cannot set or show.
    getRef: (path: string) => getDocumentRef(companyId, path),
    readDocument: async (path: string) => (await getDocumentRef(companyId, path).get()).data(),
    async readCollection(path: string) {
      const { docs } = await getCompanyRef(companyId).collection(path).get();
      return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
    },
  };
}
