import { randomUUID } from 'node:crypto';
import '@dev/emulatorEnvironment';
import { SAMPLE_DEPARTMENTS } from '@dev/sample/directory';
import { firestore } from '@functions/core/firestore';

export const [SALES_NUMBER] = SAMPLE_DEPARTMENTS.sales.numbers;
export const [SUPPORT_NUMBER] = SAMPLE_DEPARTMENTS.support.numbers;

const HOUR_MS = 3_600_000;
let callerCount = 0;

/** Returns a number that no other test in this process calls from. */
export function createCallerNumber(): string {
  callerCount += 1;
  return `+90544${1_000_000 + callerCount}`;
}

/** Makes linked users free and available, with heartbeats that outlast the test. */
export async function makeUsersAvailable(company, userIds: string[]) {
  const batch = firestore.batch();
  for (const userId of userIds) {
    batch.set(company.getRef(`heartbeats/${userId}`), { at: new Date(Date.now() + HOUR_MS) });
    batch.update(company.getRef(`users/${userId}`), {
      activeCall: null,
      availability: 'available',
      isOnline: true,
      hasMicrophone: true,
    });
  }
  await batch.commit();
}

/** Plays a company's PBX against the `pbx` Function, without SIP. */
export function createPbxClient(company) {
  const post = (name: string, body: object) => company.callApi('pbx', 'POST', `/v1/${name}`, body);

  function createCall(details: object) {
    const callId = randomUUID();
    return {
      callId,
      requestNext: (step: number, fields = {}) => post('next', { callId, ...details, step, ...fields }),
      reportStart: () => post('started', { callId, ...details }),
      reportAnswer: (extension: string) => post('answered', { callId, extension }),
      reportEnd: (endCause = {}) => post('ended', { callId, ...endCause }),
      readLog: () => company.readDocument(`calls/${callId}`),
      async listAlerts() {
        const notifications = await company.readCollection('notifications');
        return notifications.filter(({ subjectPath, isCleared }) => subjectPath === `calls/${callId}` && !isCleared);
      },
    };
  }

  return {
    createIncomingCall: (from = createCallerNumber(), to = SALES_NUMBER) => createCall({ from, to }),
    createOutgoingCall: (extension: string, to = createCallerNumber()) => createCall({ extension, to }),
    readActiveCallId: async (userId: string) =>
      (await company.readDocument(`users/${userId}`)).activeCall?.callId ?? null,
  };
}
