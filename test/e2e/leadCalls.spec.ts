import { disconnectServer, getButton, getVisibleText, openTab } from '@test/support/browserTest';
import { putLead } from '@test/support/leads';
import { addNote, getLeadRows, getStepper, openLead } from '@test/support/leadScreens';
import { expect, getCallButton, getCallScreen, test } from '@test/support/phoneTest';

const BUSY_NUMBER = '+905550000486';

test('a note and a call on a new lead save the note and mark the lead contacted', async ({ company, openPhone }) => {
  const id = await putLead(company, { phone: '0555 274 60 18' });
  const page = await openPhone('deniz');
  await openLead(page);

  await addNote(page, 'Calling about the desks');
  await getButton(page, 'Call').click();

  await expect(getCallScreen(page).getByText('Connected')).toBeVisible();
  await expect
    .poll(() => company.readDocument(`leads/${id}`))
    .toMatchObject({ status: 'contacted', assigneeId: 'deniz' });
  expect(await company.readCollection(`leads/${id}/notes`)).toMatchObject([{ text: 'Calling about the desks' }]);

  await getCallButton(page, 'Hang up').click();
  await expect(page).toHaveURL(/\/call\//);
  await getButton(page, 'Back').click();
  await expect(getStepper(page)).toHaveAccessibleName('Status, Contacted');
  await expect(page.getByRole('button', { name: 'Last call: answered' })).toBeVisible();
});

test('swiping a row calls the lead without opening it, and a busy line is kept as its last call', async ({
  company,
  openPhone,
}) => {
  const id = await putLead(company, { phone: BUSY_NUMBER });
  const page = await openPhone('deniz');
  await openTab(page, 'Leads');

  // Unlike `boundingBox`, `hover` waits until the row has stopped moving.
  await getLeadRows(page).hover({ position: { x: 80, y: 30 } });
  const { y, height } = await getLeadRows(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(300, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect
    .poll(() => company.readDocument(`leads/${id}`))
    .toMatchObject({ status: 'contacted', lastCall: { outcome: 'busy', userId: 'deniz' } });
  await expect(page).toHaveURL('/leads');
});

test('a call that cannot be placed says why and changes nothing', async ({ company, openApp }) => {
  await putLead(company, { name: 'No Phone' });
  await putLead(company, { name: 'Emergency Number', phone: '112' });
  await putLead(company, { phone: '0555 274 60 18' });
  const page = await openApp('deniz', { permissions: ['notifications'] });
  await openTab(page, 'Leads');

  await getButton(page, 'Call No Phone').click();
  await expect(getVisibleText(page, 'This lead left no phone number.')).toBeVisible();

  await getButton(page, 'Call Emergency Number').click();
  await expect(getVisibleText(page, /phone number is incomplete/)).toBeVisible();

  await getButton(page, 'Call Gökhan Arslan').click();
  await page
    .getByRole('alertdialog', { name: 'The microphone is blocked' })
    .getByRole('button', { name: 'Cancel' })
    .click();

  await disconnectServer(page);
  await getButton(page, 'Call Gökhan Arslan').click();
  await expect(getVisibleText(page, /can’t call while offline/)).toBeVisible();

  await expect(page.getByRole('button', { name: /, New, Web form, \d/ })).toHaveCount(3);
});
