import { PORTS } from '@dev/ports';
import { expectHeardTones, expectMediaReleased, installMediaProbe, TONES_HZ } from '@test/support/callAudio';
import {
  answerCall,
  expect,
  getCallButton,
  getCallScreen,
  getIncomingCall,
  test as phoneTest,
  ringIn,
  startTransfer,
} from '@test/support/phoneTest';

// Behavior of other PBXs, produced by adding and removing messages on the stand-in's socket.

const getHeader = (message: string, name: string) => new RegExp(`^${name}: *(.*?)\r$`, 'im').exec(message)?.[1];
const getTag = (message: string, name: string) => /tag=([^;]+)/.exec(getHeader(message, name))[1];

const test = phoneTest.extend({
  /** A phone in a call, with the SIP messages that it has sent and a way to add and drop those that it receives. */
  tapped: async ({ company, openPhone }, provide) => {
    const page = await openPhone('deniz');
    const tap = { sentMessages: [], receivedMessages: [], droppedMethod: null, socket: null };
    await page.routeWebSocket(new RegExp(`:${PORTS.pbx}/`), (socket) => {
      const server = socket.connectToServer();
      tap.socket = socket;
      socket.onMessage((message) => {
        tap.sentMessages.push(message);
        if (getHeader(message, 'Call-ID') !== 'injected') server.send(message);
      });
      server.onMessage((message) => {
        tap.receivedMessages.push(message);
        if (!message.startsWith(`${tap.droppedMethod} `)) socket.send(message);
      });
    });
    await page.reload();
    await installMediaProbe(page, TONES_HZ.agent);
    await waitForMessage(tap.receivedMessages, /^SIP\/2.0 200.*REGISTER/s);
    const call = await ringIn(company);
    await answerCall(page);
    await call.expectHeardTone(TONES_HZ.agent);
    await provide({ page, call, tap });
  },
});

async function waitForMessage(messages: string[], pattern: RegExp) {
  await expect.poll(() => messages).toContainEqual(expect.stringMatching(pattern));
  return messages.find((message) => pattern.test(message));
}

const NEW_DIALOG = {
  from: '"Mert Yılmaz" <sip:+905324445566@pbx.test>;tag=mert',
  to: '<sip:101@pbx.test>',
  sipCallId: 'injected',
};

/** Sends the phone a request, by default of a new dialog. */
function injectRequest(tap, method: string, { headers = [], sdp = '', sequenceNumber = 1, ...dialog } = {}) {
  const { from, to, sipCallId } = { ...NEW_DIALOG, ...dialog };
  const contactUri = /<(.*?)>/.exec(getHeader(tap.sentMessages[0], 'Contact'))[1];
  const lines = [
    `${method} ${contactUri} SIP/2.0`,
    `Via: SIP/2.0/WS pbx.test;branch=z9hG4bK${method}`,
    `From: ${from}`,
    `To: ${to}`,
    `Call-ID: ${sipCallId}`,
    `CSeq: ${sequenceNumber} ${method}`,
    'Contact: <sip:mert@pbx.test;transport=ws>',
    'Content-Type: application/sdp',
    `Content-Length: ${sdp.length}`,
    ...headers,
  ];
  tap.socket.send(`${lines.join('\r\n')}\r\n\r\n${sdp}`);
}

test('a second INVITE during a call gets 486 Busy Here', async ({ tapped: { page, tap } }) => {
  injectRequest(tap, 'INVITE');

  await waitForMessage(tap.sentMessages, /^SIP\/2.0 486/);
  await expect(getIncomingCall(page)).toBeHidden();
  await expectHeardTones(page, [TONES_HZ.caller]);
});

test('an INVITE with Replaces takes over the call without ringing', async ({
  openDevice,
  tapped: { page, call, tap },
}) => {
  const peerPage = await openDevice();
  await peerPage.goto('/link');
  await installMediaProbe(peerPage, TONES_HZ.teammate);
  const sdp = await peerPage.evaluate(async () => {
    window.peer = new RTCPeerConnection();
    window.peer.addTrack((await navigator.mediaDevices.getUserMedia()).getTracks()[0]);
    await window.peer.setLocalDescription();
    return window.peer.localDescription.sdp;
  });
  const firstAnswer = await waitForMessage(tap.sentMessages, /^SIP\/2.0 200/);
  const dialogId = `${getHeader(firstAnswer, 'Call-ID')};to-tag=${getTag(firstAnswer, 'To')};from-tag=${getTag(firstAnswer, 'From')}`;

  injectRequest(tap, 'INVITE', { headers: [`Replaces: ${dialogId}`], sdp });
  const answer = await waitForMessage(tap.sentMessages, /^SIP\/2.0 200.*injected/s);
  injectRequest(tap, 'ACK', { to: getHeader(answer, 'To') });
  await peerPage.evaluate(
    (body) => window.peer.setRemoteDescription({ type: 'answer', sdp: body }),
    answer.split('\r\n\r\n')[1],
  );

  await expect.poll(call.readLog).toMatchObject({ isEndReported: true });
  await expectHeardTones(page, [TONES_HZ.teammate]);
  await expect(getCallScreen(page)).toContainText(/Connected.*Mert Yılmaz/);
  await getCallButton(page, 'Hang up').click();
  await waitForMessage(tap.sentMessages, /^BYE.*injected/s);
  await expectMediaReleased(page);
});

test('a REFER to an outside number is declined, and nothing is dialed', async ({ tapped: { tap } }) => {
  const answer = await waitForMessage(tap.sentMessages, /^SIP\/2.0 200/);
  const [from, to, sipCallId] = ['From', 'To', 'Call-ID'].map((name) => getHeader(answer, name));
  const headers = ['Refer-To: <sip:+905329990011@pbx.test?Replaces=other>'];

  injectRequest(tap, 'REFER', { from, to, sipCallId, sequenceNumber: 2, headers });

  await waitForMessage(tap.sentMessages, /^NOTIFY.*SIP\/2.0 603/s);
  expect(tap.sentMessages).not.toContainEqual(expect.stringMatching(/^INVITE/));
});

test('a transfer is logged even when its final NOTIFY never arrives', async ({
  company,
  tapped: { page, call, tap },
}) => {
  await company.callDevPanel('PUT', '/api/pbx/teammates/emre', { ringMs: 0 });
  tap.droppedMethod = 'NOTIFY';

  await startTransfer(page, 'Emre Koç');
  await getCallButton(page, 'Complete').click();

  await expect(getCallScreen(page)).toContainText('Transferring');
  await expect.poll(call.readLog).toMatchObject({ outcome: 'transferred', transferredToId: 'emre' });
  await expectMediaReleased(page);
});
