import { queryOwnChats } from '@/domain/chats/queries';
import type { Availability } from '@/domain/directory/user';
import { endShiftAction } from '@/domain/notifications/actions';
import { translate } from '@/i18n/i18n';
import { requestConfirmation } from '@/lib/dialog';
import { describeError, showErrorToast, showToast } from '@/lib/toast';
import { updateOwnUser } from '@/session/profile';
import { createScopedStore } from '@/session/scopedStore';
import { getSession } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { fetchList } from '@/sync/companyDatabase';

export const useShiftStore = createScopedStore(() => ({ isEndingShift: false }));

/** Resolves to true when the user owns no chats, or agrees to give them up. */
async function confirmChatRelease(): Promise<boolean> {
  const { userId, departmentIds } = getSession().access;
  const ownChats = await fetchList(queryOwnChats({ userId, departmentIds }));
  if (ownChats.length === 0) return true;
  return requestConfirmation({
    title: translate('notifications.availability.confirmTitle'),
    message: translate('notifications.availability.confirmMessage', { count: ownChats.length }),
    confirmLabel: translate('notifications.availability.confirm'),
  });
}

async function endShift(): Promise<void> {
  useShiftStore.setState({ isEndingShift: true });
  try {
    if (await confirmChatRelease()) await callAction(endShiftAction, {});
  } catch (error) {
    showToast(translate('notifications.availability.failed', { cause: describeError(error) }), 'negative');
  } finally {
    useShiftStore.setState({ isEndingShift: false });
  }
}

export function changeAvailability(availability: Availability): Promise<void> {
  return availability === 'off_shift' ? endShift() : updateOwnUser({ availability }).catch(showErrorToast);
}
