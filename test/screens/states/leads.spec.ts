import { disconnectServer, reconnectServer } from '@test/support/browserTest';
import { startChat } from '@test/support/chatScreens';
import { putCustomer } from '@test/support/customers';
import { putLead } from '@test/support/leads';
import { captureInVariants } from '../variants';
import { silenceAlerts } from './silenceAlerts';

captureInVariants(
  'Lead states',
  ['small-dark-fr', 'tablet-light-tr'],
  async ({ company, variant, openApp, createDriver, t }) => {
    await silenceAlerts(company, 'selin');
    const {
      page,
      findText,
      tapButton,
      selectOption,
      fillField,
      searchFor,
      openPath,
      scrollBy,
      dismissOverlay,
      captureState,
      captureToast,
    } = createDriver(await openApp('selin'));
    await openPath('/leads');
    await captureState('leads-empty', 'leads.list.empty.title');
    await selectOption('leads.statuses.new');
    await captureState('leads-no-match', 'leads.list.noMatch.title');
    await selectOption('leads.statuses.all');
    await openPath('/lead/unknown');
    await captureState('lead-missing', 'leads.detail.missing.title');

    await openPath('/lead-from-chat?chatId=hannah');
    await captureState('lead-from-chat-missing', 'leads.fromChat.missing.title');
    await startChat(company, 'Hannah Price');
    await fillField('leads.fromChat.phone', '555');
    await fillField('leads.fromChat.email', 'hannah');
    await tapButton('leads.fromChat.submit');
    await captureState('lead-from-chat-errors', 'leads.fromChat.errors.email');
    await tapButton('common.actions.back');
    await captureState('form-discard', 'common.form.discardTitle');
    await tapButton('common.actions.discard');

    const leadId = await putLead(
      company,
      {},
      { status: 'qualified', assigneeId: 'selin', followUpAt: new Date(Date.now() - 3_600_000) },
    );
    const leadRef = company.getRef(`leads/${leadId}`);
    await openPath(`/lead/${leadId}`);
    await captureState('lead-overdue', 'leads.followUp.overdueTitle');
    await findText(t('leads.followUp.overdueTitle')).click();
    await findText(t('leads.followUp.otherTime')).hover();
    await page.getByLabel(t('common.time.dateOf', { label: t('leads.followUp.otherTime') })).fill('2020-01-06');
    await captureState('lead-follow-up-past', 'leads.followUp.past');
    await dismissOverlay();
    await tapButton('leads.markAs.closed');
    await captureState('lead-outcome', 'leads.detail.outcomeTitle');
    await tapButton('leads.markAs.won');
    await captureState('lead-confirm-won', 'leads.confirm.won.message');
    await dismissOverlay();

    await putCustomer(company, { name: 'Gökhan Arslan', companyName: 'Pusula Danışmanlık' }, 'gokhan');
    await leadRef.update({ status: 'won', followUpAt: null, customerId: 'gokhan', chatId: 'hannah' });
    await captureState('lead-won', 'leads.detail.openChat');
    await tapButton('leads.convert.openCustomer');
    await captureState('customer-from-lead', 'customers.activity.empty');
    await tapButton('common.actions.back');
    await leadRef.update({ status: 'lost', assigneeId: 'emre' });
    await captureState('lead-lost', 'leads.reopen');
    await tapButton('leads.detail.menu');
    await tapButton('leads.owner.reassign');
    await searchFor('zzz');
    await captureState('lead-reassign-no-match', 'common.states.noMatchTitle');
    await dismissOverlay();

    await disconnectServer(page);
    await fillField('leads.notes.add', 'Chose another supplier. Ask again in June.');
    await tapButton('leads.notes.save');
    await scrollBy(1000);
    await captureToast('lead-note-queued', 'leads.notes.added');
    await company.putUser('selin', { departmentIds: [], language: variant.language });
    await openPath('/leads');
    await reconnectServer(page);
    await findText(t('leads.list.review')).waitFor();
    await captureState('leads-no-department', 'leads.list.noDepartment.title');
    await tapButton('leads.list.review');
    await captureState('lead-note-refused', 'leads.detail.forbidden.title');
    await openPath('/more/department');
    await captureState('department-none', 'department.noDepartment.message');
  },
);
