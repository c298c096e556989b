import type { Page } from '@playwright/test';
import { getButton, listLabelsInVisualOrder, openTab } from '@test/support/browserTest';

/** A row's accessible name starts with the lead's name and status. */
export function getLeadRows(page: Page, name = '[^,]+') {
  return page.getByRole('button', { name: new RegExp(`^${name}, (New|Contacted|Qualified|Won|Lost), `) });
}

export function listRowLabels(page: Page) {
  return listLabelsInVisualOrder(getLeadRows(page));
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
