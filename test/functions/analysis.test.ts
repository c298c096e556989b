import { randomUUID } from 'node:crypto';
import { afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { getRecordingLinkAction } from '@/domain/recordings/actions';
import { getCallerScript } from '@dev/pbx/callerScripts';
import { runSweep } from '@dev/stack/sweep';
import { createTestCompany } from '@test/support/company';
import { linkPhoneClient } from '@test/support/phoneClient';

const WAV = Buffer.from('RIFF\0\0\0\0WAVEfmt original');
/** The stand-in hears this script in any audio that its PBX did not record. */
const script = getCallerScript('');

let company;

beforeAll(async () => {
  company = await createTestCompany();
});

afterEach(() => setFault({ fault: 'none' }));

const setFault = (setting) => company.callDevPanel('PUT', '/api/analysis/fault', setting);
const report = (path: string, body) => company.callApi('pbx', 'POST', `/v1/${path}`, body);
const readCall = (callId: string) => company.readDocument(`calls/${callId}`);
const waitForCall = (callId: string, expected) => expect.poll(() => readCall(callId)).toMatchObject(expected);

async function startCall(reports: string[], extension = '101') {
  const callId = randomUUID();
  for (const path of ['started', ...reports]) await report(path, { callId, extension, to: '+905557306412' });
  return callId;
}

async function uploadFile(callId: string, body = WAV) {
  const { uploadUrl } = await report('recordings', { callId, bytes: body.length, contentType: 'audio/wav' });
  const response = await fetch(uploadUrl, { method: 'PUT', headers: { 'content-type': 'audio/wav' }, body });
  expect(response.status).toBe(200);
}

async function sendRecording(callId: string, body = WAV) {
  await uploadFile(callId, body);
  await report('recordings/done', { callId });
}

async function completeCall(extension = '101') {
  const callId = await startCall(['answered', 'ended'], extension);
  await sendRecording(callId);
  return callId;
}

async function completeCallWithoutRecording() {
  const callId = await startCall(['answered', 'ended']);
  await company.getRef(`calls/${callId}`).update({ endedAt: new Date(Date.now() - 3 * 60_000) });
  await runSweep();
  return callId;
}

async function downloadRecording(userId: string, callId: string, userCompany = company) {
  const phone = await linkPhoneClient(userCompany, userId);
  onTestFinished(() => phone.close());
  const { url } = await phone.callAction(getRecordingLinkAction, { callId });
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

describe('analysis', () => {
  test('the summary is written in the agent’s language', async () => {
    await company.putUser('emre', { language: 'fr' });
    const expected = { analysisState: 'ready', summary: script.summary.fr, sentiment: script.sentiment };
    await waitForCall(await completeCall('102'), expected);
  });

  test('an end that is reported after the analysis keeps the summary', async () => {
    const callId = await startCall(['answered']);
    await sendRecording(callId);
    await waitForCall(callId, { analysisState: 'ready' });
    await report('ended', { callId });
    expect(await readCall(callId)).toMatchObject({ analysisState: 'ready', summary: script.summary.en });
  });

  test('a recording that precedes the answer is analysed after the next sweep', async () => {
    const callId = await startCall(['ended']);
    await sendRecording(callId);
    await report('answered', { callId, extension: '101' });
    await runSweep();
    await waitForCall(callId, { analysisState: 'ready' });
  });

  test('an unanswered call gets no analysis', async () => {
    const callId = await startCall(['ended']);
    await sendRecording(callId);
    expect(await company.readDocument(`analysisJobs/${callId}`)).toBeUndefined();
    expect(await readCall(callId)).toMatchObject({ analysisState: null });
  });

  test.each(['rate_limited', 'server_error'])('a %s reply is retried', async (fault) => {
    await setFault({ fault, requestCount: 1 });
    await waitForCall(await completeCall(), { analysisState: 'ready' });
    expect(await company.callDevPanel('GET', '/api/analysis/fault')).toMatchObject({ requestCount: 0 });
  });

  test('a bad reply fails the analysis and leaves the recording playable', async () => {
    await setFault({ fault: 'bad_reply' });
    const callId = await completeCall();
    await waitForCall(callId, { analysisState: 'failed', summary: null });
    expect(await downloadRecording('deniz', callId)).toEqual(WAV);
  });

  test('an endpoint that never replies fails the analysis', async () => {
    await setFault({ fault: 'timeout' });
    await waitForCall(await completeCall(), { analysisState: 'failed' });
  });

  test('a recording that never comes fails the analysis', async () => {
    expect(await readCall(await completeCallWithoutRecording())).toMatchObject({ analysisState: 'failed' });
  });

  test('a recording that comes after the failure is still analysed', async () => {
    const callId = await completeCallWithoutRecording();
    await sendRecording(callId);
    await waitForCall(callId, { analysisState: 'ready' });
  });
});

describe('uploads', () => {
  test('simultaneous duplicates of done all succeed', async () => {
    const callId = await startCall(['ended']);
    await uploadFile(callId);
    await Promise.all([report('recordings/done', { callId }), report('recordings/done', { callId })]);
    expect(await downloadRecording('deniz', callId)).toEqual(WAV);
  });

  test('a second upload does not replace the recording', async () => {
    const callId = await startCall(['ended']);
    await sendRecording(callId);
    await sendRecording(callId, Buffer.from('RIFF\0\0\0\0WAVEfmt replaced'));
    expect(await downloadRecording('deniz', callId)).toEqual(WAV);
  });

  test('a file that is not audio is refused', async () => {
    await expect(sendRecording(await startCall(['ended']), Buffer.from('<html>'))).rejects.toThrow(/400.*file:/);
  });

  test.each([
    ['recordings', { contentType: 'text/html' }, 400, 'contentType'],
    ['recordings', { bytes: 0 }, 400, 'bytes'],
    ['recordings', { bytes: 100 * 1024 * 1024 + 1 }, 413, 'bytes'],
    ['recordings', { callId: 'missing' }, 404, 'id'],
    ['recordings/done', { callId: 'missing' }, 404, 'id'],
    ['recordings/done', {}, 404, 'file'],
  ])('%s with %j gets %i and names %s', async (path, changes, expectedStatus, field) => {
    const request = { callId: await startCall(['ended']), bytes: 10, contentType: 'audio/wav', ...changes };
    const { status, body } = await company.sendRequest('pbx', 'POST', `/v1/${path}`, request);
    expect([status, body.error.message.split(':')[0]]).toEqual([expectedStatus, field]);
  });
});

describe('the recording of a sales agent’s call', () => {
  let callId;

  beforeAll(async () => {
    callId = await completeCall();
  });

  test('is played by the department’s manager', async () => {
    expect(await downloadRecording('selin', callId)).toEqual(WAV);
  });

  test.each([
    ['a colleague', 'emre', {}],
    ['another department’s manager', 'zeynep', { role: 'manager' }],
    ['an admin', 'mina', {}],
  ])('is refused to %s', async (_, userId, changes) => {
    await company.putUser(userId, changes);
    await expect(downloadRecording(userId, callId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('does not exist for another company', async () => {
    await expect(downloadRecording('deniz', callId, await createTestCompany())).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
