// An event is an online action on a card as its screen showed it. Each handler applies one event,
// and returns false when the rules refuse it.
import assert from "node:assert/strict";
import { pick, sumBy } from "es-toolkit";
import { addFunds, addPromoChange, createSpareRow, hasFunds, renewRow } from "./cardRows.js";
import { getBusinessDate, getMaxRefundMinor, getPaidMinor } from "./rules.js";

const NO_FUNDS = { balanceMinor: 0, promoMinor: 0, depositMinor: 0 };

const findRow = ({ rows }, cardId) => rows.find(({ id }) => id === cardId);

function markReturned(row, timeMs) {
  row.returnedAt ??= new Date(timeMs).toISOString();
}

function addRow({ rows }, { card }) {
  if (rows.some(({ uid, returnedAt }) => uid === card.uid && !returnedAt)) return false;
  rows.push(createSpareRow(card));
  return true;
}

function answerTerms(model, { row, termsAnswer }) {
  Object.assign(row, { termsAnswer, status: termsAnswer === "accepted" ? "active" : "spare" });
  return true;
}

function changeHold(model, { row, holdReason }) {
  Object.assign(row, { holdReason, status: holdReason ? "hold" : "active" });
  return true;
}

function grantPromo({ settings }, { row, amountMinor, timeMs }) {
  if (row.status === "hold" || row.status === "replaced") return false;
  if (row.balanceMinor + amountMinor > settings.maxBalanceMinor) return false;
  addFunds(row, { balanceMinor: amountMinor, promoMinor: amountMinor });
  addPromoChange(row, { timeMs, changeMinor: amountMinor });
  renewRow(row, { timeMs, settings });
  return true;
}

function revokePromo(model, { row, amountMinor, timeMs }) {
  if (amountMinor > row.promoMinor) return false;
  addFunds(row, { balanceMinor: -amountMinor, promoMinor: -amountMinor });
  addPromoChange(row, { timeMs, changeMinor: -amountMinor });
  return true;
}

const isUnusedSpare = (row) => row.status === "spare" && !row.hasMovements;

function replaceCard(model, { row, newCardId }) {
  const newRow = findRow(model, newCardId);
  if (row.status !== "active" && row.holdReason !== "lost") return false;
  if (row.isWrittenOff) return false;
  if ((row.returnedAt && !hasFunds(row)) || !isUnusedSpare(newRow)) return false;
  const movedFields = ["balanceMinor", "promoMinor", "validUntil", "termsAnswer", "guest"];
  Object.assign(newRow, pick(row, movedFields), { status: "active", isReplacement: true });
  Object.assign(row, NO_FUNDS, { status: "replaced", holdReason: null, replacementRow: newRow });
  return true;
}

function returnCard({ settings }, { row, role, timeMs }) {
  if (role === "entrance" && (row.status === "hold" || row.status === "replaced")) return false;
  const { depositMinor } = row;
  if (getMaxRefundMinor(row, { depositMinor, timeMs, settings }) > 0) return false;
  addPromoChange(row, { timeMs, changeMinor: -row.promoMinor });
  Object.assign(row, { balanceMinor: getPaidMinor(row), promoMinor: 0 });
  markReturned(row, timeMs);
  return true;
}

function deleteCard(model, { row, timeMs }) {
  if (!isUnusedSpare(row)) return false;
  markReturned(row, timeMs);
  return true;
}

function writeOffCards({ rows }, { before, totals, timeMs }) {
  const hasEnded = ({ validUntil, returnedAt }) =>
    (validUntil !== null && validUntil < before) ||
    (returnedAt !== null && getBusinessDate(Date.parse(returnedAt)) < before);
  const leftoverRows = rows.filter(
    (row) => ["active", "spare"].includes(row.status) && hasFunds(row) && hasEnded(row),
  );
  assert.deepEqual(totals, {
    cardCount: leftoverRows.length,
    balanceMinor: sumBy(leftoverRows, ({ balanceMinor }) => balanceMinor),
  });
  for (const row of leftoverRows) {
    addPromoChange(row, { timeMs, changeMinor: -row.promoMinor });
    row.isWrittenOff ||= getPaidMinor(row) !== 0;
    markReturned(Object.assign(row, NO_FUNDS), timeMs);
  }
  return true;
}

function acceptReview({ bookingsById }, { movementId }) {
  const booking = bookingsById.get(movementId);
  if (booking.review !== "pending") return false;
  booking.review = "accepted";
  return true;
}

function showBalanceLink({ balanceLinks }, { row, url }) {
  if (url) balanceLinks.push({ url, row, emptyingRefundId: row.guest.emptyingRefundId });
  return true;
}

const HANDLERS_BY_TYPE = {
  addRow,
  answerTerms,
  changeHold,
  grantPromo,
  revokePromo,
  replaceCard,
  returnCard,
  deleteCard,
  writeOffCards,
  acceptReview,
  showBalanceLink,
};

export function replayCardEvent(model, event) {
  const { type, cardId, isApplied, timeMs } = event;
  const isPermitted = HANDLERS_BY_TYPE[type](model, { ...event, row: findRow(model, cardId) });
  assert.ok(
    isApplied === isPermitted,
    `${type} at ${timeMs} has isApplied ${isApplied}, expected ${isPermitted}`,
  );
}
