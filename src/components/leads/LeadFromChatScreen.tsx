import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chatSchema, type Chat } from '@/domain/chats/chat';
import type { ChatMessage } from '@/domain/chats/message';
import { queryChatMessages } from '@/domain/chats/queries';
import { createLeadFromChatAction } from '@/domain/leads/actions';
import { queryChatLeads } from '@/domain/leads/queries';
import { createChatLeadSchema, prefillChatLead, type ChatLeadValues } from '@/leads/chatLeadForm';
import { showErrorToast } from '@/lib/toast';
import { getRecordHref } from '@/navigation/recordRoutes';
import { createId } from '@/services/ids';
import { useCompany } from '@/session/sessionStore';
import { callAction } from '@/sync/callAction';
import { useDraftedForm } from '@/sync/useDraftedForm';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { useLiveList } from '@/sync/useLiveList';
import { FormTextField } from '../FormTextField';
import { FormScreen } from '../screen/FormScreen';
import { RecordStateView } from '../screen/RecordStateView';
import { ScrollScreen } from '../screen/ScrollScreen';
import { LeadLinks } from './LeadLinks';

function ChatLeadForm({ chat, messages }: { chat: Chat; messages: ChatMessage[] }) {
  const { t } = useTranslation();
  const { defaultCountry } = useCompany();
  const [leadId] = useState(createId);
  const [initialValues] = useState(() => prefillChatLead(chat.visitorName, messages, defaultCountry));
  const existingLeads = useLiveList(queryChatLeads({ departmentIds: [chat.departmentId], chatId: chat.id }), {
    isMirrored: false,
  });
  const { control, handleSubmit, formState, draft } = useDraftedForm({
    draftKey: `leads?chatId=${chat.id}`,
    schema: createChatLeadSchema(defaultCountry),
    initialValues,
  });

  async function createLead(values: ChatLeadValues): Promise<void> {
    try {
      await callAction(createLeadFromChatAction, { ...values, leadId, chatId: chat.id });
      draft.closeDraft();
      router.replace(getRecordHref('lead', leadId));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <FormScreen
      title={t('leads.fromChat.title')}
      subtitle={t('leads.fromChat.subtitle')}
      submitLabel={t('leads.fromChat.submit')}
      draft={draft}
      isSubmitting={formState.isSubmitting}
      onSubmit={handleSubmit(createLead)}
    >
      <LeadLinks title={t('leads.fromChat.existing')} leads={existingLeads.items.filter(({ id }) => id !== leadId)} />
      <FormTextField control={control} name="name" label={t('leads.fromChat.name')} autoCapitalize="words" />
      <FormTextField control={control} name="phone" label={t('leads.fromChat.phone')} inputMode="tel" isMono />
      <FormTextField
        control={control}
        name="email"
        label={t('leads.fromChat.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('leads.fromChat.message')}
        multiline
        style={{ minHeight: 112, verticalAlign: 'top' }}
      />
    </FormScreen>
  );
}

export function LeadFromChatScreen({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const chat = useLiveDocument(`chats/${chatId}`, chatSchema);
  const messages = useLiveList(chat.item && queryChatMessages({ chatId }));
  if (chat.item && messages.status !== 'loading') return <ChatLeadForm chat={chat.item} messages={messages.items} />;
  return (
    <ScrollScreen title={t('leads.fromChat.title')}>
      <RecordStateView
        state={chat.item ? messages : chat}
        missing={{ icon: 'chatbubbles-outline', ...t('leads.fromChat.missing', { returnObjects: true }) }}
      />
    </ScrollScreen>
  );
}
