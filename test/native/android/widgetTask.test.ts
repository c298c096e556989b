import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { createDeviceWidgets } from '@/services/device/widgets/deviceWidgets';
import { androidWidget, flushPromises } from '../support/nativeModules';
import { buildLinkedWidgetContent } from '../support/widgetContent';
import { readWidget } from '../support/widgetHost';

/** Runs the task as Android does in a new process, in which the app's screens never mount. */
async function addWidget(widgetName: string) {
  await flushPromises();
  androidWidget.drawWidgetById.mockClear();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  createDeviceWidgets();
  await registerHeadlessTask.mock.lastCall[1]()({ widgetAction: 'WIDGET_ADDED', widgetName, widgetId: 2 });
}

beforeEach(() => AsyncStorage.clear());

test('a widget that is added while the app is closed draws the stored snapshot', async () => {
  await createDeviceWidgets().showContent(buildLinkedWidgetContent());
  await addWidget('Leads');
  expect((await readWidget('Leads')).texts).toContain('Léa Fontaine');
});

test('a widget asks for a link before the phone was ever linked', async () => {
  await addWidget('Leads');
  expect((await readWidget('Leads')).texts).toContain('Open Ahize to link this phone.');
});
