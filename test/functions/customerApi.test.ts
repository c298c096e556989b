import { range, sum } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { SERVER_TIME } from '@/domain/timeValue';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';

const company = await createTestCompany();
const phone = await linkPhoneClient(company, 'deniz');
afterAll(() => phone.close());

const CUSTOMER = { name: 'Ayşe Demir', phones: ['0 (555) 111 22 33'] };
const PROPOSAL = { customerId: 'ayse', title: 'Chairs', amount: '10', currency: 'TRY', status: 'sent' };
const ACTIVITY = { customerId: 'ayse', type: 'note', text: 'Moving', at: '2027-01-05T12:00:00+03:00', userId: 'deniz' };

const sendRequest = (method: string, path: string, body?) => company.sendRequest('panel', method, `/v1/${path}`, body);
const importCustomers = (customers) => sendRequest('POST', 'customers/batch', { customers });
const readCount = async () =>
  sum(Object.values((await company.readDocument('customerCounts/directory')).countByLetter));

async function readFeed(collection: string, after = '') {
  const { body } = await sendRequest('GET', `${collection}?after=${after}`);
  if (!body.hasMore) return body;
  const laterPages = await readFeed(collection, body.cursor);
  return { ...laterPages, items: [...body.items, ...laterPages.items] };
}

async function createAgentEditedCustomer(id: string) {
  await sendRequest('PUT', `customers/${id}`, CUSTOMER);
  const edit = { name: 'Edited by agent', ownerId: 'deniz', updatedAt: SERVER_TIME, needsReconcile: true };
  await phone.updateDocument(`customers/${id}`, edit);
}

await sendRequest('PUT', 'customers/ayse', CUSTOMER);

describe('PUT and DELETE', () => {
  test('details are stored in their normal form', async () => {
    const phones = ['0 (555) 111 22 33', '+905551112233', 'ext. 12'];
    await sendRequest('PUT', 'customers/messy', { name: ' Ayşe ', companyName: '', phones, email: ' A@Site.Example' });
    expect(await company.readDocument('customers/messy')).toMatchObject({
      name: 'Ayşe',
      companyName: null,
      phones: ['+905551112233', 'ext. 12'],
      email: 'a@site.example',
      ownerId: null,
    });
  });

  test.each([
    ['customers', CUSTOMER],
    ['proposals', PROPOSAL],
    ['activities', ACTIVITY],
  ])('a repeated PUT of %s changes nothing', async (collection, body) => {
    await sendRequest('PUT', `${collection}/repeated`, body);
    const { updatedAt } = await company.readDocument(`${collection}/repeated`);
    expect((await sendRequest('PUT', `${collection}/repeated`, body)).status).toBe(200);
    expect((await company.readDocument(`${collection}/repeated`)).updatedAt).toEqual(updatedAt);
  });

  test.each([
    ['customers', 'phones', { name: 'No contact' }],
    ['customers', 'name', { ...CUSTOMER, name: 'a'.repeat(201) }],
    ['customers', 'ownerId', { ...CUSTOMER, ownerId: 'absent' }],
    ['customers', 'updatedAt', { ...CUSTOMER, updatedAt: 'yesterday' }],
    ['proposals', 'amount', { ...PROPOSAL, amount: '-1' }],
    ['proposals', 'amount', { ...PROPOSAL, amount: 0.1 + 0.2 }],
    ['proposals', 'customerId', { ...PROPOSAL, customerId: 'absent' }],
    ['activities', 'text', { ...ACTIVITY, text: ' ' }],
    ['activities', 'userId', { ...ACTIVITY, userId: 'absent' }],
  ])('%s with a bad %s get a 400 that names it', async (collection, field, body) => {
    const { status, body: reply } = await sendRequest('PUT', `${collection}/invalid`, body);
    expect([status, reply.error.message.split(':')[0]]).toEqual([400, field]);
  });

  test('a PUT over an agent’s edit gets 409 and overwrites nothing', async () => {
    await createAgentEditedCustomer('contested');
    expect((await sendRequest('PUT', 'customers/contested', CUSTOMER)).status).toBe(409);
    expect((await company.readDocument('customers/contested')).name).toBe('Edited by agent');
  });

  test('a PUT with the updatedAt from the feed replaces an agent’s edit and keeps the owner', async () => {
    await createAgentEditedCustomer('merged');
    const { updatedAt } = (await readFeed('customers')).items.find(({ id }) => id === 'merged');
    await sendRequest('PUT', 'customers/merged', { ...CUSTOMER, updatedAt });
    expect(await company.readDocument('customers/merged')).toMatchObject({ name: CUSTOMER.name, ownerId: 'deniz' });
  });

  test('deleting a customer twice lowers the count once', async () => {
    await sendRequest('PUT', 'customers/counted', CUSTOMER);
    const initialCount = await readCount();
    await sendRequest('DELETE', 'customers/counted');
    await sendRequest('DELETE', 'customers/counted');
    expect(await readCount()).toBe(initialCount - 1);
  });

  test('deleting a customer keeps its proposals', async () => {
    await sendRequest('PUT', 'customers/parent', CUSTOMER);
    await sendRequest('PUT', 'proposals/child', { ...PROPOSAL, customerId: 'parent' });
    await sendRequest('DELETE', 'customers/parent');
    expect((await company.readDocument('proposals/child')).deleted).toBe(false);
  });
});

describe('batch import', () => {
  const buildRows = (prefix: string, rowCount: number) =>
    range(rowCount).map((index) => ({ id: `${prefix}${index}`, name: `B ${index}`, email: 'b@c.example' }));

  test('a repeated batch of 500 is counted once', async () => {
    const initialCount = await readCount();
    await importCustomers(buildRows('full', 500));
    await importCustomers(buildRows('full', 500));
    expect(await readCount()).toBe(initialCount + 500);
  });

  test.each([
    ['customers', buildRows('refused', 501)],
    ['customers.1.phones', [...buildRows('refused', 1), { id: 'other', name: 'No contact' }]],
    ['customers.0.id', [...buildRows('refused', 1), ...buildRows('refused', 1)]],
    ['customers.1.ownerId', [...buildRows('refused', 1), { ...CUSTOMER, id: 'other', ownerId: 'absent' }]],
  ])('a batch with a bad %s stores nothing', async (field, rows) => {
    const { status, body } = await importCustomers(rows);
    expect([status, body.error.message.split(':')[0]]).toEqual([400, field]);
    expect(await company.readDocument('customers/refused0')).toBeUndefined();
  });

  test('a batch over an agent’s edit gets a 409 that names the customer', async () => {
    await createAgentEditedCustomer('imported');
    const { status, body } = await importCustomers([{ ...CUSTOMER, id: 'imported' }]);
    expect([status, body.error.message]).toEqual([409, expect.stringContaining('customers/imported')]);
  });
});

describe('change feed', () => {
  test('pages through changes of the same time without a gap or a repeat', async () => {
    const { cursor } = await readFeed('customers');
    const ids = range(250).map((index) => `feed_${100 + index}`);
    // One earlier change moves the page boundary into the middle of a transaction's rows.
    await sendRequest('PUT', 'customers/earlier', CUSTOMER);
    await importCustomers(ids.map((id) => ({ id, name: 'F', email: 'f@c.example' })));
    expect((await readFeed('customers', cursor)).items.map(({ id }) => id)).toEqual(['earlier', ...ids]);
  });

  test('keeps its cursor when nothing changed', async () => {
    const { cursor } = await readFeed('proposals');
    expect(await readFeed('proposals', cursor)).toEqual({ items: [], cursor, hasMore: false });
  });

  test('lists the public fields, with ISO times', async () => {
    const { cursor } = await readFeed('activities');
    await sendRequest('PUT', 'activities/listed', ACTIVITY);
    expect((await readFeed('activities', cursor)).items).toEqual([
      {
        ...ACTIVITY,
        id: 'listed',
        at: '2027-01-05T09:00:00.000Z',
        callId: null,
        deleted: false,
        updatedAt: expect.stringMatching(/Z$/),
      },
    ]);
  });

  test('lists a deletion as a tombstone', async () => {
    await sendRequest('PUT', 'proposals/withdrawn', PROPOSAL);
    const { cursor } = await readFeed('proposals');
    await sendRequest('DELETE', 'proposals/withdrawn');
    expect((await readFeed('proposals', cursor)).items).toEqual([
      { id: 'withdrawn', deleted: true, updatedAt: expect.any(String) },
    ]);
  });

  test.each(['nonsense', '1_2_a/b', '999999999999_0_a'])('refuses the cursor %s', async (cursor) => {
    expect((await sendRequest('GET', `customers?after=${cursor}`)).status).toBe(400);
  });
});
