import { Stack } from 'expo-router';
import { STACK_PROPS } from '@/components/shell/stackProps';

export const unstable_settings = { anchor: 'index' };

export default function MoreLayout() {
  return <Stack {...STACK_PROPS} />;
}
