import { APPROVED } from "@naqra/domain/cardChecks";
import { evaluateReplacement } from "@naqra/domain/cardLifecycle";
import { pick } from "es-toolkit";
import { useEffect } from "react";
import { AppError } from "../../lib/errors.js";
import { useAction } from "../useAction.js";
import { useFeedback } from "../useFeedback.js";
import { useQueueStatus } from "../useQueueStatus.js";
import { useRuntime } from "../useRuntime.js";
import { useCardCaching } from "./cards.js";
import { queryKeys } from "./queryKeys.js";

/** No holder name is written to the device's storage. */
function toCardReference(card) {
  return card && pick(card, ["id", "uid", "label"]);
}

/** Resolves with the current `{ oldCard, newCard }` when `newUid` can replace `card`. */
export function useSpareCardCheck() {
  const { cardApi } = useRuntime().services;
  return useAction(async ({ card, newUid }) => {
    const { card: newCard, movements: newCardMovements } = await cardApi.lookUpCard(newUid);
    const { card: oldCard } = await cardApi.lookUpCard(card.uid, card.id);
    const outcome = evaluateReplacement({ oldCard, newCard, newCardMovements });
    if (outcome !== APPROVED) throw new AppError(outcome);
    return { oldCard, newCard };
  });
}

/**
 * Replaces `card` with `newCard`, or returns it after a refund with `refundFields`, according to
 * `type`. Resolves with the new card, or with null when the result is unknown.
 */
export function useCardChange(type) {
  const { adapters, offlineClient, resultStore, sessionStore } = useRuntime();
  const cacheCard = useCardCaching();
  const playFeedback = useFeedback();

  async function submitChange({ card, newCard, refundFields }) {
    const { staffId } = sessionStore.getState();
    const refund = refundFields && offlineClient.createOperation({ ...refundFields, staffId });
    const change = {
      id: refund?.id ?? adapters.crypto.createUuid(),
      type,
      card: toCardReference(card),
      newCard: toCardReference(newCard),
    };
    const { refundResult, outcome } = await offlineClient.cardChanges.submitChange(change, refund);
    resultStore.getState().refreshUndoWindows();

    // The refund's result screen also shows the outcome of the return.
    if (refundResult) resultStore.getState().recordResult(refundResult);
    else if (!outcome) playFeedback("warning");
    else if (outcome.errorCode) throw new AppError(outcome.errorCode);
    else cacheCard(outcome.card);
    return outcome?.card ?? null;
  }

  return useAction(submitChange, { invalidates: [queryKeys.cards] });
}

/** Repeats the changes whose result is unknown whenever the device is online. */
export function useCardChangeRetries() {
  const { offlineClient, queryClient } = useRuntime();
  const isRetryDue = useQueueStatus(
    ({ isOffline, cardChanges }) => !isOffline && cardChanges.some(({ outcome }) => !outcome),
  );
  useEffect(() => {
    if (!isRetryDue) return;
    offlineClient.cardChanges
      .retryChanges()
      .then(() => queryClient.invalidateQueries({ queryKey: queryKeys.cards }));
  }, [isRetryDue, offlineClient, queryClient]);
}
