import { disconnectServer, openTab, reconnectServer, test } from '@test/support/browserTest';
import { captureInEveryVariant } from './variants';

test.use({ sampleSets: 'leads' });

captureInEveryVariant('Leads', async ({ company, variant, openApp, captureScreen, t }) => {
  const customer = { name: 'G. Arslan', companyName: 'Pusula Danışmanlık', email: 'gokhan@pusula.example' };
  await company.callApi('panel', 'PUT', '/v1/customers/pusula', customer);
  const chat = { departmentId: 'sales', visitorName: 'Hannah Price', visitorPage: '/' };
  await company.callApi('site', 'PUT', '/v1/chats/hannah', chat);
  const page = await openApp('deniz');
  const pressButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).last().click();
  const closeDetail = () => variant.size === 'tablet' || pressButton(t('common.actions.back'));
  const searchField = page.getByRole('searchbox', { name: t('leads.list.search') });

  async function openLead(name: string) {
    await searchField.fill(name);
    await page
      .getByRole('button', { name: new RegExp(`^${name}.*, `) })
      .first()
      .click();
  }

  await openTab(page, t('common.tabs.leads'));
  await page.getByRole('button', { name: /^İpek Işık/ }).waitFor();
  await captureScreen(page, 'leads-list');

  await searchField.fill('zzz');
  await page.getByText(t('leads.list.noMatch.title')).waitFor();
  await pressButton(`${t('leads.fields.source')}, ${t('leads.sources.all')}`);
  await captureScreen(page, 'leads-source');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: t('leads.sources.all') })
    .click();

  await openLead('Gökhan');
  await page.getByText('Referred by Marmara').waitFor();
  await captureScreen(page, 'leads-detail');
  await pressButton(t('leads.convert.action'));
  await page.getByText(customer.companyName).waitFor();
  await captureScreen(page, 'leads-convert');
  await pressButton(t('common.actions.back'));
  await pressButton(new RegExp(t('leads.followUp.ownHint')));
  await captureScreen(page, 'leads-follow-up');
  await pressButton(t('leads.followUp.presets.inOneWeek'));
  await closeDetail();

  await openLead('Julien');
  await pressButton(t('leads.detail.menu'));
  await captureScreen(page, 'leads-duplicate-menu');
  await pressButton(t('leads.owner.claim'));
  await closeDetail();

  await openLead('İpek');
  await pressButton(t('leads.markAs.closed'));
  await pressButton(t('leads.markAs.lost'));
  await disconnectServer(page);
  await captureScreen(page, 'leads-confirm');
  await pressButton(t('leads.markAs.lost'));
  await closeDetail();
  await captureScreen(page, 'leads-offline');

  await company.getRef('leads/ipek').update({ status: 'won', assigneeId: 'emre', followUpAt: null });
  await reconnectServer(page);
  await pressButton(new RegExp(t('common.sync.conflict')));
  await captureScreen(page, 'leads-conflict');

  await page.goto('/lead-from-chat?chatId=hannah');
  await page.getByRole('button', { name: /^Hannah Price/ }).waitFor();
  await captureScreen(page, 'leads-from-chat');
});
