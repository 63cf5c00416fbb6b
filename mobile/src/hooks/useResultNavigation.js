import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useRuntime } from "./useRuntime.js";

const GUEST_RESULT_TYPES = ["topup", "refund"];

/** Shows `result` directly above the home screen, so that leaving it returns there. */
function showResult(navigation, result, { isRestored = false } = {}) {
  const isForGuest = !result.errorCode && GUEST_RESULT_TYPES.includes(result.operation.type);
  const [homeRoute] = navigation.getState().routes;
  const resultRoute = { name: isForGuest ? "ShowGuest" : "Result", params: { result, isRestored } };
  navigation.reset({ index: 1, routes: [homeRoute, resultRoute] });
}

/**
 * Shows each new result, and one that a restart or a lock left undismissed, to the staff member who
 * submitted its operation. A home screen calls it, because the screen that submitted the operation
 * can close before the response arrives.
 */
export function useResultNavigation() {
  const { offlineClient, resultStore, sessionStore } = useRuntime();
  const navigation = useNavigation();
  useEffect(() => {
    const isOwnResult = ({ operation }) => operation.staffId === sessionStore.getState().staffId;
    const pendingResult = offlineClient.getPendingResult();
    if (pendingResult && isOwnResult(pendingResult)) {
      showResult(navigation, pendingResult, { isRestored: true });
    }

    return resultStore.subscribe(({ lastResult }, previousState) => {
      if (lastResult === previousState.lastResult) return;
      // A success that arrives after a change of staff concerns a guest who has paid and is waiting.
      if (isOwnResult(lastResult) || !lastResult.errorCode) showResult(navigation, lastResult);
    });
  }, [offlineClient, resultStore, sessionStore, navigation]);
}
