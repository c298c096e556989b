import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { callBackCountSchema } from '@/domain/calls/callBack';
import { queryCallBacks } from '@/domain/calls/queries';
import { departmentChatCountsSchema } from '@/domain/chats/chat';
import { queryWaitingChats } from '@/domain/chats/queries';
import { getPresence, type Presence } from '@/domain/directory/presence';
import { queryDepartmentMembers } from '@/domain/directory/queries';
import { leadSchema } from '@/domain/leads/lead';
import { getLeadCountsPath, leadCountsSchema } from '@/domain/leads/leadCounts';
import type { BoundQuery, Entity } from '@/domain/query';
import { queryUntouchedLeads } from '@/leads/queries';
import { useIsScreenHidden } from '@/lib/useIsScreenHidden';
import { openCall, openChat } from '@/navigation/recordRoutes';
import { useAccess } from '@/session/sessionStore';
import { useIsOffline } from '@/sync/connectivity';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { useLiveList, type LiveList } from '@/sync/useLiveList';
import { useEditedItems } from '@/sync/useQueuedEdits';
import { usePresenceTime } from '@/team/usePresence';
import { CallBackRow } from '../calls/CallBackRow';
import { showChatAssigneePicker } from '../chats/chatActions';
import { ChatRow } from '../chats/ChatRow';
import { IconButton } from '../IconButton';
import { showReassignPicker } from '../leads/leadMenus';
import { LeadRow } from '../leads/LeadRow';
import { ListSection } from '../ListSection';
import { MemberRow } from '../team/MemberRow';

interface SectionProps {
  departmentId: string;
}

const PRESENCE_ORDER: Presence[] = ['available', 'on_call', 'break', 'offline', 'off_shift'];

function useFocusedList<Item extends Entity>(query: BoundQuery<Item>): LiveList<Item> {
  return useLiveList(query, { isPaused: useIsScreenHidden() });
}

function ReassignButton({ name, onPress }: { name: string; onPress(): void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <IconButton
      icon="person-add"
      variant="tinted"
      color="accent"
      label={t('department.reassign', { name })}
      disabled={isOffline}
      onPress={onPress}
    />
  );
}

export function WaitingChatsSection({ departmentId }: SectionProps) {
  const { t } = useTranslation();
  const chats = useFocusedList(queryWaitingChats({ departmentIds: [departmentId] }));
  const counts = useLiveDocument(`chatCounts/${departmentId}`, departmentChatCountsSchema).item;
  return (
    <ListSection
      title={t('department.chats.title')}
      totalCount={counts?.waiting}
      list={chats}
      emptyText={t('department.chats.empty')}
      renderItem={(chat) => (
        <ChatRow
          chat={chat}
          onPress={openChat}
          action={
            <ReassignButton
              name={chat.visitorName || t('chats.visitor')}
              onPress={() => showChatAssigneePicker(chat)}
            />
          }
        />
      )}
    />
  );
}

export function CallBacksSection({ departmentId }: SectionProps) {
  const { t } = useTranslation();
  const callBacks = useFocusedList(queryCallBacks({ departmentIds: [departmentId] }));
  const counts = useLiveDocument(`callBackCounts/${departmentId}`, callBackCountSchema).item;
  return (
    <ListSection
      title={t('department.calls.title')}
      totalCount={counts?.openCount}
      list={callBacks}
      emptyText={t('department.calls.empty')}
      renderItem={(callBack) => <CallBackRow callBack={callBack} selectedCallId={null} onSelect={openCall} />}
    />
  );
}

export function UntouchedLeadsSection({ departmentId }: SectionProps) {
  const { t } = useTranslation();
  const leads = useFocusedList(queryUntouchedLeads({ departmentId }));
  const editedLeads = useEditedItems('leads', leads.items, leadSchema);
  const counts = useLiveDocument(`${getLeadCountsPath('new')}/${departmentId}`, leadCountsSchema).item;
  return (
    <ListSection
      title={t('department.leads.title')}
      totalCount={counts ? counts.web_form + counts.chatbot : undefined}
      list={{ ...leads, items: editedLeads }}
      emptyText={t('department.leads.empty')}
      renderItem={(lead) => (
        <LeadRow lead={lead} action={<ReassignButton name={lead.name} onPress={() => showReassignPicker(lead)} />} />
      )}
    />
  );
}

export function MembersSection({ departmentId }: SectionProps) {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const now = usePresenceTime();
  const members = useFocusedList(queryDepartmentMembers({ departmentId }));
  const teammates = members.items.filter(({ id }) => id !== userId);
  return (
    <ListSection
      title={t('department.members.title')}
      list={{ ...members, items: sortBy(teammates, [(user) => PRESENCE_ORDER.indexOf(getPresence(user, now))]) }}
      emptyText={t('department.members.empty')}
      renderItem={(user) => <MemberRow user={user} presence={getPresence(user, now)} />}
    />
  );
}
