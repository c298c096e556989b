import { range } from 'es-toolkit';
import { disconnectServer, expect, getVisibleText, VIEWPORTS } from '@test/support/browserTest';
import { AYSE, getCallRow, logCall, logMissedCall } from '@test/support/callLog';
import { test } from '@test/support/phoneTest';
import { refuseReads } from '@test/support/refuseReads';

const UNKNOWN_NUMBER = '+905554081762';
const UNKNOWN_TITLE = '+90 555 408 17 62';

test.beforeEach(({ company }) => company.callApi('panel', 'PUT', '/v1/customers/ayse', AYSE));

const chooseFilter = (page, name: string) => page.getByRole('radio', { name }).click();

/** Playwright's touchscreen can only tap. */
async function swipeRight(row) {
  const { x, y, height } = await row.boundingBox();
  const session = await row.page().context().newCDPSession(row.page());
  for (const [index, offset] of range(40, 260, 20).entries()) {
    const touchPoints = [{ x: x + offset, y: y + height / 2 }];
    await session.send('Input.dispatchTouchEvent', { type: index === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('each filter lists its own calls, and a call that a teammate answered is not missed', async ({
  company,
  openApp,
}) => {
  const rings = [
    { userId: 'deniz', result: 'no_answer', durationSec: 20 },
    { userId: 'emre', result: 'answered', durationSec: 3 },
  ];
  await logCall(company, 'answered', { userId: 'emre', rings });
  await logCall(company, 'cancelled', { direction: 'out', outcome: 'cancelled', minutesAgo: 2 });
  await logMissedCall(company, 'missed', { number: '', minutesAgo: 3 });
  await logCall(company, 'other-department', { userId: 'zeynep', departmentId: 'support' });
  const page = await openApp('deniz');
  const rows = page.getByRole('button', { name: /, \d\d:\d\d/ });

  for (const [filter, expectedRows] of [
    ['All', [/Incoming · by Emre Koç/, /Cancelled · Marmara Hukuk/, /Number withheld.*Missed/]],
    ['Incoming', [/by Emre Koç/, /Missed/]],
    ['Outgoing', [/Cancelled/]],
    ['Missed', [/Number withheld/]],
  ]) {
    await chooseFilter(page, filter);
    await expect(rows).toHaveText(expectedRows);
  }
});

test('missed calls replace the empty state with one call-back for each number', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await expect(getVisibleText(page, 'No calls yet')).toBeVisible();

  await logMissedCall(company, 'first');
  await logMissedCall(company, 'second');
  await logMissedCall(company, 'third', { number: UNKNOWN_NUMBER });

  await expect(getCallRow(page, 'Ayşe Demir')).toHaveText([/Missed twice · Marmara Hukuk/]);
  await expect(getCallRow(page, UNKNOWN_TITLE)).toHaveText([/Missed · Unknown caller/]);
  await expect(page.getByRole('tab', { name: 'Calls, 2' })).toBeVisible();
});

test('the department sees who is calling back', async ({ company, openPhone }) => {
  await logMissedCall(company, 'missed');
  await company.callDevPanel('PUT', `/api/pbx/numbers/${AYSE.phones[0]}`, { behavior: 'ring' });
  const [deniz, emre] = [await openPhone('deniz'), await openPhone('emre')];

  await deniz.getByRole('button', { name: 'Call back Ayşe Demir' }).click();

  await expect(deniz.getByRole('button', { name: 'Hang up' })).toBeVisible();
  await expect(getVisibleText(emre, 'Deniz Aksoy is calling back')).toBeVisible();
  await expect(emre.getByRole('button', { name: 'Call back Ayşe Demir' })).toBeHidden();
});

test('swiping a call-back calls the number, and speaking to it clears the list', async ({ company, openPhone }) => {
  await logMissedCall(company, 'missed');
  const page = await openPhone('deniz', { hasTouch: true });
  await expect(page.getByRole('tab', { name: 'Calls, 1' })).toBeVisible();

  await expect(page.getByRole('heading', { name: 'To call back' })).toBeVisible();
  await swipeRight(getCallRow(page, 'Ayşe Demir'));
  await expect.poll(() => company.readDocument('callBackCounts/sales')).toMatchObject({ openCount: 0 });
  await page.getByRole('button', { name: 'Hang up' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(getCallRow(page, 'Ayşe Demir')).toHaveText([/Outgoing/, /Missed/]);
  await expect(page.getByRole('heading', { name: 'To call back' })).toBeHidden();
});

test('scrolling reaches calls beyond the first page', async ({ company, openApp }) => {
  const busyCall = { direction: 'out', outcome: 'busy' };
  await Promise.all(range(35).map((index) => logCall(company, `call${index}`, { ...busyCall, minutesAgo: index })));
  await logCall(company, 'oldest', { ...busyCall, number: UNKNOWN_NUMBER, userId: 'burak', minutesAgo: 60 });
  const page = await openApp('deniz');
  await getCallRow(page, 'Ayşe Demir').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getCallRow(page, UNKNOWN_TITLE)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(getCallRow(page, UNKNOWN_TITLE)).toContainText('by Burak Şahin');
});

test('a tablet shows the call beside the list', async ({ company, openApp }) => {
  await logCall(company, 'answered');
  const page = await openApp('deniz', { viewport: VIEWPORTS.tablet });
  await getCallRow(page, 'Ayşe Demir').click();
  await expect(page.getByRole('heading', { name: 'AI summary' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Calls' })).toBeVisible();
});

test('offline, loaded calls stay and an unloaded filter says that it is not saved', async ({ company, openApp }) => {
  await logMissedCall(company, 'missed');
  const page = await openApp('deniz');
  await getCallRow(page, 'Ayşe Demir').waitFor();

  await disconnectServer(page);

  await chooseFilter(page, 'Outgoing');
  await expect(getVisibleText(page, 'Not saved on this phone')).toBeVisible();
  await chooseFilter(page, 'All');
  await expect(getCallRow(page, 'Ayşe Demir')).toBeVisible();
});

test('a filter that failed to load can be retried', async ({ openApp }) => {
  const page = await openApp('deniz');
  const allowReads = await refuseReads(page, 'calls');
  await chooseFilter(page, 'Missed');
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();

  await allowReads();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getVisibleText(page, 'No missed calls')).toBeVisible();
});
