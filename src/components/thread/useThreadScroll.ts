import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { countMessagesAfter, type ThreadMessage, type ThreadRow } from './threadRows';

/** The thread follows new messages while its end is within this fraction of its height. */
const FOLLOW_THRESHOLD = 0.2;
/** Scroll offsets are rounded to physical pixels. */
const END_TOLERANCE = 2;

const SCROLL_ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // A message that arrives during an animated scroll would find the list away from its end, and stop the following.
  animateAutoScrollToBottom: false,
};

/** Keeps a thread's list at its end until the user scrolls away, then counts the messages that arrive. */
export function useThreadScroll<Message extends ThreadMessage>(messages: readonly Message[]) {
  const listRef = useRef<FlashListRef<ThreadRow<Message>>>(null);
  const positionRef = useRef({ offset: 0, isAtEnd: true });
  const sentMessages = useMemo(() => messages.filter(({ delivery }) => delivery === 'sent'), [messages]);
  /** The newest message at the moment when the user scrolled away. Null while following. */
  const [lastSeenId, setLastSeenId] = useState<string | null>(null);

  const lastMessage = messages.at(-1);
  const sendingId = lastMessage?.delivery === 'sending' ? lastMessage.id : null;
  useEffect(() => {
    if (sendingId) scrollToEnd();
  }, [sendingId]);

  function scrollToEnd(): void {
    listRef.current?.scrollToEnd({ animated: false });
  }

  /** FlashList follows new data, but loses the end when the keyboard or a growing composer shrinks the list. */
  function handleResize(): void {
    if (positionRef.current.isAtEnd) scrollToEnd();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const hasScrolledUp = contentOffset.y < positionRef.current.offset;
    const isAtEnd = distanceToEnd <= END_TOLERANCE || (positionRef.current.isAtEnd && !hasScrolledUp);
    positionRef.current = { offset: contentOffset.y, isAtEnd };

    const isFollowing = isAtEnd || distanceToEnd <= layoutMeasurement.height * FOLLOW_THRESHOLD;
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
      maintainVisibleContentPosition: SCROLL_ANCHOR,
      onScroll: handleScroll,
      onLayout: handleResize,
      onContentSizeChange: handleResize,
    },
  };
}
