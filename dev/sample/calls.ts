import { mapValues } from 'es-toolkit';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { loadSpeech } from '../pbx/audio/speech';
import { getCallerScript } from '../pbx/callerScripts';
import { SAMPLE_CUSTOMERS } from './customers';
import { savePastCall, type PastCall } from './pastCall';
import { DAY_MINUTES } from './sampleTime';

const NUMBERS = mapValues(SAMPLE_CUSTOMERS, ({ phones: [number = ''] }) => number);
const LEAD_NUMBER = '+905552746018';

const UNANSWERED: Pick<PastCall, 'direction' | 'outcome' | 'rings'> = {
  direction: 'in',
  outcome: 'missed',
  rings: [
    { userId: 'deniz', result: 'skipped', skipReason: 'break', durationSec: 0 },
    { userId: 'emre', result: 'no_answer', durationSec: 20 },
    { userId: 'burak', result: 'skipped', skipReason: 'on_call', durationSec: 0 },
    { userId: 'selin', result: 'cancelled', durationSec: 11 },
  ],
};

function buildIncoming(userId: string): Pick<PastCall, 'direction' | 'outcome' | 'userId' | 'rings'> {
  return { direction: 'in', outcome: 'answered', userId, rings: [{ userId, result: 'answered', durationSec: 5 }] };
}

function buildOutgoing(userId: string, outcome: PastCall['outcome']) {
  return { direction: 'out', outcome, userId } as const;
}

/** Oldest first, the order in which missed calls join their call-back. */
const PAST_CALLS: PastCall[] = [
  { id: 'withheld', minutesAgo: 2 * DAY_MINUTES + 40, number: '', ...UNANSWERED },
  { id: 'berk', minutesAgo: 2 * DAY_MINUTES - 35, number: NUMBERS.berk, ...buildOutgoing('deniz', 'no_answer') },
  {
    id: 'can',
    minutesAgo: DAY_MINUTES + 190,
    number: NUMBERS.can,
    ...buildIncoming('zeynep'),
    departmentId: 'support',
  },
  { id: 'emre', minutesAgo: DAY_MINUTES + 125, number: '102', ...buildOutgoing('deniz', 'cancelled') },
  {
    id: 'showroom',
    minutesAgo: DAY_MINUTES + 70,
    number: '+905557306412',
    ...buildIncoming('deniz'),
    analysisState: 'failed',
  },
  { id: 'cagla', minutesAgo: DAY_MINUTES + 15, number: NUMBERS.cagla, ...buildOutgoing('burak', 'busy') },
  { id: 'mert', minutesAgo: DAY_MINUTES - 50, number: NUMBERS.mert, ...buildIncoming('emre') },
  { id: 'gokhan', minutesAgo: 207, number: LEAD_NUMBER, ...buildOutgoing('deniz', 'answered') },
  {
    id: 'benjamin',
    minutesAgo: 165,
    number: NUMBERS.benjamin,
    ...buildIncoming('deniz'),
    outcome: 'transferred',
    transferredToId: 'selin',
  },
  { id: 'unknown-missed', minutesAgo: 134, number: '+905554081762', ...UNANSWERED },
  { id: 'mert-missed-1', minutesAgo: 96, number: NUMBERS.mert, ...UNANSWERED },
  { id: 'alice', minutesAgo: 52, number: NUMBERS.alice, ...buildOutgoing('deniz', 'answered') },
  { id: 'mert-missed-2', minutesAgo: 40, number: NUMBERS.mert, ...UNANSWERED },
  {
    id: 'ayse',
    minutesAgo: 6,
    number: NUMBERS.ayse,
    ...buildIncoming('deniz'),
    rings: [
      { userId: 'emre', result: 'no_answer', durationSec: 20 },
      { userId: 'burak', result: 'skipped', skipReason: 'offline', durationSec: 0 },
      { userId: 'deniz', result: 'answered', durationSec: 8 },
    ],
  },
];

export async function loadSampleCalls(company: CompanyCredentials): Promise<void> {
  // Synthesis is the slow step of a first run, so it runs in parallel.
  await Promise.all(PAST_CALLS.map(({ number }) => loadSpeech(getCallerScript(number))));
  for (const pastCall of PAST_CALLS) await savePastCall(company, pastCall);
}
