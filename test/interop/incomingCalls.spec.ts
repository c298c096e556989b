import { SAMPLE_DEPARTMENTS } from '@dev/sample/directory';
import { expectHeardTones, expectMediaReleased, TONES_HZ } from '@test/support/callAudio';
import {
  answerCall,
  createCaller,
  expect,
  getCallButton,
  getIncomingCall,
  SALES_NUMBER,
} from '@test/support/phoneTest';
import { expectCustomerCall, expectPeerTone, expectTwoWayAudio, readCustomerCall, test } from './sipTest';

test('a customer’s call shows their name, carries a tone each way and is logged', async ({
  company,
  openPhone,
  customer,
}) => {
  const [page] = await Promise.all([openPhone('deniz'), createCaller(company)]);

  customer.dialNumber(SALES_NUMBER);
  await expect(getIncomingCall(page)).toContainText(/Incoming call · Sales.*Ayşe Demir/);
  await answerCall(page);
  await expectTwoWayAudio(page, customer);
  customer.hangUp();

  await expectCustomerCall(company, { outcome: 'answered', userId: 'deniz', customerId: 'ayse', isEndReported: true });
  await expect(page).toHaveURL(`/call/${(await readCustomerCall(company)).id}`);
  await expectMediaReleased(page);
});

test('hold reaches the caller and silences both sides until the call is resumed', async ({ openPhone, customer }) => {
  const page = await openPhone('deniz');
  customer.dialNumber(SALES_NUMBER);
  await answerCall(page);
  await expectTwoWayAudio(page, customer);

  await getCallButton(page, 'Hold').click();
  await expect.poll(customer.getOutput).toContain('a=sendonly');
  await expectPeerTone(customer, null);
  await expectHeardTones(page, []);

  await getCallButton(page, 'Resume').click();
  await expectTwoWayAudio(page, customer);
});

test('a declined call moves to the next member of the ring order', async ({ company, openPhone, customer }) => {
  const [firstPage, secondPage] = await Promise.all([
    openPhone('deniz'),
    openPhone('emre', { toneHz: TONES_HZ.teammate }),
  ]);
  customer.dialNumber(SALES_NUMBER);

  await getIncomingCall(firstPage).getByRole('button', { name: 'Decline' }).click();
  await answerCall(secondPage);

  await expectTwoWayAudio(secondPage, customer, TONES_HZ.teammate);
  await expectCustomerCall(company, {
    attempts: [
      { userId: 'deniz', result: 'declined' },
      { userId: 'emre', result: 'answered' },
    ],
  });
});

test('a call that rings out on each phone in turn is the department’s missed call', async ({
  company,
  openPhone,
  customer,
}) => {
  const department = { ...SAMPLE_DEPARTMENTS.sales, ringOrder: ['emre', 'burak', 'deniz'], ringTimeoutSec: 4 };
  await company.callApi('panel', 'PUT', '/v1/departments/sales', department);
  const pages = await Promise.all([openPhone('deniz'), openPhone('emre')]);

  customer.dialNumber(SALES_NUMBER);

  await expect.poll(customer.getOutput).toContain('SIP/2.0 480');
  expect(customer.getOutput().match(/SIP\/2.0 180/g)).toHaveLength(2);
  await expectCustomerCall(company, {
    outcome: 'missed',
    departmentId: 'sales',
    attempts: [
      { userId: 'emre', result: 'no_answer' },
      { userId: 'burak', skipReason: 'unlinked' },
      { userId: 'deniz', result: 'no_answer' },
    ],
  });
  for (const page of pages) await expect(getIncomingCall(page)).toBeHidden();
});

test('a caller who hangs up stops the ringing', async ({ company, openPhone, customer }) => {
  const page = await openPhone('deniz');
  customer.dialNumber(SALES_NUMBER);
  await expect(getIncomingCall(page)).toBeVisible();

  customer.hangUp();

  await expectCustomerCall(company, { outcome: 'missed', attempts: [{ userId: 'deniz', result: 'cancelled' }] });
  await expect(getIncomingCall(page)).toBeHidden();
});
