import { getRow } from '@test/support/team';
import { getDateInZone } from '@/domain/traffic/trafficDates';
import { startChat } from '@test/support/chatScreens';
import { captureInVariants } from '../variants';
import { silenceAlerts } from './silenceAlerts';

captureInVariants(
  'More and Settings states',
  ['small-light-fr', 'phone-dark-tr'],
  async ({ company, openApp, createDriver, pageErrors, t }) => {
    await silenceAlerts(company, 'selin');
    const { page, tapButton, selectOption, searchFor, openPath, scrollBy, captureState, captureToast } = createDriver(
      await openApp('selin'),
    );
    await openPath('/more');
    await captureState('more-hub-manager', 'department.title');
    await openPath('/more/department');
    await captureState('department-empty', 'department.leads.empty');
    await openPath('/more/team');
    await tapButton('team.favorites.choose');
    await captureToast('team-favorite-hint', 'team.favorites.hint');
    await selectOption('team.views.threads');
    await getRow(page, 'Sales').click();
    await captureState('team-empty-department-thread', 'team.thread.emptyMessage.department');
    await openPath('/more/extensions');
    await captureState('extensions-other-role', 'more.extensions.notAdmin.title');
    await openPath('/search');
    await searchFor('zzz');
    await captureState('search-no-match', 'common.states.noMatchMessage');

    const today = getDateInZone(Date.now(), 'Europe/Istanbul');
    const report = { visitors: 1284, pageViews: 3000, topPages: [], liveVisitors: 38 };
    await company.callApi('panel', 'PUT', `/v1/traffic/${today}`, report);
    await company.getRef(`traffic/${today}`).update({ updatedAt: new Date(Date.now() - 2 * 3_600_000) });
    await openPath('/more/traffic');
    await captureState('traffic-stale', 'traffic.live.staleTitle');
    await page.getByRole('radio', { name: 'Sales' }).click();
    await captureState('traffic-empty-department', 'traffic.empty.department');

    await startChat(company, 'Oliver Bennett');
    await openPath('/chat/oliver');
    await tapButton('chats.actions.takeOver');
    await page.getByRole('textbox').fill('One moment');
    await openPath('/chats');
    await captureState('chats-draft', 'chats.list.draft', { text: 'One moment' });
    await page.getByRole('button', { name: t('notifications.availability.label', { status: '' }) }).click();
    await selectOption('common.presence.off_shift');
    await captureState('status-off-shift', 'notifications.availability.confirmTitle');
    await tapButton('notifications.availability.confirm');
    await captureState('chats-off-shift', 'common.presence.off_shift');

    await page.evaluate(() => sessionStorage.setItem('dev/tray/isAppSuspendedInBackground', 'true'));
    await page.goto('/more/settings');
    await page.getByRole('switch', { name: t('notifications.types.calls') }).click();
    await scrollBy(1000);
    await captureState('settings-notices', 'settings.notifications.callsOff');

    // The More tab formats a date in the company's time zone, which throws for an unknown zone.
    await openPath('/more');
    await company.getRef('users/selin').parent.parent.update({ timeZone: 'Europe/Nowhere' });
    await captureState('render-error', 'common.states.crashMessage');
    await page.close();
    pageErrors.splice(0);
  },
);
