import { getLinkCodeRef } from '@functions/linking/linkCodes';
import { disconnectServer } from '@test/support/browserTest';
import { captureInVariants } from '../variants';

captureInVariants(
  'Link states',
  ['small-dark-fr', 'phone-light-tr'],
  async ({ company, openApp, openDevice, createDriver }) => {
    const { page, tapButton, fillField, captureState } = createDriver(await openDevice({ permissions: undefined }));

    async function submitCode(code: string) {
      await fillField('link.codeLabel', code);
      await tapButton('link.submit');
    }

    async function createCode(storedFields: object) {
      const { code } = await company.createLinkCode('deniz');
      await getLinkCodeRef(code).update(storedFields);
      return code;
    }

    await page.goto('/');
    await captureState('link-camera-request', 'link.cameraExplanation');
    await submitCode('12345');
    await captureState('link-malformed', 'link.failures.malformed.title');
    await submitCode(await createCode({ expiresAt: new Date() }));
    await captureState('link-expired', 'link.failures.expired.title');
    await submitCode(await createCode({ usedAt: new Date() }));
    await captureState('link-used', 'link.failures.used.title');

    await page.context().grantPermissions(['camera']);
    await page.reload();
    await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
    await captureState('link-scanner', 'link.validity');
    await page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('In use', 'NotReadableError'));
    });
    await page.reload();
    await captureState('link-camera-failed', 'link.cameraFailed');
    await disconnectServer(page);
    await submitCode((await company.createLinkCode('deniz')).code);
    await captureState('link-unreachable', 'link.failures.unreachable.title');
    await page.close();

    const linkedPhone = createDriver(await openApp('emre'));
    await linkedPhone.openPath(`/link?code=${(await company.createLinkCode('deniz')).code}`);
    await linkedPhone.captureState('link-replaces-session', 'link.confirmation.replacesSessionMessage');
    await linkedPhone.page.goto('/calls');
    await company.callApi('panel', 'DELETE', '/v1/users/emre');
    await linkedPhone.captureState('link-revoked', 'link.revoked.title');
  },
);
