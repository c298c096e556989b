import { loadSampleCalls } from '@dev/sample/calls';
import { test } from '@test/support/browserTest';
import { getCallRow } from '@test/support/callLog';
import { captureInEveryVariant } from './variants';

test.use({ sampleSets: 'customers,leads' });

captureInEveryVariant('Call history', async ({ company, openApp, createDriver, captureScreen, t }) => {
  const page = await openApp('deniz');
  await page.getByText(t('calls.empty.all.title')).waitFor();
  await captureScreen(page, 'calls-empty');

  await loadSampleCalls(company);
  await getCallRow(page, 'Ayşe Demir').waitFor();
  await captureScreen(page, 'calls');

  await getCallRow(page, 'Ayşe Demir').click();
  await page.getByRole('button', { name: t('calls.recording.play') }).click();
  await page.getByRole('slider').click();
  await captureScreen(page, 'call-detail');

  const pendingFields = { analysisState: 'pending', summary: null, sentiment: null, recordingKey: null };
  await company.getRef('calls/gokhan').update(pendingFields);
  for (const [callId, name, text] of [
    ['gokhan', 'call-processing', t('calls.summary.processing')],
    ['showroom', 'call-summary-failed', t('calls.summary.unavailable')],
    ['mert', 'call-of-teammate', t('calls.recording.restricted')],
    ['unknown-missed', 'call-missed', t('calls.party.addCustomerHint')],
  ]) {
    await createDriver(page).openPath(`/call/${callId}`);
    await page.getByText(text).waitFor();
    await captureScreen(page, name);
  }
});
