// No cache, lookup or balance link shows one guest's data to the next guest of the same card.
import assert from "node:assert/strict";
import { pick } from "es-toolkit";
import { getCurrentRow } from "../model/cardRows.js";
import { assertAmount } from "./assertAmount.js";

const CACHED_FIELDS = [
  "status",
  "balanceMinor",
  "promoMinor",
  "validUntil",
  "termsAnswer",
  "isDepositDue",
];

const GUEST_REVIEW_REASONS = ["card_returned", "card_reissued"];

/** Lists the booked operations with the true time of their tap, which the product cannot know. */
function listTaps({ submissions, cardModel }, movements) {
  return submissions.flatMap(({ operation: { id, cardUid }, submittedAtMs }) => {
    const movement = movements.find((other) => other.id === id);
    if (!movement || !cardUid) return [];
    const { isOtherGuest } = cardModel.bookingsById.get(id);
    return [{ movement, submittedAtMs, isOtherGuest }];
  });
}

/** Only a wrong clock books an operation to another guest, and then a review names that risk. */
function checkBookedGuests(screens, { movements }) {
  const { hasAccurateTime, hasThief } = screens.scenario;
  for (const { movement, submittedAtMs, isOtherGuest } of listTaps(screens, movements)) {
    if (!isOtherGuest) continue;
    const message = `${movement.type} ${movement.id} is booked to another guest`;
    // A delayed sync response leaves the time of an accurate clock behind.
    const isTimeExact = Date.parse(movement.createdAtDevice) === submittedAtMs;
    const isClockRight = hasAccurateTime && !hasThief && isTimeExact;
    assert.ok(!isClockRight, `${message} although its clock is right`);
    assert.ok(GUEST_REVIEW_REASONS.includes(movement.reviewReason), `${message} without a review`);
  }
}

/** A synced cache holds the unreturned row of each UID, and nothing for a deleted spare. */
function checkCardCaches(screens, { cards, cachedCards }) {
  const serializeCard = (card) => JSON.stringify(card && pick(card, CACHED_FIELDS));
  for (const { uid, deviceName, card } of cachedCards) {
    const actual = serializeCard(card);
    const expected = serializeCard(cards.find((row) => row.uid === uid && !row.returnedAt));
    assert.ok(
      actual === expected,
      `${deviceName} caches ${uid} as ${actual}, expected ${expected}`,
    );
  }
}

function checkOnlineLookups({ lookups, cardModel }, { movements }) {
  const findRow = (cardId) => cardModel.rows.find(({ id }) => id === cardId);
  const cardIdsByMovementId = new Map(movements.map(({ id, cardId }) => [id, cardId]));
  for (const lookup of lookups.filter(({ isOffline }) => !isOffline)) {
    const { uid, guest, returnedAt } = findRow(lookup.card.id);
    const isInUse = !returnedAt || Date.parse(returnedAt) >= lookup.requestedAtMs;
    assert.ok(isInUse, `A lookup of ${uid} showed the row that was returned at ${returnedAt}`);
    for (const { id } of lookup.movements) {
      const isOwnMovement = findRow(cardIdsByMovementId.get(id)).guest === guest;
      assert.ok(isOwnMovement, `A lookup of ${uid} showed movement ${id} of another guest`);
    }
  }
}

/** Lists the guest's movements after the last refund that emptied the card, by their true times. */
function listLinkMovements(screens, guest, movements) {
  const { rows } = screens.cardModel;
  const { emptyingRefundId } = guest;
  const cardIds = rows.filter((row) => row.guest === guest).map(({ id }) => id);
  const refundIndex = movements.findLastIndex(
    ({ id, parentMovementId }) => (parentMovementId ?? id) === emptyingRefundId,
  );
  const refundTimeMs = refundIndex === -1 ? 0 : Date.parse(movements[refundIndex].occurredAt);
  const otherGuestIds = listTaps(screens, movements)
    .filter(({ isOtherGuest, submittedAtMs }) => isOtherGuest || submittedAtMs < refundTimeMs)
    .map(({ movement }) => movement.id);
  return movements
    .slice(refundIndex + 1)
    .filter(({ cardId }) => cardIds.includes(cardId))
    .filter(({ id, parentMovementId }) => !otherGuestIds.includes(parentMovementId ?? id));
}

function checkBalanceLinks(screens, { balancePagesByUrl, movements }) {
  for (const { url, row, emptyingRefundId } of screens.cardModel.balanceLinks) {
    const page = balancePagesByUrl.get(url);
    const { uid, guest, balanceMinor } = getCurrentRow(row);
    const hasEnded = guest.emptyingRefundId !== emptyingRefundId;
    assert.equal(page === null, hasEnded, `The link of ${uid} must end exactly when it is emptied`);
    if (hasEnded) continue;

    assertAmount(`The balance on the page of ${uid}`, page.balanceMinor, balanceMinor);
    const ownMovements = listLinkMovements(screens, guest, movements);
    for (const amountMinor of page.movementAmounts) {
      const index = ownMovements.findIndex((movement) => movement.amountMinor === amountMinor);
      assert.ok(index >= 0, `The page of ${uid} shows ${amountMinor} of another guest`);
      ownMovements.splice(index, 1);
    }
  }
}

export const PRIVACY_CHECKS = [
  checkBookedGuests,
  checkCardCaches,
  checkOnlineLookups,
  checkBalanceLinks,
];
