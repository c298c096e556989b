import type { Page } from '@playwright/test';
import { disconnectServer } from '@test/support/browserTest';
import { expectMediaReleased } from '@test/support/callAudio';
import { answerCall, CUSTOMER_NUMBER, expect, getIncomingCall, SALES_NUMBER } from '@test/support/phoneTest';
import { expectTwoWayAudio, test } from './sipTest';

/** Returns a growing list of the status codes that answer REGISTER on the sockets that the page opens from now on. */
function recordRegisterStatuses(page: Page): number[] {
  const statuses = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      const match = String(payload).match(/^SIP\/2.0 (\d+).*CSeq: \d+ REGISTER/s);
      if (match) statuses.push(Number(match[1]));
    }),
  );
  return statuses;
}

/** Returns a function that closes the socket on which the page last sent a message. */
async function watchSipSocket(page: Page) {
  await page.evaluate(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (message) {
      window.sipSocket = this;
      send.call(this, message);
    };
  });
  return () => page.evaluate(() => window.sipSocket.close());
}

test('a phone registers again, with digest authentication, after the PBX restarts', async ({ openPhone, kamailio }) => {
  const page = await openPhone('deniz');
  const statuses = recordRegisterStatuses(page);

  await kamailio.restart();

  await expect.poll(() => statuses).toEqual([401, 200]);
  await expect(page.getByRole('button', { name: 'Extension 101, Registered' })).toBeVisible();
});

test('a replaced phone’s password is refused, and only the new phone rings', async ({
  openPhone,
  kamailio,
  customer,
}) => {
  const oldPage = await openPhone('deniz');
  // Without Firebase the old phone does not learn that it was replaced, so it keeps using its password.
  await disconnectServer(oldPage);
  const newPage = await openPhone('deniz');
  const [oldStatuses, newStatuses] = [oldPage, newPage].map(recordRegisterStatuses);

  await kamailio.restart();

  await expect.poll(() => ({ oldStatuses, newStatuses })).toEqual({ oldStatuses: [401, 403], newStatuses: [401, 200] });
  customer.dialNumber(SALES_NUMBER);
  await expect(getIncomingCall(newPage)).toBeVisible();
  await expect(getIncomingCall(oldPage)).toBeHidden();
  await answerCall(newPage);
  await expectTwoWayAudio(newPage, customer);
});

test('a call moves to the new socket after the old one closes', async ({ openPhone, customer }) => {
  const page = await openPhone('deniz');
  const closeSipSocket = await watchSipSocket(page);
  customer.dialNumber(SALES_NUMBER);
  await answerCall(page);
  await expectTwoWayAudio(page, customer);

  await closeSipSocket();

  // The only ACK that the caller receives completes the phone's re-INVITE.
  await expect.poll(customer.getOutput).toContain(`ACK sip:${CUSTOMER_NUMBER}`);
  await expectTwoWayAudio(page, customer);
  customer.hangUp();
  await expectMediaReleased(page);
});
