import { expect, test } from 'vitest';
import { SAMPLE_DEPARTMENTS } from '@dev/sample/directory';
import { createTestCompany } from '@test/support/company';
import { SALES_NUMBER } from '@test/support/pbxClient';

test('the stand-in PBX follows the ring order, carries audio both ways and uploads a recording', async () => {
  const company = await createTestCompany();
  await company.callApi('panel', 'PUT', '/v1/departments/sales', { ...SAMPLE_DEPARTMENTS.sales, ringTimeoutSec: 1 });
  await company.callDevPanel('PUT', '/api/pbx/teammates/deniz', { behavior: 'ring' });
  await company.callDevPanel('PUT', '/api/pbx/teammates/emre', { behavior: 'answer', ringMs: 0, toneHz: 700 });
  const { callId } = await company.callDevPanel('POST', '/api/calls', {
    from: '+905551112233',
    to: SALES_NUMBER,
    toneHz: 440,
  });

  await expect
    .poll(() => company.callDevPanel('GET', `/api/calls/${callId}`))
    .toMatchObject({ rungExtensions: ['101', '102'], heard: { toneHz: 700 } });
  await expect
    .poll(() => company.callDevPanel('GET', '/api/pbx'))
    .toMatchObject({ teammates: { emre: { heard: { toneHz: 440 } } } });

  await company.callDevPanel('DELETE', `/api/calls/${callId}`);
  await expect
    .poll(() => company.readDocument(`calls/${callId}`))
    .toMatchObject({ attempts: [{ result: 'no_answer' }, { result: 'answered' }], recordingKey: expect.any(String) });
});
