import { getRecordingPermissionsAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { RTCPeerConnection } from 'react-native-webrtc';
import { createTestPhone } from './support/phone';

jest.mock('expo-speech');

test('JsSIP finds WebRTC among the globals', () => {
  createTestPhone();
  expect(globalThis.RTCPeerConnection).toBe(RTCPeerConnection);
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the microphone permission %j reads as %s', async (response, expected) => {
  getRecordingPermissionsAsync.mockResolvedValueOnce(response);
  expect(await createTestPhone().microphone.getPermission()).toBe(expected);
});

test('an announcement uses the language’s voice, outside the call’s audio session', () => {
  createTestPhone().speech.speak('Meşgul', 'tr');
  expect(speak).toHaveBeenCalledWith('Meşgul', { language: 'tr-TR', useApplicationAudioSession: false });
});
