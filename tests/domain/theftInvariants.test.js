import assert from "node:assert/strict";
import { test } from "node:test";
import { listAlerts } from "@naqra/domain/alerts";
import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";
import { runTheftHistory, theftHistories } from "./support/theftHistories.js";

const SIGNS_BY_TYPE = { topup: 1, topup_void: -1, refund: -1, refund_void: 1 };

function sumReceived(movements, method) {
  return sumBy(
    movements.filter((movement) => movement.method === method),
    ({ type, amountMinor }) => SIGNS_BY_TYPE[type] * amountMinor,
  );
}

test("a cashier who gains cash without a guest's card has an alert or a shortage at the bank", () => {
  const property = fc.property(theftHistories, (history) => {
    const { days, movements, cashierMovements } = runTheftHistory(history);
    const gainMinor = -sumReceived(cashierMovements, "cash");
    const bankShortageMinor = sumReceived(cashierMovements, "terminal");
    const hiddenMinor = gainMinor - Math.max(bankShortageMinor, 0);
    fc.pre(hiddenMinor > 0);

    const alerts = days.flatMap(({ id }) =>
      listAlerts({ dayIds: [id], movements, lateMovements: [], currency: "JOD" }),
    );

    const cashierAlerts = alerts.filter(({ staffId }) => staffId === "entrance");
    const alertedMinor = sumBy(cashierAlerts, ({ amountMinor }) => amountMinor);
    assert.ok(alertedMinor >= hiddenMinor, `Alerts cover ${alertedMinor} of ${hiddenMinor}`);
  });

  assertProperty(property, { numRuns: 1000 });
});
