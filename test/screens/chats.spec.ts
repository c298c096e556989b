import { PORTS } from '@dev/ports';
import { drawFloorPlan } from '@dev/sample/floorPlan';
import { disconnectServer, getButton, openTab, test } from '@test/support/browserTest';
import { chooseMenuItem, COMMIT_URL_PATTERN, getChatRow, pickFile } from '@test/support/chatScreens';
import { captureInEveryVariant } from './variants';

test.use({ sampleSets: 'chats' });

async function openChat(page, visitorName) {
  await getChatRow(page, visitorName).click();
  await page.getByRole('heading', { name: visitorName }).waitFor();
  await page
    .getByRole('region')
    .getByText(/ · \d\d:\d\d/)
    .first()
    .waitFor();
}

captureInEveryVariant('Chats', async ({ openApp, captureScreen, t, variant }) => {
  const page = await openApp('deniz');
  await openTab(page, t('common.tabs.chats'));
  await getChatRow(page, 'Elif Kaya').waitFor();
  await captureScreen(page, 'chats-list');

  for (const [status, visitorName] of Object.entries({
    waiting: 'Elif Kaya',
    bot: 'Hannah Price',
    taken: 'Can Erdem',
  })) {
    await openChat(page, visitorName);
    await captureScreen(page, `chat-${status}`);
    if (variant.size !== 'tablet') await getButton(page, t('common.actions.back')).click();
  }

  await page.getByRole('radio', { name: t('chats.list.filters.closed') }).click();
  await page
    .getByRole('button', { name: `, ${t('chats.status.closed')}, ` })
    .first()
    .waitFor();
  await disconnectServer(page);
  await captureScreen(page, 'chats-closed-offline');

  const adminPage = await openApp('mina');
  await openTab(adminPage, t('common.tabs.chats'));
  await captureScreen(adminPage, 'chats-empty');
});

captureInEveryVariant('Own chat', async ({ openApp, captureScreen, t, variant }) => {
  const page = await openApp('deniz');
  const dismissSheet = () =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.actions.dismiss') })
      .dispatchEvent('click');
  const chooseAttachment = (key) =>
    variant.size === 'tablet'
      ? getButton(page, t(key)).click()
      : chooseMenuItem(page, t('chats.composer.attach'), t(key));

  await openTab(page, t('common.tabs.chats'));
  await openChat(page, 'Oliver Bennett');
  await page.getByRole('textbox').fill('Of course, one moment');
  await captureScreen(page, 'chat-mine');
  const photo = { name: 'Floor plan.png', mimeType: 'image/png', buffer: drawFloorPlan() };

  await getButton(page, t('chats.actions.more')).click();
  await captureScreen(page, 'chat-menu');
  await getButton(page, t('chats.actions.passToDepartment')).click();
  await captureScreen(page, 'chat-departments');
  await dismissSheet();

  for (const [name, key] of Object.entries({ products: 'chats.kinds.product', replies: 'chats.savedReplies.title' })) {
    await chooseAttachment(key);
    await captureScreen(page, `chat-${name}`);
    await dismissSheet();
  }

  await pickFile(page, () => chooseAttachment('chats.kinds.photo'), photo);
  await captureScreen(page, 'chat-photo-preview');
  await page.route(new RegExp(`:${PORTS.fileStore}/`), () => {});
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.actions.send') })
    .click();
  await page.route(COMMIT_URL_PATTERN, (route) => route.abort());
  await getButton(page, t('common.actions.send')).click();
  await getButton(page, t('common.actions.retry')).waitFor();
  await captureScreen(page, 'chat-sending');

  await page.unrouteAll();
  await getButton(page, t('chats.files.viewPhoto', { name: photo.name })).click();
  await captureScreen(page, 'chat-photo');
  await getButton(page, t('common.actions.back')).click();

  await page.getByRole('textbox').fill('/');
  await captureScreen(page, 'chat-suggestions');

  await chooseAttachment('chats.kinds.poll');
  await getButton(page, t('chats.poll.addOption')).click();
  await page.getByRole('textbox', { name: t('chats.poll.option', { number: 1 }) }).fill('Graphite');
  await getButton(page, t('chats.poll.send')).click();
  await captureScreen(page, 'chat-poll');
});
