import { writeFile } from 'node:fs/promises';
import spawn from 'nano-spawn';
import { FUNCTIONS_URL } from '@dev/addresses';
import { expect, test } from '@test/support/browserTest';
import { TONES_HZ } from '@test/support/callAudio';
import { CUSTOMER_NUMBER, SALES_NUMBER } from '@test/support/phoneTest';
import { encodeTone } from './servers/baresip';

/** The format of Asterisk's UNIQUEID. */
const CALL_ID = '1799410870.42';

/** Posts a form, as the Asterisk dial plan in docs/pbx.md does. */
async function postForm(company, route: string, fields: Record<string, string>) {
  const response = await fetch(`${FUNCTIONS_URL}/pbx/v1/${route}`, {
    method: 'POST',
    headers: { authorization: `Bearer ${company.keys.pbx}` },
    body: new URLSearchParams({ callId: CALL_ID, ...fields }),
  });
  expect(response.status).toBe(200);
  return response.json();
}

const readCall = (company) => company.readDocument(`calls/${CALL_ID}`);
const startOutgoingCall = (company) => postForm(company, 'started', { extension: '101', to: CUSTOMER_NUMBER });

test('an incoming call is routed from a form', async ({ company }) => {
  const reply = await postForm(company, 'next', { from: CUSTOMER_NUMBER, to: SALES_NUMBER, step: '0' });

  expect(reply).toMatchObject({ extension: '', timeoutSec: 0 });
  expect(await readCall(company)).toMatchObject({ fromNumber: CUSTOMER_NUMBER, outcome: 'missed' });
});

test('a Q.850 cause in a form gives the outcome of an outgoing call', async ({ company }) => {
  await startOutgoingCall(company);

  await postForm(company, 'ended', { cause: '17' });

  expect(await readCall(company)).toMatchObject({ outcome: 'busy' });
});

test('upload-recording.sh attaches a recording to its call', async ({ company }, testInfo) => {
  await startOutgoingCall(company);
  await postForm(company, 'answered', { extension: '101' });
  await postForm(company, 'ended', { cause: '16' });
  const wavPath = testInfo.outputPath('call recording.wav');
  await writeFile(wavPath, encodeTone(TONES_HZ.caller));

  await spawn('deploy/pbx/upload-recording.sh', [CALL_ID, wavPath], {
    env: { AHIZE_API_URL: `${FUNCTIONS_URL}/pbx`, AHIZE_API_KEY: company.keys.pbx },
  });

  expect(await readCall(company)).toMatchObject({
    outcome: 'answered',
    recordingKey: expect.stringContaining(CALL_ID),
  });
});
