import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { noop } from 'es-toolkit';
import { WaveFile } from 'wavefile';
import { createTone, SAMPLE_RATE } from '@dev/pbx/audio/signal';
import { INTEROP_PORTS, LOOPBACK } from './addresses';
import { SIP_SETTINGS } from './kamailio';
import { createPipeSpeaker, SPEAKER_FORMAT } from './pipeSpeaker';
import { startServer } from './serverProcess';

/** baresip hangs up at the end of its audio file, so the file outlasts a test's timeout. */
const TONE_DURATION_SEC = 150;

/** The speaker is a pipe, because the sndfile module stops writing received audio at the first hold. */
function buildConfig(directory: string, ports): string {
  return `sip_listen ${LOOPBACK}:${ports.sip}
net_interface ${LOOPBACK}
dns_server ${LOOPBACK}:${ports.control}
rtp_ports ${ports.media}-${ports.media + 99}
ctrl_tcp_listen ${LOOPBACK}:${ports.control}
audio_source aufile,${directory}/tone.wav
audio_player alsa,file:FILE=speaker.pipe
auplay_srate ${SPEAKER_FORMAT.sampleRate}
auplay_channels ${SPEAKER_FORMAT.channelCount}
audio_alert aubridge,ringer
module_path /usr/lib/baresip/modules
module g711.so
module aufile.so
module aubridge.so
module alsa.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
`;
}

export function encodeTone(toneHz: number): Uint8Array {
  const samples = new Int16Array(TONE_DURATION_SEC * SAMPLE_RATE);
  const second = createTone(toneHz);
  for (let offset = 0; offset < samples.length; offset += SAMPLE_RATE) samples.set(second, offset);
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  return wave.toBuffer();
}

/** Starts an outside party that answers every call at once and plays `toneHz`. */
export async function startBaresip({ number, toneHz, ports }) {
  const proxy = `sip:${LOOPBACK}:${INTEROP_PORTS.kamailioSip}`;
  let speaker;
  const server = await startServer({
    program: 'baresip',
    async prepareArgs(directory) {
      await writeFile(`${directory}/config`, buildConfig(directory, ports));
      await writeFile(
        `${directory}/accounts`,
        `<sip:${number}@${LOOPBACK}:${ports.sip}>;regint=0;answermode=auto;outbound="${proxy}"\n`,
      );
      await writeFile(`${directory}/tone.wav`, encodeTone(toneHz));
      speaker = await createPipeSpeaker(`${directory}/speaker.pipe`);
      // -s prints every SIP message.
      return ['-4', '-s', '-f', directory];
    },
    isReady: (output) => output.includes('baresip is ready'),
  });
  const controlSocket = connect(ports.control, LOOPBACK).resume();
  await once(controlSocket, 'connect');
  // Stopping the server resets the connection.
  controlSocket.on('error', noop);

  /** The control protocol is JSON in netstrings. */
  function sendCommand(command: string, params = '') {
    const json = JSON.stringify({ command, params });
    controlSocket.write(`${Buffer.byteLength(json)}:${json},`);
  }

  return {
    getOutput: server.getOutput,
    stop: () => server.stop().finally(speaker.close),
    dialNumber: (to: string) => sendCommand('dial', `sip:${to}@${SIP_SETTINGS.domain}`),
    hangUp: () => sendCommand('hangup'),
    measureHeardTone: speaker.measureTone,
    getReceivedDigits: () => (server.getOutput().match(/(?<=received (?:SIP INFO )?DTMF: ')./g) ?? []).join(''),
  };
}
