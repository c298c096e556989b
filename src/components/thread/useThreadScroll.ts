import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { INITIAL_FOLLOW_STATE, updateFollowState } from './followState';
import { createScrollAnchor, measureScrollDelta, type ScrollAnchor } from './scrollAnchor';
import { countMessagesAfter, type ThreadMessage, type ThreadRow } from './threadRows';

/** Scroll offsets are rounded to physical pixels. */
const END_TOLERANCE = 2;

const RENDER_FROM_BOTTOM = { startRenderingFromBottom: true };

/**
 * Keeps a thread's list at its end until the user scrolls away, then counts the messages that arrive.
 *
 * FlashList's `autoscrollToBottomThreshold` cannot do this. A new message pushes the oldest one out of a full page;
 * FlashList then corrects the offset and ignores scroll events for 100 ms, so it loses the end in a burst of messages.
 */
export function useThreadScroll<Message extends ThreadMessage>(messages: readonly Message[]) {
  const listRef = useRef<FlashListRef<ThreadRow<Message>>>(null);
  const anchorRef = useRef<ScrollAnchor | null>(null);
  const followStateRef = useRef(INITIAL_FOLLOW_STATE);
  const sentMessages = useMemo(() => messages.filter(({ delivery }) => delivery === 'sent'), [messages]);
  /** The newest message at the moment when the user scrolled away. Null while following. */
  const [lastSeenId, setLastSeenId] = useState<string | null>(null);

  const lastMessage = messages.at(-1);
  const sendingId = lastMessage?.delivery === 'sending' ? lastMessage.id : null;
  useEffect(() => {
    if (sendingId) scrollToEnd();
  }, [sendingId]);

  useEffect(() => {
    if (followStateRef.current.isFollowing) scrollToEnd();
  }, [messages]);

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  /** Keeps the end in view when the keyboard or the composer shrinks the list, or a row grows. */
  function handleResize(): void {
    if (followStateRef.current.scrollBackDistance <= END_TOLERANCE) scrollToEnd();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    if (!list) return;
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    followStateRef.current = updateFollowState(followStateRef.current, {
      scrollDelta: anchorRef.current ? measureScrollDelta(list, anchorRef.current, contentOffset.y) : 0,
      distanceToEnd: contentSize.height - layoutMeasurement.height - contentOffset.y,
      viewportHeight: layoutMeasurement.height,
    });
    anchorRef.current = createScrollAnchor(list, contentOffset.y);

    const { isFollowing } = followStateRef.current;
    setLastSeenId((id) => (isFollowing ? null : (id ?? sentMessages.at(-1)?.id ?? null)));
  }

  return {
    /** Null while the thread is following its end. */
    newMessageCount: useMemo(
      () => (lastSeenId === null ? null : countMessagesAfter(sentMessages, lastSeenId)),
      [sentMessages, lastSeenId],
    ),
    scrollToEnd,
    listProps: {
      ref: listRef,
      maintainVisibleContentPosition: RENDER_FROM_BOTTOM,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
