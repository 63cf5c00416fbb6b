import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import {
  assertRecords,
  buildCashPart,
  copyMovement,
  createTestDatabase,
  createTestVenue,
  createVenueWithCard,
  createVenueWithCharge,
  createVenueWithOverdraft,
  setUpTestServer,
  startTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();
const { pool } = server;

/** Runs `statement` with `:chargeId`, `:dayId`, `:cardId` and `:venueId` replaced. */
function runStatement(statement, { venue, card, charge, dayId }) {
  const ids = { chargeId: charge.id, dayId, cardId: card.id, venueId: venue.id };
  return pool.query(statement.replace(/:(\w+Id)/g, (_match, name) => `'${ids[name]}'`));
}

async function createVenueWithClosedDay() {
  const fixture = await createVenueWithCharge(server);
  await fixture.venue.closeDay(fixture.dayId);
  return fixture;
}

describe("PostgreSQL refuses", () => {
  for (const [statement, expectedError] of [
    ["DELETE FROM movements WHERE id = :chargeId", /append-only/],
    ["TRUNCATE movements", /append-only/],
    ["UPDATE movements SET amount_minor = 1 WHERE id = :chargeId", /only a pending review/],
    ["UPDATE movements SET review = 'pending' WHERE id = :chargeId", /only a pending review/],
    ["UPDATE days SET cash_counted_minor = 1 WHERE id = :dayId", /day is closed/],
    ["DELETE FROM days WHERE id = :dayId", /day is closed/],
    ["UPDATE day_totals SET amount_minor = 1 WHERE day_id = :dayId", /day is closed/],
    ["DELETE FROM day_totals WHERE day_id = :dayId", /day is closed/],
    ["UPDATE hour_totals SET amount_minor = 1 WHERE day_id = :dayId", /day is closed/],
    [
      "UPDATE day_commissions SET commission_basis_points = 1 WHERE day_id = :dayId",
      /day is closed/,
    ],
    ["TRUNCATE days CASCADE", /closed days/],
    ["TRUNCATE day_totals", /closed days/],
    ["TRUNCATE hour_totals", /closed days/],
    ["TRUNCATE day_commissions", /closed days/],
    ["UPDATE venues SET currency = 'ILS' WHERE id = :venueId", /currency is fixed/],
    ["UPDATE cards SET status = 'replaced' WHERE id = :cardId", { code: "23514" }],
    ["DELETE FROM cards WHERE id = :cardId", { constraint: "movements_card_id_fkey" }],
  ]) {
    test(statement, async () => {
      const fixture = await createVenueWithClosedDay();

      await assert.rejects(runStatement(statement, fixture), expectedError);
    });
  }

  test("a movement in a closed day", async () => {
    const { charge } = await createVenueWithClosedDay();

    await assert.rejects(copyMovement(pool, charge), /day is closed/);
  });

  test("a change to the amount of a movement under review", async () => {
    const fixture = await createVenueWithOverdraft(server);
    const statement =
      "UPDATE movements SET review = 'accepted', amount_minor = 1 WHERE id = :chargeId";

    await assert.rejects(runStatement(statement, fixture), /only a pending review/);
  });

  test("a movement of an unknown device", async () => {
    const { charge } = await createVenueWithCharge(server);

    await assert.rejects(copyMovement(pool, charge, { device_id: charge.id }), {
      constraint: "day_totals_device_id_fkey",
    });
  });

  test("a movement with an amount of 0", async () => {
    const { charge } = await createVenueWithCharge(server);

    await assert.rejects(copyMovement(pool, charge, { amount_minor: 0 }), {
      constraint: "movements_amount_minor_check",
    });
  });

  test("a reversal of an undone charge", async () => {
    const { stand, charge } = await createVenueWithCharge(server);
    const undo = await stand.bookCompensation("undo", charge);

    await assert.rejects(copyMovement(pool, undo, { type: "reversal" }), {
      constraint: "movements_compensated_once",
    });
  });

  test("a second cash part of a charge", async () => {
    const { charge } = await createVenueWithCharge(server);
    const columns = { type: "cash_part", parent_movement_id: charge.id };

    await assert.rejects(copyMovement(pool, charge, columns, 2), {
      constraint: "movements_one_part_per_type",
    });
  });

  for (const [description, type, constraint] of [
    ["a part without a parent", "cash_part", "movements_part_has_parent"],
    ["a compensation without a target", "undo", "movements_compensation_has_target"],
    ["a movement of an unknown type", "voucher", "movements_type_check"],
  ]) {
    test(description, async () => {
      const { charge } = await createVenueWithCharge(server);

      await assert.rejects(copyMovement(pool, charge, { type }), { constraint });
    });
  }

  test("a second open day with the same date", async () => {
    const fixture = await createVenueWithCharge(server);
    const statement =
      "INSERT INTO days (id, venue_id, date) VALUES (gen_random_uuid(), :venueId, '2027-01-07')";

    await assert.rejects(runStatement(statement, fixture), {
      constraint: "days_one_open_per_date",
    });
  });
});

describe("the ledger verification reports", () => {
  async function listMismatches(recordId) {
    return (await verifyLedger(pool)).filter((line) => line.includes(recordId)).join("\n");
  }

  test("a day total that differs from its movements", async () => {
    const fixture = await createVenueWithCharge(server);

    await runStatement("DELETE FROM day_totals WHERE day_id = :dayId AND type = 'charge'", fixture);

    assert.match(await listMismatches(fixture.dayId), /the charge total/);
  });

  test("a part whose parent is compensated without it", async () => {
    const { stand, card } = await createVenueWithCard(server);
    const split = stand.buildCharge(card, 1000, buildCashPart(500));
    await stand.syncOperations([split]);

    await copyMovement(pool, split, { type: "undo", ref_movement_id: split.id });

    assert.match(await listMismatches(split.cashPart.id), /cash_part is not compensated/);
  });

  test("an hour total that differs from its movements", async () => {
    const fixture = await createVenueWithCharge(server);

    await runStatement("UPDATE hour_totals SET amount_minor = 1 WHERE day_id = :dayId", fixture);

    assert.match(await listMismatches(fixture.dayId), /the charge total of hour/);
  });

  test("a closed day's expected cash that differs from its movements", async () => {
    const fixture = await createVenueWithCharge(server);
    await runStatement("UPDATE day_totals SET amount_minor = 1 WHERE day_id = :dayId", fixture);

    await fixture.venue.closeDay(fixture.dayId);

    assert.match(await listMismatches(fixture.dayId), /cashExpectedMinor is 1, .* 10000/);
  });
});

test("a SQL_ASCII database stores and finds Arabic text", async (context) => {
  const asciiServer = await startTestServer({
    database: await createTestDatabase({ encoding: "SQL_ASCII" }),
  });
  context.after(() => asciiServer.close());
  const venue = await createTestVenue(asciiServer);
  const card = await venue.addActiveCard({ label: "ضيف ٧ É", balanceMinor: 1 });
  await venue.addSpareCard({ label: "صيف ٧ É" });
  const charge = await venue.stand.bookCharge(card, 1, { note: "سحلب 🎄" });

  const { body } = await venue.manager.get(`/cards?query=${encodeURIComponent("ضيف 7 é")}`);

  assertRecords(body.cards, [{ label: "ضيف ٧ É" }]);
  assert.equal((await venue.getMovement(charge)).note, "سحلب 🎄");
});
