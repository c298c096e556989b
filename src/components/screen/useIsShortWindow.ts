import { useWindowDimensions } from 'react-native';

const MIN_FULL_SIZE_HEIGHT = 700;

/** True on small phones and on phones held sideways, where full-size decoration would push actions out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT;
}
