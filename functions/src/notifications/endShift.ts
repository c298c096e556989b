import { endShiftAction } from '@/domain/notifications/actions';
import { releaseUserChats } from '../chats/releaseChats';
import { handleAction } from '../core/callable';
import { getDocumentRef } from '../core/firestore';

export const endShiftHandler = handleAction(endShiftAction, async (_, { companyId, userId }) => {
  // First, so that the caller is not alerted to their own released chats and nobody passes them another.
  await getDocumentRef(companyId, `users/${userId}`).update({ availability: 'off_shift' });
  await releaseUserChats(companyId, userId);
  return null;
});
