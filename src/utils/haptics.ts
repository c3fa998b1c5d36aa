import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function playHaptic(outcome: 'success' | 'error'): void {
  void notificationAsync(
    outcome === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}
