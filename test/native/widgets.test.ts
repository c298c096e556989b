import { setLanguage } from '@/i18n/i18n';
import { createDeviceWidgets } from '@/services/device/widgets/deviceWidgets';
import { buildUnlinkedWidgetContent } from '@/services/unlinkedWidgetContent';
import { THEMES } from '@/theme/palette';
import { buildLinkedWidgetContent } from './support/widgetContent';
import { readWidget } from './support/widgetHost';

const widgets = createDeviceWidgets();

beforeEach(async () => {
  setLanguage('en');
  await widgets.showContent(buildLinkedWidgetContent());
});

test.each([
  ['QuickDial', ['Team quick dial', 'EK', 'Emre 102', '● Offline']],
  ['Leads', ['Leads', '4', 'New leads', 'Léa Fontaine']],
  ['Visitors', ['Site visitors', '38', '● On the site now']],
])('%s draws its snapshot with its time', async (name, expectedTexts) => {
  expect((await readWidget(name)).texts).toEqual(expect.arrayContaining([...expectedTexts, 'as of 5 Jan 14:32']));
});

test.each([
  ['QuickDial', ['ahize://more/team', 'ahize://teammate/emre']],
  ['Leads', ['ahize://leads', 'ahize://lead/lea']],
  ['Visitors', ['ahize://more/traffic']],
])('%s links to its screens', async (name, expectedUrls) => {
  expect(new Set((await readWidget(name)).urls)).toEqual(new Set(expectedUrls));
});

test.each(['light', 'dark'])('a widget follows the %s appearance', async (scheme) => {
  expect((await readWidget('Leads', scheme)).backgroundColor).toBe(THEMES[scheme].colors.page);
});

test('a widget is drawn in the user’s language', async () => {
  setLanguage('tr');
  await widgets.showContent(buildLinkedWidgetContent());
  expect((await readWidget('Visitors')).texts).toContain('Site ziyaretçileri');
});

test.each([
  ['QuickDial', 'Team quick dial'],
  ['Leads', 'Leads'],
  ['Visitors', 'Site visitors'],
])('%s keeps no company data once the phone is unlinked', async (name, title) => {
  await widgets.showContent(buildUnlinkedWidgetContent());
  expect((await readWidget(name)).texts).toEqual([title, 'Open Ahize to link this phone.']);
});
