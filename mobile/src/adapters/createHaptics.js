import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { ignoreError } from "./ignoreError.js";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function createHaptics() {
  return {
    vibrate: (pattern) => notificationAsync(FEEDBACK_TYPES[pattern]).catch(ignoreError),
  };
}
