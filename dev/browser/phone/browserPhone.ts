import type { PhoneServices } from '@/services/phone';

export function createBrowserPhone(): PhoneServices {
  return {};
}
