import { PORTS } from '@dev/ports';
import { disconnectServer } from '@test/support/browserTest';
import { getCallRow, logCall, logMissedCall } from '@test/support/callLog';
import { putCustomer } from '@test/support/customers';
import { captureInVariants } from '../variants';

captureInVariants(
  'Call history states',
  ['small-dark-fr', 'phone-light-tr'],
  async ({ company, openApp, createDriver }) => {
    const { page, tapButton, selectOption, openPath, scrollBy, captureState } = createDriver(await openApp('deniz'));
    for (const filter of ['incoming', 'outgoing', 'missed']) {
      await selectOption(`calls.filters.${filter}`);
      await captureState(`calls-empty-${filter}`, `calls.empty.${filter}.title`);
    }

    await selectOption('calls.filters.all');
    for (const digit of '1234') await logMissedCall(company, `missed-${digit}`, { number: `+90555408176${digit}` });
    const callBacks = await company.readCollection('callBacks');
    for (const [index, { id }] of callBacks.entries()) {
      const claim = { userId: index % 2 ? 'deniz' : 'emre', expiresAt: new Date(Date.now() + 300_000) };
      await company.getRef(`callBacks/${id}`).update({ claim });
    }
    await captureState('calls-claimed', 'calls.callBacks.ownClaim');
    await logMissedCall(company, 'withheld', { number: '' });
    await logCall(company, 'internal', { direction: 'out', outcome: 'cancelled', number: '102' });
    await scrollBy(260);
    await getCallRow(page, 'Emre Koç').hover({ position: { x: 40, y: 30 } });
    const { y } = await getCallRow(page, 'Emre Koç').boundingBox();
    await page.mouse.down();
    await page.mouse.move(200, y + 30, { steps: 5 });
    await captureState('calls-swiped', 'common.actions.call');
    await page.mouse.move(40, y + 30, { steps: 5 });
    await page.mouse.up();

    await openPath('/call/unreported');
    await captureState('call-missing', 'calls.detail.missingTitle');
    await logMissedCall(company, 'support', { departmentId: 'support' });
    await openPath('/call/support');
    await captureState('call-forbidden', 'calls.detail.forbiddenTitle');
    await openPath('/call/internal');
    await captureState('call-internal', 'calls.party.extension', { number: '102' });

    await putCustomer(company);
    await logCall(company, 'transferred', { outcome: 'transferred', transferredToId: 'selin' });
    await company.getRef('calls/transferred').update({ sentiment: 'negative' });
    await page.route(new RegExp(`:${PORTS.fileStore}/`), (route) => route.abort());
    await openPath('/call/transferred');
    await tapButton('calls.recording.play');
    await captureState('call-recording-failed', 'calls.recording.notices.failed');

    const { recordingKey } = await company.readDocument('calls/transferred');
    await company.callApi('panel', 'DELETE', '/v1/customers/ayse');
    const failedFields = { analysisState: 'failed', summary: null, sentiment: null, recordingKey: null };
    await company.getRef('calls/transferred').update(failedFields);
    await captureState('call-no-recording', 'calls.summary.noRecordingMessage');
    await company.getRef('calls/transferred').update({ recordingKey });
    await page.getByRole('slider').waitFor();
    await disconnectServer(page);
    await captureState('call-offline', 'calls.recording.notices.offline');
    await openPath('/calls');
    await scrollBy(-1000);
    await captureState('calls-offline', 'common.offline.queueNote');
  },
);
