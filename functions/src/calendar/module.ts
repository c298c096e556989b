import { queryOwnedEvents } from '@/domain/calendar/queries';
import type { MembershipLoss, ServerModule } from '../core/serverModule';
import { releaseRecords } from '../panel/recordStore';
import { declineEventHandler } from './declineEvent';
import { eventRoutes } from './eventRoutes';

/** Events belong to no department, so only leaving the company frees them. */
async function releaseEvents({ companyId, userId, isRemoved }: MembershipLoss): Promise<void> {
  if (isRemoved) await releaseRecords(companyId, queryOwnedEvents({ userId }), 'createdBy');
}

export const calendarModule: ServerModule = {
  routes: { panel: eventRoutes },
  actions: [declineEventHandler],
  releaseOwnership: releaseEvents,
};
