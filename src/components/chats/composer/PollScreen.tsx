import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getChatPath } from '@/chats/chatPath';
import { messageOutbox } from '@/chats/messageOutbox';
import { createPollFormSchema } from '@/chats/pollForm';
import { chatSchema, isChatOwner } from '@/domain/chats/chat';
import { MAX_POLL_OPTION_COUNT, MIN_POLL_OPTION_COUNT, type PollInput } from '@/domain/chats/message';
import { buildPollContent } from '@/domain/chats/writes';
import { showErrorToast, showToast } from '@/lib/toast';
import { goBack } from '@/navigation/goBack';
import { useAccess } from '@/session/sessionStore';
import { fetchDocument } from '@/sync/companyDatabase';
import { isOffline } from '@/sync/connectivity';
import { useDraftedForm } from '@/sync/useDraftedForm';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { Button } from '../../Button';
import { FormTextField } from '../../FormTextField';
import { IconButton } from '../../IconButton';
import { FormScreen } from '../../screen/FormScreen';

const EMPTY_OPTION = { text: '' };

export function PollScreen({ chatId }: { chatId: string }) {
  const { t } = useTranslation();
  const { userId } = useAccess();
  const chat = useLiveDocument(getChatPath(chatId), chatSchema).item;
  const { control, formState, handleSubmit, draft } = useDraftedForm({
    draftKey: `polls?chatId=${chatId}`,
    schema: createPollFormSchema(t),
    initialValues: { question: '', options: [EMPTY_OPTION, EMPTY_OPTION] },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  // The screen stays under the user's finger while it slides away.
  const [isSent, setIsSent] = useState(false);

  async function checkOwnership(): Promise<boolean> {
    if (chat && isChatOwner(chat, userId)) return true;
    // Just after a start, `chat` can be absent, or a cached copy from before the take-over.
    const currentChat = await fetchDocument(getChatPath(chatId), chatSchema);
    return currentChat !== null && isChatOwner(currentChat, userId);
  }

  async function sendPoll(poll: PollInput): Promise<void> {
    if (isOffline()) return showToast(t('chats.notices.offlineOwner'), 'negative');
    if (!(await checkOwnership())) return showToast(t('chats.failures.notOwner'), 'negative');
    messageOutbox.enqueueEntry(chatId, buildPollContent(poll));
    draft.closeDraft();
    setIsSent(true);
    goBack();
  }

  return (
    <FormScreen
      title={t('chats.poll.title')}
      subtitle={chat && t('chats.poll.recipient', { name: chat.visitorName || t('chats.visitor') })}
      draft={draft}
      isSubmitting={formState.isSubmitting || isSent}
      submitLabel={t('chats.poll.send')}
      onSubmit={() => handleSubmit(sendPoll)().catch(showErrorToast)}
    >
      <FormTextField control={control} name="question" label={t('chats.poll.question')} autoFocus />
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`options.${index}.text`}
          label={t('chats.poll.option', { number: index + 1 })}
          trailing={
            fields.length > MIN_POLL_OPTION_COUNT && (
              <IconButton
                icon="close"
                variant="plain"
                color="textSupporting"
                label={t('chats.poll.removeOption', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_POLL_OPTION_COUNT && (
        <Button variant="outlined" icon="add" label={t('chats.poll.addOption')} onPress={() => append(EMPTY_OPTION)} />
      )}
    </FormScreen>
  );
}
