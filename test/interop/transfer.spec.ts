import { expectHeardTones, expectMediaReleased, TONES_HZ } from '@test/support/callAudio';
import { verifyInternalTransfer } from '@test/support/internalTransfer';
import {
  answerCall,
  createCaller,
  expect,
  getCallButton,
  getIncomingCall,
  SALES_NUMBER,
  startTransfer,
} from '@test/support/phoneTest';
import { expectCustomerCall, expectPeerTone, expectTwoWayAudio, readCustomerCall, test as sipTest } from './sipTest';

const test = sipTest.extend({
  /** The agent holds the customer and talks to a teammate. */
  consultation: async ({ company, openPhone, customer }, provide) => {
    const [page, teammatePage] = await Promise.all([
      openPhone('deniz'),
      openPhone('zeynep', { toneHz: TONES_HZ.teammate }),
      createCaller(company),
    ]);
    customer.dialNumber(SALES_NUMBER);
    await answerCall(page);
    await expectTwoWayAudio(page, customer);

    await startTransfer(page, 'Zeynep Öztürk');
    await expect(getIncomingCall(teammatePage)).toContainText(/Deniz Aksoy.*Ayşe Demir/);
    await answerCall(teammatePage);
    await expectHeardTones(page, [TONES_HZ.teammate]);
    await expectHeardTones(teammatePage, [TONES_HZ.agent]);
    await expectPeerTone(customer, null);
    await provide({ page, teammatePage });
  },
});

test('a completed transfer connects the caller to the teammate, who stays reserved until the end', async ({
  company,
  customer,
  consultation: { page, teammatePage },
}) => {
  const readActiveCall = async (userId: string) => (await company.readDocument(`users/${userId}`)).activeCall;

  await getCallButton(page, 'Complete').click();

  await expectMediaReleased(page);
  await expect(getCallButton(teammatePage, 'Ayşe Demir')).toBeVisible();
  await expect.poll(() => readActiveCall('deniz')).toBeNull();
  await expectTwoWayAudio(teammatePage, customer, TONES_HZ.teammate);
  const call = await readCustomerCall(company);
  expect(call).toMatchObject({ outcome: 'transferred', transferredToId: 'zeynep', endedAt: null });
  expect(await readActiveCall('zeynep')).toMatchObject({ callId: call.id });

  await getCallButton(teammatePage, 'Hang up').click();
  await expectCustomerCall(company, { outcome: 'transferred', isEndReported: true });
  await expect.poll(() => readActiveCall('zeynep')).toBeNull();
});

test('a cancelled transfer releases the teammate and brings the caller back', async ({
  company,
  customer,
  consultation: { page, teammatePage },
}) => {
  await getCallButton(page, 'Cancel').click();

  await expectMediaReleased(teammatePage);
  await expectTwoWayAudio(page, customer);
  await expectCustomerCall(company, { outcome: 'answered', endedAt: null });
});

test('a call between two phones is transferred to a third, and each end shows the other', verifyInternalTransfer);
