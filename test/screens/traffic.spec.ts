import { loadSampleTraffic } from '@dev/sample/traffic';
import { disconnectServer } from '@test/support/browserTest';
import { captureInEveryVariant } from './variants';

captureInEveryVariant('Traffic', async ({ company, openApp, captureScreen, t }) => {
  const page = await openApp('selin');
  await page.goto('/more/traffic');
  await page.getByText(t('traffic.empty.title')).waitFor();
  await captureScreen(page, 'traffic-empty');

  await loadSampleTraffic(company);
  await page.getByRole('group', { name: t('traffic.chart.label') }).click();
  await captureScreen(page, 'traffic-week');

  await page.getByRole('radio', { name: t('traffic.period.month') }).click();
  await disconnectServer(page);
  await captureScreen(page, 'traffic-month-offline');
});
