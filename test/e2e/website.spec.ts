import { loadSampleProducts } from '@dev/sample/chats';
import { drawFloorPlan } from '@dev/sample/floorPlan';
import { expect, getButton, test } from '@test/support/browserTest';
import { chooseMenuItem, getThread, openChat, pickFile, sendText, takeOverChat } from '@test/support/chatScreens';
import { openDevPage } from '@test/support/devPages';

const VISITOR_NAME = 'Nora Lind';
const DELIVERY_REPLY = /Delivery and assembly are free/;

const getLog = (website) => website.getByRole('log');
const attachFile = (website, file) => pickFile(website, () => getButton(website, 'Attach a file').click(), file);

test.describe('the sample website', () => {
  test('an agent takes over while the bot is replying, and the two exchange text', async ({
    company,
    openApp,
    openDevice,
  }) => {
    const [app, website] = await Promise.all([openApp('deniz'), openDevPage(openDevice, company, '/website/')]);
    await sendText(website, 'Do you deliver?');
    await expect(getLog(website).getByText(DELIVERY_REPLY)).toBeVisible();
    await openChat(app, VISITOR_NAME);
    await expect(getThread(app).getByText(DELIVERY_REPLY)).toBeVisible();

    await company.callDevPanel('PATCH', '/api/website/settings', { botDelayMs: 8000 });
    await sendText(website, 'And do you deliver to Ankara?');
    await expect(getLog(website).getByText('And do you deliver to Ankara?')).toBeVisible();
    await getButton(app, 'Take over').click();
    await expect(website.getByText('Deniz Aksoy is with you')).toBeVisible();

    await sendText(app, 'Yes, <i>everywhere</i>.');
    await expect(getLog(website).getByText('Yes, <i>everywhere</i>.')).toBeVisible();
    await sendText(website, '<b>Thanks</b>');
    await expect(getThread(app).getByText('<b>Thanks</b>')).toBeVisible();

    await expect
      .poll(() => company.callDevPanel('GET', '/api/website/state'))
      .toMatchObject({ refusedBotMessageCount: 1 });
    await expect(getThread(app).getByText(DELIVERY_REPLY)).toHaveCount(1);
  });

  test('the agent sees the vote and the photo of the visitor', async ({ company, openApp, openDevice }) => {
    const [app, website] = await Promise.all([openApp('deniz'), openDevPage(openDevice, company, '/website/')]);
    await sendText(website, 'Can I talk to a person?');
    await expect(website.getByText('Waiting for a colleague')).toBeVisible();
    await takeOverChat(app, VISITOR_NAME);

    await chooseMenuItem(app, 'Attach', 'Poll');
    await app.getByRole('textbox', { name: 'Question' }).fill('Which finish?');
    await app.getByRole('textbox', { name: 'Option 1' }).fill('Graphite');
    await app.getByRole('textbox', { name: 'Option 2' }).fill('Sand');
    await getButton(app, 'Send poll').click();
    await getButton(website, 'Sand').click();
    await expect(app.getByRole('listitem', { name: 'Sand, 1 vote' })).toBeVisible();

    await attachFile(website, { name: 'Kat planı.png', mimeType: 'image/png', buffer: drawFloorPlan() });
    await expect(getThread(app).getByAltText('Kat planı.png')).toHaveJSProperty('naturalWidth', 480);
  });

  test('the product card of the bot is still there after a reload', async ({ company, openDevice }) => {
    await loadSampleProducts(company);
    const website = await openDevPage(openDevice, company, '/website/');
    await website.getByRole('button', { name: /Meltem standing desk/ }).click();
    const card = getLog(website).getByRole('link', { name: 'Meltem standing desk ₺18,400' });
    await expect(card).toBeVisible();
    await website.reload();
    await expect(card).toBeVisible();
  });

  test('the chatbot and the form each file a lead', async ({ company, openDevice }) => {
    const website = await openDevPage(openDevice, company, '/website/');
    await sendText(website, 'Call me on 0555 111 22 33');
    const form = website.getByRole('form', { name: 'Ask for a quote' });
    await form.getByLabel('Name').fill('İpek Işık');
    await form.getByLabel('What do you need?').fill('Ten desks');
    await getButton(website, 'Send request').click();
    await expect
      .poll(() => company.readCollection('leads'))
      .toEqual(
        expect.arrayContaining([
          expect.objectContaining({ source: 'chatbot', name: VISITOR_NAME, phone: '+905551112233' }),
          expect.objectContaining({ source: 'web_form', name: 'İpek Işık', message: 'Ten desks' }),
        ]),
      );
  });

  test('the visitor is told why an executable is refused', async ({ company, openDevice }) => {
    const website = await openDevPage(openDevice, company, '/website/');
    await attachFile(website, { name: 'invoice.pdf.exe', mimeType: 'application/pdf', buffer: Buffer.from('text') });
    await expect(website.getByRole('alert')).toContainText('executable');
  });
});

test.describe('the dev panel', () => {
  test('opens the app as a person in a window of its own', async ({ company, openDevice }) => {
    const panel = await openDevPage(openDevice, company, '/');
    const [app] = await Promise.all([
      panel.context().waitForEvent('page'),
      getButton(panel, 'Open Selin Yurt on a phone').click(),
    ]);
    await app.getByRole('button', { name: /^Continue as Selin/ }).click();
    await expect(panel.getByRole('listitem').filter({ hasText: 'Selin Yurt' })).toContainText('Registered');
    expect(await app.evaluate(() => window.opener)).toBeNull();
  });

  test('shows a link code that the app accepts', async ({ company, openDevice }) => {
    const panel = await openDevPage(openDevice, company, '/');
    await getButton(panel, 'QR code for Emre Koç').click();
    const code = await panel
      .getByRole('dialog')
      .getByText(/^(\w{4} ?){8}$/)
      .textContent();
    await panel.goto(`/link?code=${code.replaceAll(' ', '')}`);
    await expect(panel.getByRole('button', { name: /^Continue as Emre/ })).toBeVisible();
  });

  test('calls a department, where a simulated teammate answers', async ({ company, openDevice }) => {
    const panel = await openDevPage(openDevice, company, '/');
    await panel.getByLabel('Simulated phone of Emre Koç').selectOption('Answers calls');
    await expect(panel.getByText('Registered')).toBeVisible();
    await getButton(panel, 'Call').click();
    await expect(panel.getByText('Connected to 102')).toBeVisible();
    await getButton(panel, 'Hang up').click();
    await expect(panel.getByText('Ended · rang 102')).toBeVisible();
  });

  test('switches the mail add-on on', async ({ company, openDevice }) => {
    const panel = await openDevPage(openDevice, company, '/');
    await panel.getByRole('switch', { name: /Mail add-on/ }).check();
    await expect.poll(() => company.callDevPanel('GET', '/api/company')).toMatchObject({ mailEnabled: true });
  });
});
