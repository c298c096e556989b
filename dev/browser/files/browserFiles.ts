import type { FileServices } from '@/services/files';

export function createBrowserFiles(): FileServices {
  return {};
}
