import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

export interface Haptics {
  playSuccess(): void;
  playError(): void;
  playSelection(): void;
}

export const nativeHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playError: () => void notificationAsync(NotificationFeedbackType.Error),
  playSelection: () => void selectionAsync(),
};
