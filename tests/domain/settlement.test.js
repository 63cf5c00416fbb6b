import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { APPROVED } from "@naqra/domain/cardChecks";
import { createReportFileName } from "@naqra/domain/reportFileNames";
import { settleStandDay, sumSettlements } from "@naqra/domain/settlement";
import {
  evaluatePayout,
  getOwedMinor,
  STAND_ENTRY_TYPES,
  sumStandEntries,
} from "@naqra/domain/standAccount";
import { addDisplayNames } from "@naqra/domain/standNames";
import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";

const amounts = fc.integer({ min: 1, max: 1_000_000 });
const rates = fc.nat(10_000);

function buildGroup(type, amountMinor, fields) {
  return { type, amountMinor, movementCount: 1, ...fields };
}

describe("commission across days", () => {
  const DAY_COUNT = 4;
  const histories = fc.record({
    dayRates: fc.array(rates, { minLength: DAY_COUNT, maxLength: DAY_COUNT }),
    // An undo whose day index reaches DAY_COUNT has not arrived.
    sales: fc.array(
      fc.record({
        amountMinor: amounts,
        dayIndex: fc.nat(DAY_COUNT - 1),
        undoDelayDays: fc.nat(DAY_COUNT),
      }),
    ),
  });

  function settleHistory({ dayRates, sales }) {
    const days = dayRates.map((commissionBasisPoints, dayIndex) => {
      const toGroup = (type) => (sale) =>
        buildGroup(type, sale.amountMinor, {
          ...sale,
          commissionBasisPoints: dayRates[sale.dayIndex],
        });
      const charges = sales.filter((sale) => sale.dayIndex === dayIndex).map(toGroup("charge"));
      const undos = sales
        .filter((sale) => sale.dayIndex + sale.undoDelayDays === dayIndex)
        .map(toGroup("undo"));
      const lateGroups = undos.filter(({ undoDelayDays }) => undoDelayDays > 0);
      return settleStandDay({
        groups: [...charges, ...undos],
        lateGroups,
        commissionBasisPoints,
      });
    });
    return sumSettlements(days);
  }

  test("is that of the remaining charges at their own rates, within one rounding per day and rate", () => {
    const roundingCount = (DAY_COUNT * (DAY_COUNT + 1)) / 2;
    assertProperty(
      fc.property(histories, ({ dayRates, sales }) => {
        const remainingSales = sales.filter(
          (sale) => sale.dayIndex + sale.undoDelayDays >= DAY_COUNT,
        );
        const exactMinor =
          sumBy(remainingSales, (sale) => sale.amountMinor * dayRates[sale.dayIndex]) / 10_000;

        const { commissionMinor } = settleHistory({ dayRates, sales });

        assert.ok(Math.abs(commissionMinor - exactMinor) <= roundingCount / 2);
      }),
    );
  });

  test("leaves nothing payable for one charge and its later undo", () => {
    assertProperty(
      fc.property(amounts, rates, rates, (amountMinor, ...dayRates) => {
        const sales = [{ amountMinor, dayIndex: 0, undoDelayDays: 1 }];

        assert.equal(settleHistory({ dayRates, sales }).payableMinor, 0);
      }),
    );
  });

  test("is rounded once when an undo's rate equals the day's", () => {
    const undo = buildGroup("undo", 4, { commissionBasisPoints: 1000 });
    const groups = [buildGroup("charge", 105), undo];

    const day = settleStandDay({ groups, lateGroups: [undo], commissionBasisPoints: 1000 });

    assert.equal(day.commissionMinor, 10);
  });
});

describe("the amount owed", () => {
  const entryLists = fc.array(
    fc.record({
      type: fc.constantFrom(...STAND_ENTRY_TYPES),
      amountMinor: amounts,
      isVoided: fc.boolean(),
    }),
  );
  const computeOwedMinor = (payableMinor, entries) =>
    getOwedMinor({ payableMinor, ...sumStandEntries(entries) });

  test("equals a running balance of the entries that are not voided", () => {
    const signsByType = { payout: -1, fee: -1, credit: 1 };
    assertProperty(
      fc.property(amounts, entryLists, (payableMinor, entries) => {
        const changeMinor = sumBy(entries, ({ type, amountMinor, isVoided }) =>
          isVoided ? 0 : signsByType[type] * amountMinor,
        );

        assert.equal(computeOwedMinor(payableMinor, entries), payableMinor + changeMinor);
      }),
    );
  });

  test("approves only the first of two payouts that saw the same amount", () => {
    assertProperty(
      fc.property(amounts, entryLists, amounts, (payableMinor, entries, amountMinor) => {
        const expectedOwedMinor = computeOwedMinor(payableMinor, entries);

        const outcomes = [entries, [...entries, { type: "payout", amountMinor }]].map(
          (storedEntries) =>
            evaluatePayout({
              expectedOwedMinor,
              owedMinor: computeOwedMinor(payableMinor, storedEntries),
            }),
        );

        assert.deepEqual(outcomes, [APPROVED, "totals_changed"]);
      }),
    );
  });
});

describe("the display names of stands that share a name", () => {
  for (const [archivedFlags, expectedNames] of [
    [[true], ["Toys"]],
    [
      [false, false],
      ["Toys (1)", "Toys (2)"],
    ],
    [
      [true, true, false],
      ["Toys (1)", "Toys (2)", "Toys"],
    ],
  ]) {
    test(`are ${expectedNames.join(", ")} when archived is ${archivedFlags.join(", ")}`, () => {
      const stands = archivedFlags.map((archived, index) => ({
        id: `stand-${index}`,
        name: "Toys",
        archived,
        createdAt: `202${index}`,
      }));

      assert.deepEqual(
        addDisplayNames(stands).map(({ displayName }) => displayName),
        expectedNames,
      );
    });
  }
});

test("a report's file name holds no separator, quote or control character", () => {
  assertProperty(
    fc.property(fc.string({ unit: "binary-ascii" }), (standName) => {
      assert.match(createReportFileName([standName], "csv"), /^naqra(-[0-9A-Za-z]+)*\.csv$/);
    }),
  );
});
