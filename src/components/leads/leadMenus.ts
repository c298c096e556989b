import { compact } from 'es-toolkit';
import type { Lead } from '@/domain/leads/lead';
import { canReopenLead, listNextStatuses, type NextLeadStatus } from '@/domain/leads/workflow';
import { isDepartmentManager } from '@/domain/linking/access';
import { translate } from '@/i18n/i18n';
import { changeLeadStatus, claimLead, reassignLead, reopenLead } from '@/leads/leadCommands';
import { copyText } from '@/lib/copyText';
import { getSession } from '@/session/sessionStore';
import type { IconName } from '../Icon';
import { showMenuSheet, type MenuItem } from '../overlays/menuSheet';
import { showTeammatePicker } from '../people/teammatePicker';

const STATUS_ICONS: Record<NextLeadStatus, IconName> = {
  contacted: 'arrow-forward-circle-outline',
  qualified: 'arrow-forward-circle-outline',
  won: 'trophy-outline',
  lost: 'close-circle-outline',
};

export function listStatusItems(lead: Lead): MenuItem[] {
  return listNextStatuses(lead.status).map((status) => ({
    title: translate(`leads.markAs.${status}`),
    icon: STATUS_ICONS[status],
    isDestructive: status === 'lost',
    onPress: () => changeLeadStatus(lead, status),
  }));
}

/** Lets a manager of the lead's department pick its new owner. */
export function showReassignPicker(lead: Lead): void {
  showTeammatePicker(translate('leads.owner.reassignTitle'), {
    departmentId: lead.departmentId,
    excludedUserIds: [lead.assigneeId],
    onPick: (user) => reassignLead(lead.id, user),
  });
}

export function showLeadMenu(lead: Lead, isEditable: boolean): void {
  const { access } = getSession();
  const items = isEditable ? listStatusItems(lead) : [];
  if (canReopenLead(lead, access))
    items.push({ title: translate('leads.reopen'), icon: 'refresh', onPress: () => reopenLead(lead.id) });
  if (isEditable && lead.assigneeId === null)
    items.push({ title: translate('leads.owner.claim'), icon: 'hand-left-outline', onPress: () => claimLead(lead) });
  if (isDepartmentManager(access, lead.departmentId)) {
    items.push({
      title: translate('leads.owner.reassign'),
      icon: 'swap-horizontal',
      onPress: () => showReassignPicker(lead),
    });
  }
  const contactDetails = compact([lead.name, lead.phone, lead.email]).join('\n');
  items.push({ title: translate('leads.detail.copy'), icon: 'copy-outline', onPress: () => copyText(contactDetails) });
  showMenuSheet(lead.name, items);
}
