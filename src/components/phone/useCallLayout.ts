import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height at which the in-call screen fits with full-size controls. */
const MIN_FULL_SIZE_HEIGHT = 720;

export function useCallLayout() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = height - top - bottom < MIN_FULL_SIZE_HEIGHT;
  return { isCompact, isSideBySide: isCompact && width > height };
}
