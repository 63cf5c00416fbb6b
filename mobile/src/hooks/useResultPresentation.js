import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import { useFeedback } from "./useFeedback.js";
import { useRuntime } from "./useRuntime.js";

/** Signals and announces a result once, and deletes its saved record when the user leaves it. */
export function useResultPresentation({ operation, errorCode }, { feedbackKind, announcement }) {
  const { adapters, offlineClient, overlayStore } = useRuntime();
  const navigation = useNavigation();
  const playFeedback = useFeedback();

  const presentResult = useEffectEvent(() => {
    overlayStore.getState().hideToast();
    overlayStore.getState().closeModals();
    playFeedback(feedbackKind);
    adapters.cardReader.finishSession({ isSuccess: !errorCode, message: announcement });
    AccessibilityInfo.announceForAccessibility(announcement);
  });

  useEffect(() => {
    presentResult();
    return navigation.addListener("beforeRemove", () => offlineClient.dismissResult(operation.id));
  }, [navigation, offlineClient, operation.id]);
}
