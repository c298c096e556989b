// These packages ship no types. The declarations cover what the stand-in uses.

declare module 'sip' {
  export interface Address {
    name?: string;
    uri: string;
    params: Record<string, string | null | undefined>;
  }

  export interface Headers {
    via: { protocol: string; host: string; params: { branch: string } }[];
    from: Address;
    to: Address;
    'call-id': string;
    cseq: { seq: number; method: string };
    contact?: Address[] | '*';
    authorization?: Record<string, string>[];
    'refer-to'?: Address;
    [lowercaseName: string]: unknown;
  }

  export interface Request {
    method: string;
    uri: string;
    headers: Headers;
    content?: string;
  }

  export interface Response {
    status: number;
    reason: string;
    headers: Headers;
    content?: string;
  }

  export function parse(text: string): Request | Response | undefined;
  export function parseUri(uri: string): { user?: string; headers: Record<string, string> } | undefined;
  export function stringify(message: Request | Response): string;
  export function generateBranch(): string;
  export function makeResponse(
    request: Request,
    status: number,
    reason: string,
    extension: { headers: Partial<Headers>; content?: string },
  ): Response;
}

declare module 'sip/digest' {
  export function calculateDigest(parameters: Record<string, string>): string;
}

declare module '@echogarden/espeak-ng-emscripten' {
  interface Synthesizer {
    set_voice(name: string): number;
    set_rate(wordsPerMinute: number): void;
    get_samplerate(): number;
    synthesize(text: string, onSamples: (samples: Int16Array) => void): void;
  }

  export default function loadEspeak(): Promise<{ eSpeakNGWorker: new () => Synthesizer }>;
}
