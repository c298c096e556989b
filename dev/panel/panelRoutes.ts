import { randomBytes } from 'node:crypto';
import { Router } from 'express';
import { toDataURL } from 'qrcode';
import { extensionSchema } from '@/domain/directory/extension';
import { getPresence } from '@/domain/directory/presence';
import { queryDepartments, queryUsers } from '@/domain/directory/queries';
import { userSchema, type User } from '@/domain/directory/user';
import { parseInput } from '@/domain/errors';
import { idSchema } from '@/domain/fields';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { getIdentityColor, THEMES } from '@/theme/palette';
import { getDocumentRef, readCompany, readDocument, readQuery, requireDocument } from '@functions/core/firestore';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { APP_URL, FUNCTIONS_URL } from '../addresses';
import { getRequestCompany } from '../companies';
import { callApi } from '../companyApi';
import { SAMPLE_CUSTOMERS } from '../sample/customers';
import { createSampleLinkCode } from '../sample/directory';
import { createSampleCompany } from '../sample/sampleCompany';

const { ayse, mert, alice } = SAMPLE_CUSTOMERS;
const SAMPLE_CALLERS = [
  ayse,
  mert,
  alice,
  { name: 'Unknown', phones: ['+905557770142'] },
  { name: 'Withheld', phones: [] },
].map(({ name, phones }) => ({ name, number: formatPhoneNumber(phones[0] ?? '') }));

async function describePerson(companyId: string, user: User) {
  const { id, name, role, departmentIds, extensionId, extensionNumber } = user;
  const extension = await readDocument(getDocumentRef(companyId, `extensions/${extensionId}`), extensionSchema);
  const color = `light-dark(${getIdentityColor(THEMES.light, name)}, ${getIdentityColor(THEMES.dark, name)})`;
  const presence = getPresence(user, Date.now());
  return { id, name, role, departmentIds, extensionId, extensionNumber, color, presence, status: extension?.status };
}

/** Reads Firestore directly, so that the page's polling never occupies a Functions worker. */
async function describeCompany(companyId: string) {
  const [{ name, mailEnabled }, users, departments] = await Promise.all([
    readCompany(companyId),
    readQuery(companyId, queryUsers({})),
    readQuery(companyId, queryDepartments({})),
  ]);
  const usersWithExtension = users.filter((user) => user.extensionId);
  const people = await Promise.all(usersWithExtension.map((user) => describePerson(companyId, user)));
  return { name, mailEnabled, people, departments, callers: SAMPLE_CALLERS };
}

async function createUserLinkCode(company: CompanyCredentials, userId: string) {
  const userRef = getDocumentRef(company.companyId, `users/${parseInput(idSchema, userId)}`);
  const { extensionId } = await requireDocument(userRef, userSchema);
  if (!extensionId) throw new Error(`userId: ${userId} has no extension`);
  return createSampleLinkCode(company, extensionId);
}

export const panelRouter = Router()
  .get('/api/setup', (request, response) => {
    response.json({ ...getRequestCompany(request), functionsUrl: FUNCTIONS_URL, appUrl: APP_URL });
  })
  .post('/api/companies', async (request, response) => {
    const companyId = `company-${randomBytes(6).toString('hex')}`;
    response.json(await createSampleCompany(companyId, request.body?.sampleSets ?? []));
  })
  .get('/api/company', async (request, response) => {
    response.json(await describeCompany(getRequestCompany(request).companyId));
  })
  .patch('/api/company', async (request, response) => {
    response.json(await callApi(getRequestCompany(request), 'panel', 'PATCH', '/v1/settings', request.body));
  })
  .post('/api/link-codes/:userId', async (request, response) => {
    const linkCode = await createUserLinkCode(getRequestCompany(request), request.params.userId);
    response.json({ ...linkCode, imageUrl: await toDataURL(linkCode.url, { scale: 12 }) });
  })
  .get('/open/:userId', async (request, response) => {
    const { code } = await createUserLinkCode(getRequestCompany(request), request.params.userId);
    response.redirect(`${APP_URL}/link?code=${code}`);
  });
