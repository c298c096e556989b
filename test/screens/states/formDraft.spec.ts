import { waitUntilStored } from '@test/support/browserTest';
import { getField } from '@test/support/customers';
import { captureInVariants } from '../variants';

captureInVariants('Restored form', ['small-light-fr', 'phone-dark-en'], async ({ openApp, captureScreen, t }) => {
  const page = await openApp('deniz');
  await page.goto('/customer-form?phone=%2B905554081762');
  await getField(page, t('customers.fields.name')).fill('Oya Tekin');
  await waitUntilStored(page, 'Oya Tekin');
  await page.reload();
  await page.getByText(t('common.form.restoredTitle')).waitFor();
  await captureScreen(page, 'customer-form-restored');
});
