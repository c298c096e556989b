import { expect, getButton, test, VIEWPORTS } from '@test/support/browserTest';

const NARROW_FRENCH_PHONE = { language: 'fr', viewport: VIEWPORTS.small };

test('the four call filters show their whole French labels', async ({ openApp }) => {
  const page = await openApp('deniz', NARROW_FRENCH_PHONE);
  const labels = page.getByRole('radio').getByText(/./);

  await expect
    .poll(() => labels.evaluateAll((elements) => elements.map((label) => label.scrollWidth - label.clientWidth)))
    .toEqual([0, 0, 0, 0]);
});

test('a banner’s long action moves below its message', async ({ openApp }) => {
  const page = await openApp('deniz', { ...NARROW_FRENCH_PHONE, permissions: ['microphone'] });

  const actionBox = await getButton(page, 'Ouvrir les réglages').boundingBox();
  const messageBox = await page.getByRole('alert').filter({ hasText: 'Notifications désactivées' }).boundingBox();

  expect(actionBox.y).toBeGreaterThanOrEqual(messageBox.y + messageBox.height);
});
