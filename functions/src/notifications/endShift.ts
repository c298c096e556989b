import { endShiftAction } from '@/domain/notifications/actions';
import { releaseUserChats } from '../chats/releaseChats';
import { handleAction } from '../core/callable';
import { getUserRef } from '../core/users';

export const endShiftHandler = handleAction(endShiftAction, async (_, { companyId, userId }) => {
  // First, so that the caller is not alerted to their own released chats and nobody passes them another.
  await getUserRef(companyId, userId).update({ availability: 'off_shift' });
  await releaseUserChats(companyId, userId);
  return null;
});
