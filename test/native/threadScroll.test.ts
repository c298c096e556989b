import { act, renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { useThreadScroll } from '@/components/thread/useThreadScroll';

const PAGE_SIZE = 30;
const ROW_HEIGHT = 40;
const VIEWPORT_HEIGHT = 600;

const buildPage = (firstId) => range(firstId, firstId + PAGE_SIZE).map((id) => ({ id: `${id}`, delivery: 'sent' }));

/** Renders the hook for a full page of messages that is scrolled to its end, at offset 600. */
function renderThread() {
  const { result, rerender } = renderHook(useThreadScroll, { initialProps: buildPage(0) });
  const list = {
    props: { data: buildPage(0) },
    getFirstVisibleIndex: jest.fn(),
    getLayout: (index) => ({ y: index * ROW_HEIGHT }),
    scrollToEnd: jest.fn(),
  };
  result.current.listProps.ref.current = list;

  function emitScroll({ offset, distanceToEnd }) {
    list.getFirstVisibleIndex.mockReturnValue(offset / ROW_HEIGHT);
    const nativeEvent = {
      contentOffset: { y: offset },
      contentSize: { height: offset + VIEWPORT_HEIGHT + distanceToEnd },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    };
    act(() => result.current.listProps.onScroll({ nativeEvent }));
  }

  /** Appends a message, which pushes the oldest one out of the page. */
  function receiveMessage() {
    list.props.data = buildPage(Number(list.props.data[1].id));
    rerender(list.props.data);
  }

  emitScroll({ offset: 600, distanceToEnd: 0 });
  return { result, list, emitScroll, receiveMessage };
}

test('an upward offset correction does not stop the thread from following', () => {
  const { result, list, emitScroll, receiveMessage } = renderThread();
  receiveMessage();
  emitScroll({ offset: 600 - ROW_HEIGHT, distanceToEnd: 440 });
  receiveMessage();

  expect(result.current.newMessageCount).toBeNull();
  expect(list.scrollToEnd).toHaveBeenCalledTimes(2);
});

test('after the user scrolls up, a new message is counted instead of followed', () => {
  const { result, list, emitScroll, receiveMessage } = renderThread();
  emitScroll({ offset: 200, distanceToEnd: 400 });
  receiveMessage();

  expect(result.current.newMessageCount).toBe(1);
  expect(list.scrollToEnd).not.toHaveBeenCalled();
});
