import assert from "node:assert/strict";
import { test } from "node:test";
import { listAlerts, MAX_ALERT_COUNT, MAX_ALERT_MOVEMENT_COUNT } from "@naqra/domain/alerts";
import { range } from "es-toolkit";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";

const TERMINAL = { method: "terminal", slipRef: "771" };
const RENEWAL = { isBalanceRenewal: true };
const YESTERDAY = { dayId: "yesterday" };

/** Each of `rows` is `[type, amountMinor, fields]`, and its index is its id. */
function listTodayAlerts(rows, currency = "JOD") {
  const defaults = { dayId: "today", cardId: "card", staffId: "cashier", method: "cash" };
  const movements = rows.map(([type, amountMinor, fields], index) => ({
    ...defaults,
    id: index,
    sequence: index,
    createdAtDevice: "2027-01-07T12:00:00.000Z",
    type,
    amountMinor,
    ...fields,
  }));
  return listAlerts({ dayIds: ["today"], movements, lateMovements: [], currency });
}

function testAlertTypes(title, expectedTypes, ...rows) {
  test(`${title} raises ${expectedTypes.join() || "no alert"}`, () => {
    assert.deepEqual(
      listTodayAlerts(rows).map(({ type }) => type),
      expectedTypes,
    );
  });
}

testAlertTypes(
  "a slip entered again after its void",
  [],
  ["topup", 5, TERMINAL],
  ["topup_void", 5, { ...TERMINAL, refMovementId: 0 }],
  ["topup", 6, TERMINAL],
);
testAlertTypes(
  "one number on a slip and a transfer",
  [],
  ["topup", 5, TERMINAL],
  ["topup", 5, { ...TERMINAL, method: "bank_transfer" }],
);
testAlertTypes(
  "20 JOD of a terminal top-up refunded in cash",
  [],
  ["topup", 50_000, TERMINAL],
  ["refund", 20_000],
);
testAlertTypes(
  "a cash refund of yesterday's cash",
  [],
  ["topup", 50_000, YESTERDAY],
  ["refund", 50_000],
);
testAlertTypes(
  "a second cash refund of one cash top-up",
  ["cash_refund_of_non_cash"],
  ["topup", 50_000, YESTERDAY],
  ["refund", 50_000, YESTERDAY],
  ["topup", 50_000, TERMINAL],
  ["refund", 50_000],
);
testAlertTypes(
  "a cash refund before a later day's cash top-up",
  ["cash_refund_of_non_cash"],
  ["topup", 50_000, TERMINAL],
  ["refund", 50_000],
  ["topup", 50_000, { dayId: "tomorrow" }],
);
testAlertTypes(
  "a refund of yesterday's replacement",
  ["refund_after_replacement"],
  ["transfer_in", 5, YESTERDAY],
  ["refund", 5],
);
testAlertTypes(
  "a refund whose cancel is booked on the next replacement",
  ["refund_cancelled"],
  ["transfer_in", 5],
  ["refund", 5],
  ["refund_void", 5, { refMovementId: 1, cardId: "replacement" }],
);
testAlertTypes(
  "a refund of the renewal and the deposit",
  [],
  ["topup", 5, RENEWAL],
  ["refund", 7],
  ["deposit_return", 2],
);
testAlertTypes(
  "a refund whose renewal is voided afterwards",
  ["refund_after_renewal", "cash_voided"],
  ["topup", 5, RENEWAL],
  ["refund", 5],
  ["topup_void", 5, { refMovementId: 0 }],
);

test("the tolerance in shekels is 100", () => {
  const [alert] = listTodayAlerts(
    [
      ["topup", 20_000, TERMINAL],
      ["refund", 10_001],
    ],
    "ILS",
  );

  assert.equal(alert.type, "cash_refund_of_non_cash");
});

test("dividing a cash refund into parts changes no alert's amount", () => {
  const partLists = fc.array(fc.integer({ min: 1, max: 15_000 }), { minLength: 1 });
  const listAmounts = (parts) =>
    listTodayAlerts([["topup", 900_000, TERMINAL], ...parts.map((part) => ["refund", part])]).map(
      ({ amountMinor }) => amountMinor,
    );

  assertProperty(
    fc.property(partLists, (parts) => {
      assert.deepEqual(listAmounts(parts), listAmounts([parts.reduce((sum, part) => sum + part)]));
    }),
  );
});

test("an alert sums all its movements and lists a limited number", () => {
  const [alert] = listTodayAlerts(range(80).map(() => ["topup", 5, TERMINAL]));

  assert.deepEqual(
    [alert.amountMinor, alert.movementCount, alert.movementIds.length],
    [400, 80, MAX_ALERT_MOVEMENT_COUNT],
  );
});

test("a day lists its largest alerts", () => {
  const rows = range(1, 81).map((index) => [
    "charge",
    index,
    { staffId: index, isClockSetBack: true },
  ]);

  const amounts = listTodayAlerts(rows).map(({ amountMinor }) => amountMinor);

  assert.deepEqual(amounts, range(80, 80 - MAX_ALERT_COUNT, -1));
});
