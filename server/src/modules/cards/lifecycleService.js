import { getPaidBalanceMinor } from "@naqra/domain/cardChecks";
import { answerTerms, changeCardStatus, isCardChangePermitted } from "@naqra/domain/cardLifecycle";
import { replaceCard } from "@naqra/domain/ledger/replaceCard";
import { deleteSpareCard, returnCard } from "@naqra/domain/ledger/returnCard";
import { formatCardName } from "@naqra/domain/uid";
import { ApiError, requireRecord } from "../../errors.js";
import { applyLedgerRule } from "../../ledger/applyLedgerRule.js";
import { runWithVenueLock } from "../../ledger/venueLock.js";
import { getVenueBusinessDate } from "../../lib/venueTime.js";
import { insertActivityEntry } from "../activity/repository.js";
import { listCardMovements } from "../movements/repository.js";
import { findStand } from "../stands/repository.js";
import { findVenue, renewCardCacheId } from "../venues/repository.js";
import { findCard, updateCard } from "./repository.js";

/**
 * Runs `callback({ client, card, timeMs, assertAccepted, applyCardRule, logActivity })` under the
 * venue lock. `card` is the card of `cardId` as it was before the callback.
 */
function runWithCard({ pool, clock }, caller, cardId, callback) {
  const { venueId, device, staffId } = caller;
  return runWithVenueLock(pool, venueId, async (client) => {
    const card = requireRecord(await findCard(client, venueId, cardId), "card", cardId);
    const stand = await findStand(client, venueId, device.standId);
    const timeMs = clock.now();

    /** An archived entrance can still repeat a change, so that it learns an unknown outcome. */
    function assertAccepted({ status, code }) {
      if (status === "rejected") throw new ApiError(code, { card });
      if (status === "applied" && stand?.archived) throw new ApiError("stand_archived", { card });
    }

    /** Calls a ledger rule with `fields` and the StaffCommand, and throws its refusal. */
    async function applyCardRule(applyRule, fields) {
      const cardUids = [fields.newUid ?? card.uid];
      const keys = { cardIds: [cardId], cardUids, historyUids: [card.uid, ...cardUids] };
      const result = await applyLedgerRule(client, venueId, keys, (ledger) =>
        applyRule(ledger, { ...fields, device, staffId, receivedAtMs: timeMs }),
      );
      assertAccepted(result);
      return result;
    }

    function logActivity(action, otherDetails) {
      const details = { cardId, name: formatCardName(card), ...otherDetails };
      return insertActivityEntry(client, caller, { action, details, timeMs });
    }

    return callback({ client, card, timeMs, assertAccepted, applyCardRule, logActivity });
  });
}

export function changeCard(context, caller, cardId, changes) {
  const { status, holdReason, ...textChanges } = changes;
  const { role } = caller;
  if (!isCardChangePermitted(changes, role)) throw new ApiError("wrong_role");

  async function applyChanges({ client, card, assertAccepted, logActivity }) {
    if (!status && !holdReason) {
      if (card.returnedAt) throw new ApiError("card_returned", { card });
      return updateCard(client, { ...card, ...textChanges });
    }
    const result = changeCardStatus(card, status ?? "hold", { holdReason, role });
    assertAccepted(result);
    if (result.status === "applied") {
      const action = status === "active" ? "card_reactivated" : "card_held";
      await logActivity(action, { holdReason: result.card.holdReason });
    }
    return updateCard(client, { ...result.card, ...textChanges });
  }

  return runWithCard(context, caller, cardId, applyChanges);
}

export function recordTermsAnswer(context, caller, cardId, answer) {
  return runWithCard(context, caller, cardId, ({ client, card, timeMs, assertAccepted }) => {
    const result = answerTerms(card, { ...answer, termsAt: new Date(timeMs).toISOString() });
    assertAccepted(result);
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

/** Returns the amount of the card's last movement if that is a refund of today, and otherwise 0. */
async function getPayoutMinor(client, card, timeMs) {
  const movements = await listCardMovements(client, card.id);
  const lastMovement = movements.find(({ parentMovementId }) => !parentMovementId);
  if (lastMovement?.type !== "refund") return 0;
  const venue = await findVenue(client, card.venueId);
  const refundDate = getVenueBusinessDate(venue, Date.parse(lastMovement.occurredAt));
  return refundDate === getVenueBusinessDate(venue, timeMs) ? lastMovement.amountMinor : 0;
}

/** Resolves with the new spare. */
export function returnUsedCard(context, caller, cardId) {
  async function applyReturn({ client, card, timeMs, applyCardRule, logActivity }) {
    const payoutMinor = await getPayoutMinor(client, card, timeMs);
    const result = await applyCardRule(returnCard, { cardId });
    if (result.status === "applied") {
      await logActivity("card_returned", {
        amountMinor: payoutMinor,
        remainingMinor: getPaidBalanceMinor(card),
        promoMinor: card.promoMinor,
      });
    }
    return result.card;
  }

  return runWithCard(context, caller, cardId, applyReturn);
}

export function deleteCard(context, caller, cardId) {
  return runWithCard(context, caller, cardId, async ({ client, applyCardRule }) => {
    const { status } = await applyCardRule(deleteSpareCard, { cardId });
    // No cache row can remove a card, so every device reloads its cache.
    if (status === "applied") await renewCardCacheId(client, caller.venueId);
  });
}
