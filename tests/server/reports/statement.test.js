import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { parse } from "csv-parse/sync";
import {
  assertFields,
  assertRecords,
  createVenueWithCard,
  DAY_MS,
  getCsvRecords,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";
import { createVenueWithSettledDay } from "../../support/server/settledVenue.js";
import {
  buildFee,
  buildPayout,
  changeStand,
  getStatement,
  JANUARY,
  recordStandEntry,
} from "../../support/server/settlementActions.js";

const server = await setUpSharedServer();
const TEA = { name: "Tea", amountMinor: 500 };

function sellTea({ stand, card }, quantity) {
  return stand.bookCharge(card, quantity * TEA.amountMinor, { items: [{ ...TEA, quantity }] });
}

function getCsvUrl(stand, query = JANUARY) {
  return `/stands/${stand.standId}/statement.csv?${query}`;
}

describe("a statement's items", () => {
  test("add up over sales, without an undone sale", async () => {
    const fixture = await createVenueWithCard(server);
    const { venue, stand, dayId } = fixture;
    await sellTea(fixture, 2);
    await sellTea(fixture, 3);
    await stand.bookCompensation("undo", await sellTea(fixture, 4));
    await venue.closeDay(dayId);

    const { items } = await getStatement(stand, stand);

    assert.deepEqual(items, [{ ...TEA, quantity: 5, totalMinor: 2500 }]);
  });

  test("count a late undo in the day that books it", async () => {
    const fixture = await createVenueWithCard(server);
    const { venue, stand, dayId } = fixture;
    const undo = stand.buildCompensation("undo", await sellTea(fixture, 2));
    server.clock.advanceTime(DAY_MS);
    await venue.closeDay(dayId);
    await stand.syncOperations([undo]);
    await venue.closeDay((await venue.getMovement(undo)).dayId);

    const { items } = await getStatement(stand, stand, "from=2027-01-08&to=2027-01-08");

    assertRecords(items, [{ quantity: -2, totalMinor: -1000 }]);
  });
});

describe("tips of two staff members, of which one is undone, at 10% commission", () => {
  async function getStatementWithTips() {
    const fixture = await createVenueWithCard(server);
    const { venue, stand, card, dayId } = fixture;
    await venue.changeSettings({ tipsAllowed: true });
    await changeStand(fixture, { commissionBasisPoints: 1000 });
    const { id: staffId } = await venue.addStaffMember({ role: "seller", standId: stand.standId });
    const secondDevice = await venue.addDevice({ ...stand, staffId });
    await stand.bookCharge(card, 1000, { tipMinor: 200 });
    await secondDevice.bookCharge(card, 1000, { tipMinor: 300 });
    await stand.bookCompensation("undo", await stand.bookCharge(card, 1000, { tipMinor: 900 }));
    await venue.closeDay(dayId);
    return getStatement(stand, stand);
  }

  test("are owed in full", async () => {
    const { totals } = await getStatementWithTips();

    assertFields(totals, { commissionMinor: 200, tipMinor: 500, owedMinor: 2300 });
  });

  test("are totalled for each staff member", async () => {
    assertRecords((await getStatementWithTips()).tips, [
      { name: "Nour", tipMinor: 300 },
      { name: "Samir", tipMinor: 200 },
    ]);
  });
});

describe("a statement", () => {
  test("holds nothing of another stand", async () => {
    const fixture = await createVenueWithCard(server);
    const { venue, manager, stand, dayId } = fixture;
    const otherStand = await venue.addStand({ name: "Toys" });
    await sellTea(fixture, 2);
    await recordStandEntry(manager, stand, buildFee(300));
    await venue.closeDay(dayId);

    const statement = await getStatement(otherStand, otherStand);

    assertFields(statement, { days: [], items: [], tips: [], entries: [], owedMinor: 0 });
  });

  test("reports the sales of an open day apart from the amount owed", async () => {
    const fixture = await createVenueWithSettledDay(server);
    await sellTea(fixture, 2);

    const statement = await getStatement(fixture.stand, fixture.stand);

    assertFields(statement, { openChargedMinor: 1000, owedMinor: 3062, items: [] });
  });
});

test("the full range runs from the first day to today", async () => {
  const { manager } = await createVenueWithSettledDay(server);
  server.clock.advanceTime(60 * DAY_MS);

  const range = await requireSuccess(manager.get("/report-range"));

  assert.deepEqual(range, { from: "2027-01-07", to: "2027-03-09" });
});

describe("a statement file", () => {
  test("ends with its total and currency", async () => {
    const { stand } = await createVenueWithSettledDay(server);

    const records = await getCsvRecords(stand, getCsvUrl(stand));

    assertFields(records.at(-1), { date: "total", payable: "3.062", currency: "JOD" });
  });

  test("is named after its stand, without the name's punctuation", async () => {
    const fixture = await createVenueWithSettledDay(server);
    await changeStand(fixture, { name: '../كنافة "2"' });

    const { headers } = await fixture.stand.get(getCsvUrl(fixture.stand));

    const fileName = decodeURIComponent(headers["content-disposition"].split("UTF-8''")[1]);
    assert.equal(fileName, "naqra-statement-كنافة-2-2027-01-01-2027-01-31.csv");
  });

  test("with lang starts with a summary that adds up to the amount owed", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);
    await recordStandEntry(manager, stand, buildPayout(1000, 3062));

    const url = getCsvUrl(stand, "from=2027-01-08&to=2027-01-08&lang=en");
    const rows = parse(await requireSuccess(stand.get(url)), {
      bom: true,
      relax_column_count: true,
    });

    assert.deepEqual(
      rows.map((row) => row.join("|")),
      [
        "Statement|Mulled Drinks|Winter Market",
        "Dates|2027-01-08|2027-01-08",
        "Currency|JOD",
        "",
        "Card sales|0.000",
        "Earned|0.000",
        "Paid|-1.000",
        "Balance of other dates|3.062",
        "Still owed|2.062",
        "",
        "Date|Type|Amount|Details",
        "2027-01-08|Payment|-1.000|Cash",
      ],
    );
  });

  test("keeps a reason that looks like a formula as text", async () => {
    const { manager, stand } = await createVenueWithSettledDay(server);
    await recordStandEntry(manager, stand, buildFee(1000, { reason: "=1+1" }));

    const text = await requireSuccess(stand.get(getCsvUrl(stand, `${JANUARY}&lang=ar`)));

    assert.match(text, /رسوم,-1\.000,'=1\+1/);
  });
});
