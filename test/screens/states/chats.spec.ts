import { range } from 'es-toolkit';
import { SAMPLE_DEPARTMENTS } from '@dev/sample/directory';
import { disconnectServer } from '@test/support/browserTest';
import { COMMIT_URL_PATTERN, pickFile, postMessage, startChat } from '@test/support/chatScreens';
import { captureInVariants } from '../variants';
import { silenceAlerts } from './silenceAlerts';

const QUOTE_FILE = {
  name: 'Devis Poyraz, version 2.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.7'.padEnd(48_000)),
};

captureInVariants(
  'Chat list states',
  ['small-dark-fr', 'phone-light-tr'],
  async ({ company, openApp, createDriver }) => {
    await silenceAlerts(company, 'selin');
    const { page, tapButton, selectOption, openPath, dismissOverlay, captureState } = createDriver(
      await openApp('selin'),
    );
    await openPath('/chats');
    for (const filter of ['open', 'waiting', 'mine', 'bot', 'closed']) {
      await selectOption(`chats.list.filters.${filter}`);
      await captureState(`chats-empty-${filter}`, `chats.list.empty.${filter}.title`);
    }

    await openPath('/chat/unknown');
    await captureState('chat-missing', 'chats.missing.title');
    await startChat(company, 'Tolga Güneş', { departmentId: 'support', messages: [] });
    await openPath('/chat/tolga');
    await captureState('chat-forbidden', 'chats.otherDepartment.title');
    await startChat(company, 'Camille Laurent', { status: 'bot', messages: [] });
    await openPath('/chat/camille');
    await captureState('chat-no-messages', 'chats.noMessages.message');

    await postMessage(company, 'camille', 'Livrez-vous aussi à Lyon ?');
    await company.callApi('site', 'POST', '/v1/chats/camille/handoff');
    await tapButton('chats.actions.takeOver');
    await tapButton('chats.actions.closeChat');
    await captureState('chat-close', 'chats.closeTitle');
    await tapButton('chats.actions.closeChat');
    await captureState('chat-closed', 'chats.events.closed.byYou');

    await postMessage(company, 'camille', 'Et à Grenoble ?');
    await captureState('chat-reopened', 'chats.events.reopened');
    await tapButton('chats.actions.more');
    await tapButton('chats.actions.reassign');
    await captureState('chat-reassign', 'common.presence.offline');
    await dismissOverlay();
    await disconnectServer(page);
    await captureState('chat-waiting-offline', 'chats.notices.offline');
  },
);

captureInVariants(
  'Composer states',
  ['small-light-fr', 'landscape-dark-tr'],
  async ({ company, openApp, createDriver, t }) => {
    await silenceAlerts(company, 'deniz');
    const messages = [
      ...range(4).map((index) => `Floor ${index + 1}\n12 desks\n12 chairs\n3 cabinets`),
      'Like https://lodosofis.example/chairs please',
    ];
    const [page] = await Promise.all([
      openApp('deniz'),
      startChat(company, 'Oliver Bennett', { messages }),
      company.callApi('panel', 'PUT', '/v1/departments/sales', { ...SAMPLE_DEPARTMENTS.sales, savedReplies: [] }),
      company.getRef('departments/support').delete(),
    ]);
    const {
      findText,
      tapButton,
      fillField,
      searchFor,
      openPath,
      scrollBy,
      dismissOverlay,
      captureState,
      captureToast,
    } = createDriver(page);

    async function chooseAttachment(key: string) {
      await tapButton('chats.composer.attach');
      await tapButton(key);
    }

    await openPath('/chat/oliver');
    await tapButton('chats.actions.takeOver');
    await tapButton('chats.composer.attach');
    await captureState('chat-attach', 'chats.kinds.poll');
    await tapButton('chats.kinds.product');
    await captureState('chat-products-empty', 'chats.products.emptyTitle');
    await searchFor('sofa');
    await captureState('chat-products-no-match', 'common.states.noMatchTitle');
    await dismissOverlay();
    await chooseAttachment('chats.savedReplies.title');
    await captureState('chat-replies-empty', 'chats.savedReplies.emptyTitle');
    await dismissOverlay();
    await tapButton('chats.actions.more');
    await tapButton('chats.actions.passToDepartment');
    await captureState('chat-departments-empty', 'chats.noDepartment.title');
    await dismissOverlay();

    await findText('Like https').hover({ position: { x: 8, y: 8 } });
    await page.mouse.down();
    await captureState('chat-message-menu', 'chats.thread.openLink');
    await dismissOverlay();
    await page.mouse.up();
    await scrollBy(-1000);
    await page.getByRole('button', { name: t('chats.thread.jumpToLatest') }).waitFor();
    await postMessage(company, 'oliver', 'Could you send a quote?');
    await captureState('chat-new-messages', 'chats.thread.newMessages', { count: 1 });

    await pickFile(page, () => chooseAttachment('chats.kinds.file'), { ...QUOTE_FILE, name: 'setup.exe' });
    await captureToast('chat-file-refused', 'chats.files.refusals.executable_name');
    await pickFile(page, () => chooseAttachment('chats.kinds.file'), QUOTE_FILE);
    await captureState('chat-file-preview', 'chats.files.sendFile');
    await tapButton('common.actions.send');
    await captureState('chat-file', 'chats.thread.sent');
    await fillField('chats.composer.label', 'Our terms of sale. '.repeat(220));
    await captureState('chat-too-long', 'chats.thread.sent');

    await page.route(COMMIT_URL_PATTERN, (route) => route.abort());
    await fillField('chats.composer.label', 'It is valid for 30 days.');
    await tapButton('common.actions.send');
    await tapButton('common.actions.delete');
    await captureState('chat-delete-unsent', 'chats.thread.deleteTitle');
    await dismissOverlay();
    await fillField('chats.composer.label', 'Delivery is free');
    await disconnectServer(page);
    await captureState('chat-mine-offline', 'chats.notices.offlineOwner');
    await openPath('/chat-photo?chatId=oliver&messageId=photo');
    await captureState('chat-photo-failed', 'chats.files.photoFailed');
  },
);
