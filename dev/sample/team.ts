import { getReadMarkPath } from '@/domain/team/readMark';
import { buildEmptyThread, getThreadPath, type Recipient } from '@/domain/team/thread';
import { firestore, getDocumentRef } from '@functions/core/firestore';
import type { CompanyCredentials } from '@functions/panel/createCompany';
import { getPastTime } from './sampleTime';

interface SampleThread {
  userId: string;
  recipient: Recipient;
  messages: [minutesAgo: number, authorId: string, text: string][];
  /** When each member last looked at the thread. */
  readMinutesAgo: Record<string, number>;
}

const SAMPLE_THREADS: SampleThread[] = [
  {
    userId: 'selin',
    recipient: { kind: 'department', id: 'sales' },
    messages: [
      [1500, 'selin', 'The new price list is in the panel. Please use it for every proposal from today.'],
      [190, 'emre', 'Who can take the showroom this afternoon? I’m on a site visit.'],
      [186, 'deniz', 'I can, after my quote review.'],
      [24, 'selin', 'The fabric samples are here'],
    ],
    readMinutesAgo: { deniz: 60, emre: 60, burak: 20, selin: 20 },
  },
  {
    userId: 'deniz',
    recipient: { kind: 'user', id: 'emre' },
    messages: [
      [95, 'deniz', 'Do we still have 24 Poyraz chairs in graphite?'],
      [41, 'emre', 'Yes, 31 in the warehouse. I’ve put 24 aside for you.'],
    ],
    readMinutesAgo: { deniz: 60, emre: 20 },
  },
  {
    userId: 'deniz',
    recipient: { kind: 'user', id: 'zeynep' },
    messages: [[2900, 'zeynep', 'Ayşe Hanım teslimat tarihini sordu, kartına not düştüm.']],
    readMinutesAgo: { deniz: 60, zeynep: 20 },
  },
  {
    userId: 'zeynep',
    recipient: { kind: 'department', id: 'support' },
    messages: [[130, 'zeynep', 'Replacement gas lifts ship tomorrow morning.']],
    readMinutesAgo: { zeynep: 20, burak: 20 },
  },
];

const FAVORITE_IDS = { deniz: ['emre', 'selin', 'burak', 'zeynep'], selin: ['deniz', 'emre'] };

/** Writes back-dated messages. The trigger adds the previews and the unread counts. */
export async function loadSampleTeam({ companyId }: CompanyCredentials): Promise<void> {
  const getRef = (path: string) => getDocumentRef(companyId, path);
  const batch = firestore.batch();

  for (const { userId, recipient, messages, readMinutesAgo } of SAMPLE_THREADS) {
    const { id: threadId, ...fields } = buildEmptyThread(userId, recipient);
    batch.set(getRef(getThreadPath(threadId)), fields);
    for (const [index, [minutesAgo, authorId, text]] of messages.entries()) {
      const message = { threadId, authorId, text, sentAt: getPastTime(minutesAgo) };
      batch.set(getRef(`${getThreadPath(threadId)}/messages/sample-${index}`), message);
    }
    for (const [memberId, minutesAgo] of Object.entries(readMinutesAgo)) {
      batch.set(getRef(getReadMarkPath(memberId, threadId)), { readAt: getPastTime(minutesAgo), unreadCount: 0 });
    }
  }
  for (const [userId, favoriteIds] of Object.entries(FAVORITE_IDS)) {
    batch.update(getRef(`users/${userId}`), { favoriteIds });
  }
  await batch.commit();
}
