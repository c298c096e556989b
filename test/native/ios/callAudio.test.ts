import { createAudioPlayer } from 'expo-audio';
import { DeviceEventEmitter } from 'react-native';
import { callKeep, flushPromises, inCallManager, webRtc } from '../support/nativeModules';
import { createTestPhone } from '../support/phone';

const SPEAKER = { name: 'Speaker', type: 'Speaker' };
const BUILT_IN = { name: 'iPhone Microphone', type: 'Phone' };
const EARBUDS = { name: 'Earbuds', type: 'Bluetooth' };
const markSelected = (port) => ({ ...port, selected: true });

async function emitPorts(eventName: string, ports: object[]) {
  callKeep.getAudioRoutes.mockResolvedValue(ports);
  DeviceEventEmitter.emit(`RNCallKeep${eventName}`);
  await flushPromises();
}

async function startCall(ports = [SPEAKER, markSelected(BUILT_IN)]) {
  const phone = createTestPhone();
  phone.audio.setMode('call');
  await emitPorts('DidActivateAudioSession', ports);
  return phone;
}

test.each([
  ['DidActivateAudioSession', 'audioSessionDidActivate'],
  ['DidDeactivateAudioSession', 'audioSessionDidDeactivate'],
])('CallKit’s %s is handed to WebRTC', async (eventName, method) => {
  createTestPhone();
  await emitPorts(eventName, []);
  expect(webRtc[method]).toHaveBeenCalledTimes(1);
});

test('only CallKit rings', () => {
  createTestPhone().audio.setMode('ringtone');
  expect(inCallManager.startRingtone).not.toHaveBeenCalled();
});

test('the routes follow a headset that connects during a call', async () => {
  const { onRoutes } = await startCall();
  await emitPorts('DidChangeAudioRoute', [SPEAKER, BUILT_IN, markSelected(EARBUDS)]);
  expect(onRoutes.mock.calls.flat()).toEqual([
    { available: ['speaker', 'earpiece'], current: 'earpiece' },
    { available: ['speaker', 'earpiece', 'bluetooth'], current: 'bluetooth' },
  ]);
});

test('an output that CallKeep does not list is a wired headset', async () => {
  const { onRoutes } = await startCall([SPEAKER, BUILT_IN]);
  expect(onRoutes).toHaveBeenLastCalledWith({ available: ['speaker', 'wired'], current: 'wired' });
});

test('the routes are not read outside a call, which would interrupt other apps’ audio', async () => {
  (await startCall()).audio.setMode('idle');
  callKeep.getAudioRoutes.mockClear();
  await emitPorts('DidChangeAudioRoute', []);
  expect(callKeep.getAudioRoutes).not.toHaveBeenCalled();
});

test('leaving the speaker clears its override and selects the port by name', async () => {
  const { audio } = await startCall([markSelected(SPEAKER), BUILT_IN, EARBUDS]);
  await audio.selectRoute('bluetooth');
  expect(inCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(-1);
  expect(callKeep.setAudioRoute).toHaveBeenCalledWith('', 'Earbuds');
});

test('the proximity sensor runs only on the earpiece', async () => {
  await startCall();
  expect(inCallManager.startProximitySensor).toHaveBeenCalledTimes(1);
  await emitPorts('DidChangeAudioRoute', [markSelected(SPEAKER), BUILT_IN]);
  expect(inCallManager.stopProximitySensor).toHaveBeenCalledTimes(1);
});

test('the ringback loops until the call connects, and leaves the audio session active', () => {
  const { audio } = createTestPhone();
  audio.setMode('ringback');
  audio.setMode('call');
  const player = createAudioPlayer.mock.results[0].value;
  expect(createAudioPlayer.mock.lastCall[1]).toEqual({ keepAudioSessionActive: true });
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.release).toHaveBeenCalledTimes(1);
});
