import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getChatPath } from '@/chats/chatPath';
import { appendToDraft, filterSavedReplies, suggestSavedReplies } from '@/chats/savedReplies';
import type { ChatDetails } from '@/domain/chats/chat';
import { departmentSchema } from '@/domain/directory/department';
import { useDepartment } from '@/session/directory';
import { setDraft, useDraft } from '@/sync/drafts';
import { useLiveDocument } from '@/sync/useLiveDocument';
import { SPACE } from '@/theme/metrics';
import { CardList } from '../../Card';
import { closeSheet } from '../../overlays/sheet';
import { LoadStateView, StateMessage } from '../../States';
import { Text } from '../../Text';
import { SearchField } from '../../TextField';
import { Touchable } from '../../Touchable';

function ReplyList({
  replies,
  lineCount,
  onPick,
}: {
  replies: string[];
  lineCount: number;
  onPick(reply: string): void;
}) {
  return (
    <CardList>
      {replies.map((reply, index) => (
        <Touchable
          key={index}
          label={reply}
          feedback="highlight"
          style={{ padding: SPACE.md }}
          onPress={() => onPick(reply)}
        >
          <Text variant="message" numberOfLines={lineCount}>
            {reply}
          </Text>
        </Touchable>
      ))}
    </CardList>
  );
}

/** Lists the saved replies that match a draft such as `/deliv`. Picking one replaces that draft. */
export function SavedReplySuggestions({ chat }: { chat: ChatDetails }) {
  const draftKey = getChatPath(chat.id);
  const suggestions = suggestSavedReplies(useDepartment(chat.departmentId)?.savedReplies ?? [], useDraft(draftKey));
  if (suggestions.length === 0) return null;
  return <ReplyList replies={suggestions} lineCount={1} onPick={(reply) => setDraft(draftKey, reply)} />;
}

export function SavedReplyPicker({ chat }: { chat: ChatDetails }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const department = useLiveDocument(`departments/${chat.departmentId}`, departmentSchema);
  const replies = department.item?.savedReplies ?? [];
  const matches = filterSavedReplies(replies, searchText);

  function pickReply(reply: string): void {
    closeSheet();
    appendToDraft(chat.id, reply);
  }

  if (replies.length === 0) {
    return (
      <LoadStateView
        state={department}
        empty={{
          icon: 'chatbox-ellipses-outline',
          title: t('chats.savedReplies.emptyTitle'),
          message: t('chats.savedReplies.emptyMessage'),
        }}
      />
    );
  }
  return (
    <>
      <SearchField label={t('chats.savedReplies.search')} value={searchText} onChangeText={setSearchText} />
      {matches.length > 0 ? (
        <ReplyList replies={matches} lineCount={3} onPick={pickReply} />
      ) : (
        <StateMessage
          icon="search"
          title={t('common.states.noMatchTitle')}
          message={t('common.states.noMatchMessage')}
        />
      )}
      <Text variant="label" weight="regular" align="center">
        {t('chats.savedReplies.hint')}
      </Text>
    </>
  );
}
