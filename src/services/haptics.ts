import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(intent: keyof typeof HAPTIC_EFFECTS): void {
  void HAPTIC_EFFECTS[intent]();
}
