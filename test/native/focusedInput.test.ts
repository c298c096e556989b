import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from '@/components/screen/useScrollToFocusedInput';

function showKeyboard({ inputBottom, isInside = true }) {
  const viewport = { scrollTop: 100, contains: () => isInside, getBoundingClientRect: () => ({ bottom: 400 }) };
  const scrollRef = { current: { getNativeScrollRef: () => viewport, scrollTo: jest.fn() } };
  TextInput.State = { currentlyFocusedInput: () => ({ getBoundingClientRect: () => ({ bottom: inputBottom }) }) };
  renderHook(() => useScrollToFocusedInput(scrollRef));
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollRef.current;
}

test('an input under the keyboard is scrolled above it, with room for its error', () => {
  expect(showKeyboard({ inputBottom: 550 }).scrollTo).toHaveBeenCalledWith({ y: 290 });
});

test('a visible input stays where it is', () => {
  expect(showKeyboard({ inputBottom: 200 }).scrollTo).not.toHaveBeenCalled();
});

test('an input in a sheet does not scroll the screen behind it', () => {
  expect(showKeyboard({ inputBottom: 550, isInside: false }).scrollTo).not.toHaveBeenCalled();
});
