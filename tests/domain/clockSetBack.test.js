import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "../support/server/clock.js";
import { createTestLedger } from "./support/testLedger.js";

function buildTopup(ledger, fields) {
  const topupFields = { type: "topup", cardUid: "card", method: "cash", amountMinor: 5000 };
  return ledger.buildOperation("entrance", { ...topupFields, ...fields });
}

function getBookedDate(ledger, movement) {
  return ledger.state.days.find((day) => day.id === movement.dayId).date;
}

for (const [isClockSetBack, expectedDate] of [
  [true, "2027-01-08"],
  [false, "2027-01-07"],
]) {
  test(`a top-up dated after yesterday's close opens ${expectedDate} when isClockSetBack is ${isClockSetBack}`, () => {
    const ledger = createTestLedger();
    ledger.submitTopup(1000);
    Object.assign(ledger.state.days[0], {
      status: "closed",
      closedAt: ledger.clock.getTimestamp(),
    });
    ledger.clock.advanceTime(HOUR_MS);
    const topup = buildTopup(ledger, { isClockSetBack });
    ledger.clock.advanceTime(DAY_MS);

    const { movement } = ledger.submitOperation(topup, { isQueued: true });

    assert.equal(getBookedDate(ledger, movement), expectedDate);
  });
}

test("an operation with isClockSetBack is booked in its date's day when that day is open", () => {
  const ledger = createTestLedger();
  ledger.submitTopup(1000);
  const topup = buildTopup(ledger, { isClockSetBack: true });
  ledger.clock.advanceTime(DAY_MS);

  const { movement } = ledger.submitOperation(topup, { isQueued: true });

  assert.equal(getBookedDate(ledger, movement), "2027-01-07");
});

test("hourly totals count an operation that moved to a later day at its receipt", () => {
  const ledger = createTestLedger();
  const topup = buildTopup(ledger, { isClockSetBack: true });
  ledger.clock.advanceTime(DAY_MS);

  const { movement } = ledger.submitOperation(topup, { isQueued: true });

  assert.equal(movement.reportingTime, "2027-01-08T12:00:00.000Z");
});

for (const isQueued of [true, false]) {
  test(`the movement's isClockSetBack is ${isQueued} when isQueued is ${isQueued}`, () => {
    const ledger = createTestLedger();
    const topup = buildTopup(ledger, { isClockSetBack: true });

    const { movement } = ledger.submitOperation(topup, { isQueued });

    assert.equal(movement.isClockSetBack, isQueued);
  });
}
