import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

const LANGUAGES = ['en', 'tr', 'fr'];
const WIDGET_NAMES = ['QuickDial', 'Leads', 'Visitors'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'ahize-prebuild-'));
const resolvePath = (relativePath: string) => path.join(projectDirectory, relativePath);
const readText = (relativePath: string) => readFileSync(resolvePath(relativePath), 'utf8');

function runExpoTool(name: string, ...args: string[]) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${name}`), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const runAutolinking = (command: string, platform: string) =>
  JSON.parse(runExpoTool('autolinking', command, '--platform', platform, '--json'));

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'modules', 'plugins'])
    cpSync(name, resolvePath(name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), resolvePath('node_modules'), 'junction');
  runExpoTool('cli', 'prebuild', '--no-install');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test.each([
  ['ios', 'react-native-callkeep', 'react-native-notify-kit'],
  ['android', 'react-native-notify-kit', 'react-native-callkeep'],
])('%s links %s and not %s', (platform, linkedName, unlinkedName) => {
  const packageNames = Object.keys(runAutolinking('react-native-config', platform).dependencies);
  expect(packageNames).toContain(linkedName);
  expect(packageNames).not.toContain(unlinkedName);
});

describe('the Android project', () => {
  const RESOURCES = 'android/app/src/main/res';
  let manifest;
  let application;

  beforeAll(async () => {
    const manifestPath = resolvePath('android/app/src/main/AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
    [application] = manifest.application;
  });

  test('requests only the permissions that PRIVACY.md explains', () => {
    const requestedNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    const explainedNames = readFileSync('PRIVACY.md', 'utf8').match(/(?<=`)[A-Z_]+(?=`)/g);
    expect(new Set(requestedNames)).toEqual(new Set(explainedNames));
  });

  test('allows no backup and no cleartext traffic', () => {
    expect(application.$).toMatchObject({ 'android:allowBackup': 'false', 'android:usesCleartextTraffic': 'false' });
  });

  test('lets a development build reach the emulators over HTTP', () => {
    expect(readText('android/app/src/debug/AndroidManifest.xml')).toMatch(
      /usesCleartextTraffic="true".*tools:replace="android:usesCleartextTraffic"/,
    );
  });

  test('declares both types of the foreground service', () => {
    const service = application.service.find(({ $ }) => $['android:name'].endsWith('ForegroundService'));
    expect(service.$['android:foregroundServiceType']).toBe('microphone|specialUse');
  });

  test('does not show the app over the lock screen outside a call', () => {
    expect(application.activity[0].$).not.toHaveProperty(['android:showWhenLocked']);
  });

  test('links the local module and its lifecycle listener', () => {
    const { projects } = runAutolinking('resolve', 'android').modules.find(
      ({ packageName }) => packageName === 'ahize-device',
    );
    expect(projects).toMatchObject([
      {
        modules: [{ classifier: 'app.ahize.device.AhizeDeviceModule' }],
        packages: ['app.ahize.device.AhizeDevicePackage'],
      },
    ]);
  });

  test('has the drawable that the call notifications name', () => {
    expect(existsSync(resolvePath(`${RESOURCES}/drawable-xxhdpi/notification_icon.png`))).toBe(true);
  });

  test('has an adaptive icon with a monochrome layer', () => {
    expect(readText(`${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
  });

  test.each(WIDGET_NAMES)('offers the %s widget, named and described in every language', (name) => {
    const prefix = `widget_${name.toLowerCase()}`;
    const receiver = application.receiver.find(({ $ }) => $['android:name'] === `.widget.${name}`);
    expect(receiver.$['android:label']).toBe(`@string/${prefix}_label`);
    for (const directory of ['values', ...LANGUAGES.map((language) => `values-b+${language}`)]) {
      expect(readText(`${RESOURCES}/${directory}/strings.xml`)).toContain(`<string name="${prefix}_label">`);
      expect(readText(`${RESOURCES}/${directory}/strings.xml`)).toContain(`<string name="${prefix}_description">`);
    }
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readText('ios/Ahize/Info.plist'));
  const listPermissionKeys = () => Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

  test('requests only the permissions that the app uses', () => {
    expect(listPermissionKeys()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(LANGUAGES)('explains every permission in %s', (language) => {
    const translatedKeys = readText(`ios/Ahize/Supporting/${language}.lproj/InfoPlist.strings`).match(/^\w+/gm);
    expect(translatedKeys).toEqual(listPermissionKeys());
  });

  test('falls back to the English explanations, not to the libraries’ defaults', () => {
    expect(readInfoPlist()).toMatchObject(JSON.parse(readText('assets/locales/en.json')).ios);
  });

  test('keeps a call running in the background', () => {
    expect(readInfoPlist().UIBackgroundModes).toEqual(['audio', 'voip']);
  });

  test('allows cleartext traffic only on the local network', () => {
    expect(readInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test.each(['Ahize', 'ExpoWidgetsTarget'])('entitles %s to the app group and to nothing else', (target) => {
    expect(plist.parse(readText(`ios/${target}/${target}.entitlements`))).toEqual({
      'com.apple.security.application-groups': ['group.app.ahize.mobile'],
    });
  });

  test('has a light, a dark and a tinted icon', () => {
    const { images } = JSON.parse(readText('ios/Ahize/Images.xcassets/AppIcon.appiconset/Contents.json'));
    expect(images.map(({ appearances }) => appearances?.[0].value ?? 'light')).toEqual(['light', 'dark', 'tinted']);
  });

  test.each(WIDGET_NAMES)('offers the %s widget, named and described in every language', (name) => {
    const { strings } = JSON.parse(readText('ios/ExpoWidgetsTarget/Localizable.xcstrings'));
    const source = readText(`ios/ExpoWidgetsTarget/${name}.swift`);
    const keys = source.match(/(?<=\.(configurationDisplayName|description)\(")[^"]+/g);
    expect(keys.map((key) => Object.keys(strings[key].localizations))).toEqual([LANGUAGES, LANGUAGES]);
  });

  test('builds the string catalog into the widget extension', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
    const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey('ExpoWidgetsTarget'));
    const catalog = project
      .pbxGroupByName('ExpoWidgetsTarget')
      .children.find(({ comment }) => comment === 'Localizable.xcstrings');
    expect(files.map(({ value }) => project.pbxBuildFileSection()[value].fileRef)).toEqual([catalog.value]);
  });
});
