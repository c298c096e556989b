import { delay, findKey } from 'es-toolkit';
import express, { type RequestHandler } from 'express';
import { z } from 'zod';
import { MAX_RECORDING_BYTES } from '@functions/analysis/audioFormats';
import { ENGLISH_LANGUAGE_NAMES } from '@functions/analysis/summaryPrompt';
import { SAMPLE_COMPANY_ID } from '../companies';
import { CALLER_SCRIPTS, findRecordingScript, getCallerScript, type CallerScript } from '../pbx/callerScripts';
import { consumeFault } from './faults';

export const ANALYSIS_API_KEY = 'stand-in';

/** Long enough for a developer to see "Processing" on the call's screen. */
const SAMPLE_LATENCY_MS = 1500;

const messageSchema = z.object({ content: z.string() });
const completionRequestSchema = z.object({ user: z.string(), messages: z.tuple([messageSchema, messageSchema]) });

const getTranscript = (script: CallerScript) => script.lines.join(' ');

const requireApiKey: RequestHandler = (request, response, next) => {
  if (request.get('authorization') === `Bearer ${ANALYSIS_API_KEY}`) next();
  else response.sendStatus(401);
};

/** Recognizes no speech: it returns the script that the PBX stand-in spoke, or an unknown caller's for other audio. */
const transcribeAudio: RequestHandler = async (request, response) => {
  const headers = { 'content-type': request.get('content-type') ?? '' };
  const form = z.instanceof(FormData).parse(await new Response(request.body, { headers }).formData());
  const file = z.instanceof(Blob).parse(form.get('file'));
  const script = findRecordingScript(new Uint8Array(await file.arrayBuffer())) ?? getCallerScript('');
  response.json({ text: getTranscript(script) });
};

function summarizeTranscript(instructions: string, transcript: string): string {
  const script = CALLER_SCRIPTS.find((candidate) => getTranscript(candidate) === transcript);
  const language = findKey(ENGLISH_LANGUAGE_NAMES, (name) => instructions.includes(name)) ?? 'en';
  return JSON.stringify({ summary: script?.summary[language], sentiment: script?.sentiment });
}

const completeChat: RequestHandler = async (request, response) => {
  const { user: companyId, messages } = completionRequestSchema.parse(request.body);
  const [instructions, data] = messages;
  const sendContent = (content: string) => response.json({ choices: [{ message: { role: 'assistant', content } }] });

  switch (consumeFault(companyId)) {
    case 'rate_limited':
      return response.sendStatus(429);
    case 'server_error':
      return response.sendStatus(500);
    case 'bad_reply':
      return sendContent('Sorry, I cannot summarize this call.');
    case 'timeout':
      return;
    case 'none':
      if (companyId === SAMPLE_COMPANY_ID) await delay(SAMPLE_LATENCY_MS);
      return sendContent(summarizeTranscript(instructions.content, JSON.parse(data.content).transcript));
  }
};

/** Serves the two OpenAI-compatible routes that the analysis uses. */
export const analysisServer = express()
  .use(requireApiKey)
  .post('/v1/audio/transcriptions', express.raw({ type: 'multipart', limit: 2 * MAX_RECORDING_BYTES }), transcribeAudio)
  .post('/v1/chat/completions', express.json(), completeChat);
