import { expectMediaReleased, recordSpeech } from '@test/support/callAudio';
import { CUSTOMER_NUMBER, dialNumber, expect, getCallButton, getCallScreen, openDialer } from '@test/support/phoneTest';
import { startRefusingTrunk } from './servers/sipp';
import { expectCustomerCall, expectTwoWayAudio, test as sipTest } from './sipTest';

const test = sipTest.extend({
  dialerPage: async ({ openPhone }, provide) => {
    const page = await openPhone('deniz');
    await openDialer(page);
    await provide(page);
  },
});

test('a placed call carries a tone each way, and hanging up ends it at the far end', async ({
  company,
  dialerPage: page,
  customer,
}) => {
  await dialNumber(page, '0555 111 22 33');
  await expectTwoWayAudio(page, customer);

  await getCallButton(page, 'Hang up').click();

  await expect.poll(customer.getOutput).toContain('BYE sip:');
  await expectCustomerCall(company, { direction: 'out', outcome: 'answered', userId: 'deniz', isEndReported: true });
  await expectMediaReleased(page);
});

test('keypad digits reach the far end in order', async ({ dialerPage: page, customer }) => {
  await dialNumber(page, CUSTOMER_NUMBER);
  await expect(getCallScreen(page)).toContainText('Connected');

  await getCallButton(page, 'Keypad').click();
  for (const key of '110*#') await getCallButton(page, key).click();

  await expect.poll(customer.getReceivedDigits).toBe('110*#');
});

for (const { sipStatus, outcome, title, spokenText } of [
  { sipStatus: 486, outcome: 'busy', title: 'Line busy', spokenText: 'is busy' },
  { sipStatus: 480, outcome: 'unreachable', title: 'Unreachable', spokenText: 'is unreachable' },
  { sipStatus: 404, outcome: 'not_found', title: 'Number not found', spokenText: 'number not found' },
]) {
  test(`the trunk’s ${sipStatus} is shown, spoken and logged as ${outcome}`, async ({
    company,
    dialerPage: page,
    stopAfterTest,
  }) => {
    stopAfterTest(await startRefusingTrunk(sipStatus));
    const listUtterances = await recordSpeech(page);

    await dialNumber(page, CUSTOMER_NUMBER);

    await expect(getCallScreen(page).getByText(title, { exact: true })).toBeVisible();
    await expect.poll(listUtterances).toEqual([{ text: expect.stringContaining(spokenText), lang: 'en-GB' }]);
    await expectCustomerCall(company, { outcome, isEndReported: true });
  });
}

test('a call to an extension without a phone is refused on the Function’s decision', async ({
  company,
  dialerPage: page,
}) => {
  await dialNumber(page, '105');

  await expect(getCallScreen(page).getByText('Unreachable', { exact: true })).toBeVisible();
  await expect
    .poll(() => company.readCollection('calls'))
    .toMatchObject([{ outcome: 'unreachable', attempts: [{ userId: 'zeynep', skipReason: 'unlinked' }] }]);
});
