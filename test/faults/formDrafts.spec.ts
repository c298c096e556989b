import { expect, getButton, getVisibleText, test, waitUntilStored } from '@test/support/browserTest';
import { openOwnChat } from '@test/support/chatScreens';
import { getField, putCustomer, submitForm } from '@test/support/customers';
import { putLead } from '@test/support/leads';
import { getAlert } from './faultTest';

const getDraftNotice = (page) => getAlert(page, 'Draft restored');

async function typeDraft(page, url: string, valuesByLabel: Record<string, string>) {
  await page.goto(url);
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
    await waitUntilStored(page, value);
  }
}

async function expectNoStoredDraft(page) {
  const readDrafts = () => Object.entries(sessionStorage).find(([key]) => key.endsWith('/formDrafts'))[1];
  await expect.poll(() => page.evaluate(readDrafts)).toBe('{}');
}

test('after the app is killed, each form restores its input until it is saved', async ({ company, openApp }) => {
  test.slow();
  const [page, leadId] = await Promise.all([
    openOwnChat({ company, openApp }),
    putLead(company, {}, { assigneeId: 'deniz' }),
    putCustomer(company),
  ]);
  const forms = [
    ['/customer-form', { Name: 'Oya Tekin', Phone: '0555 408 17 62' }, 'Save'],
    ['/proposal-form?customerId=ayse', { Title: 'Task chairs', Amount: '1,250.50' }, 'Save'],
    ['/activity-form?customerId=ayse', { 'What happened': 'Showroom visit' }, 'Save'],
    ['/event-form', { Title: 'Site survey' }, 'Save'],
    ['/chat-poll?chatId=oliver', { Question: 'Which finish?', 'Option 1': 'Oak', 'Option 2': 'Walnut' }, 'Send poll'],
    ['/lead-from-chat?chatId=oliver', { Email: 'oliver@site.example' }, 'Create lead'],
    [`/convert-lead?id=${leadId}`, { Email: 'gokhan@arslan.example' }, 'Create customer'],
  ];

  for (const [url, valuesByLabel, submitLabel] of forms) {
    await test.step(url, async () => {
      await typeDraft(page, url, valuesByLabel);
      await page.reload();
      await expect(getDraftNotice(page)).toBeVisible();
      for (const [label, value] of Object.entries(valuesByLabel))
        await expect(getField(page, label)).toHaveValue(value);

      await submitForm(page, {}, submitLabel);
      await expectNoStoredDraft(page);
    });
  }
});

test.describe('the restored edit of a customer', () => {
  let page;

  test.beforeEach(async ({ company, openApp }) => {
    [page] = await Promise.all([openApp('deniz'), putCustomer(company)]);
    await typeDraft(page, '/customer-form?id=ayse', { Company: 'Demir Hukuk' });
    await page.goto('/customer/ayse');
  });

  test('conflicts with a newer change of the same field', async ({ company }) => {
    await putCustomer(company, { companyName: 'Marmara Legal' });
    await expect(getVisibleText(page, /Marmara Legal/)).toBeVisible();
    await getButton(page, 'Edit').click();
    await submitForm(page, {});

    await expect(getVisibleText(page, 'Your change wasn’t saved')).toBeVisible();
    expect(await company.readDocument('customers/ayse')).toMatchObject({ companyName: 'Marmara Legal' });
  });

  test('keeps a newer change of another field', async ({ company }) => {
    await putCustomer(company, { email: 'ayse@marmara.example' });
    await expect(getVisibleText(page, 'ayse@marmara.example')).toBeVisible();
    await getButton(page, 'Edit').click();
    await submitForm(page, {});

    await expect
      .poll(() => company.readDocument('customers/ayse'))
      .toMatchObject({ companyName: 'Demir Hukuk', email: 'ayse@marmara.example' });
  });

  test('is discarded from its notice', async () => {
    await getButton(page, 'Edit').click();
    await getButton(page, 'Add another number').click();
    await getButton(page, 'Discard draft').click();
    await getButton(page, 'Discard').click();

    await expect(getField(page, 'Company')).toHaveValue('Marmara Hukuk');
    await expect(getField(page, 'Phone 2')).toBeHidden();
    await expect(getDraftNotice(page)).toBeHidden();
    await expectNoStoredDraft(page);
  });

  test('is discarded by leaving, after a question', async () => {
    await getButton(page, 'Edit').click();
    await expect(getDraftNotice(page)).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();

    await expect(getButton(page, 'Edit')).toBeVisible();
    await expectNoStoredDraft(page);
  });
});
