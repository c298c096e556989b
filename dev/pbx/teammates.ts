import { FieldValue } from 'firebase-admin/firestore';
import { extensionSchema } from '@/domain/directory/extension';
import { HEARTBEAT_INTERVAL_MS } from '@/domain/directory/presence';
import { userSchema } from '@/domain/directory/user';
import { firestore, getDocumentRef, readDocument, requireDocument } from '@functions/core/firestore';
import { grantDeviceAccess, revokeDeviceAccess } from '@functions/linking/devices';
import { TEAMMATE_SCRIPT } from './callerScripts';
import { logPbxError } from './pbxApi';
import { ringSimulatedLine, type SimulatedLine } from './simulatedLine';
import type { SimulatedParty } from './simulatedParty';
import { listTenants, type Endpoint, type Tenant } from './tenant';

/** A simulated phone linked to a user. A real phone that registers on the same extension replaces it. */
class Teammate implements Endpoint {
  /** The teammate's side of their latest answered call. */
  party: SimulatedParty | null = null;

  constructor(
    readonly extension: { id: string; userId: string; number: string; deviceId: string },
    readonly line: SimulatedLine,
  ) {}

  ring: Endpoint['ring'] = async (_call, { extension }, signal) => {
    const result = await ringSimulatedLine(this.line, { extension, script: TEAMMATE_SCRIPT }, signal);
    if (typeof result !== 'number') this.party = result;
    return result;
  };
}

export function listTeammates(tenant: Tenant): Teammate[] {
  return [...tenant.endpointsByExtension.values()].filter((endpoint) => endpoint instanceof Teammate);
}

function findTeammate(tenant: Tenant, userId: string): Teammate | undefined {
  return listTeammates(tenant).find(({ extension }) => extension.userId === userId);
}

/** Links a simulated phone to `userId`, which unlinks any real one, or changes how it responds. */
export async function connectTeammate(tenant: Tenant, userId: string, line: SimulatedLine): Promise<Teammate> {
  const { companyId } = tenant.company;
  const userRef = getDocumentRef(companyId, `users/${userId}`);
  const teammate = await firestore.runTransaction(async (transaction) => {
    const user = await requireDocument(userRef, userSchema, transaction);
    const extensionRef = getDocumentRef(companyId, `extensions/${user.extensionId}`);
    const extension = await requireDocument(extensionRef, extensionSchema, transaction);
    const deviceId = grantDeviceAccess(transaction, companyId, extension, user);
    transaction.update(extensionRef, { status: 'registered' });
    transaction.update(userRef, { isOnline: true, hasMicrophone: true, availability: 'available' });
    transaction.set(getDocumentRef(companyId, `heartbeats/${userId}`), { at: FieldValue.serverTimestamp() });
    return new Teammate({ ...extension, deviceId }, line);
  });
  teammate.party = findTeammate(tenant, userId)?.party ?? null;
  tenant.endpointsByExtension.set(teammate.extension.number, teammate);
  return teammate;
}

async function isStillLinked({ company }: Tenant, { extension }: Teammate): Promise<boolean> {
  const stored = await readDocument(getDocumentRef(company.companyId, `extensions/${extension.id}`), extensionSchema);
  return stored?.deviceId === extension.deviceId;
}

/** Hangs up the simulated phone of `userId`, if there is one, and signs it out. */
export async function disconnectTeammate(tenant: Tenant, userId: string): Promise<void> {
  const teammate = findTeammate(tenant, userId);
  if (!teammate) return;
  tenant.endpointsByExtension.delete(teammate.extension.number);
  teammate.party?.call?.end();
  if (!(await isStillLinked(tenant, teammate))) return;
  await firestore.runTransaction(async (transaction) =>
    revokeDeviceAccess(transaction, tenant.company.companyId, teammate.extension, 'offline'),
  );
}

async function sendHeartbeat(tenant: Tenant, teammate: Teammate): Promise<void> {
  const { userId } = teammate.extension;
  if (!(await isStillLinked(tenant, teammate))) return disconnectTeammate(tenant, userId);
  await getDocumentRef(tenant.company.companyId, `heartbeats/${userId}`).set({ at: FieldValue.serverTimestamp() });
}

/** Keeps every sample teammate online. Returns the function that stops it. */
export function startTeammateHeartbeats(): () => void {
  const timer = setInterval(() => {
    for (const tenant of listTenants()) {
      for (const teammate of listTeammates(tenant)) sendHeartbeat(tenant, teammate).catch(logPbxError);
    }
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
