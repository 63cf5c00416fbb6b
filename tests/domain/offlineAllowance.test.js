import assert from "node:assert/strict";
import { test } from "node:test";
import { isWithinOfflineAllowance } from "@naqra/domain/offlineAllowance";
import { evaluateOfflineOperation } from "@naqra/domain/operations";
import { buildCard, NIGHT_VENUE } from "./support/testLedger.js";

const businessDate = "2027-01-07";
const EXPIRED = { validUntil: "2027-01-06" };

function isChargeAllowed(card, amountMinor, fields) {
  const venue = { offlineAllowanceMinor: 5000 };
  const cachedBalanceMinor = card?.balanceMinor;
  return isWithinOfflineAllowance({
    card,
    cachedBalanceMinor,
    amountMinor,
    venue,
    businessDate,
    ...fields,
  });
}

for (const [description, cardFields, limitMinor, fields] of [
  ["a short balance", { balanceMinor: 1000 }, 6000],
  ["a card in debt", { balanceMinor: -2000 }, 3000],
  ["a spare", { status: "spare" }, 5000],
  ["an expired balance", { ...EXPIRED, balanceMinor: 20_000 }, 5000],
  ["an expired debt", { ...EXPIRED, balanceMinor: -2000 }, 3000],
  [
    "an expired card with 4000 of queued charges",
    { ...EXPIRED, balanceMinor: 16_000 },
    1000,
    { cachedBalanceMinor: 20_000 },
  ],
]) {
  test(`an allowance of 5000 permits at most ${limitMinor} on ${description}`, () => {
    const card = buildCard(cardFields);

    assert.equal(isChargeAllowed(card, limitMinor, fields), true);
    assert.equal(isChargeAllowed(card, limitMinor + 1, fields), false);
  });
}

for (const [description, card] of [
  ["a held", buildCard({ status: "hold" })],
  ["a replaced", buildCard({ status: "replaced" })],
  ["an unknown", null],
]) {
  test(`the allowance does not apply to ${description} card`, () => {
    assert.equal(isChargeAllowed(card, 1), false);
  });
}

test("an allowance of 0 permits nothing on a spare with free credit", () => {
  const card = buildCard({ status: "spare", balanceMinor: 1000, promoMinor: 1000 });

  assert.equal(isChargeAllowed(card, 1, { venue: { offlineAllowanceMinor: 0 } }), false);
});

for (const [description, cardFields, expectedOutcome] of [
  ["an unused spare", {}, "approved"],
  ["a declined card", { termsAnswer: "declined" }, "no_connection"],
  ["a spare in debt", { balanceMinor: -1 }, "no_connection"],
]) {
  test(`an offline first top-up on ${description} is ${expectedOutcome}`, () => {
    const operation = { type: "topup", amountMinor: 5000, acceptedTermsLang: "ar" };
    const card = buildCard({ status: "spare", ...cardFields });

    assert.equal(
      evaluateOfflineOperation({ operation, card, venue: NIGHT_VENUE, businessDate }),
      expectedOutcome,
    );
  });
}
