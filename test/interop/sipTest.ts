import { FUNCTIONS_URL } from '@dev/addresses';
import { expectHeardTones, TONES_HZ } from '@test/support/callAudio';
import { CUSTOMER_NUMBER, expect, test as phoneTest } from '@test/support/phoneTest';
import { PEER_PORTS } from './servers/addresses';
import { startBaresip } from './servers/baresip';
import { SIP_SETTINGS, startKamailio, startRtpengine } from './servers/kamailio';

export const test = phoneTest.extend({
  // Kamailio's certificate is self-signed.
  ignoreHTTPSErrors: true,

  rtpengine: [
    async ({}, provide) => {
      const server = await startRtpengine();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', auto: true },
  ],

  /** The PBX of the test's company. */
  kamailio: [
    async ({ company }, provide) => {
      const api = { url: `${FUNCTIONS_URL}/pbx`, key: company.keys.pbx };
      await company.callApi('panel', 'PATCH', '/v1/settings', { sip: SIP_SETTINGS });
      let server = await startKamailio(api);
      await provide({
        async restart({ apiUrl = api.url } = {}) {
          await server.stop();
          server = await startKamailio({ ...api, url: apiUrl });
        },
      });
      await server.stop();
    },
    { auto: true },
  ],

  /** Registers a started server for stopping, and returns it. */
  stopAfterTest: async ({}, provide) => {
    const servers = [];
    await provide((server) => {
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  /** baresip on the trunk's address, as `CUSTOMER_NUMBER`. */
  customer: async ({}, provide) => {
    const customer = await startBaresip({ number: CUSTOMER_NUMBER, toneHz: TONES_HZ.caller, ports: PEER_PORTS.trunk });
    await provide(customer);
    await customer.stop();
  },
});

/** Returns the log of the company's one call with `CUSTOMER_NUMBER`. */
export async function readCustomerCall(company) {
  return (await company.readCollection('calls')).find(({ remoteNumber }) => remoteNumber === CUSTOMER_NUMBER);
}

export function expectCustomerCall(company, expectedFields) {
  return expect.poll(() => readCustomerCall(company)).toMatchObject(expectedFields);
}

/** Null stands for silence. */
export function expectPeerTone(peer, toneHz: number | null) {
  return expect.poll(peer.measureHeardTone, { intervals: [0] }).toBe(toneHz);
}

export async function expectTwoWayAudio(page, customer, phoneToneHz = TONES_HZ.agent) {
  await Promise.all([expectHeardTones(page, [TONES_HZ.caller]), expectPeerTone(customer, phoneToneHz)]);
}
