import { captureInEveryVariant } from './variants';

captureInEveryVariant('Link', async ({ company, openDevice, captureScreen, t }) => {
  const page = await openDevice({ permissions: [] });
  await page.goto('/');
  await page.getByRole('button', { name: t('common.actions.openSettings') }).waitFor();
  await captureScreen(page, 'link-camera-denied');

  await page.getByRole('button', { name: `${t('link.language')},` }).click();
  await captureScreen(page, 'link-language');

  await page.context().grantPermissions(['camera']);
  await page.goto(`/link?code=${'7'.repeat(32)}`);
  await page.getByText(t('link.failures.unknown.title')).waitFor();
  await captureScreen(page, 'link-refused');

  await page.goto(`/link?code=${(await company.createLinkCode('deniz')).code}`);
  await page.getByText(t('link.confirmation.title')).waitFor();
  await captureScreen(page, 'link-confirmation');
});
