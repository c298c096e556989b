import { range } from 'es-toolkit';
import { getButton } from '@test/support/browserTest';
import { startChat } from '@test/support/chatScreens';
import { holdReads } from '@test/support/refuseReads';
import { addMembers } from '@test/support/team';
import { captureInVariants } from '../variants';
import { silenceAlerts } from './silenceAlerts';

captureInVariants('Lists of several pages', ['small-light-fr'], async ({ company, openApp, createDriver, t }) => {
  await silenceAlerts(company, 'deniz');
  const customers = range(450).map((index) => ({
    id: `customer-${index}`,
    name: 'Ayşe Demirtaş',
    email: `c${index}@example.com`,
  }));
  await Promise.all([
    company.callApi('panel', 'POST', '/v1/customers/batch', { customers }),
    addMembers(company, 50),
    startChat(company, 'Elif Kaya', { messages: range(31).map((index) => `Question ${index}`) }),
  ]);
  const { page, openPath, searchFor, scrollBy, dismissOverlay, captureState } = createDriver(await openApp('deniz'));

  await openPath('/customers');
  await searchFor('ayşe demirtaş z');
  await captureState('customers-search-truncated', 'customers.directory.truncated');

  await openPath('/event-form');
  await page.getByRole('button', { name: t('calendar.fields.assignee') }).click();
  await getButton(page, t('common.actions.showMore')).scrollIntoViewIfNeeded();
  await captureState('teammate-picker-more', 'common.actions.showMore');
  await dismissOverlay();

  await openPath('/chat/elif');
  await page.getByRole('region').getByText('Question 30').waitFor();
  await holdReads(page);
  await scrollBy(-5000);
  await captureState('chat-earlier-messages', 'chats.thread.earlierMessages');
});
