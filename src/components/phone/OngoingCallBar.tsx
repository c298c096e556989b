import type { StyleProp, ViewStyle } from 'react-native';

export function OngoingCallBar(_props: { style?: StyleProp<ViewStyle> }) {
  return null;
}
