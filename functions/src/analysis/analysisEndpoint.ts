import { delay } from 'es-toolkit';
import { defineSecret } from 'firebase-functions/params';
import pRetry, { AbortError } from 'p-retry';
import { z } from 'zod';
import { AppError } from '@/domain/errors';
import { httpUrlSchema, type Language } from '@/domain/fields';
import { getRecordingFileName } from './audioFormats';
import { buildSummaryMessages, parseSummaryReply, type Analysis } from './summaryPrompt';

export const analysisApiKey = defineSecret('ANALYSIS_API_KEY');

const RETRY_COUNT = 3;
export const MAX_ANALYSIS_TIMEOUT_SEC = 480;

const settingsSchema = z.object({
  ANALYSIS_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  ANALYSIS_TRANSCRIPTION_MODEL: z.string().min(1),
  ANALYSIS_SUMMARY_MODEL: z.string().min(1),
  /** Covers both requests and their retries. */
  ANALYSIS_TIMEOUT_SEC: z.coerce.number().positive().max(MAX_ANALYSIS_TIMEOUT_SEC).default(240),
});

const transcriptionSchema = z.object({ text: z.string().trim().min(1) });
const choiceSchema = z.object({ message: z.object({ content: z.string() }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

function readSettings() {
  const result = settingsSchema.safeParse(process.env);
  if (result.success) return result.data;
  throw new AppError('not_configured', `${result.error.issues[0]?.path.join('.')}: missing or invalid`);
}

/** Retries a network error, a 429 and a 5xx, waiting at least as long as `Retry-After` asks. Then throws `unavailable`. */
async function postWithRetries(url: string, body: FormData | Blob, signal: AbortSignal): Promise<unknown> {
  async function postOnce(): Promise<string> {
    const headers = { authorization: `Bearer ${analysisApiKey.value()}` };
    const response = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'manual' });
    const text = await response.text();
    if (response.ok) return text;

    const message = `POST ${url} returned ${response.status}`;
    if (response.status !== 429 && response.status < 500)
      throw new AbortError(new AppError('invalid_argument', message));
    await delay((Number(response.headers.get('retry-after')) || 0) * 1000, { signal });
    throw new Error(message);
  }
  const replyText = await pRetry(postOnce, { retries: RETRY_COUNT, signal }).catch((error: unknown) => {
    throw error instanceof AppError ? error : new AppError('unavailable', String(error));
  });
  return JSON.parse(replyText);
}

/** Transcribes and summarizes `recording` on the deployment's OpenAI-compatible endpoint. Throws on any failure. */
export async function analyzeRecording(
  recording: Blob,
  { companyId, language }: { companyId: string; language: Language },
): Promise<Analysis> {
  const settings = readSettings();
  const signal = AbortSignal.timeout(settings.ANALYSIS_TIMEOUT_SEC * 1000);

  const form = new FormData();
  form.append('model', settings.ANALYSIS_TRANSCRIPTION_MODEL);
  form.append('response_format', 'json');
  form.append('file', recording, getRecordingFileName(recording.type));
  const transcription = await postWithRetries(`${settings.ANALYSIS_URL}/audio/transcriptions`, form, signal);

  const request = JSON.stringify({
    model: settings.ANALYSIS_SUMMARY_MODEL,
    messages: buildSummaryMessages(transcriptionSchema.parse(transcription).text, language),
    response_format: { type: 'json_object' },
    // Lets the endpoint's operator attribute usage to a company.
    user: companyId,
  });
  const body = new Blob([request], { type: 'application/json' });
  const completion = await postWithRetries(`${settings.ANALYSIS_URL}/chat/completions`, body, signal);
  return parseSummaryReply(completionSchema.parse(completion).choices[0].message.content);
}
