import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { once } from 'es-toolkit';
import { widgetsByName } from 'expo-widgets';
import { flushPromises } from './nativeModules';
import { collectValues } from './widgetContent';

const LIBRARY_DIRECTORY = path.resolve('node_modules/expo-widgets');
const BUNDLE_PATH = path.resolve('.cache/ExpoWidgets.bundle');

/** Builds the widget extension's runtime as the library's build script does, which would write into node_modules. */
const loadRuntime = once(() => {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export:embed',
      '--platform=ios',
      `--entry-file=${LIBRARY_DIRECTORY}/bundle/index.ts`,
      `--bundle-output=${BUNDLE_PATH}`,
      '--max-workers=1',
      '--skip-server',
      '--dev',
      'false',
    ],
    {
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: `${LIBRARY_DIRECTORY}/metro.config.js`,
      },
    },
  );
  const context = createContext({ console });
  runInContext(readFileSync(BUNDLE_PATH, 'utf8'), context);
  return context;
});

/** Evaluates the stringified layout with its last snapshot, in isolation, as the widget extension does. */
export async function readWidget(name: string, colorScheme = 'light') {
  await flushPromises();
  const { layout, updateSnapshot } = widgetsByName[name];
  const environment = { colorScheme, widgetFamily: name === 'Visitors' ? 'systemSmall' : 'systemMedium' };
  const renderArguments = JSON.stringify([updateSnapshot.mock.lastCall[0], environment]);
  const script = `__expoWidgetLayout = (${layout}); JSON.stringify(__expoWidgetRender(...${renderArguments}))`;
  const tree = JSON.parse(runInContext(script, loadRuntime()));
  const background = tree.props.modifiers.find(({ $type }) => $type === 'containerBackground');
  return {
    texts: collectValues(tree, 'text').filter(Boolean),
    urls: [...collectValues(tree, 'url'), ...collectValues(tree, 'destination')],
    backgroundColor: collectValues(background, 'color')[0],
  };
}
