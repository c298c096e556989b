import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/i18n/useFormatters';
import { useIsOffline } from '@/sync/connectivity';
import type { LiveList } from '@/sync/useLiveList';
import { GUTTER, MIN_TOUCH_SIZE, SPACE } from '@/theme/metrics';
import { Button } from '../Button';
import { Column } from '../Flex';
import { ListCell } from '../ListCell';
import { SkeletonBubbles } from '../Skeletons';
import { LoadStateView, type StateMessageProps } from '../States';
import { JumpButton } from './JumpButton';
import { ThreadLine } from './ThreadLine';
import { createRowBuilder, type GroupPosition, type ThreadMessage, type ThreadRow } from './threadRows';
import { useThreadScroll } from './useThreadScroll';

interface ThreadProps<Message> {
  /** The accessible name. */
  label: string;
  /** Oldest first, with the outbox's pending messages last. */
  messages: readonly Message[];
  /** The newest-first query behind `messages`. */
  history: Omit<LiveList<unknown>, 'items'>;
  empty: StateMessageProps;
  /** Should be memoized: a new function renders every mounted row again. */
  renderMessage(message: Message, position: GroupPosition): ReactNode;
  /** Rows are recycled among messages of one type. */
  getMessageType?(message: Message): string;
}

function DayMark({ sentAt }: { sentAt: number }) {
  return <ThreadLine text={useFormatters().formatRelativeDay(sentAt)} />;
}

function MessageList<Message extends ThreadMessage>(props: ThreadProps<Message>) {
  const { label, messages, history, renderMessage, getMessageType } = props;
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [buildRows] = useState(createRowBuilder<Message>);
  const rows = useMemo(() => buildRows(messages, history.hasMore), [buildRows, messages, history.hasMore]);
  const { listProps, newMessageCount, scrollToEnd } = useThreadScroll(messages);

  const renderRow = useCallback<ListRenderItem<ThreadRow<Message>>>(
    ({ item: { message, startsDay, ...position } }) => (
      <View style={[styles.row, position.endsGroup && styles.groupEnd]}>
        {startsDay && <DayMark sentAt={message.sentAt} />}
        {renderMessage(message, position)}
      </View>
    ),
    [renderMessage],
  );

  return (
    <Column fill role="region" aria-label={label}>
      <FlashList
        {...listProps}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ message }) => getMessageType?.(message)}
        renderItem={renderRow}
        CellRendererComponent={ListCell}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        onStartReached={history.loadMore}
        onStartReachedThreshold={0.5}
        ListHeaderComponent={
          <View style={styles.header}>
            {history.hasMore && (
              <Button
                variant="plain"
                label={t('chats.thread.earlierMessages')}
                disabled={isOffline}
                onPress={history.loadMore}
              />
            )}
          </View>
        }
      />
      {newMessageCount !== null && <JumpButton newMessageCount={newMessageCount} onPress={scrollToEnd} />}
    </Column>
  );
}

/** A conversation that opens at its end, pages in history at the top, and follows new messages only from the end. */
export function Thread<Message extends ThreadMessage>(props: ThreadProps<Message>) {
  // The screen starts to open without waiting for the rows, which are measured in several passes.
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return <Column fill />;
  // The list finds its end only on its first layout, so it mounts once there are messages.
  if (props.messages.length > 0) return <MessageList {...props} />;
  return (
    <Column fill justify="center" style={styles.placeholder}>
      <LoadStateView state={props.history} empty={props.empty} skeleton={<SkeletonBubbles />} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.xs },
  groupEnd: { paddingBottom: SPACE.sm },
  // The header keeps its height when the last page has loaded, so the messages do not move.
  header: { minHeight: MIN_TOUCH_SIZE },
  placeholder: { overflow: 'hidden' },
});
