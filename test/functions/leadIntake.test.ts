import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createTestCompany } from '@test/support/company';
import { listAlertedUserIds, putLead } from '@test/support/leads';

const LEAD = { departmentId: 'sales', source: 'web_form', name: 'Oya Er', message: 'Ten desks' };
let company;

beforeAll(async () => {
  company = await createTestCompany();
});

const readLead = (id: string) => company.readDocument(`leads/${id}`);

describe('PUT /v1/leads/:id', () => {
  test('stores a new, unowned lead with its phone and email normalized', async () => {
    const id = await putLead(company, { phone: ' 0 (532) 100 20 30 ', email: ' Oya@Example.COM ' });
    expect(await readLead(id)).toMatchObject({
      status: 'new',
      assigneeId: null,
      phone: '+905321002030',
      email: 'oya@example.com',
    });
  });

  test('keeps a phone and an email that do not parse, as typed', async () => {
    const contact = { phone: 'after 5, ask for Oya', email: 'Oya at example' };
    expect(await readLead(await putLead(company, contact))).toMatchObject(contact);
  });

  test('reads a form’s empty fields as absent', async () => {
    const id = await putLead(company, { phone: '', email: ' ', message: '', chatId: '' });
    expect(await readLead(id)).toMatchObject({ phone: null, email: null, message: '', chatId: null });
  });

  test('a repeated request does not undo an agent’s work', async () => {
    const id = await putLead(company, {}, { status: 'contacted', assigneeId: 'deniz' });
    const storedLead = await readLead(id);
    await company.callApi('site', 'PUT', `/v1/leads/${id}`, LEAD);
    expect(await readLead(id)).toEqual(storedLead);
  });

  test.each([
    ['departmentId', { departmentId: 'unknown' }],
    ['source', { source: 'billboard' }],
    ['name', { name: ' ' }],
    ['message', { message: 'a'.repeat(10_001) }],
    ['chatId', { chatId: '../users/deniz' }],
  ])('refuses an invalid %s by name', async (field, changes) => {
    const { status, body } = await company.sendRequest('site', 'PUT', '/v1/leads/invalid', { ...LEAD, ...changes });
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(`${field}:`)]);
  });

  test('accepts any text as a phone and an email', async () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 40 });
    await fc.assert(
      fc.asyncProperty(text, text, async (phone, email) => {
        expect((await readLead(await putLead(company, { phone, email }))).status).toBe('new');
      }),
      { numRuns: 10 },
    );
  });
});

describe('duplicates', () => {
  test('a second lead with the same number in another format is kept and flagged', async () => {
    const firstId = await putLead(company, { phone: '0555 111 22 33' });
    const secondId = await putLead(company, { phone: '+905551112233', source: 'chatbot' });
    expect([(await readLead(firstId)).duplicateOfId, (await readLead(secondId)).duplicateOfId]).toEqual([
      null,
      firstId,
    ]);
  });

  test('a second lead with the same email is flagged', async () => {
    const firstId = await putLead(company, { email: 'ipek@example.com' });
    expect((await readLead(await putLead(company, { email: 'IPEK@example.com' }))).duplicateOfId).toBe(firstId);
  });

  test('another department’s lead is not a duplicate', async () => {
    await putLead(company, { phone: '+905551110001', departmentId: 'support' });
    expect((await readLead(await putLead(company, { phone: '+905551110001' }))).duplicateOfId).toBeNull();
  });

  test('two visitors who typed the same placeholder are not duplicates', async () => {
    await putLead(company, { phone: '-', email: 'none' });
    expect((await readLead(await putLead(company, { phone: '-', email: 'none' }))).duplicateOfId).toBeNull();
  });
});

describe('alerts', () => {
  test('a lead that is sent twice alerts each member of its department once, and nobody else', async () => {
    const id = await putLead(company, { departmentId: 'support' });
    await company.callApi('site', 'PUT', `/v1/leads/${id}`, LEAD);
    expect(await listAlertedUserIds(company, id, 'lead_new')).toEqual(['burak', 'zeynep']);
  });

  test('taking a lead clears its alerts', async () => {
    const id = await putLead(company, {}, { assigneeId: 'deniz' });
    await expect.poll(() => listAlertedUserIds(company, id, 'lead_new')).toEqual([]);
  });
});

test('the counts follow new leads and status changes, by source', async () => {
  await company.callApi('panel', 'PUT', '/v1/departments/export', { name: 'Export', ringOrder: [] });
  const readCounts = (status: string) => company.readDocument(`leadCounts/${status}/byDepartment/export`);

  await putLead(company, { departmentId: 'export', source: 'chatbot' });
  await putLead(company, { departmentId: 'export' }, { status: 'contacted' });

  await expect.poll(() => readCounts('new')).toMatchObject({ web_form: 0, chatbot: 1 });
  await expect.poll(() => readCounts('contacted')).toMatchObject({ web_form: 1, chatbot: 0 });
});

test('the change feed lists only the leads that changed after its cursor', async () => {
  const { cursor } = await company.callApi('panel', 'GET', '/v1/leads');
  const id = await putLead(company, LEAD);
  const { items } = await company.callApi('panel', 'GET', `/v1/leads?after=${cursor}`);
  expect(items).toMatchObject([{ ...LEAD, id, status: 'new', createdAt: expect.stringMatching(/^\d{4}-/) }]);
});
