import assert from "node:assert/strict";
import { test } from "node:test";
import { getDefaultRefundMethod } from "@naqra/domain/refundMethod";

const VENUE = { currency: "JOD", bankTransferAlias: "WINTERMKT" };
const TERMINAL_TOTALS = {
  cashTopupMinor: 0,
  cashRefundMinor: 0,
  dayCashRefundMinor: 0,
  nonCashMethod: "terminal",
};
const TRANSFER = { nonCashMethod: "bank_transfer" };
const REFUNDED_TODAY = { cashRefundMinor: 15_000, dayCashRefundMinor: 15_000 };

// Each case is `[description, amountMinor, expectedMethod, totalsFields, venueFields]`.
const CASES = [
  ["at the tolerance", 20_000, "cash"],
  ["one fils above the tolerance", 20_001, "terminal"],
  ["above the tolerance in ILS", 10_001, "terminal", {}, { currency: "ILS" }],
  ["within the tolerance above the cash top-ups", 30_000, "cash", { cashTopupMinor: 10_000 }],
  ["above the tolerance with the day's cash refunds", 6000, "terminal", REFUNDED_TODAY],
  ["after an earlier day's cash refunds", 6000, "cash", { cashRefundMinor: 15_000 }],
  ["of a transfer", 30_000, "bank_transfer", TRANSFER],
  ["of a transfer without an alias", 30_000, "cash", TRANSFER, { bankTransferAlias: null }],
  ["of a card without a non-cash top-up", 30_000, "cash", { nonCashMethod: null }],
];

for (const [description, amountMinor, expectedMethod, totalsFields, venueFields] of CASES) {
  test(`a refund ${description} defaults to ${expectedMethod}`, () => {
    const paymentTotals = { ...TERMINAL_TOTALS, ...totalsFields };
    const venue = { ...VENUE, ...venueFields };

    assert.equal(getDefaultRefundMethod({ paymentTotals, amountMinor, venue }), expectedMethod);
  });
}

test("a refund without paymentTotals defaults to cash", () => {
  assert.equal(getDefaultRefundMethod({ amountMinor: 30_000, venue: VENUE }), "cash");
});
