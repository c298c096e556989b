import { disconnectServer, test } from '@test/support/browserTest';
import { captureInEveryVariant } from './variants';

test.use({ sampleSets: 'customers,leads,calendar' });

captureInEveryVariant('Calendar', async ({ openApp, captureScreen, t }) => {
  const page = await openApp('deniz');
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).first().click();
  const selectOption = (key: string) => page.getByRole('radio', { name: t(key), exact: true }).click();
  const dismissSheet = () =>
    page.getByRole('button', { name: t('common.actions.dismiss') }).click({ position: { x: 4, y: 4 } });

  await page.goto('/more/calendar');
  await page.getByRole('button', { name: /^Quote review/ }).waitFor();
  await captureScreen(page, 'calendar-day-me');
  await selectOption('calendar.scopes.team');
  await page.getByText('Emre', { exact: true }).waitFor();
  await captureScreen(page, 'calendar-day-team');
  await selectOption('calendar.modes.week');
  await page.getByRole('button', { name: /^Site visit.*Emre/ }).waitFor();
  await captureScreen(page, 'calendar-week-team');
  await selectOption('calendar.scopes.me');
  await captureScreen(page, 'calendar-week-me');
  await selectOption('calendar.modes.day');

  await pressButton(/^Sales sync/);
  await captureScreen(page, 'calendar-event-assigned');
  await dismissSheet();
  await pressButton(/^Quote review/);
  await captureScreen(page, 'calendar-event-own');

  await pressButton(t('common.actions.edit'));
  await page.getByLabel(t('common.time.timeOf', { label: t('calendar.fields.end') })).fill('11:00');
  await pressButton(t('common.actions.save'));
  await captureScreen(page, 'calendar-form');
  await pressButton(new RegExp(`^${t('calendar.fields.customer')},`));
  await page.getByRole('searchbox').fill('be');
  await page.getByRole('button', { name: /^Berk/ }).first().waitFor();
  await captureScreen(page, 'calendar-customer-picker');
  await dismissSheet();
  await pressButton(t('common.actions.back'));
  await pressButton(t('common.actions.discard'));

  await pressButton(t('calendar.previousWeek'));
  await page.getByText(t('calendar.empty.me'), { exact: true }).waitFor();
  await captureScreen(page, 'calendar-empty');
  await pressButton(t('common.time.today'));
  await disconnectServer(page);
  await captureScreen(page, 'calendar-offline');
});
