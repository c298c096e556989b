import { readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { buildPollContent } from '@/domain/chats/writes';
import { apiScopeSchema } from '@functions/core/apiKeys';
import { listRoutes } from '@functions/registry';
import { createTestChat } from '@test/support/chats';
import { createTestCompany } from '@test/support/company';
import { makeUsersAvailable } from '@test/support/pbxClient';
import { linkPhoneClient } from '@test/support/phoneClient';

const PAGE = readFileSync('docs/api.md', 'utf8');
const EXAMPLE_PATTERN =
  /^(?<requestLine>(?<method>\w+) \/(?<scope>\w+)(?<path>\S+))\n(?<body>.*?)=> (?<status>\d+) (?<reply>.*)$/s;
const ROUTE_ROW_PATTERN = /^\| ([A-Z, ]+?) +\| `(\/\S+)`/gm;

function listCodeBlocks(language: string): string[] {
  return [...PAGE.matchAll(/^```(\w+)\n(.*?)\n```$/gms)].flatMap(([, name, code]) => (name === language ? code : []));
}

function parseExample(text: string) {
  const match = EXAMPLE_PATTERN.exec(text);
  if (!match) throw new Error(`docs/api.md has a malformed example:\n${text}`);
  return { ...match.groups };
}

/** Parses documented JSON, in which `"<name>"` matches any string. */
function parseExpectedJson(text: string) {
  return JSON.parse(text, (_key, value) =>
    typeof value === 'string' && /^<\w+>$/.test(value) ? expect.any(String) : value,
  );
}

const EXAMPLES = listCodeBlocks('http')
  .flatMap((block) => block.split('\n\n'))
  .map(parseExample);

const repliesByExample = new Map();
let company;
let phone;
let chat;

/** Uploads a file that starts with `signature` and has the length and type that the example declared. */
async function uploadFile({ bytes, contentType }, { uploadUrl }, signature: string) {
  const body = signature.padEnd(bytes);
  const response = await fetch(uploadUrl, { method: 'PUT', headers: { 'content-type': contentType }, body });
  expect(response.status).toBe(200);
}

/** The steps that the page describes in prose, by the request that they follow. */
const FOLLOWING_STEPS = {
  async 'POST /panel/v1/extensions/ext-201/link-codes'() {
    phone = await linkPhoneClient(company, 'ext-201');
    await makeUsersAvailable(company, ['ada']);
  },
  'POST /site/v1/chats/chat-1/uploads': (request, reply) => uploadFile(request, reply, '%PDF-1.7'),
  async 'POST /site/v1/chats/chat-1/handoff'() {
    chat = await createTestChat(company, { id: 'chat-1' });
    await chat.takeOver(phone);
    await chat.sendAgentMessage(phone, buildPollContent({ question: 'Which finish?', options: ['Oak', 'Ash'] }), 'm3');
  },
  'POST /pbx/v1/recordings': (request, reply) => uploadFile(request, reply, 'RIFF0000WAVE'),
};

beforeAll(async () => {
  company = await createTestCompany();
  let previousReply;
  for (const example of EXAMPLES) {
    const path = example.path.replace(/<(\w+)>/g, (_, field) => previousReply.body[field]);
    const body = example.body ? JSON.parse(example.body) : undefined;
    previousReply = await company.sendRequest(example.scope, example.method, path, body);
    repliesByExample.set(example, previousReply);
    await FOLLOWING_STEPS[example.requestLine]?.(body, previousReply.body);
  }
  return () => phone.close();
}, 180_000);

test.each(EXAMPLES.map((example) => [example.requestLine, example]))('%s gets its documented reply', (_, example) => {
  expect(repliesByExample.get(example)).toEqual({
    status: Number(example.status),
    body: parseExpectedJson(example.reply),
  });
});

test('the webhook delivers the documented event', async () => {
  const expectedEvent = parseExpectedJson(listCodeBlocks('json')[0]);
  await expect.poll(chat.listWebhookEvents).toContainEqual(expect.objectContaining(expectedEvent));
});

test('the recordingUrl in the calls feed leads to the uploaded audio', async () => {
  const { items } = await company.callApi('panel', 'GET', '/v1/calls');
  const { url } = await company.callApi('panel', 'GET', items.find(({ id }) => id === 'call-1').recordingUrl);
  expect(await (await fetch(url)).text()).toMatch(/^RIFF0000WAVE/);
});

test('the route tables list exactly the registered routes', () => {
  const documentedRoutes = [...PAGE.matchAll(ROUTE_ROW_PATTERN)].flatMap(([, methods, path]) =>
    methods.split(', ').map((method) => `${method} ${path}`),
  );
  const registeredRoutes = apiScopeSchema.options.flatMap((scope) =>
    listRoutes(scope).map(({ method, path }) => `${method} /${scope}${path}`),
  );
  expect(documentedRoutes.sort()).toEqual(registeredRoutes.sort());
});
