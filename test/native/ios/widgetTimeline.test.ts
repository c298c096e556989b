import { createWidget } from 'expo-widgets';
import { createDeviceWidgets } from '@/services/device/widgets/deviceWidgets';
import { flushPromises } from '../support/nativeModules';

async function startWithTimeline(entries: object[]) {
  const nativeWidget = { updateSnapshot: jest.fn(), getTimeline: async () => entries };
  createWidget.mockReturnValueOnce(nativeWidget);
  createDeviceWidgets();
  await flushPromises();
  return nativeWidget;
}

test('a widget asks for a link before the phone was ever linked', async () => {
  const { updateSnapshot } = await startWithTimeline([]);
  expect(updateSnapshot.mock.lastCall[0].widget.notice).toBe('Open Ahize to link this phone.');
});

test('starting the app keeps a widget’s snapshot', async () => {
  const { updateSnapshot } = await startWithTimeline([{ props: {} }]);
  expect(updateSnapshot).not.toHaveBeenCalled();
});
