import { useRef, useState } from "react";
import { AppError } from "../lib/errors.js";
import { LEDGER_QUERY_KEYS } from "./queries/queryKeys.js";
import { useFeedback } from "./useFeedback.js";
import { useRuntime } from "./useRuntime.js";
import { useVenue } from "./useVenue.js";

const FEEDBACK_BY_STATUS = {
  booked: "success",
  alreadyGranted: "warning",
  noPromo: "warning",
  unknown: "error",
  failed: "error",
};

/**
 * Books one `promo_grant` of `amountMinor`, or one `promo_revoke` of all unspent free credit, on each
 * card passed to `submitCard`, without blocking the next card. `taps` holds one
 * `{ uid, label, status, operation, errorCode, isRepeat }` per card, newest first. A status is
 * `pending` or a key of FEEDBACK_BY_STATUS.
 */
export function usePromoBatch({ type, amountMinor, reason }) {
  const { services, offlineClient, sessionStore, queryClient } = useRuntime();
  const { serverClock } = offlineClient;
  const venue = useVenue();
  const playFeedback = useFeedback();
  const [taps, setTaps] = useState([]);
  // State changes only on the next render, which is too late for a second read of the same card.
  const tapsByUidRef = useRef(new Map());

  function updateTap(uid, changes) {
    const tap = { ...tapsByUidRef.current.get(uid), uid, ...changes };
    tapsByUidRef.current.set(uid, tap);
    setTaps((currentTaps) => [tap, ...currentTaps.filter((otherTap) => otherTap.uid !== uid)]);
  }

  async function listMovements(filters) {
    return (await services.movementApi.listMovements(filters)).movements;
  }

  /** Recognizes this batch's grant of today from before a restart, or from another device. */
  async function hasUnrevokedGrant(cardId) {
    const businessDate = serverClock.getBusinessDate(venue, serverClock.getTimeMs());
    const grants = await listMovements({ cardId, type: "promo_grant", from: businessDate });
    const grant = grants.find((row) => row.amountMinor === amountMinor && row.reason === reason);
    if (!grant) return false;
    const revocations = await listMovements({
      cardId,
      type: "promo_revoke",
      from: grant.occurredAt,
    });
    return revocations.length === 0;
  }

  /** Resolves with the tap's status. */
  async function bookCard(uid, { isSecondGrant }) {
    // An operation without a response is sent again, so the server deduplicates it by id.
    let { operation } = tapsByUidRef.current.get(uid);
    if (!operation) {
      const { card } = await services.cardApi.lookUpCard(uid);
      updateTap(uid, { label: card.label });
      if (type === "promo_grant" && !isSecondGrant && (await hasUnrevokedGrant(card.id))) {
        return "alreadyGranted";
      }
      if (type === "promo_revoke" && card.promoMinor === 0) return "noPromo";
      operation = offlineClient.createOperation({
        type,
        cardUid: uid,
        amountMinor: type === "promo_grant" ? amountMinor : card.promoMinor,
        reason,
        staffId: sessionStore.getState().staffId,
      });
      updateTap(uid, { operation });
    }
    await services.movementApi.postOperation(operation);
    for (const queryKey of LEDGER_QUERY_KEYS) queryClient.invalidateQueries({ queryKey });
    return "booked";
  }

  function toFailureChanges(uid, error) {
    if (!(error instanceof AppError)) throw error;
    const isSent = Boolean(tapsByUidRef.current.get(uid).operation);
    if (isSent && !error.isRefusal) return { status: "unknown" };
    // A refused id stays refused, so the next attempt needs a new operation.
    return { status: "failed", errorCode: error.code, operation: null };
  }

  /** `isSecondGrant` credits a card whose status is `alreadyGranted`. */
  async function submitCard(uid, { isSecondGrant = false } = {}) {
    const previousStatus = tapsByUidRef.current.get(uid)?.status;
    if (previousStatus === "pending") return;
    if (previousStatus === "booked") {
      updateTap(uid, { isRepeat: true });
      playFeedback("warning");
      return;
    }
    updateTap(uid, { status: "pending" });
    const changes = await bookCard(uid, { isSecondGrant }).then(
      (status) => ({ status }),
      (error) => toFailureChanges(uid, error),
    );
    updateTap(uid, changes);
    playFeedback(FEEDBACK_BY_STATUS[changes.status]);
  }

  return { taps, submitCard };
}
