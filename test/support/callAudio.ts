import { expect, type Page } from '@playwright/test';

/** Multiples of 100 Hz, none a harmonic of another. */
export const TONES_HZ = { caller: 500, agent: 700, teammate: 1100 };

/** Makes the page's microphone play `toneHz`, and records its tracks and peer connections. A reload removes it. */
export async function installMediaProbe(page: Page, toneHz: number) {
  await page.evaluate((frequency) => {
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, { frequency });
    const output = oscillator.connect(new GainNode(context, { gain: 0.3 }));
    oscillator.start();
    const probe = { context, tracks: new Set(), connections: new Set() };
    window.mediaProbe = probe;

    navigator.mediaDevices.getUserMedia = async () => {
      const destination = output.connect(new MediaStreamAudioDestinationNode(context));
      const [track] = destination.stream.getTracks();
      probe.tracks.add(track);
      track.stop = () => {
        MediaStreamTrack.prototype.stop.call(track);
        if (probe.tracks.delete(track)) output.disconnect(destination);
      };
      return destination.stream;
    };
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        probe.connections.add(this);
      }
      close() {
        super.close();
        probe.connections.delete(this);
      }
    };
  }, toneHz);
}

/** Returns the loudest frequency, to the nearest 100 Hz, of each stream that the page is audibly playing. */
function listHeardTones(page: Page): Promise<number[]> {
  return page.evaluate(async () => {
    const SAMPLING_MS = 250;
    const SILENCE_DB = -50;
    const { context } = window.mediaProbe;
    const elements = [...document.querySelectorAll('audio')].filter(({ srcObject, paused }) => srcObject && !paused);
    const sources = elements.map(({ srcObject }) => context.createMediaStreamSource(srcObject));
    const analysers = sources.map((source) =>
      source.connect(new AnalyserNode(context, { fftSize: 4096, smoothingTimeConstant: 0 })),
    );
    await new Promise((resolve) => setTimeout(resolve, SAMPLING_MS));

    return analysers.flatMap((analyser, index) => {
      const levels = new Float32Array(analyser.frequencyBinCount);
      analyser.getFloatFrequencyData(levels);
      sources[index].disconnect();
      const peakLevel = Math.max(...levels);
      const peakHz = (levels.indexOf(peakLevel) * context.sampleRate) / analyser.fftSize;
      return peakLevel > SILENCE_DB ? [Math.round(peakHz / 100) * 100] : [];
    });
  });
}

export async function expectHeardTones(page: Page, tonesHz: number[]) {
  await expect.poll(() => listHeardTones(page), { intervals: [0] }).toEqual(tonesHz);
}

/** Asserts that no microphone track, peer connection or playback is left. */
export async function expectMediaReleased(page: Page) {
  const countOpenMedia = () =>
    page.evaluate(() => ({
      trackCount: window.mediaProbe.tracks.size,
      connectionCount: window.mediaProbe.connections.size,
      playbackCount: [...document.querySelectorAll('audio')].filter(({ srcObject }) => srcObject).length,
    }));
  await expect.poll(countOpenMedia).toEqual({ trackCount: 0, connectionCount: 0, playbackCount: 0 });
}

/** Headless Chromium has no voices. Returns a function that lists what the page has asked to speak since this call. */
export async function recordSpeech(page: Page) {
  await page.evaluate(() => {
    window.utterances = [];
    speechSynthesis.speak = ({ text, lang }) => window.utterances.push({ text, lang });
  });
  return () => page.evaluate(() => window.utterances);
}
