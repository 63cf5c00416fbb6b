import { DEVICE_COMPENSATION_TYPES } from "@naqra/domain/movementTypes";
import { getSaleTotalMinor, splitSaleTotal } from "@naqra/domain/saleItems";
import { omit } from "es-toolkit";
import { useEffect } from "react";
import { queryKeys } from "./queries/queryKeys.js";
import { useAction } from "./useAction.js";
import { useLocale } from "./useLocale.js";
import { useRuntime } from "./useRuntime.js";

/** A refused charge is repeated under a new id, because a queued cancel may block the first. */
function getRetryFields(operation) {
  return omit(operation, ["id", "createdAtDevice", "earliestAt", "isClockSetBack"]);
}

/** Submits a stand's or the entrance's operation, online or offline. */
export function useOperationSubmission() {
  const { adapters, offlineClient, sessionStore, saleStore, resultStore } = useRuntime();
  const { t } = useLocale();

  const { runAction, isPending, error } = useAction(
    async ({ fields, target, usesAllowance }) => {
      const { staffId } = sessionStore.getState();
      const operation = offlineClient.createOperation({ ...fields, staffId });
      const result = await offlineClient.submitOperation(operation, target, { usesAllowance });
      // Another staff member can unlock the device and start a sale before the response arrives.
      if (sessionStore.getState().staffId === staffId) saleStore.getState().recordResult(result);
      resultStore.getState().recordResult(result);
    },
    { invalidates: [queryKeys.cards] },
  );

  // A submission that throws has no result screen to close the iOS sheet.
  useEffect(() => {
    if (!error) return;
    adapters.cardReader.finishSession({ isSuccess: false, message: t("errors.internal_error") });
  }, [adapters, error, t]);

  function submitOperation(fields, target) {
    runAction({ fields, target });
  }

  /** Ignores every read after the first of one arming. */
  function submitArmedCharge(cardUid) {
    const armedCharge = saleStore.getState().takeArmedCharge();
    if (armedCharge) submitOperation({ type: "charge", cardUid, ...armedCharge });
  }

  function submitUndo({ operation: target, expiresAtMs }) {
    // The button can outlive its deadline by one tick after the app returns to the foreground.
    if (adapters.clock.now() > expiresAtMs) {
      resultStore.getState().closeUndoWindow(target.id);
      return;
    }
    submitOperation(
      { type: DEVICE_COMPENSATION_TYPES[target.type], refMovementId: target.id },
      target,
    );
  }

  /** Charges the whole balance of a short-balance result, and records the rest as cash. */
  function submitSplit({ operation, card: { balanceMinor } }) {
    const { cardUid, items, note } = operation;
    const partId = adapters.crypto.createUuid();
    const amounts = splitSaleTotal(getSaleTotalMinor(operation), { balanceMinor, partId });
    submitOperation({ type: "charge", cardUid, items, note, ...amounts });
  }

  function submitWithoutTip({ operation }) {
    submitOperation(omit(getRetryFields(operation), ["tipMinor"]));
  }

  function submitOnAllowance({ operation }) {
    runAction({ fields: getRetryFields(operation), usesAllowance: true });
  }

  return {
    submitOperation,
    submitArmedCharge,
    submitUndo,
    submitSplit,
    submitWithoutTip,
    submitOnAllowance,
    isPending,
  };
}
