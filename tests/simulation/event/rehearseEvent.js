import assert from "node:assert/strict";
import { countBy, groupBy, identity, sumBy, uniq } from "es-toolkit";
import {
  assertActAttributed,
  assertNothingOwed,
  assertShortagesAttributed,
  compareWorkbook,
  countAlertedGuests,
} from "./checks.js";
import { FULL_SIZE, SMALL_SIZE } from "./parameters.js";
import { runEvent } from "./runEvent.js";

const MIN_GUESTS_PER_ALERTED_GUEST = 200;
const MAX_PRINTED_DIFFERENCE_COUNT = 20;

function printCount(label, count) {
  console.log(`${count.toLocaleString("en").padStart(14)}  ${label}`);
}

function printAmount(label, amountMinor) {
  const text = (amountMinor / 1000).toLocaleString("en", { minimumFractionDigits: 3 });
  console.log(`${text.padStart(14)}  ${label}`);
}

function printOutcome(outcome) {
  const { model, sheets, caseNames, alerts } = outcome;
  console.log("\nCounts");
  printCount("guests", model.guests.length);
  printCount("cards", uniq(sheets.Movements.map((row) => row.Card)).length);
  printCount("movements", sheets.Movements.length);
  for (const [name, count] of Object.entries(countBy(caseNames.toSorted(), identity))) {
    printCount(name, count);
  }

  console.log("\nThe workbook's totals, in JOD");
  for (const row of sheets.Reconciliation) {
    printAmount(row.Line, row.Amount ?? row["For information"]);
  }
  for (const column of ["Commission", "Fees", "Paid", "Still owed"]) {
    const totalMinor = sumBy(sheets.Stands, (row) => row[column]);
    printAmount(`Stands: ${column}`, totalMinor);
  }

  console.log("\nAlerts");
  printCount("alerts", alerts.length);
  printCount("guests with an alert", countAlertedGuests(outcome));
  for (const [type, typeAlerts] of Object.entries(groupBy(alerts, (alert) => alert.type))) {
    printCount(`guests with ${type}`, countAlertedGuests({ ...outcome, alerts: typeAlerts }));
  }
}

function checkHonestOutcome(outcome) {
  const { totalCount, differences } = compareWorkbook(outcome);
  console.log(`\n${differences.length} of ${totalCount} totals differ from the model`);
  assert.deepEqual(differences.slice(0, MAX_PRINTED_DIFFERENCE_COUNT), []);
  assertNothingOwed(outcome);
  assert.deepEqual(outcome.ledgerProblems, []);
  console.log("Every stand is owed 0, and verify-ledger passes");
}

function checkDishonestOutcome(outcome) {
  console.log("\nDishonest acts, in a small market");
  assertShortagesAttributed(outcome);
  assert.deepEqual(outcome.ledgerProblems, []);
  for (const act of outcome.acts) {
    assertActAttributed(outcome, act);
    console.log(`  ${act.name}: ${act.alertType} names ${act.cashier.name}`);
  }
}

function checkAlertRate(outcome) {
  const guestsPerAlertedGuest = outcome.model.guests.length / countAlertedGuests(outcome);
  const rateText = `The honest run raised alerts on 1 in ${Math.round(guestsPerAlertedGuest)} guests`;
  assert.ok(
    guestsPerAlertedGuest > MIN_GUESTS_PER_ALERTED_GUEST,
    `${rateText}, expected fewer than 1 in ${MIN_GUESTS_PER_ALERTED_GUEST}`,
  );
  console.log(`\n${rateText}`);
}

/** Runs the full honest market and a small dishonest one, and prints their totals. */
export async function rehearseEvent(seed) {
  const startedAtMs = performance.now();
  const getSeconds = () => Math.round((performance.now() - startedAtMs) / 1000);
  const outcome = await runEvent({
    seed,
    size: FULL_SIZE,
    onDayClosed: (dayNumber) => console.log(`Day ${dayNumber} closed after ${getSeconds()} s`),
  });
  printOutcome(outcome);
  checkHonestOutcome(outcome);
  checkDishonestOutcome(await runEvent({ seed, size: SMALL_SIZE, hasDishonestActs: true }));
  checkAlertRate(outcome);
  console.log(`event: seed ${seed} passed in ${getSeconds()} s`);
}
