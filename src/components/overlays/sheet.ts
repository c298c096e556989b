import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { createScopedStore } from '@/session/scopedStore';

export interface Sheet {
  title: string;
  /** Rendered in the sheet host, outside the screen that opened it. Pass a component for live content. */
  content: ReactNode;
  /** Gives the sheet a fixed, tall height, so that it does not resize while its list is filtered. */
  isTall?: boolean;
}

export const useSheetStore = createScopedStore<{ sheet: Sheet | null; sheetKey: number }>(() => ({
  sheet: null,
  sheetKey: 0,
}));

/** Opens `sheet`, replacing any open one. */
export function showSheet(sheet: Sheet): void {
  Keyboard.dismiss();
  useSheetStore.setState(({ sheetKey }) => ({ sheet, sheetKey: sheetKey + 1 }));
}

export function closeSheet(): void {
  useSheetStore.setState({ sheet: null });
}
