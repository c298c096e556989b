import { getCallerScript } from '@dev/pbx/callerScripts';
import { PORTS } from '@dev/ports';
import { disconnectServer, expect, getButton, getVisibleText, openTab } from '@test/support/browserTest';
import { AYSE, getCallRow, logCall, logMissedCall, observeRecordingAudio } from '@test/support/callLog';
import { answerCall, getIncomingCall, ringIn, test, waitUntilRoutable } from '@test/support/phoneTest';

const SUMMARY = getCallerScript(AYSE.phones[0]).summary.en;
const FILE_STORE_URL_PATTERN = new RegExp(`:${PORTS.fileStore}/`);

test.beforeEach(({ company }) => company.callApi('panel', 'PUT', '/v1/customers/ayse', AYSE));

const pressButton = (page, name: string) => getButton(page, name).click();

async function openLoggedCall(company, openApp, changes = {}) {
  await logCall(company, 'logged', changes);
  const page = await openApp('deniz');
  await getCallRow(page, 'Ayşe Demir').click();
  return page;
}

async function playRecording(page) {
  const readAudio = await observeRecordingAudio(page);
  await pressButton(page, 'Play recording');
  await expect.poll(readAudio).toMatchObject({ isPlaying: true });
  return readAudio;
}

test('after a call, its detail shows the summary, the sentiment and a playable recording', async ({
  company,
  openPhone,
}) => {
  // The retries keep the analysis pending long enough to be seen.
  await company.callDevPanel('PUT', '/api/analysis/fault', { fault: 'rate_limited', requestCount: 2 });
  const page = await openPhone('deniz');

  await ringIn(company);
  await answerCall(page);
  await getVisibleText(page, /^00:(0[4-9]|[1-5]\d)$/).waitFor();
  await pressButton(page, 'Hang up');

  await expect(getVisibleText(page, 'Processing…')).toBeVisible();
  await expect(getVisibleText(page, SUMMARY)).toBeVisible({ timeout: 45_000 });
  await expect(getVisibleText(page, 'Positive')).toBeVisible();
  await playRecording(page);
});

test('a failed analysis says so, and the recording still plays', async ({ company, openApp }) => {
  const page = await openLoggedCall(company, openApp, { analysisState: 'failed' });
  await expect(getVisibleText(page, 'Summary unavailable')).toBeVisible();
  await playRecording(page);
});

test('the player’s controls move the audio and change its speed', async ({ company, openApp }) => {
  const page = await openLoggedCall(company, openApp);
  const readAudio = await playRecording(page);
  await pressButton(page, 'Pause recording');
  const { recordingDurationSec } = await company.readDocument('calls/logged');

  await page.getByRole('slider').click();
  await expect.poll(async () => (await readAudio()).currentTime / recordingDurationSec).toBeCloseTo(0.5, 1);

  await page.getByRole('button', { name: 'Rewind 10 seconds' }).dblclick();
  await pressButton(page, 'Forward 10 seconds');
  await pressButton(page, 'Speed, 1×');
  await expect.poll(readAudio).toEqual({ isPlaying: false, currentTime: 10, playbackRate: 1.5 });
});

test('closing the screen stops the recording', async ({ company, openApp }) => {
  const page = await openLoggedCall(company, openApp);
  const readAudio = await playRecording(page);
  await pressButton(page, 'Back');
  await page.getByRole('heading', { name: 'Calls' }).waitFor();
  // Shorter than the recording, which would also stop at its end.
  await expect.poll(readAudio, { timeout: 5000 }).toMatchObject({ isPlaying: false });
});

test('an incoming call stops the recording', async ({ company, openApp }) => {
  const page = await openLoggedCall(company, openApp);
  const readAudio = await playRecording(page);
  await waitUntilRoutable(company, 'deniz');
  await ringIn(company);
  await getIncomingCall(page).waitFor();
  await expect.poll(readAudio, { timeout: 5000 }).toMatchObject({ isPlaying: false });
});

test('a recording that failed to load plays on the next try', async ({ company, openApp }) => {
  const page = await openLoggedCall(company, openApp);
  await page.route(FILE_STORE_URL_PATTERN, (route) => route.abort());
  await pressButton(page, 'Play recording');
  await expect(page.getByText('The recording didn’t load')).toBeVisible();

  await page.unroute(FILE_STORE_URL_PATTERN);

  await playRecording(page);
});

test('offline, the summary stays and the player says why it is disabled', async ({ company, openApp }) => {
  const page = await openLoggedCall(company, openApp);
  await getVisibleText(page, SUMMARY).waitFor();
  await disconnectServer(page);
  await expect(getVisibleText(page, 'Reconnect to play this recording.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play recording' })).toBeDisabled();
  await expect(getVisibleText(page, SUMMARY)).toBeVisible();
});

test('a teammate’s call shows who was rung, and no player', async ({ company, openApp }) => {
  const rings = [
    { userId: 'deniz', result: 'no_answer', durationSec: 20 },
    { userId: 'burak', result: 'skipped', skipReason: 'offline', durationSec: 0 },
    { userId: 'emre', result: 'answered', durationSec: 8 },
  ];
  const page = await openLoggedCall(company, openApp, { userId: 'emre', rings });
  await expect(page.getByRole('listitem')).toHaveText([
    /You.*No answer.*20s/,
    /Burak Şahin.*Skipped, offline/,
    /Emre Koç.*Answered.*8s/,
  ]);
  await expect(page.getByText('Only the people on this call')).toBeVisible();
});

test('an unanswered call has no analysis, and links to the customer', async ({ company, openApp }) => {
  const page = await openLoggedCall(company, openApp, { direction: 'out', outcome: 'busy' });
  await page.getByRole('heading', { name: 'Ayşe Demir' }).waitFor();
  await expect(page.getByRole('heading', { name: 'AI summary' })).toBeHidden();

  await pressButton(page, 'Ayşe Demir, Marmara Hukuk');

  await expect(page).toHaveURL(/\/customer\/ayse$/);
});

test('adding an unknown caller as a customer names their call', async ({ company, openApp }) => {
  await logMissedCall(company, 'missed', { number: '+905554081762' });
  const page = await openApp('deniz');
  await getCallRow(page, '+90 555 408 17 62').click();

  await pressButton(page, 'Add customer');
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Oya Tan');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect.poll(async () => (await company.readCollection('customers')).length).toBe(2);
  await page.goto('/calls');

  await expect(getCallRow(page, 'Oya Tan, Missed')).toBeVisible();
});

test('a call that is opened before the PBX reports it appears by itself', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await page.goto('/call/late');
  await expect(getVisibleText(page, 'Not in the call log yet')).toBeVisible();

  await logCall(company, 'late');

  await expect(getVisibleText(page, SUMMARY)).toBeVisible();
});

test('the last call’s summary is on the customer’s timeline and on their next incoming call', async ({
  company,
  openPhone,
}) => {
  const [page] = await Promise.all([openPhone('deniz'), logCall(company, 'logged')]);
  await openTab(page, 'Customers');
  await getButton(page, /^Ayşe Demir/).click();
  await expect(getButton(page, /, Call, You/)).toContainText(SUMMARY);

  await ringIn(company);

  await expect(getIncomingCall(page)).toContainText(SUMMARY);
});

test('a timeline entry for another department’s call says that the call cannot be opened', async ({
  company,
  openApp,
}) => {
  await logMissedCall(company, 'support', { departmentId: 'support' });
  const page = await openApp('deniz');
  await page.goto('/customer/ayse');

  await getButton(page, /^View call details, Call, /).click();

  await expect(getVisibleText(page, 'You can’t open this call')).toBeVisible();
});
