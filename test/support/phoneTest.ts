import type { Page } from '@playwright/test';
import { SAMPLE_DEPARTMENTS } from '@dev/sample/directory';
import { test as browserTest, expect } from './browserTest';
import { installMediaProbe, TONES_HZ } from './callAudio';

export { expect };

export const [SALES_NUMBER] = SAMPLE_DEPARTMENTS.sales.numbers;
export const CUSTOMER_NUMBER = '+905551112233';
export const UNKNOWN_NUMBER = '+905329990011';

/** Waits until routing would ring the user's phone. */
export async function waitUntilRoutable(company, userId: string) {
  const readState = async () => ({
    ...(await company.readDocument(`users/${userId}`)),
    ...(await company.readDocument(`extensions/${userId}`)),
  });
  await expect
    .poll(readState, { intervals: [100] })
    .toMatchObject({ isOnline: true, hasMicrophone: true, status: 'registered' });
}

/** Routing skips the user until the PBX has reported the end of their call. */
export async function waitUntilCallReleased(company, userId: string) {
  const readActiveCall = async () => (await company.readDocument(`users/${userId}`)).activeCall;
  await expect.poll(readActiveCall, { intervals: [20] }).toBeNull();
}

export const test = browserTest.extend({
  /** Like `openApp`, but the phone is registered and its microphone plays `toneHz`. */
  openPhone: async ({ company, openApp }, provide) => {
    await provide(async (userId: string, { toneHz = TONES_HZ.agent, ...appOptions } = {}) => {
      const page = await openApp(userId, appOptions);
      await installMediaProbe(page, toneHz);
      await waitUntilRoutable(company, userId);
      return page;
    });
  },
});

/** Creates the customer `ayse` on `CUSTOMER_NUMBER`, with two open proposals, a closed one and an activity. */
export async function createCaller(company) {
  const putRecord = (path: string, body) => company.callApi('panel', 'PUT', `/v1/${path}`, body);
  const putProposal = (id: string, title: string, amount: string, status: string) =>
    putRecord(`proposals/${id}`, { customerId: 'ayse', title, amount, currency: 'TRY', status });
  await putRecord('customers/ayse', {
    name: 'Ayşe Demir',
    companyName: 'Marmara Hukuk',
    phones: ['0 (555) 111 22 33'],
  });
  await putProposal('lamps', 'Desk lamps', '9000', 'accepted');
  await putProposal('table', 'Boardroom table', '86500', 'draft');
  await putProposal('chairs', '24 Poyraz task chairs', '213600', 'sent');
  await putRecord('activities/visit', {
    customerId: 'ayse',
    type: 'meeting',
    text: 'Showroom visit, tried the Poyraz',
    at: new Date(Date.now() - 3 * 86_400_000).toISOString(),
    userId: 'emre',
  });
}

/** Starts a call from outside on the stand-in PBX. The caller plays a tone. */
export async function ringIn(company, { from = CUSTOMER_NUMBER, to = SALES_NUMBER, toneHz = TONES_HZ.caller } = {}) {
  const { callId } = await company.callDevPanel('POST', '/api/calls', { from, to, toneHz });
  /** The PBX's view: `state`, `rungExtensions`, `isOnHold`, and what the caller has `heard`. */
  const readState = () => company.callDevPanel('GET', `/api/calls/${callId}`);
  return {
    callId,
    readState,
    readLog: () => company.readDocument(`calls/${callId}`),
    hangUp: () => company.callDevPanel('DELETE', `/api/calls/${callId}`),
    /** Null stands for silence. */
    expectHeardTone: (heardHz: number | null) =>
      expect.poll(async () => (await readState()).heard.toneHz, { intervals: [100] }).toBe(heardHz),
  };
}

export const getIncomingCall = (page: Page) => page.getByRole('dialog', { name: 'Incoming call' });
export const getCallScreen = (page: Page) => page.getByRole('dialog', { name: 'Call', exact: true });
export const getCallButton = (page: Page, name: string) =>
  getCallScreen(page).getByRole('button', { name, exact: true });

export async function answerCall(page: Page) {
  await getIncomingCall(page).getByRole('button', { name: 'Answer' }).click();
  await expect(getCallScreen(page).getByText('Connected')).toBeVisible();
}

/** Calls a method of the browser build's `simulatedPhone`. */
export function callSimulatedPhone(page: Page, method: string, argument?: unknown) {
  return page.evaluate(([name, value]) => window.simulatedPhone[name](value), [method, argument]);
}

/** Enters `number` on the open dialer and calls it. */
export async function dialNumber(page: Page, number: string) {
  await page.getByRole('textbox', { name: 'Number or extension' }).fill(number);
  await page.getByRole('button', { name: 'Call', exact: true }).click();
}

export async function openDialer(page: Page) {
  await page.getByRole('button', { name: 'Keypad', exact: true }).click();
}

export async function startTransfer(page: Page, teammateName: string) {
  await getCallButton(page, 'Transfer').click();
  await page.getByRole('button', { name: `${teammateName}, Available` }).click();
}
