import { PORTS } from '@dev/ports';
import { linkApp } from '@test/support/browserTest';
import { createCaller, ringIn, waitUntilRoutable } from '@test/support/phoneTest';
import { captureInVariants } from '../variants';

captureInVariants(
  'Calls that await the PBX',
  ['small-light-fr'],
  async ({ company, openDevice, createDriver, variant }) => {
    await createCaller(company);
    await company.callDevPanel('PUT', '/api/pbx/teammates/selin', { ringMs: 0 });
    const { page, tapButton, openPath, captureState } = createDriver(await openDevice());
    let droppedMethod = 'INVITE';
    await page.routeWebSocket(new RegExp(`:${PORTS.pbx}/`), (socket) => {
      const server = socket.connectToServer();
      socket.onMessage((message) => message.startsWith(droppedMethod) || server.send(message));
    });
    await company.putUser('deniz', { language: variant.language });
    await linkApp(page, company, 'deniz');
    await waitUntilRoutable(company, 'deniz');

    await openPath('/dialer?number=05551112233');
    await tapButton('common.actions.call');
    await captureState('phone-calling', 'phone.status.calling');
    await tapButton('phone.controls.hangUp');

    droppedMethod = 'REFER';
    await ringIn(company);
    await tapButton('phone.incoming.answer');
    await tapButton('phone.controls.transfer');
    await page.getByRole('button', { name: 'Selin Yurt' }).click();
    await tapButton('phone.transfer.complete');
    await captureState('phone-transferring', 'phone.status.transferring');
  },
);
