import { disconnectServer, getButton, openTab, reconnectServer } from '@test/support/browserTest';
import { hoverRailLetter, putCustomer, submitForm } from '@test/support/customers';
import { loadSampleCustomers } from '@dev/sample/customers';
import { captureInEveryVariant } from './variants';

captureInEveryVariant('Customers', async ({ company, openApp, captureScreen, t }) => {
  const page = await openApp('deniz');
  const pressButton = (key: string) => getButton(page, t(key)).click();
  await openTab(page, t('common.tabs.customers'));
  await page.getByText(t('customers.directory.emptyTitle')).waitFor();
  await captureScreen(page, 'customers-empty');

  await loadSampleCustomers(company);
  await getButton(page, /^Ahmet Güler.*412/).waitFor();
  await captureScreen(page, 'customers');

  await hoverRailLetter(page, 'M');
  await page.mouse.down();
  await captureScreen(page, 'customers-rail');
  await page.mouse.up();
  await getButton(page, /^M, /).click();
  await captureScreen(page, 'customers-letters');
  await getButton(page, 'A').click();

  await pressButton('customers.customer.add');
  await pressButton('common.actions.save');
  await captureScreen(page, 'customer-form');
  await pressButton('common.actions.back');

  await page.getByRole('searchbox').fill('ayse');
  await getButton(page, /^Ayşe Demir/).click();
  await getButton(page, /^Boardroom table/).waitFor();
  await captureScreen(page, 'customer');

  await getButton(page, /^Boardroom table/).click();
  await captureScreen(page, 'customer-proposal-form');
  await pressButton('common.actions.back');
  await pressButton('customers.activity.add');
  await captureScreen(page, 'customer-activity-form');
  await pressButton('common.actions.back');

  await pressButton('customers.card.menu');
  await captureScreen(page, 'customer-menu');
  await pressButton('customers.customer.delete');
  await captureScreen(page, 'customer-delete');

  await page.goto('/customer/can');
  await pressButton('common.actions.edit');
  await captureScreen(page, 'customer-claim');
  await disconnectServer(page);
  await submitForm(page, { [t('customers.fields.companyName')]: 'Erdem Bilişim' }, t('common.actions.save'));
  await captureScreen(page, 'customer-offline');
  await putCustomer(company, { name: 'Can Erdem', companyName: 'Erdem Holding', ownerId: 'emre' }, 'can');
  await reconnectServer(page);
  await page.getByText(t('common.sync.conflictTitle')).waitFor();
  await captureScreen(page, 'customer-conflict');
});
