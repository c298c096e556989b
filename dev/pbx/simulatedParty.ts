import { takeRight } from 'es-toolkit';
import { createTone, detectTone, FRAME_LENGTH, FRAME_MS, isAudible, SAMPLE_RATE } from './audio/signal';
import { loadSpeech } from './audio/speech';
import type { CallerScript } from './callerScripts';
import { logPbxError } from './pbxApi';
import type { Party, PbxCall } from './pbxCall';

const LEADING_SILENCE_LENGTH = SAMPLE_RATE / 2;
const TRAILING_SILENCE_LENGTH = SAMPLE_RATE * 6;
/** 100 ms, which resolves frequencies 10 Hz apart. */
const ANALYZED_FRAME_COUNT = 5;
const AUDIO_TIMEOUT_MS = 500;

/** An outside caller or a sample teammate. It repeats a script or plays a tone, and keeps what it hears. */
export class SimulatedParty implements Party {
  call: PbxCall | null = null;
  readonly isOnHold = false;
  private audio: Int16Array | null = null;
  private audioOffset = 0;
  private nextFrameAt = performance.now();
  private readonly frameTimer = setInterval(() => this.sendDueFrames(), FRAME_MS / 2);
  private recentFrames: Int16Array[] = [];
  private lastFrameAt = 0;
  private audibleFrameCount = 0;
  private digits = '';

  constructor(
    readonly extension: string | null,
    script: CallerScript,
    toneHz?: number,
  ) {
    if (toneHz) this.audio = createTone(toneHz);
    else this.loadScript(script).catch(logPbxError);
  }

  receiveAudio(samples: Int16Array): void {
    this.recentFrames = takeRight([...this.recentFrames, samples], ANALYZED_FRAME_COUNT);
    this.lastFrameAt = performance.now();
    if (isAudible(samples)) this.audibleFrameCount += 1;
  }

  receiveDigit(digit: string): void {
    this.digits += digit;
  }

  disconnect(): void {
    clearInterval(this.frameTimer);
    this.audio = null;
  }

  /** Returns the tone that the party hears now, and the sound and digits that it has heard since the call began. */
  describeHeard() {
    const isReceiving = performance.now() - this.lastFrameAt < AUDIO_TIMEOUT_MS;
    const samples = Int16Array.from(this.recentFrames.flatMap((frame) => [...frame]));
    return {
      toneHz: isReceiving ? detectTone(samples) : null,
      audibleFrameCount: this.audibleFrameCount,
      digits: this.digits,
    };
  }

  private async loadScript(script: CallerScript): Promise<void> {
    const speech = await loadSpeech(script);
    const frameCount = Math.ceil((LEADING_SILENCE_LENGTH + speech.length + TRAILING_SILENCE_LENGTH) / FRAME_LENGTH);
    this.audio = new Int16Array(frameCount * FRAME_LENGTH);
    this.audio.set(speech, LEADING_SILENCE_LENGTH);
  }

  /** Timers drift, so the clock decides how many frames are due. */
  private sendDueFrames(): void {
    for (; this.nextFrameAt <= performance.now(); this.nextFrameAt += FRAME_MS) {
      if (!this.audio || this.call?.state !== 'connected') continue;
      this.call.relayAudio(this, this.audio.subarray(this.audioOffset, this.audioOffset + FRAME_LENGTH));
      this.audioOffset = (this.audioOffset + FRAME_LENGTH) % this.audio.length;
    }
  }
}
