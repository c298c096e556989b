import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { lookUpLinkCodeAction, redeemLinkCodeAction } from '@/domain/linking/actions';
import { FUNCTIONS_URL } from '@dev/addresses';
import { sendApiRequest } from '@dev/companyApi';
import { listActions, listRoutes } from '@functions/registry';
import { createTestCompany } from '@test/support/company';
import { createPhoneClient, linkPhoneClient } from '@test/support/phoneClient';
import {
  ACTION_INPUTS,
  COMPANY_ACTION_INPUTS,
  createCorruptionArbitrary,
  EVENT_BODY,
  malformedTextArbitrary,
  ROUTE_BODIES,
  SALES_ACTION_INPUTS,
} from './guardCases';

const SCOPES = ['panel', 'site', 'pbx'];
const ROUTES = SCOPES.flatMap((scope) => listRoutes(scope).map(({ method, path }) => ({ scope, method, path })));
const ACTIONS = [...listActions('app'), ...listActions('mail')].map(({ action }) => action);

const selectActions = (inputs) => ACTIONS.filter(({ name }) => name in inputs);

let company;
let phones;

beforeAll(async () => {
  company = await createTestCompany(['customers', 'chats', 'leads', 'calls', 'mail']);
  await company.callApi('panel', 'PUT', '/v1/events/visit', EVENT_BODY);
  await company.getRef('callBacks/copy').set((await company.readCollection('callBacks'))[0]);
  await company.callApi('panel', 'PUT', '/v1/departments/wholesale', { name: 'Wholesale', ringOrder: [] });
  await company.putUser('selin', { departmentIds: ['sales', 'wholesale'] });
  await company.putUser('zeynep', { role: 'manager' });
  await company.putUser('leaver', { role: 'manager', extension: '299' });
  const otherCompany = await createTestCompany();

  phones = {
    signedOut: createPhoneClient(),
    replacedPhone: await linkPhoneClient(company, 'selin'),
    manager: await linkPhoneClient(company, 'selin'),
    removedUser: await linkPhoneClient(company, 'leaver'),
    otherDepartment: await linkPhoneClient(company, 'zeynep'),
    otherCompany: await linkPhoneClient(otherCompany, 'selin'),
  };
  await company.callApi('panel', 'DELETE', '/v1/users/leaver');
}, 180_000);

function getResultCode(phone, action, input = ACTION_INPUTS[action.name]) {
  return phone.callAction(action, input).then(
    () => 'accepted',
    (error) => error.code,
  );
}

/** Fills a route's parameters: an existing chat where the route needs one, and otherwise new ids. */
function buildPath(path: string): string {
  return path
    .replace('/chats/:id/', '/chats/oliver/')
    .replace(':date', '2026-01-01')
    .replace(/:\w+/g, () => randomUUID());
}

test('every action has an input in guardCases.ts', () => {
  expect(Object.keys(ACTION_INPUTS).sort()).toEqual(ACTIONS.map(({ name }) => name).sort());
});

describe('access', () => {
  test.each(ACTIONS)('$name refuses a signed-out phone, a replaced phone and a removed user', async (action) => {
    for (const persona of ['signedOut', 'replacedPhone', 'removedUser']) {
      expect(await getResultCode(phones[persona], action), persona).toBe('unauthenticated');
    }
  });

  test.each(selectActions(SALES_ACTION_INPUTS))('$name refuses a manager of another department', async (action) => {
    expect(await getResultCode(phones.otherDepartment, action)).toBe('forbidden');
  });

  test.each(selectActions({ ...COMPANY_ACTION_INPUTS, ...SALES_ACTION_INPUTS }))(
    '$name refuses a manager of another company',
    async (action) => {
      expect(await getResultCode(phones.otherCompany, action)).toMatch(/^(not_found|forbidden)$/);
    },
  );

  test.each(ROUTES)(
    '$scope $method $path refuses no key and a key of another scope',
    async ({ scope, method, path }) => {
      const wrongKeys = [
        '',
        ...SCOPES.filter((otherScope) => otherScope !== scope).map((otherScope) => company.keys[otherScope]),
      ];
      for (const key of wrongKeys) {
        expect((await sendApiRequest({ keys: { [scope]: key } }, scope, method, buildPath(path))).status).toBe(401);
      }
    },
  );

  test('a key of another company reads and changes none of this company’s records', async () => {
    const otherCompany = await createTestCompany();

    await otherCompany.sendRequest('panel', 'DELETE', '/v1/customers/ayse');

    expect((await company.readDocument('customers/ayse')).deleted).toBe(false);
    expect((await otherCompany.callApi('panel', 'GET', '/v1/leads')).items).toEqual([]);
    expect((await otherCompany.sendRequest('site', 'GET', '/v1/chats/oliver')).status).toBe(404);
    expect((await otherCompany.sendRequest('pbx', 'POST', '/v1/credentials', { extension: '103' })).status).toBe(404);
  });
});

describe('malformed and oversized input', () => {
  const RUN_OPTIONS = { numRuns: Number(process.env.FUZZ_RUNS ?? 10), endOnFailure: true };

  async function expectNoServerError(scope, method: string, path: string, body?: unknown) {
    const reply = await sendApiRequest(company, scope, method, path, body);
    expect(reply.status).toBeLessThan(500);
    if (reply.status >= 400)
      expect((await reply.json()).error).toEqual({ code: expect.any(String), message: expect.any(String) });
  }

  test.each(ROUTES.filter(({ method, path }) => `${method} ${path}` in ROUTE_BODIES))(
    'in the body of $scope $method $path gets no server error',
    async ({ scope, method, path }) => {
      // The hosting platform itself refuses a JSON body that is not an object or an array.
      const bodyArbitrary = createCorruptionArbitrary(ROUTE_BODIES[`${method} ${path}`]).filter(
        (body) => body instanceof Object,
      );
      await fc.assert(
        fc.asyncProperty(bodyArbitrary, (body) => expectNoServerError(scope, method, buildPath(path), body)),
        RUN_OPTIONS,
      );
    },
  );

  test('in the form of invalid JSON gets 400 from the hosting platform', async () => {
    const reply = await fetch(`${FUNCTIONS_URL}/panel/v1/settings`, {
      method: 'PATCH',
      headers: { authorization: `Bearer ${company.keys.panel}`, 'content-type': 'application/json' },
      body: '{"name":',
    });
    expect(reply.status).toBe(400);
  });

  test.each(ROUTES.filter(({ method, path }) => method === 'GET' || path.includes(':')))(
    'in the URL of $scope $method $path gets no server error',
    async ({ scope, method, path }) => {
      const segmentArbitrary = malformedTextArbitrary.map((text) =>
        encodeURIComponent(text.slice(0, 500).toWellFormed()),
      );
      await fc.assert(
        fc.asyncProperty(segmentArbitrary, (segment) =>
          expectNoServerError(
            scope,
            method,
            `${path.replace(/:\w+/g, segment)}?after=${segment}`,
            ROUTE_BODIES[`${method} ${path}`],
          ),
        ),
        { ...RUN_OPTIONS, numRuns: Math.ceil(RUN_OPTIONS.numRuns / 2) },
      );
    },
  );

  test.each([...ACTIONS, lookUpLinkCodeAction, redeemLinkCodeAction])(
    'to $name gets no server error',
    async (action) => {
      const input = ACTION_INPUTS[action.name] ?? { code: 'A'.repeat(32), attemptSecret: randomUUID() };
      await fc.assert(
        fc.asyncProperty(createCorruptionArbitrary(input), async (corruptedInput) => {
          expect(await getResultCode(phones.manager, action, corruptedInput)).toMatch(
            /^(accepted|invalid_argument|not_found|forbidden|conflict|too_large)$/,
          );
        }),
        RUN_OPTIONS,
      );
    },
  );
});
