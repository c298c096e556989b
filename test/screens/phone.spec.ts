import { callSimulatedPhone, createCaller, ringIn, UNKNOWN_NUMBER, waitUntilRoutable } from '@test/support/phoneTest';
import { captureInEveryVariant } from './variants';

const tapButton = (scope, name: string) => scope.getByRole('button', { name, exact: true }).last().click();

captureInEveryVariant('Live call', async ({ company, openApp, createDriver, captureScreen, t }) => {
  const [page] = await Promise.all([
    openApp('deniz'),
    createCaller(company),
    company.callDevPanel('PUT', '/api/pbx/teammates/selin', { ringMs: 0, toneHz: 1000 }),
  ]);
  await waitUntilRoutable(company, 'deniz');
  await ringIn(company);
  await page.getByText('Selin Yurt').waitFor();
  await captureScreen(page, 'phone-incoming');

  await tapButton(page, t('phone.incoming.answer'));
  await tapButton(page, t('phone.controls.speaker'));
  await page.getByText(t('phone.status.connected')).last().waitFor();
  await captureScreen(page, 'phone-in-call');

  await callSimulatedPhone(page, 'setHeadsets', ['bluetooth']);
  await page.getByRole('button', { name: t('phone.controls.audioRoute') }).click();
  await captureScreen(page, 'phone-routes');
  await page.getByRole('radio', { name: t('phone.routes.bluetooth') }).click();

  await tapButton(page, t('phone.note.add'));
  await page.getByRole('textbox', { name: t('phone.note.label') }).click();
  await page.keyboard.insertText('Graphite, by 29 January');
  await captureScreen(page, 'phone-note');
  await createDriver(page).dismissOverlay();

  await tapButton(page, t('phone.inCall.minimize'));
  await captureScreen(page, 'phone-bar');
  await tapButton(page, t('phone.inCall.expand', { name: 'Ayşe Demir' }));

  await tapButton(page, t('phone.controls.keypad'));
  for (const key of '110#') await tapButton(page, key);
  await captureScreen(page, 'phone-keypad');
  await tapButton(page, t('phone.controls.hideKeypad'));

  await tapButton(page, t('phone.controls.transfer'));
  await page.getByRole('button', { name: 'Selin Yurt' }).waitFor();
  await captureScreen(page, 'phone-transfer-picker');
  await page.getByRole('button', { name: 'Selin Yurt' }).click();
  await page.getByRole('button', { name: t('phone.transfer.complete'), disabled: false }).waitFor();
  await captureScreen(page, 'phone-transfer');
});

captureInEveryVariant('Dialer', async ({ company, openApp, captureScreen, t }) => {
  const [page] = await Promise.all([openApp('deniz', { permissions: ['notifications'] }), createCaller(company)]);
  await page.goto('/dialer');
  await page.getByText(t('phone.microphone.denied.title')).last().waitFor();
  await captureScreen(page, 'phone-dialer-blocked');

  await page.context().grantPermissions(['microphone']);
  await page.goto('/dialer?number=0555111');
  await page.getByText('Ayşe Demir').waitFor();
  await captureScreen(page, 'phone-dialer');

  await page.getByRole('textbox', { name: t('phone.dialer.number') }).fill('0555 000 04 04');
  await tapButton(page, t('common.actions.call'));
  await page.getByText(t('phone.failures.not_found.spoken')).waitFor();
  await captureScreen(page, 'phone-not-found');

  await ringIn(company, { from: UNKNOWN_NUMBER });
  await page.getByText(t('phone.record.noMatch')).waitFor();
  await captureScreen(page, 'phone-unknown-caller');
});
