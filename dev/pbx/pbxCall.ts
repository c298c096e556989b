import { noop } from 'es-toolkit';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import type { CallerScript } from './callerScripts';
import { logPbxError, postPbxRequest, uploadRecording } from './pbxApi';
import { Recorder } from './recording';

/** Bounds a call between simulated parties, who never hang up, and keeps its recording under 25 MB. */
const MAX_CALL_MS = 25 * 60_000;

/** One end of a call: a phone's SIP dialog, or a simulated person. */
export interface Party {
  /** The call that receives this party's audio. Null after the party has left it. */
  call: PbxCall | null;
  /** Null for someone outside the company. */
  extension: string | null;
  isOnHold: boolean;
  receiveAudio(samples: Int16Array): void;
  receiveDigit?(digit: string): void;
  /** Ends the party's side of the call. `sipStatus` says why to a phone whose own call was not answered. */
  disconnect(sipStatus?: number): void;
}

interface CallDetails {
  callId: string;
  from: string;
  to: string;
}

/** Joins two parties, records them, and reports to the `pbx` Function. */
export class PbxCall {
  state: 'ringing' | 'connected' | 'ended' = 'ringing';
  readonly parties = new Set<Party>();
  readonly rungExtensions: string[] = [];
  private readonly abortController = new AbortController();
  /** Aborts when the call ends. */
  readonly signal = this.abortController.signal;
  private readonly limitTimer = setTimeout(() => this.end(), MAX_CALL_MS);
  private recorder: Recorder | null = null;
  private lastRequest: Promise<unknown> = Promise.resolve();

  constructor(
    readonly company: CompanyCredentials,
    readonly details: CallDetails,
    private readonly script: CallerScript,
  ) {}

  /** Posts about this call, after its earlier requests have finished. */
  post<Reply>(path: string, body: object): Promise<Reply> {
    const { company, details } = this;
    const reply = this.lastRequest.then(() =>
      postPbxRequest<Reply>(company, path, { callId: details.callId, ...body }),
    );
    this.lastRequest = reply.catch(noop);
    return reply;
  }

  /** Moves `party` into this call from any other. */
  addParty(party: Party): void {
    party.call?.removeParty(party);
    party.call = this;
    this.parties.add(party);
    if (this.state === 'ended') party.disconnect();
  }

  removeParty(party: Party): void {
    party.call = null;
    this.parties.delete(party);
  }

  findOtherParty(party: Party): Party | undefined {
    return [...this.parties].find((candidate) => candidate !== party);
  }

  connect(answerer: Party, extension: string): void {
    this.addParty(answerer);
    if (this.state !== 'ringing') return;
    this.state = 'connected';
    this.recorder = new Recorder();
    this.post('/v1/answered', { extension }).catch(logPbxError);
  }

  relayAudio(speaker: Party, samples: Int16Array): void {
    const listener = this.findOtherParty(speaker);
    if (!listener || listener.isOnHold || speaker.isOnHold) return;
    this.recorder?.addFrame(speaker, samples);
    listener.receiveAudio(samples);
  }

  /** Ends the call and reports it. `failureStatus` is the final response for a call that nobody answered. */
  end(failureStatus = 487): void {
    if (this.state === 'ended') return;
    const { recorder } = this;
    this.terminate(failureStatus);
    const recording = recorder?.finish(this.script);
    this.post('/v1/ended', recording ? { cause: 16 } : { sipStatus: failureStatus })
      .then(() => recording && uploadRecording(this.company, this.details.callId, recording))
      .catch(logPbxError);
  }

  /** Ends the call without a report, as a PBX that crashes does. */
  terminate(failureStatus = 503): void {
    this.state = 'ended';
    this.recorder = null;
    clearTimeout(this.limitTimer);
    this.abortController.abort();
    for (const party of this.parties) {
      this.removeParty(party);
      party.disconnect(failureStatus);
    }
  }
}
