import { DEVICE_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";
import { getChargeTotalMinor } from "../utils/chargeTotal.js";
import { useAction } from "./useAction.js";
import { useRuntime } from "./useRuntime.js";

const GUEST_RESULT_TYPES = ["topup", "refund"];

/** Shows `result` directly above the home screen, so that leaving it returns there. */
function showResult(navigation, result) {
  const isForGuest = !result.errorCode && GUEST_RESULT_TYPES.includes(result.operation.type);
  const [homeRoute] = navigation.getState().routes;
  const resultRoute = { name: isForGuest ? "ShowGuest" : "Result", params: { result } };
  navigation.reset({ index: 1, routes: [homeRoute, resultRoute] });
}

/** Submits a stand's or the entrance's operation, online or offline. */
export function useOperationSubmission() {
  const { adapters, offlineClient, sessionStore, saleStore } = useRuntime();

  const { runAction, isPending } = useAction(async ({ fields, target }) => {
    const createdAtMs = adapters.clock.now();
    const { staffId } = sessionStore.getState();
    const operation = offlineClient.createOperation({ ...fields, staffId });
    const result = await offlineClient.submitOperation(operation, target);
    saleStore.getState().recordResult(result, createdAtMs);
  });

  function submitOperation(fields, target) {
    runAction({ fields, target });
  }

  function submitUndo() {
    const { undoWindow, clearUndoWindow } = saleStore.getState();
    // The button can outlive its deadline by one tick after the app returns to the foreground.
    if (!undoWindow || adapters.clock.now() > undoWindow.expiresAtMs) {
      clearUndoWindow();
      return;
    }
    const target = undoWindow.operation;
    submitOperation(
      { type: DEVICE_COMPENSATION_TYPES[target.type], refMovementId: target.id },
      target,
    );
  }

  /** Charges the whole balance of a short-balance result, and records the rest as cash. */
  function submitSplit({ operation, card: { balanceMinor } }) {
    const { cardUid, note } = operation;
    const cashPart = {
      id: adapters.crypto.createUuid(),
      amountMinor: getChargeTotalMinor(operation) - balanceMinor,
    };
    submitOperation({ type: "charge", cardUid, note, amountMinor: balanceMinor, cashPart });
  }

  return { submitOperation, submitUndo, submitSplit, isPending };
}

/**
 * Shows each new result, and one that a restart or a lock left undismissed. A home screen calls
 * it, because the screen that submitted the operation can close before the response arrives.
 */
export function useResultNavigation() {
  const { offlineClient, saleStore } = useRuntime();
  const navigation = useNavigation();
  useEffect(() => {
    const pendingResult = offlineClient.getPendingResult();
    if (pendingResult) showResult(navigation, pendingResult);
    return saleStore.subscribe(({ lastResult }, previousSale) => {
      if (lastResult !== previousSale.lastResult) showResult(navigation, lastResult);
    });
  }, [offlineClient, saleStore, navigation]);
}

/** Vibrates and announces a result once, and deletes its saved record when the user leaves it. */
export function useResultPresentation({ operation }, { vibration, announcement }) {
  const { adapters, offlineClient, overlayStore } = useRuntime();
  const navigation = useNavigation();

  const presentResult = useEffectEvent(() => {
    overlayStore.getState().hideToast();
    adapters.haptics.vibrate(vibration);
    AccessibilityInfo.announceForAccessibility(announcement);
  });

  useEffect(() => {
    presentResult();
    return navigation.addListener("beforeRemove", () => offlineClient.dismissResult(operation.id));
  }, [navigation, offlineClient, operation.id]);
}
