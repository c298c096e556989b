import { disconnectServer, getVisibleText } from '@test/support/browserTest';
import { logMissedCall } from '@test/support/callLog';
import { startChat } from '@test/support/chatScreens';
import { putCustomer } from '@test/support/customers';
import { putLead } from '@test/support/leads';
import { getRow } from '@test/support/team';
import { captureInEveryVariant } from './variants';

captureInEveryVariant('Department and search', async ({ company, openApp, captureScreen, t }) => {
  await putCustomer(company, { name: 'Can Erdem', companyName: 'Erdem Yazılım' });
  await Promise.all([
    startChat(company, 'Elif Kaya', { messages: ['Do you have a discount for 40 desks?'] }),
    putLead(company, { name: 'Éloïse Lecœur', phone: '+33639981204' }),
    logMissedCall(company, 'missed'),
  ]);
  const page = await openApp('selin');
  await page.goto('/more/department');
  await getRow(page, 'Emre Koç').waitFor();
  await captureScreen(page, 'department');

  await page.goto('/search');
  await getVisibleText(page, t('search.prompt.title')).waitFor();
  await captureScreen(page, 'search-prompt');

  await page.getByRole('searchbox').fill('e');
  await getRow(page, 'Emre Koç').waitFor();
  await captureScreen(page, 'search-results');

  await disconnectServer(page);
  await page.getByRole('searchbox').fill('xyz');
  await getVisibleText(page, t('search.noOfflineMatch')).waitFor();
  await captureScreen(page, 'search-offline');
});

captureInEveryVariant('Extensions', async ({ openApp, captureScreen, t }) => {
  const page = await openApp('mina');
  await page.goto('/more/extensions');
  await getVisibleText(page, 'Emre Koç').waitFor();
  await captureScreen(page, 'extensions');

  await page.goto('/more/department');
  await getVisibleText(page, t('department.notManager.title')).waitFor();
  await captureScreen(page, 'department-other-role');
});
