import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  convertLeadAction,
  createLeadFromChatAction,
  reassignLeadAction,
  reopenLeadAction,
} from '@/domain/leads/actions';
import { runSweep } from '@dev/stack/sweep';
import { createTestCompany } from '@test/support/company';
import { listAlertedUserIds, putLead } from '@test/support/leads';
import { linkPhoneClient } from '@test/support/phoneClient';
import { findLeadByPhone, recordLeadCall } from '@functions/leads/leadCalls';

let company, agent, manager, otherDepartmentManager;

beforeAll(async () => {
  company = await createTestCompany();
  await company.putUser('zeynep', { role: 'manager' });
  [agent, manager, otherDepartmentManager] = await Promise.all(
    ['deniz', 'selin', 'zeynep'].map((userId) => linkPhoneClient(company, userId)),
  );
});

afterAll(() => Promise.all([agent, manager, otherDepartmentManager].map((client) => client.close())));

const FORBIDDEN = { code: 'forbidden' };
const readLead = (id: string) => company.readDocument(`leads/${id}`);

async function listActivityCallIds(customerId: string) {
  const activities = await company.readCollection('activities');
  return activities.filter((activity) => activity.customerId === customerId).map((activity) => activity.callId);
}

describe('reassigning', () => {
  test('alerts the current owner only', async () => {
    const leadId = await putLead(company);
    await manager.callAction(reassignLeadAction, { leadId, assigneeId: 'deniz' });
    await manager.callAction(reassignLeadAction, { leadId, assigneeId: 'emre' });
    await manager.callAction(reassignLeadAction, { leadId, assigneeId: 'emre' });
    expect((await readLead(leadId)).assigneeId).toBe('emre');
    await expect.poll(() => listAlertedUserIds(company, leadId, 'lead_assigned')).toEqual(['emre']);
  });

  test('is refused to the owner and to another department’s manager', async () => {
    const input = { leadId: await putLead(company, {}, { assigneeId: 'deniz' }), assigneeId: 'burak' };
    await expect(agent.callAction(reassignLeadAction, input)).rejects.toMatchObject(FORBIDDEN);
    await expect(otherDepartmentManager.callAction(reassignLeadAction, input)).rejects.toMatchObject(FORBIDDEN);
  });

  test('refuses an assignee outside the department', async () => {
    const input = { leadId: await putLead(company), assigneeId: 'zeynep' };
    await expect(manager.callAction(reassignLeadAction, input)).rejects.toMatchObject({ code: 'invalid_argument' });
  });
});

describe('reopening', () => {
  test('moves a lost lead to contacted and keeps its owner', async () => {
    const leadId = await putLead(company, {}, { status: 'lost', assigneeId: 'deniz' });
    await manager.callAction(reopenLeadAction, { leadId });
    expect(await readLead(leadId)).toMatchObject({ status: 'contacted', assigneeId: 'deniz' });
  });

  test('is refused to the owner and to another department’s manager', async () => {
    const leadId = await putLead(company, {}, { status: 'lost', assigneeId: 'deniz' });
    await expect(agent.callAction(reopenLeadAction, { leadId })).rejects.toMatchObject(FORBIDDEN);
    await expect(otherDepartmentManager.callAction(reopenLeadAction, { leadId })).rejects.toMatchObject(FORBIDDEN);
  });

  test('refuses a won lead', async () => {
    const leadId = await putLead(company, {}, { status: 'won' });
    await expect(manager.callAction(reopenLeadAction, { leadId })).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('a lead from a chat', () => {
  const input = { leadId: 'from-chat', chatId: 'elif', name: 'Elif Kaya', phone: '0533 200 30 40', message: 'Chairs' };

  beforeAll(() =>
    company.callApi('site', 'PUT', '/v1/chats/elif', { departmentId: 'sales', visitorName: 'Elif', visitorPage: '/' }),
  );

  test('belongs to the chat’s department and to the agent who made it', async () => {
    await agent.callAction(createLeadFromChatAction, input);
    expect(await readLead('from-chat')).toMatchObject({
      departmentId: 'sales',
      chatId: 'elif',
      assigneeId: 'deniz',
      phone: '+905332003040',
    });
  });

  test('is refused outside the chat’s department', async () => {
    await expect(otherDepartmentManager.callAction(createLeadFromChatAction, input)).rejects.toMatchObject(FORBIDDEN);
  });
});

describe('converting', () => {
  function convertToNewCustomer(leadId: string, name = 'Gökhan Arslan', client = agent) {
    const contact = { name, phones: ['0555 274 60 18'] };
    return client.callAction(convertLeadAction, { leadId, target: { kind: 'new', contact } });
  }

  test('two simultaneous requests create one customer', async () => {
    const leadId = await putLead(company);
    const [first, second] = await Promise.all([
      convertToNewCustomer(leadId, 'Tapped Twice'),
      convertToNewCustomer(leadId, 'Tapped Twice'),
    ]);
    const customers = (await company.readCollection('customers')).filter(({ name }) => name === 'Tapped Twice');
    expect(second).toEqual(first);
    expect(customers).toMatchObject([{ id: first.customerId, ownerId: 'deniz', phones: ['+905552746018'] }]);
  });

  test('links and claims the lead for an existing customer', async () => {
    const { customerId } = await convertToNewCustomer(await putLead(company));
    const leadId = await putLead(company);
    await agent.callAction(convertLeadAction, { leadId, target: { kind: 'existing', customerId } });
    expect(await readLead(leadId)).toMatchObject({ customerId, assigneeId: 'deniz' });
  });

  test('refuses a customer that does not exist', async () => {
    const input = { leadId: await putLead(company), target: { kind: 'existing', customerId: 'unknown' } };
    await expect(agent.callAction(convertLeadAction, input)).rejects.toMatchObject({ code: 'not_found' });
  });

  test('is refused for a colleague’s lead', async () => {
    const leadId = await putLead(company, {}, { assigneeId: 'emre' });
    await expect(convertToNewCustomer(leadId)).rejects.toMatchObject(FORBIDDEN);
  });

  test('is refused for another department’s unowned lead', async () => {
    const leadId = await putLead(company);
    await expect(convertToNewCustomer(leadId, 'Oya', otherDepartmentManager)).rejects.toMatchObject(FORBIDDEN);
  });

  test('works again once the customer has been deleted', async () => {
    const leadId = await putLead(company);
    const { customerId } = await convertToNewCustomer(leadId);
    await company.getRef(`customers/${customerId}`).update({ deleted: true });
    expect((await convertToNewCustomer(leadId)).customerId).not.toBe(customerId);
  });

  test('turns an earlier call with the lead’s number into one call activity', async () => {
    const leadId = await putLead(company, { phone: '+905554000001' });
    const callId = randomUUID();
    await company.callApi('pbx', 'POST', '/v1/started', { callId, extension: '101', to: '05554000001' });
    await company.callApi('pbx', 'POST', '/v1/ended', { callId, sipStatus: 486 });

    await convertToNewCustomer(leadId);
    const { customerId } = await convertToNewCustomer(leadId);

    expect(await listActivityCallIds(customerId)).toEqual([callId]);
  });
});

describe('calls', () => {
  const CALL = { callId: 'later', userId: 'deniz', outcome: 'busy', startedAt: Date.now() };

  test('a late report of an earlier call does not replace the last call', async () => {
    const phone = '+905554000002';
    const leadId = await putLead(company, { phone });
    await recordLeadCall(company.companyId, { ...CALL, phone });
    await recordLeadCall(company.companyId, { ...CALL, phone, callId: 'earlier', startedAt: CALL.startedAt - 1 });
    expect((await readLead(leadId)).lastCall).toMatchObject({ callId: 'later', outcome: 'busy' });
  });

  test('another department’s call is not shown on the lead', async () => {
    const phone = '+905554000003';
    const leadId = await putLead(company, { phone });
    await recordLeadCall(company.companyId, { ...CALL, phone, userId: 'zeynep' });
    expect((await readLead(leadId)).lastCall).toBeNull();
  });

  test('a call reaches the timeline of a linked customer who has another number', async () => {
    const phone = '+905554000004';
    await putLead(company, { phone }, { customerId: 'linked' });
    await recordLeadCall(company.companyId, { ...CALL, phone });
    expect(await listActivityCallIds('linked')).toEqual(['later']);
  });

  test('a caller matches the called department’s lead before a newer one', async () => {
    const phone = '+905554000005';
    const salesLeadId = await putLead(company, { phone });
    await putLead(company, { phone, departmentId: 'support' });
    expect((await findLeadByPhone(company.companyId, phone, ['sales'])).id).toBe(salesLeadId);
  });
});

describe('follow-up reminders', () => {
  function buildFollowUp(offsetMs: number) {
    const time = new Date(Date.now() + offsetMs);
    return { followUpAt: time, reminderAt: time };
  }

  test('nobody is reminded before the follow-up is due', async () => {
    const leadId = await putLead(company, {}, { assigneeId: 'deniz', ...buildFollowUp(86_400_000) });
    await runSweep();
    expect(await listAlertedUserIds(company, leadId, 'lead_follow_up')).toEqual([]);
  });

  test('after a reassignment the new owner gets one reminder', async () => {
    const leadId = await putLead(company, {}, { assigneeId: 'deniz', ...buildFollowUp(86_400_000) });
    await manager.callAction(reassignLeadAction, { leadId, assigneeId: 'emre' });
    expect((await readLead(leadId)).reminderAt).not.toBeNull();

    await company.getRef(`leads/${leadId}`).update(buildFollowUp(-1000));
    await Promise.all([runSweep(), runSweep()]);

    expect(await listAlertedUserIds(company, leadId, 'lead_follow_up')).toEqual(['emre']);
    expect((await readLead(leadId)).reminderAt).toBeNull();
  });

  test('an unowned lead reminds its department', async () => {
    const leadId = await putLead(company, { departmentId: 'support' }, buildFollowUp(-1000));
    await runSweep();
    expect(await listAlertedUserIds(company, leadId, 'lead_follow_up')).toEqual(['burak', 'zeynep']);
  });

  test('postponing a follow-up clears its reminder', async () => {
    const leadId = await putLead(company, {}, { assigneeId: 'deniz', ...buildFollowUp(-1000) });
    await runSweep();
    expect(await listAlertedUserIds(company, leadId, 'lead_follow_up')).toEqual(['deniz']);
    await company.getRef(`leads/${leadId}`).update(buildFollowUp(86_400_000));
    await expect.poll(() => listAlertedUserIds(company, leadId, 'lead_follow_up')).toEqual([]);
  });
});

test('leaving a department frees the user’s leads in that department only', async () => {
  await company.putUser('mover', { departmentIds: ['sales', 'support'] });
  const salesLeadId = await putLead(company, {}, { assigneeId: 'mover' });
  const supportLeadId = await putLead(company, { departmentId: 'support' }, { assigneeId: 'mover' });

  await company.putUser('mover', { departmentIds: ['support'] });

  expect([(await readLead(salesLeadId)).assigneeId, (await readLead(supportLeadId)).assigneeId]).toEqual([
    null,
    'mover',
  ]);
});
