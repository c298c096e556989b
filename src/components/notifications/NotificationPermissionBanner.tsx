import type { StyleProp, ViewStyle } from 'react-native';

export function NotificationPermissionBanner(_props: { style?: StyleProp<ViewStyle> }) {
  return null;
}
