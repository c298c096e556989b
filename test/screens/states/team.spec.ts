import { disconnectServer } from '@test/support/browserTest';
import { COMMIT_URL_PATTERN } from '@test/support/chatScreens';
import { postTeamMessage, SALES_RECIPIENT } from '@test/support/team';
import { captureInVariants } from '../variants';
import { silenceAlerts } from './silenceAlerts';

captureInVariants(
  'Team states',
  ['small-dark-fr', 'landscape-light-tr'],
  async ({ company, openApp, createDriver }) => {
    await silenceAlerts(company, 'mina');
    const { page, tapButton, fillField, searchFor, openPath, captureState } = createDriver(await openApp('mina'));
    await openPath('/more');
    await captureState('more-hub-admin', 'more.extensions.caption');
    await openPath('/more/team');
    await captureState('team-empty', 'team.threads.emptyTitle');
    await tapButton('team.threads.start');
    await searchFor('zzz');
    await captureState('team-no-match', 'common.states.noMatchTitle');

    await openPath('/thread/unknown');
    await captureState('team-thread-missing', 'team.missing.title');
    await openPath(`/thread/${await postTeamMessage(company, 'selin', SALES_RECIPIENT, 'Good morning')}`);
    await captureState('team-thread-forbidden', 'team.notMember.title');

    const threadId = await postTeamMessage(
      company,
      'emre',
      { kind: 'user', id: 'mina' },
      'Could I get a new link code?',
    );
    await openPath(`/thread/${threadId}`);
    await page.route(COMMIT_URL_PATTERN, (route) => route.abort());
    await fillField('chats.composer.label', 'It is in the panel now.');
    await tapButton('common.actions.send');
    await captureState('team-send-failed', 'chats.failures.unreachable');
    await company.callApi('panel', 'DELETE', '/v1/users/emre');
    await captureState('team-former-teammate', 'team.thread.formerTeammate');

    await disconnectServer(page);
    await openPath('/more/settings');
    await tapButton('settings.sign_out.title');
    await captureState('settings-sign-out-unsent', 'settings.unsentMessages', { count: 1 });
  },
);
