import { once } from 'node:events';
import { createServer } from 'node:http';
import { TONES_HZ } from '@test/support/callAudio';
import { expect, SALES_NUMBER } from '@test/support/phoneTest';
import { LOOPBACK, PEER_PORTS } from './servers/addresses';
import { startBaresip } from './servers/baresip';
import { FALLBACK_NUMBER } from './servers/kamailio';
import { startSippCall } from './servers/sipp';
import { expectPeerTone, test } from './sipTest';

async function startUnavailableApi() {
  const server = createServer((_request, response) => response.writeHead(503).end());
  await once(server.listen(0, LOOPBACK), 'listening');
  return { url: `http://${LOOPBACK}:${server.address().port}`, stop: () => server.close() };
}

test('a number that the company does not have is refused with 404', async ({ company, customer }) => {
  customer.dialNumber('+902125550999');

  await expect.poll(customer.getOutput).toContain('SIP/2.0 404');
  expect(await company.readCollection('calls')).toEqual([]);
});

test('quotes and a backslash in the caller’s number reach the Function as text', async ({ company, stopAfterTest }) => {
  const fromNumber = 'Desk "7" \\ $ru';

  stopAfterTest(await startSippCall({ from: encodeURIComponent(fromNumber), to: SALES_NUMBER }));

  await expect
    .poll(() => company.readCollection('calls'))
    .toMatchObject([{ fromNumber, toNumber: SALES_NUMBER, outcome: 'missed' }]);
});

test('a call goes to the fallback number while the Function is down', async ({ kamailio, customer, stopAfterTest }) => {
  const api = stopAfterTest(await startUnavailableApi());
  const fallbackPhone = stopAfterTest(
    await startBaresip({ number: FALLBACK_NUMBER, toneHz: TONES_HZ.teammate, ports: PEER_PORTS.fallback }),
  );
  await kamailio.restart({ apiUrl: api.url });

  customer.dialNumber(SALES_NUMBER);

  await expectPeerTone(fallbackPhone, TONES_HZ.caller);
  await expectPeerTone(customer, TONES_HZ.teammate);
});
