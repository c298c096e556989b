import { FieldValue } from 'firebase-admin/firestore';
import { declineEventAction } from '@/domain/calendar/actions';
import { canDeclineEvent, eventSchema, getEventPath } from '@/domain/calendar/event';
import { AppError } from '@/domain/errors';
import { handleAction } from '../core/callable';
import { firestore, getDocumentRef, requireDocument } from '../core/firestore';

export const declineEventHandler = handleAction(declineEventAction, ({ eventId }, { companyId, userId }) =>
  firestore.runTransaction(async (transaction) => {
    const ref = getDocumentRef(companyId, getEventPath(eventId));
    const event = await requireDocument(ref, eventSchema, transaction);
    if (event.declinedBy === userId) return null;
    if (!canDeclineEvent(event, userId)) {
      throw new AppError('forbidden', 'Only an assignee who does not own the event can decline it');
    }
    transaction.update(ref, {
      assigneeId: event.createdBy,
      declinedBy: userId,
      updatedAt: FieldValue.serverTimestamp(),
    });
    return null;
  }),
);
