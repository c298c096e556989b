import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Room for the field's border and its error text. */
const CLEARANCE = 40;

/** When the keyboard shortens a scroll view, Android keeps the focused input in sight and iOS does not. */
export function useScrollToFocusedInput(scrollRef: RefObject<ScrollView | null>): void {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      if (!input || !viewport?.contains(input)) return;
      const overflow = input.getBoundingClientRect().bottom + CLEARANCE - viewport.getBoundingClientRect().bottom;
      if (overflow > 0) scrollRef.current?.scrollTo({ y: viewport.scrollTop + overflow });
    });
    return () => subscription.remove();
  }, [scrollRef]);
}
