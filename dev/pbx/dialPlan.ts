import { randomUUID } from 'node:crypto';
import { normalizePhoneNumber, parsePhoneNumber } from '@/domain/phoneNumber';
import type { RingReply, StartedReply } from '@functions/pbx/callRoutes';
import { getCallerScript, TEAMMATE_SCRIPT } from './callerScripts';
import { logPbxError } from './pbxApi';
import { PbxCall, type Party } from './pbxCall';
import { pbxSwitch } from './pbxSwitch';
import { FAILING_NUMBERS, ringSimulatedLine } from './simulatedLine';
import { SimulatedParty } from './simulatedParty';
import type { Tenant } from './tenant';

/** The country of the simulated telephone network. */
const TRUNK_COUNTRY = 'TR';

/** Rings the extension that the Function chose, for as long as it said. */
async function ringExtension(tenant: Tenant, call: PbxCall, decision: RingReply): Promise<Party | number> {
  const endpoint = tenant.endpointsByExtension.get(decision.extension);
  if (!endpoint || call.signal.aborted) return 480;
  call.rungExtensions.push(decision.extension);
  const timeoutSignal = AbortSignal.timeout(decision.timeoutSec * 1000);
  const result = await endpoint.ring(call, decision, AbortSignal.any([call.signal, timeoutSignal]));
  return typeof result === 'number' && timeoutSignal.aborted ? 408 : result;
}

function requestNextRing(call: PbxCall, step: number, sipStatus?: number): Promise<RingReply> {
  return call.post('/v1/next', { ...call.details, step, sipStatus });
}

async function followRingOrder(tenant: Tenant, call: PbxCall, firstDecision: RingReply): Promise<void> {
  let decision = firstDecision;
  for (let step = 1; decision.extension; step += 1) {
    const result = await ringExtension(tenant, call, decision);
    if (typeof result !== 'number') return call.connect(result, decision.extension);
    if (call.signal.aborted) return;
    decision = await requestNextRing(call, step, result);
  }
  call.end(480);
}

/** Starts a call from a simulated outside caller. Resolves once the Function has chosen the first phone. */
export async function receiveOutsideCall(
  tenant: Tenant,
  { from, to, toneHz }: { from: string; to: string; toneHz?: number },
): Promise<PbxCall> {
  if (pbxSwitch.mode !== 'up') throw new Error(`The PBX is ${pbxSwitch.mode}`);
  const callId = randomUUID();
  const script = getCallerScript(normalizePhoneNumber(from, TRUNK_COUNTRY));
  const call = new PbxCall(tenant.company, { callId, from, to }, script);
  const firstDecision = await requestNextRing(call, 0).catch((error: unknown) => {
    call.terminate();
    throw error;
  });

  const caller = new SimulatedParty(null, script, toneHz);
  call.addParty(caller);
  tenant.callsById.set(callId, call);
  tenant.outsidePartiesByCallId.set(callId, caller);
  followRingOrder(tenant, call, firstDecision).catch((error: unknown) => {
    logPbxError(error);
    call.end(503);
  });
  return call;
}

async function ringOutsideNumber(tenant: Tenant, call: PbxCall, number: string | null): Promise<Party | number> {
  if (!number) return 404;
  const line = tenant.linesByNumber.get(number) ?? { behavior: FAILING_NUMBERS.get(number) ?? 'answer' };
  const result = await ringSimulatedLine(line, { extension: null, script: getCallerScript(number) }, call.signal);
  if (typeof result !== 'number') tenant.outsidePartiesByCallId.set(call.details.callId, result);
  return result;
}

/** Routes a call from the phone `caller`. Resolves to true once it is answered; otherwise the call has ended. */
export async function routePhoneCall(
  tenant: Tenant,
  caller: Party,
  details: PbxCall['details'],
  onRinging: () => void,
): Promise<boolean> {
  const number = parsePhoneNumber(details.to, TRUNK_COUNTRY);
  const call = new PbxCall(tenant.company, details, number ? getCallerScript(number) : TEAMMATE_SCRIPT);
  call.addParty(caller);
  tenant.callsById.set(details.callId, call);
  try {
    const decision = await call.post<StartedReply>('/v1/started', { extension: details.from, to: details.to });
    if (decision.sipStatus) call.end(decision.sipStatus);
    if (call.signal.aborted) return false;

    onRinging();
    const result = await (decision.extension
      ? ringExtension(tenant, call, decision)
      : ringOutsideNumber(tenant, call, number));
    if (typeof result === 'number') call.end(result);
    else call.connect(result, decision.extension || details.from);
  } catch (error) {
    logPbxError(error);
    call.terminate();
  }
  return call.state === 'connected';
}
