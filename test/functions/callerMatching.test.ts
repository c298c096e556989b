import { beforeAll, expect, test } from 'vitest';
import { createTestCompany } from '@test/support/company';
import { createCallerNumber, createPbxClient, SALES_NUMBER, SUPPORT_NUMBER } from '@test/support/pbxClient';

const LEAD_NUMBER = '+905552223344';
let company;
let pbx;

function putLead(id: string, name: string, phone: string) {
  const lead = { departmentId: 'sales', source: 'web_form', name, phone, message: 'Ten desks' };
  return company.callApi('site', 'PUT', `/v1/leads/${id}`, lead);
}

function putCustomer(id: string, name: string, phone: string) {
  return company.callApi('panel', 'PUT', `/v1/customers/${id}`, {
    name,
    companyName: 'Marmara Hukuk',
    phones: [phone],
  });
}

async function receiveCall(from: string, to = SALES_NUMBER) {
  const call = pbx.createIncomingCall(from, to);
  return { ...(await call.requestNext(0)), ...(await call.readLog()) };
}

beforeAll(async () => {
  company = await createTestCompany();
  pbx = createPbxClient(company);
  await putCustomer('ayse', 'Ayşe Demir', '0 (555) 111 22 33');
  await putCustomer('placeholder', 'No Number', '0000000000');
  await putLead('ayse', 'Ayşe D.', '+905551112233');
  await putLead('gokhan', 'Gökhan Arslan', LEAD_NUMBER);
});

test.each(['+905551112233', '905551112233', '05551112233', '00905551112233'])(
  'a call from %s matches the customer before the lead',
  async (from) => {
    expect(await receiveCall(from)).toMatchObject({
      callerName: 'Ayşe Demir',
      customerId: 'ayse',
      fromNumber: '+905551112233',
    });
  },
);

test.each(['', null, 'anonymous', 'Restricted', '0000000000'])(
  'the withheld number %j matches nobody',
  async (from) => {
    expect(await receiveCall(from)).toMatchObject({ callerName: '', contact: null, remoteNumber: '' });
  },
);

test('the call holds the company, last activity and open proposals of the customer', async () => {
  const number = createCallerNumber();
  await putCustomer('mert', 'Mert Yılmaz', number);
  for (const status of ['sent', 'accepted']) {
    const proposal = { customerId: 'mert', title: `Desks, ${status}`, amount: '1250.50', currency: 'TRY', status };
    await company.callApi('panel', 'PUT', `/v1/proposals/${status}`, proposal);
  }
  const activity = {
    customerId: 'mert',
    type: 'meeting',
    text: 'Showroom visit',
    at: '2026-01-05T10:00:00Z',
    userId: 'emre',
  };
  await company.callApi('panel', 'PUT', '/v1/activities/visit', activity);

  expect((await receiveCall(number)).contact).toMatchObject({
    companyName: 'Marmara Hukuk',
    lastActivity: { type: 'meeting', text: 'Showroom visit', userId: 'emre' },
    openProposals: [{ title: 'Desks, sent', amount: '1250.50' }],
  });
});

test('a lead of the called department gives its record', async () => {
  expect(await receiveCall(LEAD_NUMBER)).toMatchObject({
    callerName: 'Gökhan Arslan',
    leadId: 'gokhan',
    contact: { lead: { status: 'new', message: 'Ten desks' } },
  });
});

test('a lead of another department gives its name only', async () => {
  expect(await receiveCall(LEAD_NUMBER, SUPPORT_NUMBER)).toMatchObject({
    callerName: 'Gökhan Arslan',
    departmentId: 'support',
    leadId: null,
    contact: { lead: null },
  });
});

test('a name with quotes and line breaks is safe in the reply and intact on the call', async () => {
  const number = createCallerNumber();
  const name = 'Ali "Usta"\r\nX-Call-Id: 1';
  await putCustomer('ali', name, number);
  expect(await receiveCall(number)).toMatchObject({ callerName: "Ali 'Usta' X-Call-Id: 1", contact: { name } });
});

test('a call that ends twice adds one activity to its customer', async () => {
  const call = pbx.createOutgoingCall('101', '0555 111 22 33');
  await call.reportStart();
  await call.reportEnd();
  await call.reportEnd();
  const activities = await company.readCollection('activities');
  expect(activities.filter(({ callId }) => callId === call.callId)).toMatchObject([
    { customerId: 'ayse', userId: 'deniz' },
  ]);
});

test('an ended call becomes the last call of its lead', async () => {
  const call = pbx.createOutgoingCall('101', LEAD_NUMBER);
  await call.reportStart();
  await call.reportEnd({ sipStatus: 486 });
  expect((await company.readDocument('leads/gokhan')).lastCall).toMatchObject({ callId: call.callId, outcome: 'busy' });
});
