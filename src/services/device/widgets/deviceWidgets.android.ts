import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { z } from 'zod';
import { parseStoredJson } from '@/lib/json';
import { buildUnlinkedWidgetContent } from '@/services/unlinkedWidgetContent';
import type { WidgetContent, WidgetServices } from '@/services/widgets';
import { renderAndroidWidget } from './androidLayouts';

/** Change the version whenever `WidgetContent` changes shape. */
const STORAGE_KEY = 'ahize/device/v1/widgets';

async function readStoredContent(): Promise<WidgetContent> {
  return (
    parseStoredJson(await AsyncStorage.getItem(STORAGE_KEY), z.custom<WidgetContent>()) ?? buildUnlinkedWidgetContent()
  );
}

export function createDeviceWidgets(): WidgetServices {
  // Android runs this headless task when a widget is added or resized, also while the app is closed.
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED')
      renderWidget(renderAndroidWidget(widgetInfo.widgetName, await readStoredContent()));
  });

  return {
    async showContent(content) {
      await Promise.all([
        AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(content)),
        ...Object.keys(content).map((widgetName) =>
          requestWidgetUpdate({ widgetName, renderWidget: () => renderAndroidWidget(widgetName, content) }),
        ),
      ]);
    },
  };
}
