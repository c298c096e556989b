import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { analyzeRecording } from './analysisEndpoint';

const ANALYSIS = { summary: 'Wants a desk.', sentiment: 'positive' };
const TRANSCRIPTION = { body: { text: 'One desk, please.' } };
const COMPLETION = { body: { choices: [{ message: { content: JSON.stringify(ANALYSIS) } }] } };

let server;
let requests;
let queuedReplies;

beforeEach(async () => {
  requests = [];
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    // Without a queued reply, the request hangs.
    const reply = queuedReplies.shift();
    if (reply) response.writeHead(reply.status ?? 200, reply.headers).end(JSON.stringify(reply.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  vi.stubEnv('ANALYSIS_URL', `http://127.0.0.1:${server.address().port}/v1/`);
  vi.stubEnv('ANALYSIS_API_KEY', 'test-key');
  vi.stubEnv('ANALYSIS_TRANSCRIPTION_MODEL', 'speech-model');
  vi.stubEnv('ANALYSIS_SUMMARY_MODEL', 'text-model');
});

afterEach(() => {
  vi.unstubAllEnvs();
  server.close();
  server.closeAllConnections();
});

function analyzeWithReplies(...replies) {
  queuedReplies = replies;
  return analyzeRecording(new Blob(['RIFF'], { type: 'audio/wav' }), { companyId: 'acme', language: 'en' });
}

test('the recording is sent as a named file, with the key', async () => {
  await analyzeWithReplies(TRANSCRIPTION, COMPLETION);
  expect(requests[0]).toMatchObject({
    url: '/v1/audio/transcriptions',
    headers: { authorization: 'Bearer test-key' },
    body: expect.stringContaining('name="file"; filename="recording.wav"'),
  });
});

test('the transcript is sent to the summary model as JSON', async () => {
  await analyzeWithReplies(TRANSCRIPTION, COMPLETION);
  expect(requests[1]).toMatchObject({
    url: '/v1/chat/completions',
    headers: { 'content-type': 'application/json' },
    body: expect.stringMatching(/text-model.*One desk, please/),
  });
});

test.each([429, 503])('a %i is retried', async (status) => {
  expect(await analyzeWithReplies({ status }, TRANSCRIPTION, COMPLETION)).toEqual(ANALYSIS);
});

test('a 401 is not retried', async () => {
  await expect(analyzeWithReplies({ status: 401 }, TRANSCRIPTION, COMPLETION)).rejects.toThrow('returned 401');
});

test('no retry is sent before Retry-After has passed', async () => {
  vi.stubEnv('ANALYSIS_TIMEOUT_SEC', '2');
  const rateLimit = { status: 429, headers: { 'retry-after': '60' } };
  await expect(analyzeWithReplies(rateLimit, TRANSCRIPTION, COMPLETION)).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

test('an endpoint that hangs times out', async () => {
  vi.stubEnv('ANALYSIS_TIMEOUT_SEC', '0.25');
  await expect(analyzeWithReplies()).rejects.toThrow('timeout');
});

test('a silent recording is not summarized', async () => {
  await expect(analyzeWithReplies({ body: { text: ' ' } }, COMPLETION)).rejects.toThrow();
  expect(requests).toHaveLength(1);
});

test('a missing endpoint is reported as not configured', async () => {
  vi.stubEnv('ANALYSIS_URL', undefined);
  await expect(analyzeWithReplies()).rejects.toMatchObject({ code: 'not_configured' });
});
