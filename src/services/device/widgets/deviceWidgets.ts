import type { WidgetServices } from '@/services/widgets';

export function createDeviceWidgets(): WidgetServices {
  return {};
}
