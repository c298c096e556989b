import { disconnectServer, expect, waitUntilStored } from '@test/support/browserTest';
import { startChat } from '@test/support/chatScreens';
import { putCustomer } from '@test/support/customers';
import { putLead } from '@test/support/leads';
import { setMailEnabled } from '@test/support/mailbox';
import { holdReads, refuseReads } from '@test/support/refuseReads';
import { captureInVariants } from '../variants';
import { silenceAlerts } from './silenceAlerts';

const MAIL_FUNCTION_URL = '**/europe-west1/mail';
const SCREEN_COLLECTION_IDS = ['calls', 'chats', 'leads', 'customers', 'events', 'threads', 'traffic'];
const SECTION_COLLECTION_IDS = ['proposals', 'activities', 'notes', 'messages'];
const PATHS_BY_NAME = {
  chats: '/chats',
  leads: '/leads',
  customers: '/customers',
  calendar: '/more/calendar',
  team: '/more/team',
  inbox: '/more/inbox',
  traffic: '/more/traffic',
  department: '/more/department',
  call: '/call/uncached',
  chat: '/chat/uncached',
  lead: '/lead/uncached',
  customer: '/customer/uncached',
  'team-thread': '/thread/uncached',
  'inbox-thread': '/mail/uncached',
  'customer-form': '/customer-form?id=uncached',
};

const RECORDS = [
  { name: 'customer-sections', tabName: 'customers', title: 'Ayşe Demir' },
  { name: 'lead-notes', tabName: 'leads', title: 'Gökhan Arslan' },
  { name: 'chat-messages', tabName: 'chats', title: 'Elif Kaya' },
];

/** Each `causeState` puts the page's later reads of `collectionIds` in its state. */
const LOAD_STATES = {
  loading: {
    variantNames: ['phone-dark-en', 'tablet-light-tr'],
    causeState: (page) => Promise.all([holdReads(page), page.route(MAIL_FUNCTION_URL, () => {})]),
    findIndicator: (page, t) => page.getByRole('progressbar', { name: t('common.states.loading') }),
  },
  failed: {
    variantNames: ['small-light-fr', 'landscape-dark-tr'],
    causeState: (page, collectionIds) =>
      Promise.all([
        ...collectionIds.map((collectionId) => refuseReads(page, collectionId)),
        page.route(MAIL_FUNCTION_URL, (route) => route.abort()),
      ]),
    findIndicator: (page, t) =>
      page
        .getByRole('button', { name: t('common.actions.retry') })
        .or(page.getByRole('button', { name: t('common.actions.goBack') })),
  },
  uncached: {
    variantNames: ['small-dark-fr'],
    causeState: disconnectServer,
    findIndicator: (page, t) =>
      page
        .getByText(t('common.states.offlineTitle'))
        .or(page.getByText(t('common.states.offlineMessage')))
        .or(page.getByText(t('leads.notes.offline'))),
  },
};

for (const [state, { variantNames, causeState, findIndicator }] of Object.entries(LOAD_STATES)) {
  async function captureLoadState({ captureScreen, t }, page, name: string) {
    const indicator = findIndicator(page, t).filter({ visible: true }).last();
    await expect.soft(indicator, `${name}, ${state}`).toBeVisible();
    await captureScreen(page, `${name}-${state}`);
  }

  captureInVariants(`Screens, ${state}`, variantNames, async (fixtures) => {
    const { company, openApp, createDriver } = fixtures;
    await setMailEnabled(company, true);
    const { page, openPath, selectOption } = createDriver(await openApp('selin'));
    await expect.poll(() => company.readDocument('extensions/selin')).toMatchObject({ status: 'registered' });
    await causeState(page, SCREEN_COLLECTION_IDS);

    await selectOption('calls.filters.outgoing');
    await captureLoadState(fixtures, page, 'calls');
    for (const [name, path] of Object.entries(PATHS_BY_NAME)) {
      await openPath(path);
      await captureLoadState(fixtures, page, name);
    }
  });

  captureInVariants(`Extensions, search and pickers, ${state}`, variantNames.slice(0, 1), async (fixtures) => {
    const { company, openApp, createDriver, captureScreen, t } = fixtures;
    const { page, openPath, searchFor } = createDriver(await openApp('mina'));
    await expect.poll(() => company.readDocument('extensions/mina')).toMatchObject({ status: 'registered' });
    await causeState(page, ['extensions', 'customers', 'users']);

    await openPath('/more/extensions');
    await captureLoadState(fixtures, page, 'extensions');
    await openPath('/search');
    await searchFor('demir');
    // Offline, search has no load state: it searches the cached records.
    if (state === 'uncached') await captureScreen(page, 'search-uncached');
    else await captureLoadState(fixtures, page, 'search');
    await openPath('/event-form');
    await page.getByRole('button', { name: t('calendar.fields.assignee') }).click();
    await captureLoadState(fixtures, page, 'teammate-picker');
  });

  captureInVariants(`Sections, ${state}`, variantNames.slice(0, 1), async (fixtures) => {
    const { company, openApp, createDriver } = fixtures;
    await silenceAlerts(company, 'deniz');
    await Promise.all([
      putLead(company, {}, { assigneeId: 'deniz' }),
      putCustomer(company),
      startChat(company, 'Elif Kaya'),
    ]);
    const { page, findText, tapButton, selectTab, scrollBy } = createDriver(await openApp('deniz'));
    for (const { tabName, title } of RECORDS) {
      await selectTab(tabName);
      await findText(title).waitFor();
      await waitUntilStored(page, title);
    }
    await causeState(page, SECTION_COLLECTION_IDS);

    for (const { name, tabName, title } of RECORDS) {
      await selectTab(tabName);
      await findText(title).click();
      await page.getByRole('heading', { name: title }).waitFor();
      await scrollBy(1000);
      await captureLoadState(fixtures, page, name);
      await tapButton('common.actions.back');
    }
  });
}
