import { HOST } from '@dev/addresses';
import { PORTS } from '@dev/ports';
import { getVisibleText } from '@test/support/browserTest';
import { expectMediaReleased } from '@test/support/callAudio';
import {
  answerCall,
  dialNumber,
  getCallScreen,
  getIncomingCall,
  openDialer,
  ringIn,
  UNKNOWN_NUMBER,
  waitUntilRoutable,
} from '@test/support/phoneTest';
import { advanceUntilVisible, expect, FAILURE_MODES, getAlert, getToast, test } from './faultTest';

for (const mode of FAILURE_MODES) {
  test(`while the PBX is ${mode}, the phone says so and leaves routing, then rings again`, async ({
    company,
    openPhone,
    setServiceMode,
  }) => {
    const page = await openPhone('deniz');

    await setServiceMode('pbx', mode);
    await advanceUntilVisible(getAlert(page, 'Phone system unreachable'));
    await expect(page.getByRole('button', { name: 'Status: No line' })).toBeVisible();
    await expect.poll(() => company.readDocument('extensions/deniz')).toMatchObject({ status: 'offline' });

    await setServiceMode('pbx', 'up');
    await advanceUntilVisible(getVisibleText(page, 'Registered'));
    await waitUntilRoutable(company, 'deniz');
    await ringIn(company);
    await expect(getIncomingCall(page)).toBeVisible();
  });
}

test('a call that a restarted PBX has lost ends, and frees the agent', async ({
  company,
  openPhone,
  setServiceMode,
}) => {
  const page = await openPhone('deniz');
  const call = await ringIn(company);
  await answerCall(page);
  await expect.poll(call.readLog).toMatchObject({ connectedUserIds: ['deniz'] });

  await setServiceMode('pbx', 'down');
  await expect(getCallScreen(page)).toContainText('Reconnecting');
  await setServiceMode('pbx', 'up');

  await expect(page).toHaveURL(`/call/${call.callId}`);
  await expectMediaReleased(page);
  await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ activeCall: null });
});

test('a call placed through a hanging PBX fails as unreachable', async ({ openPhone, setServiceMode }) => {
  const page = await openPhone('deniz');
  await openDialer(page);
  await setServiceMode('pbx', 'hanging');

  await dialNumber(page, UNKNOWN_NUMBER);
  await expect(getCallScreen(page)).toContainText('Calling');

  await advanceUntilVisible(getVisibleText(page, 'Unreachable'));
  await expectMediaReleased(page);
});

test('an answered call whose microphone never opens is reported as cut off', async ({ company, openPhone }) => {
  const page = await openPhone('deniz');
  await ringIn(company);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => new Promise(() => (window.isMicrophoneRequested = true));
  });

  await getIncomingCall(page).getByRole('button', { name: 'Answer' }).click();
  await page.waitForFunction(() => window.isMicrophoneRequested);
  await page.clock.fastForward('10');

  await expect(getToast(page, 'was cut off')).toBeVisible();
  await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ activeCall: null });
});

test('refused credentials are explained, and the phone registers once the admin corrects them', async ({
  company,
  openApp,
}) => {
  const url = `ws://${HOST}:${PORTS.pbx}/${company.companyId}`;
  const setSipDomain = (domain: string) =>
    company.callApi('panel', 'PATCH', '/v1/settings', { sip: { url, domain, iceServers: [] } });
  await setSipDomain('wrong.pbx.test');

  const page = await openApp('deniz');
  await expect(getAlert(page, 'The phone system refused this phone')).toBeVisible();

  await setSipDomain(`${company.companyId}.pbx.test`);
  await expect(getVisibleText(page, 'Registered')).toBeVisible();
});
