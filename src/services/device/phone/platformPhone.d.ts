import type { PhoneServices } from '@/services/phone';

export type PlatformPhone = Pick<
  PhoneServices,
  'audio' | 'systemCalls' | 'lockScreen' | 'batteryOptimization' | 'keepReachable'
>;

/** Metro picks the .android or the .ios file, so each platform loads only the libraries that it links. */
export function createPlatformPhone(): PlatformPhone;
