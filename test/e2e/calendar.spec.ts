import { range } from 'es-toolkit';
import moment from 'moment';
import { queryLastChangedEvents } from '@/domain/calendar/queries';
import { getSummaryPeriod } from '@functions/calendar/summaryPeriod';
import { firestore } from '@functions/core/firestore';
import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  reconnectServer,
  test,
  waitUntilStored,
} from '@test/support/browserTest';
import { refuseReads } from '@test/support/refuseReads';
import { getToday } from '@test/support/today';

const getTodayAt = (hour: number) => getToday().add(hour, 'hours').toDate();

const selectOption = (page, name: string | RegExp) => page.getByRole('radio', { name, exact: true }).click();

function putEvent(company, id: string, changes = {}) {
  const event = { title: 'Site visit', start: getTodayAt(10), end: getTodayAt(11), assigneeId: 'deniz', ...changes };
  return company.callApi('panel', 'PUT', `/v1/events/${id}`, event);
}

async function openCalendar(openApp, options = {}) {
  const page = await openApp('deniz', options);
  await page.goto('/more/calendar');
  return page;
}

test('an event is created from an empty slot, edited and deleted', async ({ company, openApp }) => {
  await company.callApi('panel', 'PUT', '/v1/customers/ipek', { name: 'İpek Işık', phones: ['+905551112233'] });
  const page = await openCalendar(openApp);
  await expect(getVisibleText(page, 'Nothing planned for you')).toBeVisible();

  await page.getByTestId('slots/user/deniz').click({ position: { x: 100, y: 14 * 60 + 40 } });
  await expect(page.getByLabel('Start, time')).toHaveValue('14:30');
  await page.getByLabel('Title').fill(' Showroom tour ');
  await getButton(page, 'Assignee, You').click();
  await getButton(page, /^Emre Koç/).click();
  await getButton(page, 'Customer, None').click();
  await page.getByRole('searchbox').fill('isik');
  await getButton(page, 'İpek Işık').click();
  await getButton(page, 'Save').click();

  await getButton(page, /^Showroom tour, .*14:30 – 15:30, Emre Koç, İpek Işık$/).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Start, time').fill('16:00');
  await getButton(page, 'Save').click();
  await getButton(page, /^Showroom tour, .*16:00 – 17:00, Emre Koç, İpek Işık$/).click();
  const [event] = await company.readCollection('events');
  expect(event).toMatchObject({ title: 'Showroom tour', assigneeId: 'emre', customerId: 'ipek', createdBy: 'deniz' });
  expect([event.start.toDate(), event.end.toDate()]).toEqual([getTodayAt(16), getTodayAt(17)]);

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete event').click();
  await expect(getVisibleText(page, 'Nothing planned for the team')).toBeVisible();
  await expect.poll(() => company.readCollection('events')).toMatchObject([{ deleted: true }]);
});

test('the form names a missing title and an end that is not after the start', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await page.goto(`/event-form?start=${getTodayAt(10).toISOString()}`);
  await page.getByLabel('End, time').fill('10:00');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter a title.', 'The end must be after the start.']);
  expect(await company.readCollection('events')).toEqual([]);
});

test('an assignee is told who owns an event, and can only decline it', async ({ company, openApp }) => {
  await putEvent(company, 'visit', { createdBy: 'selin' });
  const page = await openCalendar(openApp);
  await getButton(page, /^Site visit/).click();
  await expect(page.getByRole('dialog')).toContainText('Created by Selin Yurt');
  await expect(getButton(page, /^(Edit|Delete)$/)).toHaveCount(0);

  await getButton(page, 'Decline').click();
  await getButton(page, 'Decline event').click();
  await selectOption(page, 'Team');
  await expect(getButton(page, /^Site visit.*Selin Yurt, Declined$/)).toBeVisible();
});

test('an event from Sunday 23:30 to Monday 00:30 is on both days and in both weeks', async ({ company, openApp }) => {
  const midnight = moment().utcOffset('+09:00').startOf('isoWeek').add(1, 'week').valueOf();
  await putEvent(company, 'night', { start: new Date(midnight - 1_800_000), end: new Date(midnight + 1_800_000) });
  // The company is in Istanbul: the grid follows the phone's zone.
  const page = await openCalendar(openApp, { timezoneId: 'Asia/Tokyo' });
  const block = getButton(page, /^Site visit, Sun .*23:30 – Mon .*00:30/);

  await selectOption(page, /^Sunday/);
  await expect(block).toHaveCSS('top', '1410px');
  await selectOption(page, 'Week');
  await expect(block).toHaveCSS('top', '1410px');
  await getButton(page, 'Next week').click();
  await expect(block).toHaveCSS('top', '0px');
  await getButton(page, /^Monday/).click();
  await expect(block).toHaveCSS('top', '0px');
  await selectOption(page, /^Tuesday/);
  await expect(block).toHaveCount(0);
});

test('Today returns to the now line', async ({ openApp }) => {
  const page = await openCalendar(openApp);
  await getButton(page, 'Next week').click();
  await expect(page.getByTestId('now-marker')).toHaveCount(0);
  await getButton(page, 'Today').click();
  await expect(page.getByTestId('now-marker')).toBeInViewport();
});

test('my lead follow-up is on the calendar and opens the lead', async ({ company, openApp }) => {
  await company.callApi('site', 'PUT', '/v1/leads/oya', { departmentId: 'sales', source: 'web_form', name: 'Oya Er' });
  await company.getRef('leads/oya').update({ assigneeId: 'deniz', followUpAt: getTodayAt(10) });
  const page = await openCalendar(openApp);
  await getButton(page, /^Oya Er, .*10:00, You, Follow-up$/).click();
  await expect(page).toHaveURL(/\/lead\/oya$/);
});

test('an offline edit is kept, and conflicts with a change made meanwhile', async ({ company, openApp }) => {
  await putEvent(company, 'visit');
  const page = await openCalendar(openApp);
  await getButton(page, /^Site visit/).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Title').fill('Factory visit');
  await waitUntilStored(page, '"id":"visit"');
  await disconnectServer(page);
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Factory visit.*Change queued$/)).toBeVisible();
  await page.reload();
  await expect(getButton(page, /^Factory visit.*Change queued$/)).toBeVisible();

  await putEvent(company, 'visit', { title: 'Office visit' });
  await reconnectServer(page);
  await getButton(page, /^Factory visit.*Conflict/).click();
  await expect(page.getByRole('dialog')).toContainText('Office visit');
  await getButton(page, 'Keep mine').click();
  await expect.poll(() => company.readDocument('events/visit')).toMatchObject({ title: 'Factory visit' });
});

test('an event that the phone knows only from the team’s summary is edited offline', async ({ company, openApp }) => {
  await putEvent(company, 'visit', { assigneeId: 'emre', createdBy: 'deniz' });
  const pastTimes = { start: '2020-01-01T09:00:00Z', end: '2020-01-01T10:00:00Z' };
  for (const index of range(queryLastChangedEvents({}).pageSize)) await putEvent(company, `past-${index}`, pastTimes);
  const page = await openCalendar(openApp);
  await selectOption(page, 'Team');
  await waitUntilStored(page, 'Site visit');

  await disconnectServer(page);
  await getButton(page, /^Site visit.*Emre Koç$/).click();
  await getButton(page, 'Edit').click();
  await page.getByLabel('Title').fill('Factory visit');
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Factory visit.*Emre Koç, Change queued$/)).toBeVisible();
  await reconnectServer(page);
  await expect(getButton(page, /^Factory visit.*Emre Koç$/)).toBeVisible();
});

test('a week that cannot be loaded says why, and recovers', async ({ openApp }) => {
  const page = await openCalendar(openApp);
  await expect(getVisibleText(page, 'Nothing planned for you')).toBeVisible();
  const allowReads = await refuseReads(page, 'events');
  await getButton(page, 'Next week').click();
  await expect(getVisibleText(page, 'This didn’t load')).toBeVisible();
  await allowReads();
  await getButton(page, 'Retry').click();
  await expect(getVisibleText(page, 'Nothing planned for you')).toBeVisible();

  await disconnectServer(page);
  await getButton(page, 'Next week').click();
  await expect(getVisibleText(page, 'Not saved on this phone')).toBeVisible();
  await reconnectServer(page);
  await expect(getVisibleText(page, 'Nothing planned for you')).toBeVisible();
});

test('a week of 500 events among 200 members mounts only the blocks near the viewport', async ({
  company,
  openApp,
}) => {
  const batch = firestore.batch();
  // The summaries are written directly, because 500 triggers would delay the tests that run beside this one.
  for (const index of range(500)) {
    const start = getToday()
      .startOf('isoWeek')
      .add({ days: index % 7, minutes: 480 + index })
      .valueOf();
    const times = { start, end: start + 3_600_000, updatedAt: start };
    const event = {
      id: `${index}`,
      title: `Meeting ${index}`,
      assigneeId: `member-${index % 200}`,
      deleted: false,
      ...times,
    };
    const summary = { ...getSummaryPeriod(event), events: { [event.id]: event } };
    batch.set(company.getRef(`eventSummaries/${summary.periodId}_${index % 20}`), summary, { merge: true });
  }
  await batch.commit();
  const page = await openCalendar(openApp);
  const blocks = getButton(page, /^(Meeting \d+|\d+ more events),/);

  await selectOption(page, 'Team');
  await selectOption(page, 'Week');
  await expect(getVisibleText(page, /· 500 events$/)).toBeVisible();
  expect(await blocks.count()).toBeLessThan(160);

  await page.mouse.move(200, 500);
  await page.mouse.wheel(-10_000, 0);
  await getButton(page, /^Monday/).click();
  await expect(getButton(page, /^Meeting 0,/)).toBeVisible();
  expect(await blocks.count()).toBeLessThan(15);
  await page.mouse.move(200, 500);
  await page.mouse.wheel(10_000, 0);
  await expect(getButton(page, /^Meeting 497,/)).toBeVisible();
});
