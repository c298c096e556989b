import { disconnectServer, expect } from '@test/support/browserTest';
import { logCall } from '@test/support/callLog';
import { putLead } from '@test/support/leads';
import { callSimulatedPhone, createCaller, ringIn, UNKNOWN_NUMBER, waitUntilRoutable } from '@test/support/phoneTest';
import { captureInVariants } from '../variants';

const UNANSWERED_NUMBER = '+905550000408';

/** Answers the page's requests for its SIP account with `handleRoute`. */
function routeSipAccount(page, handleRoute) {
  return page.route('**/europe-west1/app', (route) =>
    route.request().postData()?.includes('getSipAccount') ? handleRoute(route) : route.fallback(),
  );
}

async function replyWithWrongPassword(route) {
  // Only the browser resolves a tab's own loopback name.
  const response = await route.fetch({
    url: route
      .request()
      .url()
      .replace(/tab-\w+\.localhost/, '127.0.0.1'),
  });
  const { result } = await response.json();
  await route.fulfill({ response, json: { result: { ...result, password: 'wrong' } } });
}

captureInVariants('Phone status', ['small-light-fr', 'phone-dark-tr'], async ({ company, openApp, createDriver }) => {
  const { page, tapButton, fillField, openPath, captureState, captureToast } = createDriver(await openApp('deniz'));
  await callSimulatedPhone(page, 'setBatteryRestricted', true);
  await captureState('phone-battery', 'phone.battery.title');
  await callSimulatedPhone(page, 'setBatteryRestricted', false);

  await openPath('/dialer');
  await captureState('phone-dialer-empty', 'phone.dialer.hint');
  await fillField('phone.dialer.number', '10');
  await captureState('phone-dialer-teammates', 'phone.extension', { number: '102' });
  await fillField('phone.dialer.number', '112');
  await captureState('phone-dialer-emergency', 'phone.dialer.emergency');

  await routeSipAccount(page, (route) => route.abort());
  await page.goto('/calls');
  await captureState('phone-pbx-unreachable', 'phone.registration.unreachable.title');
  await routeSipAccount(page, replyWithWrongPassword);
  await captureState('phone-pbx-refused', 'phone.registration.refused.title');
  await page.unrouteAll();

  await page.context().clearPermissions();
  await page.reload();
  await captureState('phone-microphone-request', 'phone.microphone.undetermined.title');
  await openPath('/dialer?number=102');
  await tapButton('common.actions.call');
  await captureState('phone-microphone-dialog', 'common.actions.cancel');
  await tapButton('common.actions.cancel');

  await company.getRef('users/deniz').parent.parent.update({ sipUpdatedAt: null });
  await captureState('phone-not-configured', 'phone.registration.not_configured.title');
  await disconnectServer(page);
  await captureState('phone-dialer-offline', 'phone.refusals.offline');
  await tapButton('common.actions.call');
  await captureToast('phone-call-refused', 'phone.refusals.offline');
});

captureInVariants(
  'Call states',
  ['small-dark-fr', 'landscape-dark-tr'],
  async ({ company, openApp, createDriver, t }) => {
    const [page] = await Promise.all([
      openApp('deniz'),
      createCaller(company),
      putLead(company, { phone: '+905552746018' }),
      company.callDevPanel('PUT', '/api/pbx/teammates/zeynep', { ringMs: 0, toneHz: 1000 }),
      company.callDevPanel('PUT', `/api/pbx/numbers/${UNANSWERED_NUMBER}`, { behavior: 'ring', ringMs: 4000 }),
    ]);
    const { tapButton, fillField, openPath, captureState } = createDriver(page);
    await waitUntilRoutable(company, 'deniz');

    async function dialNumber(number: string) {
      await fillField('phone.dialer.number', number);
      await tapButton('common.actions.call');
    }

    async function receiveCall(options?: object) {
      await expect.poll(() => company.readDocument('users/deniz')).toMatchObject({ activeCall: null });
      return ringIn(company, options);
    }

    await openPath('/dialer');
    for (const [failure, number] of Object.entries({ busy: '05550000486', unreachable: '05550000480' })) {
      await dialNumber(number);
      await captureState(`phone-${failure}`, `phone.failures.${failure}.spoken`);
      await tapButton('common.actions.close');
    }
    await dialNumber(UNANSWERED_NUMBER);
    await captureState('phone-ringing-out', 'phone.status.ringing');
    await captureState('phone-no-answer', 'phone.failures.no_answer.spoken');
    await tapButton('common.actions.close');

    const withheldCall = await receiveCall({ from: '' });
    await captureState('phone-withheld-caller', 'phone.withheldNumber');
    await withheldCall.hangUp();
    const unknownCall = await receiveCall({ from: UNKNOWN_NUMBER });
    await tapButton('phone.record.addCustomer');
    await captureState('phone-bar-ringing', 'customers.customer.new');
    await unknownCall.hangUp();

    await callSimulatedPhone(page, 'setLocked', true);
    const leadCall = await receiveCall({ from: '+905552746018' });
    await captureState('phone-incoming-locked', 'phone.record.unlock');
    await tapButton('phone.record.unlock');
    await captureState('phone-incoming-lead', 'leads.sources.web_form');
    await tapButton('phone.incoming.answer');
    await tapButton('phone.controls.hold');
    await tapButton('phone.controls.mute');
    await captureState('phone-held-muted', 'phone.controls.muted');
    await tapButton('phone.controls.resume');
    await callSimulatedPhone(page, 'setLocked', true);
    await captureState('phone-in-call-locked', 'phone.record.unlock');
    await tapButton('phone.record.unlock');

    await tapButton('phone.controls.transfer');
    await page.getByRole('button', { name: 'Zeynep Öztürk' }).click();
    await page.getByRole('button', { name: t('phone.transfer.complete'), disabled: false }).waitFor();
    await leadCall.hangUp();
    await captureState('phone-transfer-caller-gone', 'phone.transfer.callerGone');
  },
);

captureInVariants('Receiving a transfer', ['phone-light-fr'], async ({ company, openApp, createDriver }) => {
  const [senderPage, receiverPage] = await Promise.all([openApp('deniz'), openApp('zeynep'), createCaller(company)]);
  const [sender, receiver] = [senderPage, receiverPage].map(createDriver);
  await Promise.all(['deniz', 'zeynep'].map((userId) => waitUntilRoutable(company, userId)));
  await ringIn(company);
  await sender.tapButton('phone.incoming.answer');
  await sender.tapButton('phone.controls.transfer');
  await senderPage.getByRole('button', { name: 'Zeynep Öztürk' }).click();
  await receiver.captureState('phone-incoming-transfer', 'phone.record.wantsToTransfer');

  await receiver.tapButton('phone.incoming.decline');
  await sender.captureToast('phone-transfer-declined', 'phone.notices.teammateBusy', { name: 'Zeynep Öztürk' });
  await logCall(company, 'earlier');
  await sender.tapButton('phone.inCall.minimize');
  await sender.openPath('/call/earlier');
  await sender.captureState('call-during-call', 'calls.recording.notices.onCall');
  await sender.tapButton('phone.inCall.expand', { name: 'Ayşe Demir' });
  await company.callDevPanel('DELETE', '/api/pbx/sockets/101');
  await sender.captureState('phone-reconnecting', 'phone.status.reconnecting');
});
