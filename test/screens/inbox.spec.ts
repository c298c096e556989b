import { getVisibleText, test } from '@test/support/browserTest';
import { setMailEnabled } from '@test/support/mailbox';
import { captureInEveryVariant } from './variants';

test.use({ sampleSets: 'mail' });

captureInEveryVariant('Inbox', async ({ company, openApp, captureScreen, t }) => {
  const page = await openApp('deniz');
  await page.goto('/more/inbox');
  await page.getByRole('button', { name: 'Fatura bilgileri' }).waitFor();
  await captureScreen(page, 'inbox-list');

  await page.getByRole('button', { name: 'Devis, version 2' }).click();
  await page.getByLabel(t('inbox.reply.label')).fill('Bien reçu, merci Alice.');
  await captureScreen(page, 'inbox-thread');

  await setMailEnabled(company, false);
  await getVisibleText(page, t('inbox.addOnOff.title')).waitFor();
  await captureScreen(page, 'inbox-add-on-off');
});
