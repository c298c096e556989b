import { encodeThreadId } from '@functions/mail/threadId';
import { disconnectServer } from '@test/support/browserTest';
import { deliverMail, deliverMailThread, setMailEnabled } from '@test/support/mailbox';
import { captureInVariants } from '../variants';

captureInVariants('Inbox states', ['small-light-fr', 'tablet-light-en'], async ({ company, openApp, createDriver }) => {
  await setMailEnabled(company, true);
  const { page, findText, tapButton, fillField, openPath, captureState, captureToast } = createDriver(
    await openApp('deniz'),
  );
  await openPath('/more/inbox');
  await captureState('inbox-empty', 'inbox.empty.title');
  await openPath(`/mail/${encodeThreadId('<deleted@customer.example>')}`);
  await captureState('inbox-thread-missing', 'inbox.missing.title');

  await deliverMail(
    company,
    { text: 'Sent from my phone' },
    {
      from: 'Alice Moreau <alice@gone.invalid>',
      subject: 'Livraison',
      text: 'Vendredi nous convient.\n\nDeniz Aksoy a écrit :\n> Pouvons-nous livrer vendredi ?',
    },
  );
  await deliverMailThread(company, 'Showroom', 8);
  await page.goto('/more/inbox');
  await findText('Showroom').click();
  await captureState('inbox-long-thread', 'inbox.earlierMessages');
  await page.goto('/more/inbox');
  await findText('Livraison').click();
  await tapButton('inbox.showQuotedText');
  await captureState('inbox-quoted-text', 'inbox.hideQuotedText');
  await fillField('inbox.reply.label', 'À vendredi, Alice.');
  await tapButton('inbox.reply.send');
  await captureToast('inbox-reply-refused', 'inbox.reply.recipientRefused');
  await openPath('/more');
  await captureState('more-hub-mail', 'more.inbox.latestAt', { time: '' });

  await page.route('**/europe-west1/mail', (route) => route.abort());
  await page.goto('/more/inbox');
  await captureState('inbox-stale', 'inbox.unreachable');
  await findText('Livraison').click();
  await disconnectServer(page);
  await captureState('inbox-thread-offline', 'inbox.reply.offline');
});
