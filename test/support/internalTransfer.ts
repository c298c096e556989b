import { expectHeardTones, expectMediaReleased, TONES_HZ } from './callAudio';
import {
  answerCall,
  dialNumber,
  expect,
  getCallButton,
  getCallScreen,
  getIncomingCall,
  openDialer,
  startTransfer,
} from './phoneTest';

/** Emre calls Deniz, who transfers him to Zeynep. It runs against each PBX, because each moves the call in its own way. */
export async function verifyInternalTransfer({ company, openPhone }) {
  const [callerPage, page, teammatePage] = await Promise.all([
    openPhone('emre', { toneHz: TONES_HZ.caller }),
    openPhone('deniz'),
    openPhone('zeynep', { toneHz: TONES_HZ.teammate }),
  ]);
  const readLog = async () => (await company.readCollection('calls')).find(({ userId }) => userId === 'emre');
  await openDialer(callerPage);
  await dialNumber(callerPage, '101');
  await answerCall(page);
  await startTransfer(page, 'Zeynep Öztürk');
  await expect(getIncomingCall(teammatePage)).toContainText(/Deniz Aksoy.*Wants to transfer.*Emre Koç/i);
  await answerCall(teammatePage);

  await getCallButton(page, 'Complete').click();

  await expectMediaReleased(page);
  await expectHeardTones(callerPage, [TONES_HZ.teammate]);
  await expectHeardTones(teammatePage, [TONES_HZ.caller]);
  await expect(getCallScreen(callerPage)).toContainText(/Zeynep Öztürk.*Extension 105/);
  await expect(getCallScreen(teammatePage)).toContainText(/Emre Koç.*Extension 102/);

  await getCallButton(callerPage, 'Hang up').click();
  await expectMediaReleased(teammatePage);
  await expect.poll(readLog).toMatchObject({ outcome: 'transferred', transferredToId: 'zeynep', isEndReported: true });
}
