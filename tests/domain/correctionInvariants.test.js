import assert from "node:assert/strict";
import { test } from "node:test";
import { listAlerts } from "@naqra/domain/alerts";
import { listCountedDrawers } from "@naqra/domain/drawers";
import { sumBy } from "es-toolkit";
import fc from "fast-check";
import { assertProperty } from "./support/property.js";
import { createTestLedger } from "./support/testLedger.js";

const PAID_MINOR = 50_000;

const amounts = fc.constantFrom(5000, 20_000, PAID_MINOR, 51_000, 300_000);

/** The manager corrects one top-up in turn to each of `correctedAmounts`. */
const corrections = fc.record({
  typedMinor: amounts,
  correctedAmounts: fc.array(amounts, { minLength: 1, maxLength: 4 }),
  correctionsBeforeCount: fc.nat(4),
});

/** Books the top-up and its corrections, and returns the movements in booking order. */
function bookCorrections({ typedMinor, correctedAmounts }) {
  const ledger = createTestLedger();
  const { movements } = ledger.state.changes;
  ledger.submitTopup(typedMinor);
  for (const correctedAmountMinor of correctedAmounts) {
    const fields = { refMovementId: movements.at(-1).id, correctedAmountMinor, reason: "Typo" };
    ledger.submitOperation(ledger.buildOperation("manager", { type: "topup_void", ...fields }));
  }
  return movements.map((movement, sequence) => ({ ...movement, sequence, movementCount: 1 }));
}

/** The cashier counts what the guest paid. The manager counts the next shift and closes the day. */
function listCorrectionAlerts(history) {
  const movements = bookCorrections(history);
  const [{ dayId }] = movements;
  const sequence = 2 * history.correctionsBeforeCount + 0.5;
  const counts = [
    { id: "first", createdBy: "entrance", countedMinor: PAID_MINOR, sequence },
    { id: "second", createdBy: "manager", countedMinor: 0, sequence: Infinity },
  ].map((count) => ({ ...count, dayId, staffId: "entrance" }));
  const dayCash = { groups: movements, movements, counts, entries: [], lateMovements: [] };
  return listAlerts({
    dayIds: [dayId],
    movements,
    lateMovements: [],
    drawers: listCountedDrawers(dayCash, [{ id: "manager", role: "manager" }]),
    days: [{ id: dayId, closedBy: "manager", cashCountedMinor: PAID_MINOR }],
    currency: "JOD",
  });
}

test("corrections that end at the cashier's count raise no alert", () => {
  const property = fc.property(corrections, (history) => {
    const correctedAmounts = [...history.correctedAmounts, PAID_MINOR];

    assert.deepEqual(listCorrectionAlerts({ ...history, correctedAmounts }), []);
  });

  assertProperty(property);
});

test("alerts name the manager for all that corrections move a right top-up from its count", () => {
  const property = fc.property(corrections, (history) => {
    const changeMinor = Math.abs(history.correctedAmounts.at(-1) - PAID_MINOR);

    const alerts = listCorrectionAlerts({ ...history, typedMinor: PAID_MINOR });

    const managerAlerts = alerts.filter(({ staffId }) => staffId === "manager");
    const alertedMinor = sumBy(managerAlerts, ({ amountMinor }) => amountMinor);
    assert.ok(alertedMinor >= changeMinor, `Alerts cover ${alertedMinor} of ${changeMinor}`);
  });

  assertProperty(property);
});
