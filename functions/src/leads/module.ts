import type { ServerModule } from '../core/serverModule';
import { defineChangeFeed } from '../panel/changeFeed';
import { convertLead } from './convertLead';
import { createLeadFromChat, putLeadRoute } from './createLead';
import { sendFollowUpReminders } from './followUpReminders';
import { reassignLead, releaseLeads, reopenLead } from './ownership';

const leadChangeFeed = defineChangeFeed('leads', [
  'departmentId',
  'source',
  'name',
  'phone',
  'email',
  'message',
  'status',
  'assigneeId',
  'customerId',
  'chatId',
  'duplicateOfId',
  'followUpAt',
  'lastCall',
  'createdAt',
]);

export const leadsModule: ServerModule = {
  routes: { site: [putLeadRoute], panel: [leadChangeFeed] },
  actions: [reassignLead, reopenLead, createLeadFromChat, convertLead],
  sweep: sendFollowUpReminders,
  releaseOwnership: releaseLeads,
};
