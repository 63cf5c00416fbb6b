import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { MOVEMENT_TYPES } from "@naqra/domain/movementTypes";
import { getWorkbookText } from "@naqra/server/modules/reports/text/getWorkbookText";
import { flattenObject } from "es-toolkit";
import {
  closeDayWithDifference,
  endShift,
  recordCashEntry,
} from "../../support/server/cashActions.js";
import {
  assertFields,
  createTestVenue,
  createVenueWithCard,
  DAY_MS,
  setUpSharedServer,
} from "../../support/server/index.js";
import { createVenueWithMixedTrade } from "../../support/server/mixedTrade.js";
import {
  buildFee,
  buildPayout,
  JANUARY,
  recordStandEntry,
  setCommission,
  voidStandEntry,
} from "../../support/server/settlementActions.js";
import { getWorkbook, readSheet } from "../../support/server/workbook.js";

const server = await setUpSharedServer();

/** 7 January is closed 250 short. 8 January is open, with a `lateCharge` and three stand entries. */
async function createVenueWithTwoDays() {
  const fixture = await createVenueWithMixedTrade(server);
  const { venue, manager, entrance, stand, card, dayId } = fixture;
  const lateCharge = stand.buildCharge(card, 1000, { note: "Late order" });
  await setCommission(fixture, 1000);
  await recordCashEntry(manager, entrance, 20_000);
  await endShift(entrance, 77_750);
  await recordCashEntry(manager, null, 50_000, { type: "cash_out", reason: "To the safe" });
  server.clock.advanceTime(DAY_MS);
  await closeDayWithDifference(venue, dayId, -250);
  await stand.syncOperations([lateCharge]);
  await recordStandEntry(manager, stand, buildPayout(3000, 5450, { reference: "0042" }));
  await recordStandEntry(manager, stand, buildFee(1000));
  await voidStandEntry(manager, await recordStandEntry(manager, stand, buildFee(700)));
  return { ...fixture, lateCharge };
}

const { manager, lateCharge } = await createVenueWithTwoDays();
const workbook = await getWorkbook(server, manager);
const arabicWorkbook = await getWorkbook(server, manager, `${JANUARY}&lang=ar`);
const secondDayWorkbook = await getWorkbook(
  server,
  manager,
  "from=2027-01-08&to=2027-01-08&lang=en",
);

describe("the workbook of a closed and an open day", () => {
  test("reconciles card balances with signed terms", () => {
    const { rows } = readSheet(workbook, "Reconciliation");

    assert.deepEqual(Object.fromEntries(rows.map(({ Line, Amount }) => [Line, Amount])), {
      "Opening card balances": 0,
      "Top-ups": 104,
      "Free credit": 4,
      "Card sales": -14.249,
      Tips: -0.5,
      "Card deposits": -1,
      Refunds: -14,
      "Write-offs": 0,
      "Change in days still open": -1,
      "Closing card balances": 77.251,
    });
  });

  test("has a cash difference for the counted day only", () => {
    const [closedDay, openDay] = readSheet(workbook, "Nights").rows;

    assertFields(closedDay, { "Expected cash": 28, Counted: 27.75, Difference: -0.25 });
    assertFields(openDay, { Status: "Open", Counted: null, Difference: null });
  });

  test("shows what a stand earned, was paid and is still owed", () => {
    const stand = readSheet(workbook, "Outlets").rows.find(
      ({ Outlet }) => Outlet === "Mulled Drinks",
    );

    assertFields(stand, {
      "Card sales": 5.5,
      Commission: 0.55,
      Tips: 0.5,
      Earned: 5.45,
      Fees: 1,
      Paid: 3,
      "Still owed": 1.45,
    });
  });

  test("totals a voided fee apart from the fees", () => {
    const [total] = readSheet(workbook, "Payouts and fees").totals;

    assertFields(total, { Paid: 3, Fees: 1, Voided: 0.7 });
  });

  test("has drawers that add up to the expected cash, without split cash", () => {
    const { rows, totals } = readSheet(workbook, "Drawers");

    assertFields(
      rows.find(({ Drawer }) => Drawer === "Elias"),
      { "Expected cash": 78, Counted: 77.75, Difference: -0.25 },
    );
    assertFields(totals.at(-1), { "Part of the day's cash": 28, "Split cash": 1.5 });
  });

  test("lists cash entries and shift counts in order", () => {
    const { rows } = readSheet(workbook, "Cash records");

    assert.deepEqual(
      rows.map(({ Type, Amount, Counted }) => [Type, Amount ?? Counted]),
      [
        ["Cash in", 20],
        ["Shift count", 77.75],
        ["Cash out", -50],
      ],
    );
  });

  test("counts items net of undos", () => {
    const { rows } = readSheet(workbook, "Items");

    assert.equal(rows.length, 1);
    assertFields(rows[0], { Item: "Tea", Price: 1.25, Quantity: 2, Total: 2.5 });
  });

  test("gives a movement its id, note, local time and late mark", () => {
    assertFields(readSheet(workbook, "Movements").rows.at(-1), {
      "Movement ID": lateCharge.id,
      Note: "Late order",
      Date: new Date("2027-01-08T00:00:00Z"),
      Time: new Date("2027-01-07T15:00:00Z"),
      Late: "Yes",
    });
  });

  for (const sheetName of ["Nights", "Movements"]) {
    test(`totals ${sheetName} to the reconciliation's change, closed and in all`, () => {
      const { totals } = readSheet(workbook, sheetName);

      assert.deepEqual(
        totals.map((total) => total["Change in card balances"]),
        [78.251, 77.251],
      );
    });
  }

  test("keeps numeric labels and slips as text", () => {
    const { rows } = readSheet(workbook, "Movements");

    assert.ok(rows.some((row) => row.Card === "000123"));
    assert.ok(rows.some((row) => row["Slip reference"] === "7008123456789012"));
  });

  test("is right to left in Arabic only, with frozen headers", () => {
    for (const { views } of arabicWorkbook.worksheets) {
      assertFields(views[0], { rightToLeft: true, state: "frozen", ySplit: 4 });
    }
    assert.equal(workbook.worksheets[0].views[0].rightToLeft, false);
  });
});

test("a later range opens with the earlier balances and omits the earlier movements", () => {
  assert.equal(readSheet(secondDayWorkbook, "Reconciliation").rows[0].Amount, 78.251);
  assert.equal(readSheet(secondDayWorkbook, "Movements").rows.length, 1);
});

test("a range without days has every sheet", async () => {
  const venue = await createTestVenue(server);

  const { worksheets } = await getWorkbook(server, venue.manager);

  assert.deepEqual(
    worksheets.map(({ name }) => name),
    [
      "Reconciliation",
      "Days",
      "Stands",
      "Payouts and fees",
      "Drawers",
      "Cash records",
      "Items",
      "Movements",
    ],
  );
});

for (const [currency, value, numFmt] of [
  ["JOD", 123.405, "#,##0.000"],
  ["ILS", 1234.05, "#,##0.00"],
]) {
  test(`an amount in ${currency} is a number formatted as ${numFmt}`, async () => {
    const fixture = await createVenueWithCard(server, { currency, balanceMinor: 123_405 });

    const { rows } = readSheet(
      await getWorkbook(server, fixture.manager),
      "Movements",
      (cell) => cell,
    );

    assert.deepEqual([rows[0].Amount.value, rows[0].Amount.numFmt], [value, numFmt]);
  });
}

for (const [note, expectedValue] of [
  ["=1+1", "=1+1"],
  ['</v><f>A1</f> & "شاي"', '</v><f>A1</f> & "شاي"'],
  ["a\uFFFFb", "ab"],
]) {
  test(`the note ${JSON.stringify(note)} is a text cell`, async () => {
    const fixture = await createVenueWithCard(server);
    await fixture.stand.bookCharge(fixture.card, 1000, { note });

    const { rows } = readSheet(await getWorkbook(server, fixture.manager), "Movements");

    assert.equal(rows.at(-1).Note, expectedValue);
  });
}

test("both languages have the same texts, with one for each movement type", () => {
  const [arabicText, englishText] = ["ar", "en"].map((language) => getWorkbookText(language, {}));

  assert.deepEqual(Object.keys(flattenObject(arabicText)), Object.keys(flattenObject(englishText)));
  assert.deepEqual(Object.keys(englishText.movementTypes).sort(), MOVEMENT_TYPES.toSorted());
});

for (const sheetName of ["Drawers", "Movements"]) {
  test(`${sheetName} names the default entrance in the workbook's language`, async () => {
    const fixture = await createVenueWithCard(server);
    await fixture.manager.patch(`/stands/${fixture.entrance.standId}`, { name: "المدخل" });

    const { rows } = readSheet(await getWorkbook(server, fixture.manager), sheetName);

    assert.equal(rows[0].Location, "Entrance");
  });
}
