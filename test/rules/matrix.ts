import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { collection, doc, setLogLevel } from 'firebase/firestore';

/** A project of its own keeps these writes from firing the Functions' triggers or meeting another worker's. */
const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const COMPANY_PATH = 'companies/acme';

const SALES_AGENT = { companyId: 'acme', deviceId: 'current', role: 'agent', departmentIds: ['sales'] };
const OWNER = { ...SALES_AGENT, userId: 'owner' };

/** `claims` are the token's. `access` is the server's record, when it differs from them. */
const PERSONAS = {
  owner: { claims: OWNER },
  colleague: { claims: { ...SALES_AGENT, userId: 'colleague' } },
  manager: { claims: { ...SALES_AGENT, userId: 'manager', role: 'manager' } },
  admin: { claims: { ...SALES_AGENT, userId: 'admin', role: 'admin', departmentIds: [] } },
  otherDepartment: {
    claims: { ...SALES_AGENT, userId: 'otherDepartment', role: 'manager', departmentIds: ['support'] },
  },
  otherCompany: { claims: { ...OWNER, companyId: 'rival' } },
  replacedPhone: { claims: { ...OWNER, deviceId: 'previous' }, access: OWNER },
  removedUser: { claims: OWNER, access: null },
  signedOut: { claims: null },
};

export const NOBODY = [];
export const OWNER_ONLY = ['owner'];
export const SALES_MEMBERS = ['owner', 'colleague', 'manager'];
export const COMPANY_MEMBERS = [...SALES_MEMBERS, 'admin', 'otherDepartment'];

setLogLevel('silent');
const environment = await initializeTestEnvironment({
  projectId,
  firestore: { rules: readFileSync('firestore.rules', 'utf8') },
});
const adminFirestore = getFirestore(initializeApp({ projectId }, projectId));

/** Signs a client in with `claims`, and stores `access` (by default the same) as its access document. */
export async function createClient({ claims, access = claims }) {
  const uid = randomUUID();
  if (access) await adminFirestore.doc(`access/${uid}`).set(access);
  const firestore = (
    claims ? environment.authenticatedContext(uid, claims) : environment.unauthenticatedContext()
  ).firestore();
  return {
    firestore,
    uid,
    userId: claims?.userId ?? OWNER.userId,
    getRef: (path: string) => doc(firestore, `${COMPANY_PATH}/${path}`),
    getCollection: (path: string) => collection(firestore, `${COMPANY_PATH}/${path}`),
  };
}

const clients = mapValues(PERSONAS, (persona) => createClient(persona));

/** Writes `documents`, by path relative to the company, without the rules. A null value deletes the document. */
export async function seedDocuments(documents: Record<string, object | null>) {
  const batch = adminFirestore.batch();
  for (const [path, fields] of Object.entries(documents)) {
    const ref = adminFirestore.doc(`${COMPANY_PATH}/${path}`);
    if (fields) batch.set(ref, fields);
    else batch.delete(ref);
  }
  await batch.commit();
}

export async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** Runs `operate` as every persona against the same `documents`, and returns the names of those that the rules allow. */
export async function listAllowedPersonas(documents: Record<string, object | null>, operate) {
  const allowedNames = [];
  await seedDocuments(documents);
  for (const [name, client] of Object.entries(clients)) {
    if (!(await isAllowed(operate(await client)))) continue;
    allowedNames.push(name);
    await seedDocuments(documents);
  }
  return allowedNames;
}
