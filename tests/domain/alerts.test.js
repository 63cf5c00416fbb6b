import assert from "node:assert/strict";
import { test } from "node:test";
import { listAlerts, MAX_ALERT_COUNT, MAX_ALERT_MOVEMENT_COUNT } from "@naqra/domain/alerts";
import { REENTRY_WINDOW_MS } from "@naqra/domain/alerts/voidAlerts";
import { millisecondsInHour } from "date-fns/constants";
import { range } from "es-toolkit";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";

const TERMINAL = { method: "terminal", slipRef: "771" };
const RENEWAL = { isBalanceRenewal: true };
const YESTERDAY = { dayId: "yesterday" };
const AT_ONCE = { timeMs: 0 };

/** Each of `rows` is `[type, amountMinor, fields]`. Its index is its id and its default hour. */
function listTodayAlerts(rows, currency = "JOD") {
  const defaults = { dayId: "today", cardId: "card", staffId: "cashier", method: "cash" };
  const movements = rows.map(([type, amountMinor, fields], index) => ({
    ...defaults,
    id: index,
    sequence: index,
    createdAtDevice: "2027-01-07T12:00:00.000Z",
    occurredAt: new Date(fields?.timeMs ?? index * millisecondsInHour).toISOString(),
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

for (const [description, refundFields, expectedTypes] of [
  ["at the end of the window", { timeMs: REENTRY_WINDOW_MS }, ["refund_after_topup"]],
  ["after the window", { timeMs: REENTRY_WINDOW_MS + 1 }, []],
  ["at once on the terminal", { ...AT_ONCE, ...TERMINAL }, ["refund_after_topup"]],
  ["at once by a colleague", { ...AT_ONCE, staffId: "colleague" }, []],
]) {
  testAlertTypes(
    `a top-up refunded ${description}`,
    expectedTypes,
    ["topup", 50_000],
    ["refund", 45_000, refundFields],
  );
}
testAlertTypes("20 JOD refunded at once", [], ["topup", 50_000], ["refund", 20_000, AT_ONCE]);
testAlertTypes(
  "a cashier's second top-up of 15 JOD refunded at once",
  ["refund_after_topup"],
  ["topup", 15_000],
  ["refund", 15_000, AT_ONCE],
  ["topup", 15_000, { ...AT_ONCE, cardId: "other" }],
  ["refund", 15_000, { ...AT_ONCE, cardId: "other" }],
);
testAlertTypes(
  "a second cashier's top-up of 15 JOD refunded at once",
  [],
  ["topup", 15_000],
  ["refund", 15_000, AT_ONCE],
  ["topup", 15_000, { ...AT_ONCE, staffId: "colleague" }],
  ["refund", 15_000, { ...AT_ONCE, staffId: "colleague" }],
);
testAlertTypes(
  "a refund at once after a top-up and a charge",
  [],
  ["topup", 50_000],
  ["charge", 5000, { ...AT_ONCE, method: "card" }],
  ["refund", 45_000, AT_ONCE],
);
testAlertTypes(
  "a refund at once that is cancelled",
  ["refund_cancelled"],
  ["topup", 50_000],
  ["refund", 45_000, AT_ONCE],
  ["refund_void", 45_000, { refMovementId: 1 }],
);
testAlertTypes(
  "a terminal top-up refunded at once in cash",
  ["cash_refund_of_non_cash"],
  ["topup", 50_000, TERMINAL],
  ["refund", 45_000, AT_ONCE],
);
testAlertTypes(
  "a repeated slip refunded at once",
  ["repeated_slip"],
  ["topup", 25_000, TERMINAL],
  ["topup", 25_000, { ...AT_ONCE, ...TERMINAL }],
  ["refund", 50_000, { ...AT_ONCE, ...TERMINAL }],
);
testAlertTypes(
  "a cash top-up refunded at once after a small repeated slip",
  ["refund_after_topup", "repeated_slip"],
  ["topup", 50_000],
  ["topup", 5, { ...AT_ONCE, ...TERMINAL }],
  ["topup", 5, { ...AT_ONCE, ...TERMINAL }],
  ["refund", 45_000, AT_ONCE],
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
