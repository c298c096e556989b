import { afterAll, describe, expect, test } from 'vitest';
import { reassignCustomerAction, reconcileCustomerAction } from '@/domain/customers/actions';
import { buildCustomerIndexFields } from '@/domain/customers/customer';
import { SERVER_TIME } from '@/domain/timeValue';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';
import { runSweep } from '@dev/stack/sweep';
import { findCustomerByPhone, readCallerRecord, saveCallActivity } from '@functions/customers/callerRecord';

const company = await createTestCompany();
const { companyId } = company;
const agent = await linkPhoneClient(company, 'deniz');
const manager = await linkPhoneClient(company, 'selin');
afterAll(() => Promise.all([agent.close(), manager.close()]));

const AGENT_WRITE = { ownerId: 'deniz', updatedAt: SERVER_TIME, needsReconcile: true };

const putCustomer = (id: string, changes = {}) =>
  company.callApi('panel', 'PUT', `/v1/customers/${id}`, { name: 'Ayşe Demir', email: 'a@site.example', ...changes });
const putProposal = (id: string, customerId: string, changes = {}) =>
  company.callApi('panel', 'PUT', `/v1/proposals/${id}`, {
    customerId,
    title: id,
    amount: '0.10',
    currency: 'TRY',
    status: 'sent',
    ...changes,
  });
const readCustomer = (id: string) => company.readDocument(`customers/${id}`);

describe('derived fields', () => {
  test('open proposals are totaled per currency', async () => {
    await putCustomer('totals');
    await putProposal('sent', 'totals');
    await putProposal('draft', 'totals', { amount: '0.20', status: 'draft' });
    await putProposal('euro', 'totals', { amount: '5', currency: 'EUR' });
    await putProposal('accepted', 'totals', { status: 'accepted' });
    expect(await readCustomer('totals')).toMatchObject({
      openProposalCount: 3,
      openProposalTotals: [
        { amount: '5.00', currency: 'EUR' },
        { amount: '0.30', currency: 'TRY' },
      ],
    });
  });

  test('a proposal that moves to another customer leaves the first total', async () => {
    await Promise.all([putCustomer('source'), putCustomer('target')]);
    await putProposal('moved', 'source');
    await putProposal('moved', 'target');
    expect((await readCustomer('source')).openProposalTotals).toEqual([]);
  });

  test('a new total does not make the next PUT of the customer conflict', async () => {
    await putCustomer('quiet');
    await putProposal('quiet', 'quiet');
    await expect(putCustomer('quiet', { name: 'Renamed' })).resolves.toEqual({ id: 'quiet' });
  });

  test('the sweep updates the total when the phone never asks', async () => {
    await putCustomer('swept');
    await putProposal('swept', 'swept');
    await agent.updateDocument('proposals/swept', { ...AGENT_WRITE, status: 'accepted' });
    await runSweep();
    expect((await readCustomer('swept')).openProposalCount).toBe(0);
  });

  test('a customer made on a phone is counted once, however often it is reconciled', async () => {
    const contact = { name: 'Ülkü', companyName: null, phones: [], email: 'u@site.example' };
    const fields = { ...contact, ...buildCustomerIndexFields(contact), createdAt: SERVER_TIME, deleted: false };
    await agent.setDocument('customers/ulku', { ...fields, ...AGENT_WRITE });
    await Promise.all([1, 2].map(() => agent.callAction(reconcileCustomerAction, { customerId: 'ulku' })));
    expect((await company.readDocument('customerCounts/directory')).countByLetter.Ü).toBe(1);
  });

  test('search tokens cover both of two concurrent edits', async () => {
    await putCustomer('merged', { companyName: 'Marmara' });
    const staleContact = { name: 'Ayşe Kaya', companyName: null, phones: [], email: 'a@site.example' };
    const edit = { name: staleContact.name, ...buildCustomerIndexFields(staleContact), ...AGENT_WRITE };
    await agent.updateDocument('customers/merged', edit);
    await runSweep();
    expect((await readCustomer('merged')).searchTokens).toEqual(expect.arrayContaining(['kaya', 'marmara']));
  });
});

describe('ownership', () => {
  test.each(['deniz', null])('a manager reassigns a customer owned by %s', async (ownerId) => {
    const customerId = `from-${ownerId}`;
    await putCustomer(customerId, { ownerId });
    await manager.callAction(reassignCustomerAction, { customerId, ownerId: 'emre' });
    expect((await readCustomer(customerId)).ownerId).toBe('emre');
  });

  test.each([
    ['by an agent', agent, 'deniz', 'emre'],
    ['from another department', manager, 'zeynep', 'emre'],
    ['to another department', manager, 'deniz', 'zeynep'],
  ])('reassigning %s is refused', async (_, client, currentOwnerId, ownerId) => {
    await putCustomer('guarded', { ownerId: currentOwnerId });
    const request = client.callAction(reassignCustomerAction, { customerId: 'guarded', ownerId });
    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('removing a user frees their customers and proposals', async () => {
    await company.putUser('leaver');
    await putCustomer('freed', { ownerId: 'leaver' });
    await putProposal('freed', 'freed', { ownerId: 'leaver' });
    await company.callApi('panel', 'DELETE', '/v1/users/leaver');
    expect((await readCustomer('freed')).ownerId).toBeNull();
    expect((await company.readDocument('proposals/freed')).ownerId).toBeNull();
  });

  test('a change of department frees nothing', async () => {
    await company.putUser('mover');
    await putCustomer('kept', { ownerId: 'mover' });
    await company.putUser('mover', { departmentIds: ['support'] });
    expect((await readCustomer('kept')).ownerId).toBe('mover');
  });
});

describe('caller record', () => {
  test('a number saved in national form matches in E.164', async () => {
    await putCustomer('caller', { phones: ['0 (555) 111 22 33'] });
    expect(await findCustomerByPhone(companyId, '+905551112233')).toMatchObject({ id: 'caller' });
  });

  test('a deleted customer matches no caller', async () => {
    await putCustomer('former', { phones: ['+905551112299'] });
    await company.callApi('panel', 'DELETE', '/v1/customers/former');
    expect(await findCustomerByPhone(companyId, '+905551112299')).toBeNull();
  });

  test('holds the latest activity and only open proposals', async () => {
    await putCustomer('record');
    await putProposal('open', 'record');
    await putProposal('rejected', 'record', { status: 'rejected' });
    await saveCallActivity(companyId, { customerId: 'record', callId: 'later', userId: 'deniz', at: 2000 });
    await saveCallActivity(companyId, { customerId: 'record', callId: 'earlier', userId: 'deniz', at: 1000 });
    expect(await readCallerRecord(companyId, 'record')).toMatchObject({
      lastActivity: { callId: 'later' },
      openProposals: [{ id: 'open' }],
    });
  });

  test('repeated and unordered reports of a call leave one activity with its agent', async () => {
    for (const userId of [null, 'deniz', null]) {
      await saveCallActivity(companyId, { customerId: 'caller', callId: 'repeated', userId, at: 1000 });
    }
    const activities = (await company.readCollection('activities')).filter(({ callId }) => callId === 'repeated');
    expect(activities).toMatchObject([{ userId: 'deniz', text: '' }]);
  });
});
