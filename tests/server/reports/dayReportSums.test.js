import assert from "node:assert/strict";
import { test } from "node:test";
import { sumBy, uniq } from "es-toolkit";
import {
  assertFields,
  createVenueWithCard,
  getCsvRecords,
  parseCsvAmount,
  setUpSharedServer,
} from "../../support/server/index.js";
import { createVenueWithMixedTrade } from "../../support/server/mixedTrade.js";

const server = await setUpSharedServer();
const { venue, manager, dayId } = await createVenueWithMixedTrade(server);
const records = await getCsvRecords(manager, `/days/${dayId}/report.csv`);
const { day, totals, stands } = await venue.getDay(dayId);

function sumAmounts(standName, methodName) {
  const rows = records.filter(({ stand, method }) => stand === standName && method === methodName);
  return sumBy(rows, ({ amount }) => parseCsvAmount(amount));
}

function listTypes(predicate) {
  return uniq(records.filter(predicate).map(({ type }) => type)).sort();
}

test("each stand's card and cash rows add up to its sales and split cash", () => {
  const sums = stands.map(({ name }) => [sumAmounts(name, "card"), sumAmounts(name, "cash")]);

  assert.deepEqual(sums, [
    [8749, 0],
    [5500, 1500],
  ]);
  assert.deepEqual(
    sums,
    stands.map((stand) => [stand.chargedMinor, stand.cashPartMinor]),
  );
});

test("the entrance's cash rows add up to the expected cash", () => {
  assert.equal(sumAmounts("Main Gate", "cash"), 58_000);
  assert.equal(day.cashExpectedMinor, 58_000);
});

test("the entrance's terminal and bank transfer rows add up to top-ups less refunds", () => {
  assert.equal(sumAmounts("Main Gate", "terminal"), 17_000);
  assert.equal(sumAmounts("Main Gate", "bank_transfer"), 15_000);
  assertFields(totals, {
    terminalTopupMinor: 20_000,
    terminalRefundMinor: 3000,
    bankTransferTopupMinor: 15_000,
  });
});

test("money that moves back towards the guest is negative", () => {
  assert.deepEqual(
    listTypes(({ amount }) => amount.startsWith("-")),
    [
      "cash_part_void",
      "deposit_return",
      "promo_grant",
      "refund",
      "reversal",
      "tip_void",
      "topup_void",
      "transfer_out",
      "undo",
    ],
  );
});

test("only payments, charges, split cash and their compensations have a method", () => {
  assert.deepEqual(
    listTypes(({ method }) => method !== ""),
    [
      "cash_part",
      "cash_part_void",
      "charge",
      "refund",
      "refund_void",
      "reversal",
      "topup",
      "topup_void",
      "undo",
    ],
  );
});

test("the second day of a date has its number in the file name", async () => {
  const fixture = await createVenueWithCard(server);
  await fixture.venue.closeDay(fixture.dayId);
  const topup = await fixture.entrance.bookTopup(fixture.card, 1000);
  const secondDayId = (await fixture.venue.getMovement(topup)).dayId;

  const { headers } = await fixture.manager.get(`/days/${secondDayId}/report.csv`);

  assert.match(headers["content-disposition"], /naqra-day-2027-01-07-2\.csv/);
});
