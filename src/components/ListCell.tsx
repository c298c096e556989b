import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

const STALE_INDEX_MESSAGE = 'index out of bounds';

/**
 * The `CellRendererComponent` of every FlashList. FlashList throws when a cell's layout event arrives after the data
 * has shrunk below the cell's index, which would crash the app: https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  function handleLayout(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    } catch (error) {
      if (!String(error).includes(STALE_INDEX_MESSAGE)) throw error;
    }
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}
