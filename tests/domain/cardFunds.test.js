import assert from "node:assert/strict";
import { test } from "node:test";
import { getDueDepositMinor, getRefundableMinor } from "@naqra/domain/cardFunds";
import { isCardReissuable } from "@naqra/domain/cardLifecycle";
import { buildCard } from "./support/testLedger.js";

for (const [description, cardFields, expectedMinor, refundsAllowed = true] of [
  ["a balance of 9000", { balanceMinor: 9000 }, 10_000],
  ["only free credit", { balanceMinor: 5000, promoMinor: 5000 }, 1000],
  ["an expired balance", { balanceMinor: 9000, validUntil: "2027-01-06" }, 1000],
  ["refunds off", { balanceMinor: 9000 }, 1000, false],
  ["a debt of 400", { balanceMinor: -400 }, 600],
  ["a debt of 1400", { balanceMinor: -1400 }, 0],
]) {
  test(`a card with a deposit of 1000 and ${description} can be refunded ${expectedMinor}`, () => {
    const card = buildCard({ depositMinor: 1000, ...cardFields });

    assert.equal(
      getRefundableMinor({ card, venue: { refundsAllowed }, businessDate: "2027-01-07" }),
      expectedMinor,
    );
  });
}

for (const [isDepositDue, cardDepositMinor, expectedMinor] of [
  [true, 1000, 1000],
  [false, 1000, 0],
  [true, undefined, 0],
]) {
  test(`${expectedMinor} is due with isDepositDue ${isDepositDue} and cardDepositMinor ${cardDepositMinor}`, () => {
    assert.equal(
      getDueDepositMinor({ card: { isDepositDue }, venue: { cardDepositMinor } }),
      expectedMinor,
    );
  });
}

for (const [cardFields, expectedValue] of [
  [{ balanceMinor: 0 }, true],
  [{ balanceMinor: -1 }, true],
  [{ balanceMinor: 1 }, false],
  [{ depositMinor: 1 }, false],
  [{ status: "hold" }, false],
]) {
  test(`isCardReissuable returns ${expectedValue} for ${JSON.stringify(cardFields)}`, () => {
    assert.equal(isCardReissuable(buildCard(cardFields)), expectedValue);
  });
}
