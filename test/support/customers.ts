import type { Page } from '@playwright/test';
import { getLetterOffset } from '@/components/customers/letterRailLayout';
import { getButton } from './browserTest';

/** Creates or updates the customer `ayse`, owned by Deniz unless `changes` says otherwise. */
export function putCustomer(company, changes = {}, id = 'ayse') {
  const customer = { name: 'Ayşe Demir', companyName: 'Marmara Hukuk', phones: ['+905551112233'], ownerId: 'deniz' };
  return company.callApi('panel', 'PUT', `/v1/customers/${id}`, { ...customer, ...changes });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Fills the open form's fields, by label, and saves it. */
export async function submitForm(page: Page, valuesByLabel: Record<string, string>, saveLabel = 'Save') {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(page, label).fill(value);
  await getButton(page, saveLabel).click();
}

export async function hoverRailLetter(page: Page, letter: string) {
  const rail = page.getByRole('slider');
  const { width, height } = await rail.boundingBox();
  await rail.hover({ position: { x: width / 2, y: getLetterOffset(letter, height) } });
}
