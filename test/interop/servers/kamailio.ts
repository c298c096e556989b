import path from 'node:path';
import spawn from 'nano-spawn';
import { INTEROP_PORTS, LOOPBACK, PEER_PORTS } from './addresses';
import { findProgram } from './programs';
import { startServer } from './serverProcess';

const CONFIG_PATH = path.resolve('test/interop/kamailio/kamailio.cfg');

export const SIP_SETTINGS = { url: `wss://${LOOPBACK}:${INTEROP_PORTS.kamailioWebSocket}`, domain: 'pbx.test' };
export const FALLBACK_NUMBER = '+905320000001';

async function createSelfSignedCertificate(directory: string) {
  const paths = { CERTIFICATE_PATH: `${directory}/certificate.pem`, PRIVATE_KEY_PATH: `${directory}/key.pem` };
  await spawn(findProgram('openssl'), [
    ...['req', '-x509', '-nodes', '-subj', `/CN=${SIP_SETTINGS.domain}`],
    ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
    ...['-out', paths.CERTIFICATE_PATH, '-keyout', paths.PRIVATE_KEY_PATH],
  ]);
  return paths;
}

export function startKamailio(api: { url: string; key: string }) {
  return startServer({
    program: 'kamailio',
    async prepareArgs(directory) {
      const definitions = {
        SIP_DOMAIN: SIP_SETTINGS.domain,
        API_URL: api.url,
        API_KEY: api.key,
        RTPENGINE_SOCKET: `udp:${LOOPBACK}:${INTEROP_PORTS.rtpengineControl}`,
        TRUNK_ADDRESS: `${LOOPBACK}:${PEER_PORTS.trunk.sip}`,
        FALLBACK_URI: `sip:${FALLBACK_NUMBER}@${LOOPBACK}:${PEER_PORTS.fallback.sip}`,
        ...(await createSelfSignedCertificate(directory)),
      };
      return [
        ...['-DD', '-E', '-f', CONFIG_PATH, '-Y', directory],
        ...['-l', `udp:${LOOPBACK}:${INTEROP_PORTS.kamailioSip}`],
        ...['-l', `tls:${LOOPBACK}:${INTEROP_PORTS.kamailioWebSocket}`],
        ...Object.entries(definitions).flatMap(([name, value]) => ['-A', `${name}="${value}"`]),
      ];
    },
    isReady: (output) => output.includes('Kamailio is ready'),
  });
}

export function startRtpengine() {
  return startServer({
    program: 'rtpengine',
    prepareArgs: () => [
      '--config-file=none',
      '--foreground',
      '--log-stderr',
      // Forwards in user space, without the kernel module.
      '--table=-1',
      '--num-threads=2',
      '--delete-delay=0',
      `--interface=${LOOPBACK}`,
      `--listen-ng=${LOOPBACK}:${INTEROP_PORTS.rtpengineControl}`,
      `--port-min=${INTEROP_PORTS.rtpengineFirstMedia}`,
      `--port-max=${INTEROP_PORTS.rtpengineLastMedia}`,
    ],
    isReady: (output) => output.includes('Startup complete'),
  });
}
