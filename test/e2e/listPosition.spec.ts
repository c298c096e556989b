import { range } from 'es-toolkit';
import { expect, getButton, openTab, test } from '@test/support/browserTest';
import { putLead } from '@test/support/leads';
import { getLeadRows } from '@test/support/leadScreens';

/** Longer than a hidden list keeps its listeners. */
const PAUSE_MS = 25_000;

test('a list that was paused behind a detail resumes at the same row, on a later page', async ({
  company,
  openApp,
}) => {
  await putLead(company, { name: 'Oldest Lead' });
  const changedLeadId = await putLead(company, { name: 'Older Lead' });
  for (const index of range(26)) await putLead(company, { name: `Visitor ${index}` });
  const page = await openApp('deniz');
  await page.clock.install();
  await openTab(page, 'Leads');
  await getLeadRows(page, 'Visitor 24').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getLeadRows(page, 'Oldest Lead')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await getLeadRows(page, 'Oldest Lead').click();
  await expect(page.getByText('No notes yet')).toBeVisible();
  await page.clock.fastForward(PAUSE_MS);
  await company.getRef(`leads/${changedLeadId}`).update({ name: 'Renamed Lead' });
  await getButton(page, 'Back').click();

  await expect(getLeadRows(page, 'Renamed Lead')).toBeInViewport();
});
