// Each function takes the outcome of runEvent.
import assert from "node:assert/strict";
import { groupBy, mapValues, sumBy, union, uniq } from "es-toolkit";
import { sumModelTotals } from "./sumModelTotals.js";
import { sumWorkbookTotals } from "./sumWorkbookTotals.js";

/** Returns the number of compared totals, and those in which workbook and model differ. */
export function compareWorkbook({ model, sheets }) {
  const modelTotals = sumModelTotals(model);
  const workbookTotals = sumWorkbookTotals(sheets);
  const comparisons = union(modelTotals.listNames(), workbookTotals.listNames()).map((name) => ({
    name,
    expected: modelTotals.getValue(name),
    actual: workbookTotals.getValue(name),
  }));
  return {
    totalCount: comparisons.length,
    differences: comparisons.filter(({ expected, actual }) => expected !== actual),
  };
}

export function assertNothingOwed({ model, sheets }) {
  assert.deepEqual(
    Object.fromEntries(sheets.Stands.map((row) => [row.Stand, row["Still owed"]])),
    Object.fromEntries(model.vendors.map(({ name }) => [name, 0])),
  );
}

/** Counts the guests with a top-up or refund that one of `alerts` opens. */
export function countAlertedGuests({ alerts, guestNumbersByOperationId }) {
  const guestNumbers = alerts.flatMap(({ type, movementIds, movementCount }) => {
    assert.equal(movementIds.length, movementCount, `A ${type} alert omits some movementIds`);
    return movementIds.map((id) => guestNumbersByOperationId.get(id));
  });
  return uniq(guestNumbers.filter(Boolean)).length;
}

/** The act's alert must open all of its operations, and no alert on them may name anyone else. */
export function assertActAttributed({ alerts }, { name, cashier, alertType, operations }) {
  const ids = operations.map(({ id }) => id);
  const actAlerts = alerts.filter(({ movementIds }) => ids.some((id) => movementIds.includes(id)));
  const isExpectedAlert = ({ type, movementIds }) =>
    type === alertType && ids.every((id) => movementIds.includes(id));
  assert.ok(actAlerts.some(isExpectedAlert), `No ${alertType} alert covers ${name}`);
  assert.deepEqual(uniq(actAlerts.map(({ staffName }) => staffName)), [cashier.name]);
}

/** A drawer's count may differ only by the cash that an act took from it. */
export function assertShortagesAttributed({ acts, sheets }) {
  const rows = sheets.Drawers.filter((row) => row.Difference);
  const shortagesByName = mapValues(
    groupBy(rows, (row) => row.Drawer),
    (drawerRows) => -sumBy(drawerRows, (row) => row.Difference),
  );
  const expectedEntries = acts
    .filter(({ shortageMinor }) => shortageMinor > 0)
    .map(({ cashier, shortageMinor }) => [cashier.name, shortageMinor]);
  assert.deepEqual(shortagesByName, Object.fromEntries(expectedEntries));
}
