import assert from "node:assert/strict";
import { test } from "node:test";
import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { createCashHistories, runCashHistory, SHIFT_ACTIONS } from "./support/cashHistories.js";
import { assertProperty } from "./support/property.js";

const CLOSING_ACTIONS = [...SHIFT_ACTIONS, "closeDay"];
const THEFT_ACTIONS = [...CLOSING_ACTIONS, "stealBackdatedTopup"];

function testInvariant(title, actions, assertInvariant) {
  test(title, async () => {
    const property = fc.asyncProperty(createCashHistories(actions), async (history) =>
      assertInvariant(await runCashHistory(history)),
    );
    await assertProperty(property, { numRuns: 100 });
  });
}

testInvariant(
  "each honest shift balances once the queues are sent",
  SHIFT_ACTIONS,
  ({ drawers }) => {
    for (const shift of drawers.flatMap(({ shifts }) => shifts)) {
      assert.equal(shift.expectedMinor, shift.countedMinor);
    }
  },
);

testInvariant("honest closes explain all late cash", CLOSING_ACTIONS, ({ days }) => {
  for (const { totals } of days) assert.equal(totals.unexplainedLateCashMinor, 0);
});

testInvariant("the closes' shortages cover all stolen cash", THEFT_ACTIONS, (result) => {
  const shortageMinor = sumBy(result.days, ({ day }) =>
    Math.max(day.cashExpectedMinor - day.cashCountedMinor, 0),
  );

  assert.ok(shortageMinor >= result.stolenMinor);
});

testInvariant(
  "the drawers and offices add up to the days' expected cash",
  THEFT_ACTIONS,
  (result) => {
    const getDrawerMinor = ({ shifts, expectedMinor }) =>
      sumBy(shifts, (shift) => shift.expectedMinor) + expectedMinor;

    assert.equal(
      sumBy(result.drawers, getDrawerMinor) +
        sumBy(result.offices, (office) => office.unexplainedLateCashMinor),
      sumBy(result.days, ({ day }) => day.cashExpectedMinor),
    );
  },
);
