import { z } from 'zod';
import { translate } from '@/i18n/i18n';
import { showToast } from '@/lib/toast';
import type { Unsubscribe } from '@/services/backend';
import { createPersistedStore } from '@/session/scopedStore';
import { isLeasedLeg, reportLostCall } from './callReports';
import { describeParty } from './describeParty';
import { listOpenLegs } from './machine/liveCall';
import { observePhone } from './observePhone';

const storedLegSchema = z.object({ callId: z.string(), number: z.string(), name: z.string().nullable() });

const useStoredLegs = createPersistedStore('openCallLegs', z.object({ legs: z.array(storedLegSchema) }), { legs: [] });

/** Stores the open legs. Those found at a start were lost with the process, so the user is told and freed for routing. */
export function startCallRecovery(): Unsubscribe {
  const lostLegs = useStoredLegs.getState().legs;
  for (const { callId } of lostLegs) reportLostCall(callId);
  if (lostLegs[0]) showToast(translate('phone.notices.dropped', { name: describeParty(lostLegs[0]) }), 'negative');

  return observePhone(
    ({ call }) =>
      listOpenLegs(call)
        .filter(isLeasedLeg)
        .map(({ callId, number, name }) => ({ callId, number, name })),
    (legs) => useStoredLegs.setState({ legs }),
  );
}
