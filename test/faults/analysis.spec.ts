import { getCallerScript } from '@dev/pbx/callerScripts';
import { runSweep } from '@dev/stack/sweep';
import { getVisibleText } from '@test/support/browserTest';
import { getCallRow, logCall } from '@test/support/callLog';
import { expect, FAILURE_MODES, test } from './faultTest';

/** The stand-in's summary of any audio that its PBX did not record. */
const SUMMARY = getCallerScript('').summary.en;

for (const mode of FAILURE_MODES) {
  test(`a call that ends while the analysis endpoint is ${mode} gets its summary afterwards`, async ({
    company,
    openApp,
    setServiceMode,
  }) => {
    const jobRef = company.getRef('analysisJobs/logged');
    await logCall(company, 'logged');
    await setServiceMode('analysis', mode);
    await company.getRef('calls/logged').update({ analysisState: 'pending', summary: null, sentiment: null });
    await jobRef.set({ createdAt: new Date() });

    const page = await openApp('deniz');
    await getCallRow(page, '+90 555 111 22 33').click();
    await expect(getVisibleText(page, 'Summary unavailable')).toBeVisible({ timeout: 45_000 });

    await setServiceMode('analysis', 'up');
    expect((await jobRef.get()).data()).toMatchObject({ retryCount: 1, retryAt: expect.anything() });
    await jobRef.update({ retryAt: new Date(0) });
    await runSweep();
    await expect(getVisibleText(page, SUMMARY)).toBeVisible();
  });
}
