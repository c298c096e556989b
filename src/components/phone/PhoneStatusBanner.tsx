import type { StyleProp, ViewStyle } from 'react-native';

export function PhoneStatusBanner(_props: { style?: StyleProp<ViewStyle> }) {
  return null;
}
