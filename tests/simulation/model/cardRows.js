import { sortBy, sumBy } from "es-toolkit";
import { getValidUntil } from "./rules.js";

/** A row is one guest's use of one card. The rows of a replacement chain share their `guest`. */
export function createSpareRow({ id, uid }) {
  return {
    id,
    uid,
    status: "spare",
    termsAnswer: "none",
    holdReason: null,
    balanceMinor: 0,
    promoMinor: 0,
    depositMinor: 0,
    validUntil: null,
    returnedAt: null,
    replacementRow: null,
    isReplacement: false,
    isWrittenOff: false,
    hasMovements: false,
    /** The charges, top-ups and refunds that were booked on this row. */
    bookings: [],
    guest: { renewals: [], promoChanges: [], emptyingRefundId: null },
  };
}

/** Returns the row that holds the balance of `row`. */
export function getCurrentRow(row) {
  return row.replacementRow ? getCurrentRow(row.replacementRow) : row;
}

/** After a spare's deletion, returns the deleted row. */
export function findRowAtTime({ rows }, uid, timeMs) {
  const uidRows = rows.filter((row) => row.uid === uid);
  const isInUse = ({ returnedAt }) => returnedAt === null || timeMs <= Date.parse(returnedAt);
  return uidRows.find(isInUse) ?? uidRows.at(-1);
}

export function hasFunds({ balanceMinor, promoMinor, depositMinor }) {
  return [balanceMinor, promoMinor, depositMinor].some((amountMinor) => amountMinor !== 0);
}

export function isDepositDue({ depositMinor, isReplacement, bookings }) {
  const hasTopup = bookings.some(({ type, isCompensated }) => type === "topup" && !isCompensated);
  return depositMinor === 0 && !hasTopup && !isReplacement;
}

export function addFunds(row, { balanceMinor = 0, promoMinor = 0, depositMinor = 0 }) {
  row.balanceMinor += balanceMinor;
  row.promoMinor += promoMinor;
  row.depositMinor += depositMinor;
  row.hasMovements = true;
}

/** Records a grant or revocation, or the free credit that a charge's `booking` spent. */
export function addPromoChange(row, { timeMs, changeMinor, booking = null }) {
  row.guest.promoChanges.push({ timeMs, changeMinor, booking });
}

/** Returns the free credit that is left from the grants up to `timeMs`. */
export function getEarlierPromoMinor({ guest, promoMinor }, timeMs) {
  const activeChanges = guest.promoChanges.filter(({ booking }) => !booking?.isCompensated);
  const changes = sortBy(activeChanges, ["timeMs"]);
  const amountsBeforeLaterGrants = changes.flatMap((change, index) =>
    change.changeMinor > 0 && change.timeMs > timeMs
      ? sumBy(changes.slice(0, index), ({ changeMinor }) => changeMinor)
      : [],
  );
  return Math.max(Math.min(promoMinor, ...amountsBeforeLaterGrants), 0);
}

/** Extends the validity for a top-up's `booking`, or for a grant, which has none. */
export function renewRow(row, { timeMs, settings, booking = null }) {
  row.guest.renewals.push({ booking, previousValidUntil: row.validUntil });
  const validUntil = getValidUntil(timeMs, settings);
  if (row.validUntil === null || row.validUntil < validUntil) row.validUntil = validUntil;
}

/** Undoes the renewals of the voided top-ups that no top-up or grant in effect follows. */
export function restoreValidUntil(row) {
  const { renewals } = row.guest;
  while (renewals.at(-1)?.booking?.isCompensated) {
    row.validUntil = renewals.pop().previousValidUntil;
  }
}
