import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  buildCashPart,
  createTestVenue,
  createVenueWithCard,
  createVenueWithCharge,
  DAY_MS,
  HOUR_MS,
  listIds,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();
const { clock } = server;

describe("undo", () => {
  test("restores the balance", async () => {
    const { stand, charge } = await createVenueWithCharge(server);

    const { body } = await stand.sendCompensation("undo", charge);

    assert.equal(body.card.balanceMinor, 10_000);
    assertFields(body.movement, { type: "undo", amountMinor: 3500, refMovementId: charge.id });
  });

  for (const [createdAfterMs, receivedAfterMs, expectedCode] of [
    [60_000, 70_000, undefined],
    [60_001, 60_001, "undo_expired"],
    [1000, 70_001, "undo_expired"],
    [-60_001, 1000, "undo_expired"],
  ]) {
    const timing = `created after ${createdAfterMs} ms and received after ${receivedAfterMs} ms`;
    test(`${timing} is ${expectedCode ?? "booked"}`, async () => {
      const { stand, charge } = await createVenueWithCharge(server);
      const createdAtDevice = new Date(clock.now() + createdAfterMs).toISOString();
      clock.advanceTime(receivedAfterMs);

      const response = await stand.sendCompensation("undo", charge, { createdAtDevice });

      assert.equal(response.body.code, expectedCode);
    });
  }

  test("is allowed once", async () => {
    const { stand, charge } = await createVenueWithCharge(server);
    await stand.bookCompensation("undo", charge);

    assertError(await stand.sendCompensation("undo", charge), 409, "already_compensated");
  });

  test("is refused from another device of the same stand", async () => {
    const { venue, stand, charge } = await createVenueWithCharge(server);
    const otherDevice = await venue.addDevice(stand);

    assertError(await otherDevice.sendCompensation("undo", charge), 403, "wrong_device");
  });

  test("cannot target an undo", async () => {
    const { stand, charge } = await createVenueWithCharge(server);
    const undo = await stand.bookCompensation("undo", charge);

    assertError(await stand.sendCompensation("undo", undo), 409, "not_reversible");
  });
});

describe("reversal", () => {
  test("copies the amount, method and stand of the charge", async () => {
    const { manager, stand, charge } = await createVenueWithCharge(server);
    clock.advanceTime(HOUR_MS);

    const reversal = await manager.bookCompensation("reversal", charge);

    assertFields(reversal, {
      amountMinor: 3500,
      method: "card",
      standId: stand.standId,
      staffId: manager.staffId,
      reason: "Wrong amount",
    });
  });

  test("lowers the selling stand's total and count", async () => {
    const { manager, stand, card, charge } = await createVenueWithCharge(server);
    await stand.bookCharge(card, 1000);

    await manager.bookCompensation("reversal", charge);

    const { body } = await stand.get(`/stands/${stand.standId}/today`);
    assertFields(body, { chargedMinor: 1000, chargeCount: 1 });
  });

  test("is refused after the charge's day has closed", async () => {
    const { venue, manager, charge } = await createVenueWithCharge(server);
    await venue.closeDay(charge.dayId);

    assertError(await manager.sendCompensation("reversal", charge), 409, "day_closed");
  });

  test("cannot target another venue's charge", async () => {
    const { charge } = await createVenueWithCharge(server);
    const { manager } = await createTestVenue(server);

    assertError(await manager.sendCompensation("reversal", charge), 409, "unknown_movement");
  });

  test("credits the replacement of the charged card", async () => {
    const { venue, manager, card, charge } = await createVenueWithCharge(server);
    const newCard = await venue.replaceCard(card);

    await manager.bookCompensation("reversal", charge);

    assert.deepEqual([await venue.getBalance(card), await venue.getBalance(newCard)], [0, 10_000]);
  });
});

for (const [role, type] of [
  ["stand", "undo"],
  ["manager", "reversal"],
]) {
  test(`the ${type} of a split also voids its cash part`, async () => {
    const { venue, stand, card } = await createVenueWithCard(server, { type: "night" });
    const charge = await stand.bookCharge(card, 10_000, buildCashPart(3000));

    await venue[role].bookCompensation(type, charge);

    const [cashPartVoid] = await venue.listMovements("type=cash_part_void");
    assertFields(cashPartVoid, { amountMinor: 3000, method: "cash", standId: stand.standId });
    assert.equal(await venue.getBalance(card), 10_000);
  });
}

describe("top-up void", () => {
  async function createVenueWithTopup() {
    const fixture = await createVenueWithCard(server, { balanceMinor: 0 });
    return { ...fixture, topup: await fixture.entrance.bookTopup(fixture.card, 5000) };
  }

  test("debits the card and restores validUntil", async () => {
    const { entrance, topup } = await createVenueWithTopup();

    const { body } = await entrance.sendCompensation("topup_void", topup);

    assertFields(body.card, { balanceMinor: 0, validUntil: null });
  });

  test("by the entrance expires after 60 s", async () => {
    const { entrance, topup } = await createVenueWithTopup();
    clock.advanceTime(60_001);

    assertError(await entrance.sendCompensation("topup_void", topup), 409, "undo_expired");
  });

  test("by a manager has no time limit while the day is open", async () => {
    const { manager, topup } = await createVenueWithTopup();
    clock.advanceTime(2 * DAY_MS);

    assert.equal((await manager.sendCompensation("topup_void", topup)).status, 201);
  });

  test("by a manager requires a reason", async () => {
    const { manager, topup } = await createVenueWithTopup();

    const response = await manager.sendCompensation("topup_void", topup, { reason: undefined });

    assertError(response, 400, "reason_required");
  });

  test("is refused when the balance is below the top-up's amount", async () => {
    const { entrance, stand, card, topup } = await createVenueWithTopup();
    await stand.bookCharge(card, 1);

    assertError(await entrance.sendCompensation("topup_void", topup), 409, "short_balance");
  });

  test("cannot target a charge", async () => {
    const { manager, charge } = await createVenueWithCharge(server);

    assertError(await manager.sendCompensation("topup_void", charge), 409, "not_reversible");
  });
});

describe("movement detail", () => {
  test("marks a charge in an open day as reversible", async () => {
    const { venue, charge } = await createVenueWithCharge(server);

    assertFields(await venue.getMovement(charge), { isReversible: true, compensationId: null });
  });

  test("marks a charge in a closed day as not reversible", async () => {
    const { venue, charge } = await createVenueWithCharge(server);
    await venue.closeDay(charge.dayId);

    assert.equal((await venue.getMovement(charge)).isReversible, false);
  });

  test("links an undone charge to its compensation", async () => {
    const { venue, stand, charge } = await createVenueWithCharge(server);
    const { id } = await stand.bookCompensation("undo", charge);

    assertFields(await venue.getMovement(charge), { isReversible: false, compensationId: id });
  });

  test("includes cashPartMinor for a split", async () => {
    const { venue, stand, card } = await createVenueWithCard(server, { type: "night" });
    const charge = await stand.bookCharge(card, 10_000, buildCashPart(750));

    assert.equal((await venue.getMovement(charge)).cashPartMinor, 750);
  });
});

describe("movement list", () => {
  test("pages newest first, unaffected by a movement booked between pages", async () => {
    const { manager, stand, card } = await createVenueWithCard(server);
    const charges = Array.from({ length: 60 }, () => stand.buildCharge(card, 1));
    await stand.syncOperations(charges);

    const { body: firstPage } = await manager.get("/movements?type=charge&cursor=");
    await stand.bookCharge(card, 1);
    const { body: lastPage } = await manager.get(
      `/movements?type=charge&cursor=${firstPage.nextCursor}`,
    );

    assert.deepEqual(
      listIds([...firstPage.movements, ...lastPage.movements]),
      listIds(charges).reverse(),
    );
    assert.equal(lastPage.nextCursor, null);
  });

  test("filters by day and stand", async () => {
    const { venue, stand, card, charge } = await createVenueWithCharge(server);
    clock.advanceTime(DAY_MS);
    await stand.bookCharge(card, 1);

    const movements = await venue.listMovements(`dayId=${charge.dayId}&standId=${stand.standId}`);

    assert.deepEqual(listIds(movements), [charge.id]);
  });
});
