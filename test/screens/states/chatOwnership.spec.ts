import { COMMIT_URL_PATTERN, startChat } from '@test/support/chatScreens';
import { captureInVariants } from '../variants';
import { silenceAlerts } from './silenceAlerts';

const PAST_EVENTS = [
  { type: 'moved', actorId: 'zeynep', userId: null },
  { type: 'assigned', actorId: 'selin', userId: 'burak' },
  { type: 'released', actorId: null, userId: 'burak' },
  { type: 'assigned', actorId: 'selin', userId: 'deniz' },
  { type: 'handed_back', actorId: 'deniz', userId: 'deniz' },
];

captureInVariants('Chat ownership', ['small-dark-fr', 'phone-dark-tr'], async ({ company, openApp, createDriver }) => {
  await silenceAlerts(company, 'deniz');
  const [page] = await Promise.all([
    openApp('deniz'),
    startChat(company, 'Elif Kaya'),
    startChat(company, 'Hugo Martin'),
  ]);
  const { tapButton, fillField, openPath, captureState, captureToast } = createDriver(page);

  for (const [index, { actorId, ...event }] of PAST_EVENTS.entries()) {
    const message = { chatId: 'elif', sender: 'system', kind: 'event', agentId: actorId, sentAt: new Date() };
    await company
      .getRef(`chats/elif/messages/event-${index}`)
      .set({ ...message, event: { ...event, departmentId: 'sales' } });
  }
  await openPath('/chat/elif');
  await captureState('chat-events', 'chats.events.handed_back.byYou');
  // Emre gets the chat just before the take-over's transaction reads it.
  await page.route(
    /documents:batchGet/,
    async (route) => {
      await company.getRef('chats/elif').update({ status: 'mine', assigneeId: 'emre', waitingSince: null });
      await route.continue();
    },
    { times: 1 },
  );
  await tapButton('chats.actions.takeOver');
  await captureToast('chat-already-taken', 'chats.alreadyTaken', { name: 'Emre Koç' });

  await openPath('/chat/hugo');
  await tapButton('chats.actions.takeOver');
  await fillField('chats.composer.label', 'The price is 8,900.');
  await page.route(COMMIT_URL_PATTERN, (route) => route.abort());
  await tapButton('common.actions.send');
  await fillField('chats.composer.label', 'And delivery');
  await company.getRef('chats/hugo').update({ assigneeId: 'emre' });
  await captureState('chat-lost-with-draft', 'chats.failures.notOwner');
});
