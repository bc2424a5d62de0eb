import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** Haptics are supplementary: a device without a vibrator rejects the call, which needs no handling. */
function ignoreRejection(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreRejection);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreRejection);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(ignoreRejection);
}
