import { teamMessageSchema } from '@/domain/team/thread';
import { createTrigger } from '../core/trigger';
import { deliverTeamMessage } from './deliverMessage';

export const onTeamMessageWritten = createTrigger(
  'threads/{threadId}/messages/{messageId}',
  teamMessageSchema,
  async ({ companyId, before, after }) => {
    if (after && !before) await deliverTeamMessage(companyId, after);
  },
);
