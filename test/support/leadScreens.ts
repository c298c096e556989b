import type { Page } from '@playwright/test';
import { getButton, openTab } from '@test/support/browserTest';

/** A row's accessible name starts with the lead's name and status. */
export function getLeadRows(page: Page, name = '[^,]+') {
  return page.getByRole('button', { name: new RegExp(`^${name}, (New|Contacted|Qualified|Won|Lost), `) });
}

/** Returns the rows' accessible names from top to bottom. The list recycles rows, so document order is arbitrary. */
export function listRowLabels(page: Page) {
  return getLeadRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((row) => row.ariaLabel),
  );
}

export function getStepper(page: Page) {
  return page.getByRole('group', { name: /^Status, / });
}

export async function openLead(page: Page, name = 'Gökhan Arslan') {
  await openTab(page, 'Leads');
  await getLeadRows(page, name).click();
}

export async function addNote(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Add a note' }).fill(text);
  await getButton(page, 'Save note').click();
}
