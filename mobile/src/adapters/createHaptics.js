import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { ignoreNativeError } from "./nativeErrors.js";

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function createHaptics() {
  return {
    vibrate: (pattern) => notificationAsync(FEEDBACK_TYPES[pattern]).catch(ignoreNativeError),
  };
}
