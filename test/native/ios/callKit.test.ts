import { DeviceEventEmitter } from 'react-native';
import { CONSTANTS } from 'react-native-callkeep';
import { callKeep, setAppState } from '../support/nativeModules';
import { CALL, createTestPhone } from '../support/phone';

const { FAILED, REMOTE_ENDED, UNANSWERED } = CONSTANTS.END_CALL_REASONS;

const emitCallEvent = (name: string, fields = {}) =>
  DeviceEventEmitter.emit(`RNCallKeep${name}`, { callUUID: CALL.id, ...fields });

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

test('calls stay out of the system’s Recents', () => {
  expect(callKeep.setup.mock.lastCall[0].includesCallsInRecents).toBe(false);
});

test('an incoming call rings with the caller’s name, and supports hold and tones but not merging', async () => {
  await phone.showCall({ phase: 'ringing' });
  expect(callKeep.displayIncomingCall.mock.calls).toEqual([
    [CALL.id, CALL.number, 'number', false, CALL.title, true, true, false, false],
  ]);
});

test('a withheld number gets a generic handle that is not empty', async () => {
  await phone.showCall({ number: '', title: 'Number withheld' });
  expect(callKeep.displayIncomingCall.mock.lastCall.slice(1, 3)).toEqual(['Number withheld', 'generic']);
});

test('answering in the app answers in CallKit', async () => {
  await phone.showCall({ phase: 'ringing' });
  await phone.showCall({ phase: 'connected' });
  expect(callKeep.answerIncomingCall.mock.calls).toEqual([[CALL.id]]);
});

test.each([
  ['PerformAnswerCallAction', {}, { type: 'answer' }],
  ['PerformEndCallAction', {}, { type: 'hangUp' }],
  ['ProviderReset', {}, { type: 'hangUp' }],
  ['DidPerformSetMutedCallAction', { muted: true }, { type: 'setMuted', isMuted: true }],
  ['DidToggleHoldAction', { hold: true }, { type: 'setHeld', isHeld: true }],
  ['DidPerformDTMFAction', { digits: '1#' }, { type: 'sendTones', tones: '1#' }],
])('the system’s %s becomes a command', async (name, fields, expectedCommand) => {
  await phone.showCall({});
  emitCallEvent(name, fields);
  expect(phone.onCommand.mock.calls).toEqual([[CALL.id, expectedCommand]]);
});

test('a change that came from CallKit is not requested back', async () => {
  await phone.showCall({ phase: 'connected' });
  emitCallEvent('DidToggleHoldAction', { hold: true });
  await phone.showCall({ phase: 'connected', isHeld: true });
  expect(callKeep.setOnHold).not.toHaveBeenCalled();
});

test.each([
  [{ isMuted: true }, 'setMutedCall', [true]],
  [{ isHeld: true }, 'setOnHold', [true]],
  [{ title: 'Mert Aksoy' }, 'updateDisplay', ['Mert Aksoy', CALL.number, {}]],
])('the app’s change %j reaches CallKit', async (changes, method, expectedArguments) => {
  await phone.showCall({ phase: 'connected' });
  await phone.showCall({ phase: 'connected', ...changes });
  expect(callKeep[method].mock.calls).toEqual([[CALL.id, ...expectedArguments]]);
});

test('an outgoing call is started and then reported as connected', async () => {
  await phone.showCall({ phase: 'dialing' });
  await phone.showCall({ phase: 'connected' });
  expect(callKeep.startCall.mock.calls).toEqual([[CALL.id, CALL.number, CALL.title, 'number', false]]);
  expect(callKeep.reportConnectedOutgoingCallWithUUID).toHaveBeenCalledWith(CALL.id);
});

test.each([
  ['ringing', UNANSWERED],
  ['connected', REMOTE_ENDED],
])('the end of a %s call is reported', async (phase, expectedReason) => {
  await phone.showCall({ phase });
  await phone.showCall(null);
  expect(callKeep.reportEndCallWithUUID.mock.calls).toEqual([[CALL.id, expectedReason]]);
});

test('a call that failed before CallKit created it does not stay open there', async () => {
  await phone.showCall({ phase: 'dialing' });
  await phone.showCall(null);
  emitCallEvent('DidReceiveStartCallAction');
  expect(callKeep.reportEndCallWithUUID).toHaveBeenLastCalledWith(CALL.id, FAILED);
});

test('a call that a Focus silenced joins CallKit when it is answered in the app', async () => {
  await phone.showCall({ phase: 'ringing' });
  emitCallEvent('DidDisplayIncomingCall', { errorCode: 'FilteredByDoNotDisturb' });
  await phone.showCall({ phase: 'connected' });
  emitCallEvent('DidReceiveStartCallAction');
  expect(callKeep.startCall).toHaveBeenCalledTimes(1);
  expect(callKeep.reportConnectedOutgoingCallWithUUID).toHaveBeenCalledWith(CALL.id);
});

test('the app is suspendable in the background, but not under a system overlay', async () => {
  const onSuspendableChange = jest.fn();
  phone.keepReachable(onSuspendableChange);
  await setAppState('inactive');
  await setAppState('background');
  expect(onSuspendableChange.mock.calls).toEqual([[false], [true]]);
});
