import type { PhoneServices } from '@/services/phone';

export function createDevicePhone(): PhoneServices {
  return {};
}
