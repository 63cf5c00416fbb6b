import assert from "node:assert/strict";
import { test } from "node:test";
import { answerTerms, changeCardStatus } from "@naqra/domain/cardLifecycle";
import { buildCard } from "./support/testLedger.js";

for (const [status, newStatus, expectedOutcome, expectedStatus] of [
  ["active", "hold", "applied", "hold"],
  ["hold", "active", "applied", "active"],
  ["hold", "hold", "duplicate", "hold"],
  ["spare", "active", "card_not_activated", "spare"],
  ["replaced", "active", "card_replaced", "replaced"],
]) {
  test(`changeCardStatus from ${status} to ${newStatus} is ${expectedOutcome}`, () => {
    const result = changeCardStatus(buildCard({ status }), newStatus);

    assert.equal(result.code ?? result.status, expectedOutcome);
    assert.equal(result.card.status, expectedStatus);
  });
}

for (const [status, termsAnswer, expectedOutcome, expectedStatus] of [
  ["spare", "accepted", "applied", "active"],
  ["spare", "declined", "applied", "spare"],
  ["active", "accepted", "duplicate", "active"],
  ["active", "declined", "card_not_spare", "active"],
  ["hold", "accepted", "card_not_spare", "hold"],
]) {
  test(`answerTerms with ${termsAnswer} for status ${status} is ${expectedOutcome}`, () => {
    const result = answerTerms(buildCard({ status }), { termsAnswer, termsLang: "ar" });

    assert.equal(result.code ?? result.status, expectedOutcome);
    assert.equal(result.card.status, expectedStatus);
  });
}
