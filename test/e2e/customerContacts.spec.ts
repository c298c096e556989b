import { getButton, openTab } from '@test/support/browserTest';
import { putCustomer } from '@test/support/customers';
import { expect, getCallButton, getCallScreen, test } from '@test/support/phoneTest';

test('a tapped number is called, and the timeline links to that call', async ({ company, openPhone }) => {
  await putCustomer(company);
  const page = await openPhone('deniz');
  await openTab(page, 'Customers');
  await getButton(page, /^Ayşe Demir/).click();
  await getButton(page, 'Call +90 555 111 22 33').click();
  await expect(getCallScreen(page)).toContainText('Connected');
  await getCallButton(page, 'Hang up').click();
  await expect.poll(() => company.readCollection('activities')).toHaveLength(1);

  await page.goto('/customer/ayse');
  await getButton(page, /, Call, You/).click();
  const [call] = await company.readCollection('calls');
  await expect(page).toHaveURL(`/call/${call.id}`);
});

test('a tapped address opens the mail app without adding headers', async ({ company, openApp }) => {
  await putCustomer(company, { email: 'ayse?cc=mert@site.example' });
  const page = await openApp('deniz');
  await page.evaluate(() => {
    window.open = (url) => (window.openedUrl = url);
  });
  await openTab(page, 'Customers');
  await getButton(page, /^Ayşe Demir/).click();
  await getButton(page, /^Email ayse/).click();
  await expect.poll(() => page.evaluate(() => window.openedUrl)).toBe('mailto:ayse%3Fcc%3Dmert@site.example');
});
