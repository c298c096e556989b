import { disconnectServer, getVisibleText } from '@test/support/browserTest';
import { expectHeardTones, expectMediaReleased, recordSpeech, TONES_HZ } from '@test/support/callAudio';
import { setAppState } from '@test/support/notifications';
import {
  createCaller,
  CUSTOMER_NUMBER,
  dialNumber,
  expect,
  getCallButton,
  getCallScreen,
  openDialer,
  test,
} from '@test/support/phoneTest';

const getNumberField = (page) => page.getByRole('textbox', { name: 'Number or extension' });
const listPbxCalls = async (company) => (await company.callDevPanel('GET', '/api/calls')).calls;

test('a national number is dialed in E.164 form, shows its customer and carries a tone each way', async ({
  company,
  openPhone,
}) => {
  const [page] = await Promise.all([openPhone('deniz'), createCaller(company)]);
  await company.callDevPanel('PUT', `/api/pbx/numbers/${CUSTOMER_NUMBER}`, { toneHz: TONES_HZ.caller });
  await openDialer(page);

  await dialNumber(page, '0555 111 22 33');

  await expect(getCallScreen(page)).toContainText(/Connected.*Ayşe Demir/);
  await expectHeardTones(page, [TONES_HZ.caller]);
  await expect
    .poll(() => listPbxCalls(company))
    .toMatchObject([{ to: CUSTOMER_NUMBER, heard: { toneHz: TONES_HZ.agent } }]);
});

test('typed digits match customers and teammates, and tapping a match calls it', async ({ company, openPhone }) => {
  const [page] = await Promise.all([openPhone('emre'), createCaller(company)]);
  await company.callDevPanel('PUT', '/api/pbx/teammates/deniz', { ringMs: 0 });
  await openDialer(page);

  for (const key of '2233') await page.getByRole('button', { name: key, exact: true }).click();
  await expect(page.getByRole('button', { name: 'Call Ayşe Demir' })).toBeVisible();
  await getNumberField(page).fill('10');
  await page.getByRole('button', { name: 'Call Deniz Aksoy' }).click();

  await expect(getCallScreen(page)).toContainText(/Connected.*Deniz Aksoy.*Extension 101/);
});

test('a number from a link or the clipboard only fills the dialer', async ({ company, openPhone }) => {
  const page = await openPhone('deniz', {
    permissions: ['microphone', 'notifications', 'clipboard-read', 'clipboard-write'],
  });

  await page.goto(`/dialer?number=${CUSTOMER_NUMBER}`);
  await expect(getNumberField(page)).toHaveValue(CUSTOMER_NUMBER);
  await page.evaluate(() => navigator.clipboard.writeText('Tél. : +33 6 12 34 56 78'));
  await page.getByRole('button', { name: 'Paste' }).click();

  await expect(getNumberField(page)).toHaveValue('+33612345678');
  expect(await listPbxCalls(company)).toEqual([]);
});

test('busy, unreachable and not found are shown and spoken in the user’s language', async ({ company, openPhone }) => {
  const page = await openPhone('deniz');
  const listUtterances = await recordSpeech(page);
  await openDialer(page);

  for (const [number, title, spokenText] of [
    ['0555 000 04 86', 'Line busy', 'is busy'],
    ['0555 000 04 80', 'Unreachable', 'is unreachable'],
    ['0555 000 04 04', 'Number not found', 'number not found'],
  ]) {
    await dialNumber(page, number);
    await expect(getCallScreen(page).getByText(title, { exact: true })).toBeVisible();
    await expect
      .poll(async () => (await listUtterances()).at(-1))
      .toEqual({ text: expect.stringContaining(spokenText), lang: 'en-GB' });
    await getCallButton(page, 'Close').click();
  }

  await company.putUser('deniz', { language: 'tr' });
  await page.getByRole('button', { name: 'Ara', exact: true }).click();
  await expect
    .poll(listUtterances)
    .toContainEqual({ text: expect.stringContaining('numara bulunamadı'), lang: 'tr-TR' });
  await expectMediaReleased(page);
});

test('a call cancelled while it rings is logged as cancelled and announces nothing', async ({ company, openPhone }) => {
  const page = await openPhone('deniz');
  const listUtterances = await recordSpeech(page);
  await openDialer(page);
  await dialNumber(page, '0555 000 04 08');
  await expect(getCallScreen(page)).toContainText('Ringing');

  await getCallButton(page, 'Hang up').click();

  await expect.poll(() => company.readCollection('calls')).toMatchObject([{ outcome: 'cancelled' }]);
  expect(await listUtterances()).toEqual([]);
  await expectMediaReleased(page);
});

test('offline, a call is refused but an emergency number still opens the phone’s own dialer', async ({
  company,
  openPhone,
}) => {
  const page = await openPhone('deniz');
  await openDialer(page);
  await disconnectServer(page);

  await dialNumber(page, CUSTOMER_NUMBER);
  await expect(page.getByRole('status')).toContainText('You can’t call while offline');
  await dialNumber(page, '112');
  await expect(page.getByRole('status')).toContainText('its own dialer opens with 112');

  expect(await listPbxCalls(company)).toEqual([]);
});

test('a denied microphone blocks calling with an explanation, until it is allowed', async ({ company, openApp }) => {
  const page = await openApp('deniz', { permissions: ['notifications'] });
  await expect(getVisibleText(page, 'The microphone is blocked')).toBeVisible();
  await openDialer(page);

  await dialNumber(page, CUSTOMER_NUMBER);
  await expect(page.getByRole('alertdialog', { name: 'The microphone is blocked' })).toBeVisible();
  await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ hasMicrophone: false });
  expect(await listPbxCalls(company)).toEqual([]);

  await page.context().grantPermissions(['microphone']);
  await setAppState(page, 'active');
  await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ hasMicrophone: true });
});

test('the first call explains the microphone before the system asks for it', async ({ company, openPhone }) => {
  const page = await openPhone('deniz');
  // Playwright can grant or deny a permission, but cannot leave it unanswered.
  await page.evaluate(() => void (navigator.permissions.query = async () => ({ state: 'prompt' })));
  await openDialer(page);

  await dialNumber(page, CUSTOMER_NUMBER);
  const explanation = page.getByRole('alertdialog', { name: 'Calls need the microphone' });
  await expect(explanation).toBeVisible();
  expect(await listPbxCalls(company)).toEqual([]);
  await explanation.getByRole('button', { name: 'Continue' }).click();

  await expect(getCallScreen(page)).toContainText('Connected');
});
