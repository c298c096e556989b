import { disconnectServer, getButton, reconnectServer } from '@test/support/browserTest';
import { captureInVariants } from '../variants';

function putEvent(company, id: string, fields: object) {
  const start = Math.floor(Date.now() / 3_600_000) * 3_600_000;
  const times = { start: new Date(start), end: new Date(start + 3_600_000) };
  return company.callApi('panel', 'PUT', `/v1/events/${id}`, { ...times, assigneeId: 'deniz', ...fields });
}

captureInVariants(
  'Calendar states',
  ['small-dark-fr', 'phone-light-tr'],
  async ({ company, openApp, createDriver, t }) => {
    const { page, tapButton, selectOption, fillField, openPath, dismissOverlay, captureState } = createDriver(
      await openApp('deniz'),
    );
    const tapRow = (labelStart: string) => getButton(page, new RegExp(`^${labelStart},`)).click();
    await openPath('/event-form?id=unknown');
    await captureState('calendar-form-locked', 'calendar.form.lockedTitle');
    await openPath('/more/calendar');
    await selectOption('calendar.scopes.team');
    await captureState('calendar-empty-team', 'calendar.empty.team');

    await tapButton('calendar.form.newTitle');
    await tapButton('common.actions.save');
    await captureState('calendar-form-new', 'calendar.form.missingTitle');
    await tapRow(t('calendar.fields.assignee'));
    await captureState('calendar-assignee-picker', 'common.presence.offline');
    await dismissOverlay();
    await tapRow(t('calendar.fields.customer'));
    await captureState('calendar-customer-prompt', 'calendar.customerPicker.title');
    await dismissOverlay();
    await tapButton('common.actions.back');

    await putEvent(company, 'sync', { title: 'Sales sync', createdBy: 'selin' });
    await tapRow('Sales sync');
    await tapButton('calendar.decline.action');
    await captureState('calendar-decline', 'calendar.decline.title');
    await dismissOverlay();
    await disconnectServer(page);
    await captureState('calendar-decline-offline', 'calendar.decline.offline');
    await company.callApi('panel', 'DELETE', '/v1/events/sync');
    await reconnectServer(page);
    await captureState('calendar-event-deleted', 'calendar.deletedTitle');
    await dismissOverlay();

    await putEvent(company, 'visit', { title: 'Site visit' });
    await company.getRef('events/visit').update({ declinedBy: 'emre' });
    await tapRow('Site visit');
    await captureState('calendar-event-declined', 'calendar.decline.by', { name: 'Emre Koç' });
    await tapButton('common.actions.delete');
    await captureState('calendar-delete', 'calendar.delete.title');
    await dismissOverlay();

    await tapButton('common.actions.edit');
    await fillField('calendar.fields.title', 'Factory visit');
    await disconnectServer(page);
    await tapButton('common.actions.save');
    await putEvent(company, 'visit', { title: 'Office visit' });
    await reconnectServer(page);
    await getButton(page, new RegExp(t('common.sync.conflict'))).click();
    await captureState('calendar-conflict', 'common.sync.keepMine');
    await dismissOverlay();

    for (const title of ['Samples', 'Contract', 'Inventory', 'Delivery']) await putEvent(company, title, { title });
    await selectOption('calendar.scopes.me');
    await captureState('calendar-day-crowded', 'calendar.eventCount', { count: 5 });
    await selectOption('calendar.modes.week');
    await captureState('calendar-week-crowded', 'calendar.eventCount', { count: 5 });
  },
);
