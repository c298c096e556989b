import moment from 'moment';
import { expect, getButton, getVisibleText, test, waitUntilStored } from '@test/support/browserTest';
import { putLead } from '@test/support/leads';
import { getTrayAlerts } from '@test/support/notifications';
import { addNote, getStepper, openLead } from '@test/support/leadScreens';
import { getToday } from '@test/support/today';

test('the stepper moves one step at a time and asks before closing', async ({ company, openApp }) => {
  const id = await putLead(company);
  const page = await openApp('deniz');
  await openLead(page);

  for (const step of ['Mark as contacted', 'Mark as qualified', 'Mark as won or lost']) {
    await expect(getStepper(page).getByRole('button')).toHaveAccessibleName(step);
    await getButton(page, step).click();
  }
  await getButton(page, 'Mark as lost').click();
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Mark as won or lost').click();
  await getButton(page, 'Mark as won').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Mark as won' }).click();

  await expect(getStepper(page)).toHaveAccessibleName('Status, Won');
  await expect.poll(() => company.readDocument(`leads/${id}`)).toMatchObject({ status: 'won', assigneeId: 'deniz' });
});

test('a note claims an unowned lead, and a colleague then sees its owner and no controls', async ({
  company,
  openApp,
}) => {
  await putLead(company);
  const [page, colleaguePage] = await Promise.all([openApp('deniz'), openApp('emre')]);
  await Promise.all([openLead(page), openLead(colleaguePage)]);

  await addNote(page, 'Prefers a call in the morning.');

  await expect(getVisibleText(colleaguePage, 'Prefers a call in the morning.')).toBeVisible();
  await expect(getVisibleText(colleaguePage, 'Deniz Aksoy')).toBeVisible();
  await expect(getVisibleText(colleaguePage, /Assigned to Deniz Aksoy/)).toBeVisible();
  await expect(colleaguePage.getByRole('button', { name: /Mark as|Convert|follow-up/ })).toHaveCount(0);
});

test('a note that is too long is refused, and survives a restart as a draft', async ({ company, openApp }) => {
  await putLead(company);
  const page = await openApp('deniz');
  await openLead(page);
  const text = 'ş'.repeat(2001);

  await page.getByRole('textbox', { name: 'Add a note' }).fill(text);
  await waitUntilStored(page, text);
  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Add a note' })).toHaveValue(text);
  await expect(getVisibleText(page, 'Too long: 2,001 of 2,000 characters.')).toBeVisible();
  await expect(getButton(page, 'Save note')).toBeDisabled();
});

test('a follow-up stays scheduled when a manager reassigns the lead', async ({ company, openApp }) => {
  const id = await putLead(company);
  const page = await openApp('selin');
  await openLead(page);
  await page.getByRole('button', { name: 'Set a follow-up' }).click();
  await getButton(page, 'Tomorrow morning').click();
  await expect.poll(() => company.readDocument(`leads/${id}`)).toMatchObject({ assigneeId: 'selin' });

  await getButton(page, 'Lead options').click();
  await getButton(page, 'Reassign').click();
  await page.getByRole('button', { name: 'Emre Koç' }).click();

  await expect(getVisibleText(page, /· Assigned to Emre Koç/)).toBeVisible();
  await expect(getVisibleText(page, 'Follow up tomorrow, 10:00')).toBeVisible();
  const expected = getToday().add(1, 'day').hour(10).valueOf();
  expect((await company.readDocument(`leads/${id}`)).reminderAt.toMillis()).toBe(expected);
});

test('a phone that gets suspended presents the follow-up reminder itself', async ({ company, openApp }) => {
  const dueAt = moment().add(2, 'minutes').toDate();
  const id = await putLead(company, {}, { assigneeId: 'deniz', followUpAt: dueAt, reminderAt: dueAt });
  const page = await openApp('deniz');
  await page.evaluate(() => sessionStorage.setItem('dev/tray/isAppSuspendedInBackground', 'true'));
  await page.clock.install();
  await page.reload();
  await waitUntilStored(page, `leads/${id}","dueAt"`);

  await page.clock.fastForward('02:00');

  await expect(getTrayAlerts(page)).toHaveText([/Gökhan Arslan/]);
});

test('a manager reopens a lost lead', async ({ company, openApp }) => {
  await putLead(company, {}, { status: 'lost', assigneeId: 'deniz' });
  const page = await openApp('selin');
  await openLead(page);
  await getButton(page, 'Reopen lead').click();
  await expect(getStepper(page)).toHaveAccessibleName('Status, Contacted');
});

test('Convert tapped twice creates one customer, whose card reaches the notes', async ({ company, openApp }) => {
  await putLead(company, { phone: '0555 274 60 18' });
  const page = await openApp('deniz');
  await openLead(page);
  await addNote(page, 'Budget is about ₺900,000.');

  await getButton(page, 'Convert to customer').click();
  await getButton(page, 'Create customer').dblclick();
  await page.getByRole('button', { name: 'Gökhan Arslan, Web form' }).click();

  await expect(getVisibleText(page, 'Budget is about ₺900,000.')).toBeVisible();
  expect(await company.readCollection('customers')).toMatchObject([
    { name: 'Gökhan Arslan', phones: ['+905552746018'] },
  ]);
});

test('Convert offers the customer who has the same email', async ({ company, openApp }) => {
  await company.callApi('panel', 'PUT', '/v1/customers/pusula', { name: 'Pusula', email: 'info@pusula.example' });
  const id = await putLead(company, { email: 'Info@Pusula.example' });
  const page = await openApp('deniz');
  await openLead(page);

  await getButton(page, 'Convert to customer').click();
  await getButton(page, 'Link to Pusula').click();

  await expect(page.getByRole('heading', { name: 'Pusula' })).toBeVisible();
  expect((await company.readDocument(`leads/${id}`)).customerId).toBe('pusula');
});

test('a lead made from a chat is prefilled and links back to the chat', async ({ company, openApp }) => {
  const chat = { departmentId: 'sales', visitorName: 'Elif Kaya', visitorPage: '/' };
  await company.callApi('site', 'PUT', '/v1/chats/elif', chat);
  await company.callApi('site', 'PUT', '/v1/chats/elif/messages/1', { sender: 'visitor', body: 'Ara: 0533 200 30 40' });
  const page = await openApp('deniz');
  await page.goto('/lead-from-chat?chatId=elif');

  await getButton(page, 'Create lead').click();
  await page.getByRole('button', { name: 'Open the chat' }).click();

  await expect(page).toHaveURL(/\/chat\/elif$/);
  expect(await company.readCollection('leads')).toMatchObject([
    { name: 'Elif Kaya', phone: '+905332003040', assigneeId: 'deniz' },
  ]);
});
