import type { PermissionResponse } from 'expo';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Microphone, MicrophonePermission } from '@/services/phone';

const ANDROID_12_API_LEVEL = 31;

function toPermission({ granted, canAskAgain }: PermissionResponse): MicrophonePermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const microphone: Microphone = {
  getPermission: async () => toPermission(await getRecordingPermissionsAsync()),

  async requestPermission() {
    const response = await requestRecordingPermissionsAsync();
    // InCallManager ignores Bluetooth headsets without this permission, and checks it only as a call starts.
    if (response.granted && Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL)
      await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
    return toPermission(response);
  },
};
