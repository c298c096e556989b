import { noop } from 'es-toolkit';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS_BY_MEANING = {
  selection: () => selectionAsync(),
  keyPress: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function triggerHaptic(meaning: keyof typeof HAPTICS_BY_MEANING): void {
  // Many tablets have no vibration motor.
  HAPTICS_BY_MEANING[meaning]().catch(noop);
}
