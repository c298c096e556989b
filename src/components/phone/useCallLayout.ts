import { useWindowDimensions } from 'react-native';

/** The height at which the in-call screen fits with full-size controls. */
const ROOMY_MIN_HEIGHT = 720;

export function useCallLayout() {
  const { width, height } = useWindowDimensions();
  const isCompact = height < ROOMY_MIN_HEIGHT;
  return { isCompact, isSideBySide: isCompact && width > height };
}
