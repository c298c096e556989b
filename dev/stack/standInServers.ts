import { startPanelServer } from '../panel/server';
import { PORTS } from '../ports';
import { STAND_INS } from '../standIns';
import { registerCleanup } from './lifecycle';

export const STAND_IN_PORTS = [PORTS.panel, ...STAND_INS.flatMap((standIn) => standIn.ports ?? [])];

export async function startStandInServers(): Promise<void> {
  for (const standIn of STAND_INS) {
    if (standIn.start) registerCleanup(await standIn.start());
  }
  registerCleanup(await startPanelServer());
}
