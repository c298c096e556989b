import { androidWidget, flushPromises } from './nativeModules';
import { collectValues } from './widgetContent';

/** Describes the tree that was last handed to the native renderer. */
export async function readWidget(name: string, scheme = 'light') {
  await flushPromises();
  const tree = androidWidget.drawWidgetById.mock.calls.findLast((call) => call[1] === name)[0][scheme];
  return {
    texts: collectValues(tree, 'text').filter(Boolean),
    urls: collectValues(tree, 'uri'),
    backgroundColor: tree.props.backgroundColor,
  };
}
