import pRetry, { AbortError } from 'p-retry';
import pTimeout from 'p-timeout';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { sendApiRequest } from '../companyApi';
import type { Recording } from './recording';

/** Long enough for an emulator's cold start. */
const REQUEST_TIMEOUT_MS = 30_000;

/** Posts to the `pbx` Function. Its routes are idempotent, so every failure but a refusal is retried. */
export function postPbxRequest<Reply>(company: CompanyCredentials, path: string, body: object): Promise<Reply> {
  return pRetry(
    async () => {
      const response = await pTimeout(sendApiRequest(company, 'pbx', 'POST', path, body), {
        milliseconds: REQUEST_TIMEOUT_MS,
      });
      if (response.ok) return response.json();
      const error = new Error(`${path} returned ${response.status}: ${await response.text()}`);
      throw response.status < 500 ? new AbortError(error) : error;
    },
    { retries: 3 },
  );
}

export async function uploadRecording(company: CompanyCredentials, callId: string, { wav, durationSec }: Recording) {
  const contentType = 'audio/wav';
  const { uploadUrl } = await postPbxRequest<{ uploadUrl: string }>(company, '/v1/recordings', {
    callId,
    bytes: wav.length,
    contentType,
  });
  const response = await fetch(uploadUrl, { method: 'PUT', headers: { 'content-type': contentType }, body: wav });
  if (!response.ok) throw new Error(`The upload of recording ${callId} returned ${response.status}`);
  await postPbxRequest(company, '/v1/recordings/done', { callId, durationSec });
}

export function logPbxError(error: unknown): void {
  console.error(`Stand-in PBX: ${error}`);
}
