import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ListCell } from '@/components/ListCell';

jest.useFakeTimers();

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 64 } } };

function NameList({ names }) {
  return <FlashList data={names} CellRendererComponent={ListCell} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('a layout event for a removed row does not throw', () => {
  render(<NameList names={['Ayşe']} />);
  const { onLayout } = screen.UNSAFE_getByType(ListCell).findByType(View).props;
  screen.rerender(<NameList names={[]} />);
  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});

test('any other error in a layout handler is thrown', () => {
  const failLayout = () => {
    throw new Error('Unexpected failure');
  };
  render(<ListCell onLayout={failLayout} />);
  expect(() => screen.root.props.onLayout(LAYOUT_EVENT)).toThrow('Unexpected failure');
});
