import { Linking } from 'react-native';
import { registerGlobals } from 'react-native-webrtc';
import type { PhoneServices } from '@/services/phone';
import { connectJssip } from '@/services/sip/jssipClient';
import { microphone } from './microphone';
import { createPlatformPhone } from './platformPhone';
import { speech } from './speech';

export function createDevicePhone(): PhoneServices {
  registerGlobals();
  return {
    ...createPlatformPhone(),
    connectSip: connectJssip,
    microphone,
    speech,
    openSystemDialer: (number) => Linking.openURL(`tel:${number}`),
  };
}
