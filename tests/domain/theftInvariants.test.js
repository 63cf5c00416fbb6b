import assert from "node:assert/strict";
import { test } from "node:test";
import { listAlerts } from "@naqra/domain/alerts";
import { CASH_REFUND_TOLERANCE_MINOR } from "@naqra/domain/alerts/refundAlerts";
import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";
import { runTheftHistory, servedGuestHistories, theftHistories } from "./support/theftHistories.js";

const SIGNS_BY_TYPE = { topup: 1, topup_void: -1, refund: -1, refund_void: 1 };

function sumReceived(movements, method) {
  return sumBy(
    movements.filter((movement) => movement.method === method),
    ({ type, amountMinor }) => SIGNS_BY_TYPE[type] * amountMinor,
  );
}

/** Returns the cash that a history gains beyond its shortage at the bank, and its alerts' sum. */
function measureTheft(history) {
  const { days, movements, cashierMovements } = runTheftHistory(history);
  const gainMinor = -sumReceived(cashierMovements, "cash");
  const bankShortageMinor = sumReceived(cashierMovements, "terminal");
  const alerts = days.flatMap(({ id }) =>
    listAlerts({ dayIds: [id], movements, lateMovements: [], currency: "JOD" }),
  );
  const cashierAlerts = alerts.filter(({ staffId }) => staffId === "entrance");
  return {
    hiddenMinor: gainMinor - Math.max(bankShortageMinor, 0),
    alertedMinor: sumBy(cashierAlerts, ({ amountMinor }) => amountMinor),
  };
}

function assertTheftsAlerted(histories, toleranceMinor) {
  const property = fc.property(histories, (history) => {
    const { hiddenMinor, alertedMinor } = measureTheft(history);
    fc.pre(hiddenMinor > toleranceMinor);

    assert.ok(
      alertedMinor >= hiddenMinor - toleranceMinor,
      `Alerts cover ${alertedMinor} of ${hiddenMinor}`,
    );
  });

  assertProperty(property, { numRuns: 1000 });
}

test("a cashier who gains cash without a guest's card has an alert or a shortage at the bank", () => {
  assertTheftsAlerted(theftHistories, 0);
});

test("a cashier who also refunds the card that they just topped up hides at most the tolerance", () => {
  assertTheftsAlerted(servedGuestHistories, CASH_REFUND_TOLERANCE_MINOR.JOD);
});
