import { readFile, writeFile } from 'node:fs/promises';
import { INTEROP_PORTS, LOOPBACK, PEER_PORTS } from './addresses';
import { startServer } from './serverProcess';

const readScenario = (name: string) => readFile(`test/interop/sipp/${name}.xml`, 'utf8');

/** Runs `scenario` on the trunk's address. */
function startSipp(scenario: string, scenarioArgs: string[] = []) {
  const { sip, control, media } = PEER_PORTS.trunk;
  return startServer({
    program: 'sipp',
    async prepareArgs(directory) {
      await writeFile(`${directory}/scenario.xml`, scenario);
      return [
        ...['-sf', 'scenario.xml', '-nostdin', '-bind_local'],
        ...['-i', LOOPBACK, '-p', String(sip)],
        ...['-ci', LOOPBACK, '-cp', String(control)],
        ...['-mi', LOOPBACK, '-mp', String(media)],
        ...scenarioArgs,
      ];
    },
    // SIPp prints nothing when it starts. Kamailio retransmits an INVITE that arrives too early.
    isReady: () => true,
  });
}

export async function startRefusingTrunk(sipStatus: number) {
  // SIPp reads the status code when it loads the scenario, so it cannot be a variable.
  return startSipp((await readScenario('refuseCall')).replace('STATUS_CODE', String(sipStatus)));
}

/** Calls Kamailio once. `from` and `to` are the user parts of SIP URIs. */
export async function startSippCall({ from, to }: { from: string; to: string }) {
  const args = ['-m', '1', '-key', 'caller', from, '-s', to, `${LOOPBACK}:${INTEROP_PORTS.kamailioSip}`];
  return startSipp(await readScenario('placeUnansweredCall'), args);
}
