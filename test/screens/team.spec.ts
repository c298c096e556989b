import { getVisibleText, openTab, test } from '@test/support/browserTest';
import { getRow } from '@test/support/team';
import { captureInEveryVariant } from './variants';

test.use({ sampleSets: 'team,traffic' });

captureInEveryVariant('More and Team', async ({ openApp, captureScreen, t }) => {
  const page = await openApp('deniz');
  await openTab(page, t('common.tabs.more'));
  await getVisibleText(page, /The fabric samples are here/)
    .first()
    .waitFor();
  await page.reload();
  await getRow(page, t('team.title')).waitFor();
  await captureScreen(page, 'more-hub');

  await getRow(page, t('team.title')).click();
  await getRow(page, 'Sales').waitFor();
  await captureScreen(page, 'team-threads');

  await getRow(page, 'Sales').click();
  await page.getByRole('region', { name: t('chats.messages') }).waitFor();
  await captureScreen(page, 'team-department-thread');

  await page.goto('/more/team?view=members');
  await getRow(page, 'Burak Şahin').waitFor();
  await captureScreen(page, 'team-members');

  await getRow(page, 'Burak Şahin').click();
  await getVisibleText(page, t('team.thread.emptyMessage.user')).waitFor();
  await captureScreen(page, 'team-empty-thread');
});
