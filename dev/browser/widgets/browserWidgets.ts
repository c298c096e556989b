import type { WidgetServices } from '@/services/widgets';

export function createBrowserWidgets(): WidgetServices {
  return {};
}
