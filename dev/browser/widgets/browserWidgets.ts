import type { WidgetContent, WidgetServices } from '@/services/widgets';

/** A browser has no home screen. In its console, `widgetContent` holds what a phone's widgets would draw. */
export function createBrowserWidgets(): WidgetServices {
  return {
    async showContent(widgetContent: WidgetContent) {
      Object.assign(window, { widgetContent });
    },
  };
}
