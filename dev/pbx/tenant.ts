import type { WebSocket } from 'ws';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import type { RingReply } from '@functions/pbx/callRoutes';
import type { Party, PbxCall } from './pbxCall';
import type { SimulatedLine } from './simulatedLine';
import type { SimulatedParty } from './simulatedParty';

/** What rings when an extension is called: a registered phone or a sample teammate. */
export interface Endpoint {
  /** Resolves to the party who answered or to a final SIP status. `signal` cancels the ring. */
  ring(call: PbxCall, decision: RingReply, signal: AbortSignal): Promise<Party | number>;
}

/** One company's part of the PBX. */
export interface Tenant {
  company: CompanyCredentials;
  domain: string;
  /** The open sockets, each with the extension that last registered on it. */
  sockets: Map<WebSocket, string | null>;
  endpointsByExtension: Map<string, Endpoint>;
  linesByNumber: Map<string, SimulatedLine>;
  callsById: Map<string, PbxCall>;
  outsidePartiesByCallId: Map<string, SimulatedParty>;
}

const tenantsByCompanyId = new Map<string, Tenant>();

export function getTenant(company: CompanyCredentials): Tenant {
  const tenant = tenantsByCompanyId.get(company.companyId) ?? {
    company,
    domain: `${company.companyId}.pbx.test`,
    sockets: new Map(),
    endpointsByExtension: new Map(),
    linesByNumber: new Map(),
    callsById: new Map(),
    outsidePartiesByCallId: new Map(),
  };
  tenantsByCompanyId.set(company.companyId, tenant);
  return tenant;
}

export function listTenants(): Tenant[] {
  return [...tenantsByCompanyId.values()];
}
