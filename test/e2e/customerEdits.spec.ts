import { remove } from 'es-toolkit';
import {
  disconnectServer,
  expect,
  getButton,
  getVisibleText,
  openTab,
  reconnectServer,
  test,
} from '@test/support/browserTest';
import { getField, putCustomer, submitForm } from '@test/support/customers';

async function openCard(openApp, userId = 'deniz') {
  const page = await openApp(userId);
  await openTab(page, 'Customers');
  await getButton(page, /^Ayşe Demir/).click();
  await expect(page.getByRole('heading', { name: 'Ayşe Demir' })).toBeVisible();
  return page;
}

const pollCustomer = (company) => expect.poll(() => company.readDocument('customers/ayse'));

test('a new customer needs a name and a phone or an email', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await openTab(page, 'Customers');
  await getButton(page, 'Add customer').click();
  await submitForm(page, {});
  await expect(getVisibleText(page, 'Enter the customer’s name.')).toBeVisible();
  await expect(getVisibleText(page, 'Enter a phone number or an email.')).toBeVisible();
  await getField(page, 'Email').fill('Oya@Site.example');
  await expect(getVisibleText(page, 'Enter a phone number or an email.')).toBeHidden();

  await submitForm(page, { Name: 'Oya Tekin' });
  await expect(page.getByRole('heading', { name: 'Oya Tekin' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, '1 customer')).toBeVisible();
  await expect
    .poll(() => company.readCollection('customers'))
    .toMatchObject([{ email: 'oya@site.example', ownerId: 'deniz' }]);
});

test('an unknown caller’s number prefills the form', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await page.goto('/customer-form?phone=%2B905554081762');
  await getButton(page, 'Add another number').click();
  await submitForm(page, { Name: 'Oya Tekin', 'Phone 2': '0 (555) 111 22 33' });
  await expect
    .poll(() => company.readCollection('customers'))
    .toMatchObject([{ phones: ['+905554081762', '+905551112233'] }]);
});

test('the form names the customer who already has a typed number', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openApp('deniz');
  await openTab(page, 'Customers');
  await getButton(page, 'Add customer').click();
  await getField(page, 'Phone').fill('0555 111 22 33');
  await expect(getVisibleText(page, 'Ayşe Demir already has this number.')).toBeVisible();
});

test('typed text survives a reassignment and a cancelled Back', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openCard(openApp);
  await getButton(page, 'Edit').click();
  await getField(page, 'Company').fill('Demir Hukuk');
  await putCustomer(company, { ownerId: 'emre' });
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await submitForm(page, {});
  await expect(getVisibleText(page, 'Your change wasn’t saved')).toBeVisible();
  await expect(getVisibleText(page, 'Demir Hukuk')).toBeVisible();
  await expect(getButton(page, 'Keep mine')).toBeHidden();
});

test('editing an unowned customer claims it, as the form says', async ({ company, openApp }) => {
  await putCustomer(company, { ownerId: null });
  const page = await openCard(openApp);
  await getButton(page, 'Edit').click();
  await expect(getVisibleText(page, 'Saving makes you the owner')).toBeVisible();
  await submitForm(page, { Company: 'Demir Hukuk' });
  await pollCustomer(company).toMatchObject({ companyName: 'Demir Hukuk', ownerId: 'deniz' });
});

test('a manager sees the owner instead of Edit, and reassigns', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openCard(openApp, 'selin');
  await expect(getVisibleText(page, 'Owned by Deniz Aksoy')).toBeVisible();
  await expect(getButton(page, 'Edit')).toBeHidden();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Reassign').click();
  await getButton(page, /^Emre Koç/).click();
  await expect(getVisibleText(page, 'Owned by Emre Koç')).toBeVisible();
});

test('a deleted customer leaves the count and the search', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openCard(openApp);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete customer').click();
  await expect(page.getByRole('alertdialog')).toContainText('with its proposals and timeline');
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, '0 customers')).toBeVisible();
  await page.getByRole('searchbox').fill('ayse');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
});

test('a Turkish amount is unchanged after it is saved, reopened and saved', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openApp('deniz', { language: 'tr' });
  await openTab(page, 'Müşteriler');
  await getButton(page, /^Ayşe Demir/).click();
  await getButton(page, 'Teklif ekle').click();
  await submitForm(page, { Başlık: 'Koltuk', Tutar: '12,500' }, 'Kaydet');
  await expect(page.getByText('Bu ayırıcı binlik de olabilir')).toBeVisible();
  await submitForm(page, { Tutar: '1.250,50' }, 'Kaydet');

  await getButton(page, /^Koltuk/).click();
  await expect(getField(page, 'Tutar')).toHaveValue('1.250,50');
  await page.getByRole('radio', { name: 'Gönderildi' }).click();
  await submitForm(page, {}, 'Kaydet');
  await expect.poll(() => company.readCollection('proposals')).toMatchObject([{ amount: '1250.50', status: 'sent' }]);
  await getButton(page, 'Geri').click();
  await expect(getButton(page, /^Ayşe Demir.*1 açık, ₺1\.250,50/)).toBeVisible();
});

test('a deleted proposal leaves the card and the open total', async ({ company, openApp }) => {
  await putCustomer(company);
  const proposal = { customerId: 'ayse', title: 'Chairs', amount: '10', currency: 'TRY', status: 'sent' };
  await company.callApi('panel', 'PUT', '/v1/proposals/chairs', proposal);
  const page = await openCard(openApp);
  await getButton(page, /^Chairs/).click();
  await getField(page, 'Title').fill('Half-typed title');
  await getButton(page, 'Delete proposal').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No proposals yet')).toBeVisible();
  await pollCustomer(company).toMatchObject({ openProposalCount: 0 });
});

test('an activity is added, edited and deleted', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openCard(openApp);
  await getButton(page, 'Add activity').click();
  await page.getByRole('radio', { name: 'Meeting' }).click();
  await submitForm(page, { 'What happened': 'Showroom visit' });
  await getButton(page, /^Showroom visit, Meeting, You/).click();
  await page.getByLabel('When, date').fill('2020-03-05');
  await submitForm(page, { 'What happened': 'Site visit' });
  await getButton(page, /^Site visit.*5 Mar 2020/).click();
  await getButton(page, 'Delete activity').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await expect
    .poll(() => company.readCollection('activities'))
    .toMatchObject([{ type: 'meeting', text: 'Site visit', deleted: true }]);
});

test('a customer and a note added offline survive a restart and are saved once', async ({ company, openApp }) => {
  const page = await openApp('deniz');
  await openTab(page, 'Customers');
  await disconnectServer(page);
  await getButton(page, 'Add customer').click();
  await submitForm(page, { Name: 'Oya Tekin', Phone: '0555 408 17 62' });
  await getButton(page, 'Add activity').click();
  await submitForm(page, { 'What happened': 'Met at the fair' });
  await expect(getButton(page, /^Met at the fair.*Change queued/)).toBeVisible();

  await page.goto('/customers');
  await expect(getButton(page, /^Oya Tekin.*Change queued/)).toBeVisible();
  await reconnectServer(page);
  await expect(getButton(page, 'Oya Tekin, +90 555 408 17 62')).toBeVisible();
  expect(await company.readCollection('customers')).toMatchObject([{ name: 'Oya Tekin' }]);
  expect(await company.readCollection('activities')).toMatchObject([{ text: 'Met at the fair' }]);
});

test('an offline edit that lost to another shows both values, and Keep mine saves it', async ({ company, openApp }) => {
  await putCustomer(company);
  const page = await openCard(openApp);
  await disconnectServer(page);
  await getButton(page, 'Edit').click();
  await submitForm(page, { Company: 'Demir Hukuk' });
  await expect(getVisibleText(page, 'Change queued')).toBeVisible();
  await getButton(page, 'Back').click();
  await putCustomer(company, { companyName: 'Marmara Legal' });
  await reconnectServer(page);

  await getButton(page, /^Ayşe Demir.*Conflict/).click();
  await expect(getVisibleText(page, 'Demir Hukuk')).toBeVisible();
  await expect(getVisibleText(page, 'Marmara Legal')).toBeVisible();
  await pollCustomer(company).toMatchObject({ companyName: 'Marmara Legal' });
  await getButton(page, 'Keep mine').click();
  await pollCustomer(company).toMatchObject({ companyName: 'Demir Hukuk' });
});

test('an offline note for a customer who was deleted meanwhile stays readable', async ({
  company,
  openApp,
  pageErrors,
}) => {
  await putCustomer(company);
  const page = await openCard(openApp);
  await disconnectServer(page);
  await getButton(page, 'Add activity').click();
  await submitForm(page, { 'What happened': 'Wants a quote' });
  await expect(getButton(page, /^Wants a quote/)).toBeVisible();
  await getButton(page, 'Back').click();
  await company.callApi('panel', 'DELETE', '/v1/customers/ayse');
  await reconnectServer(page);

  await getButton(page, 'Review').click();
  await expect(getVisibleText(page, 'This customer is gone')).toBeVisible();
  await expect(getVisibleText(page, 'Wants a quote')).toBeVisible();
  await expect(getButton(page, 'Keep mine')).toBeHidden();
  // The SDK logs each commit that the rules refuse.
  remove(pageErrors, (message) => message.includes('permission-denied'));
});
