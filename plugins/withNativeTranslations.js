const { writeFile } = require('node:fs/promises');
const path = require('node:path');
const { mapValues } = require('es-toolkit');
const { AndroidConfig, withInfoPlist, withStringsXml, withXcodeProject } = require('expo/config-plugins');

const WIDGET_TARGET = 'ExpoWidgetsTarget';
const CATALOG_NAME = 'Localizable.xcstrings';

function withDefaultPermissionTexts(config, texts) {
  return withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, texts);
    return mod;
  });
}

/** Also replaces the descriptions that react-native-android-widget marks as untranslatable. */
function withDefaultAndroidStrings(config, strings) {
  return withStringsXml(config, (mod) => {
    const items = Object.entries(strings).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });
}

/** SwiftUI looks a widget's name and description up by their English text. Both platforms use the same wording. */
function buildStringCatalog(locales) {
  const entries = Object.entries(locales.en.android).map(([name, englishText]) => [
    englishText,
    {
      extractionState: 'manual',
      localizations: mapValues(locales, ({ android }) => ({
        stringUnit: { state: 'translated', value: android[name] },
      })),
    },
  ]);
  return { version: '1.0', sourceLanguage: 'en', strings: Object.fromEntries(entries) };
}

function addCatalogToWidgetTarget(project) {
  const groupKey = project.findPBXGroupKey({ name: WIDGET_TARGET });
  const file = project.addFile(CATALOG_NAME, groupKey, { lastKnownFileType: 'text.json.xcstrings' });
  // Null when an earlier prebuild added the file.
  if (!file) return;
  file.uuid = project.generateUuid();
  file.target = project.findTargetKey(WIDGET_TARGET);
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', file.target);
  project.addToPbxBuildFileSection(file);
  project.addToPbxResourcesBuildPhase(file);
}

/** The widget extension is a bundle of its own, so the app's translations do not reach it. */
function withWidgetStringCatalog(config, locales) {
  return withXcodeProject(config, async (mod) => {
    const catalogPath = path.join(mod.modRequest.platformProjectRoot, WIDGET_TARGET, CATALOG_NAME);
    await writeFile(catalogPath, JSON.stringify(buildStringCatalog(locales), null, 2));
    addCatalogToWidgetTarget(mod.modResults);
    return mod;
  });
}

/**
 * Completes Expo's `locales`: English becomes the default of every text, and the iOS widgets get their translations.
 * List this plugin first: mods run in the reverse of their order in app.json.
 */
module.exports = function withNativeTranslations(config) {
  const locales = mapValues(config.locales, (localePath) => require(path.join(__dirname, '..', localePath)));
  config = withDefaultPermissionTexts(config, locales.en.ios);
  config = withDefaultAndroidStrings(config, locales.en.android);
  return withWidgetStringCatalog(config, locales);
};
