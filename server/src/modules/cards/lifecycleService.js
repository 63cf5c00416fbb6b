import { getPaidBalanceMinor } from "@naqra/domain/cardChecks";
import { answerTerms, changeCardStatus, isCardChangePermitted } from "@naqra/domain/cardLifecycle";
import { replaceCard } from "@naqra/domain/ledger/replaceCard";
import { deleteSpareCard, returnCard } from "@naqra/domain/ledger/returnCard";
import { formatCardName } from "@naqra/domain/uid";
import { ApiError, requireRecord } from "../../errors.js";
import { applyLedgerRule } from "../../ledger/applyLedgerRule.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { insertActivityEntry } from "../activity/repository.js";
import { renewCardCacheId } from "../venues/repository.js";
import { findCard, updateCard } from "./repository.js";

/**
 * Runs `callback({ client, card, timeMs, applyCardRule, logActivity })` under the venue lock.
 * `card` is the card of `cardId` as it was before the callback.
 */
function runWithCard({ pool, clock }, caller, cardId, callback) {
  const { venueId, device, staffId } = caller;
  return runWithVenueLock(pool, venueId, async (client) => {
    const card = requireRecord(await findCard(client, venueId, cardId), "card", cardId);
    const timeMs = clock.now();

    /** Calls a ledger rule with `fields` and the StaffCommand, and throws its refusal. */
    async function applyCardRule(applyRule, fields) {
      const cardUids = [fields.newUid ?? card.uid];
      const keys = { cardIds: [cardId], cardUids, historyUids: cardUids };
      const result = await applyLedgerRule(client, venueId, keys, (ledger) =>
        applyRule(ledger, { ...fields, device, staffId, receivedAtMs: timeMs }),
      );
      if (result.status === "rejected") throw new ApiError(result.code, { card });
      return result;
    }

    function logActivity(action, otherDetails) {
      const details = { cardId, name: formatCardName(card), ...otherDetails };
      return insertActivityEntry(client, caller, { action, details, timeMs });
    }

    return callback({ client, card, timeMs, applyCardRule, logActivity });
  });
}

export function changeCard(context, caller, cardId, changes) {
  const { status, holdReason, ...textChanges } = changes;
  const { role } = caller;
  if (!isCardChangePermitted(changes, role)) throw new ApiError("wrong_role");

  return runWithCard(context, caller, cardId, async ({ client, card, logActivity }) => {
    if (!status && !holdReason) {
      if (card.returnedAt) throw new ApiError("card_returned", { card });
      return updateCard(client, { ...card, ...textChanges });
    }
    const result = changeCardStatus(card, status ?? "hold", { holdReason, role });
    if (result.status === "rejected") throw new ApiError(result.code, { card });
    if (result.status === "applied") {
      const action = status === "active" ? "card_reactivated" : "card_held";
      await logActivity(action, { holdReason: result.card.holdReason });
    }
    return updateCard(client, { ...result.card, ...textChanges });
  });
}

export function recordTermsAnswer(context, caller, cardId, answer) {
  return runWithCard(context, caller, cardId, ({ client, card, timeMs }) => {
    const result = answerTerms(card, { ...answer, termsAt: new Date(timeMs).toISOString() });
    if (result.status === "rejected") throw new ApiError(result.code, { card });
    return result.status === "applied" ? updateCard(client, result.card) : card;
  });
}

export function replaceLostCard(context, caller, { oldCardId, newUid }) {
  return runWithCard(context, caller, oldCardId, async ({ applyCardRule, logActivity }) => {
    const { status, card, oldCard } = await applyCardRule(replaceCard, { oldCardId, newUid });
    if (status === "applied") {
      await logActivity("card_replaced", {
        oldName: formatCardName(oldCard),
        name: formatCardName(card),
        amountMinor: card.balanceMinor,
      });
    }
    return { card, oldCard };
  });
}

/** Resolves with the new spare. The entry's `amountMinor` is what stays on the returned row. */
export function returnUsedCard(context, caller, cardId) {
  return runWithCard(context, caller, cardId, async ({ card, applyCardRule, logActivity }) => {
    const result = await applyCardRule(returnCard, { cardId });
    if (result.status === "applied") {
      const amounts = { amountMinor: getPaidBalanceMinor(card), promoMinor: card.promoMinor };
      await logActivity("card_returned", amounts);
    }
    return result.card;
  });
}

export function deleteCard(context, caller, cardId) {
  return runWithCard(context, caller, cardId, async ({ client, applyCardRule }) => {
    const { status } = await applyCardRule(deleteSpareCard, { cardId });
    // No cache row can remove a card, so every device reloads its cache.
    if (status === "applied") await renewCardCacheId(client, caller.venueId);
  });
}
