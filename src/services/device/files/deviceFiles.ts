import type { FileServices } from '@/services/files';

export function createDeviceFiles(): FileServices {
  return {};
}
