import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  buildCashPart,
  createVenueWithCard,
  createVenueWithCharge,
  setUpSharedServer,
} from "../../support/server/index.js";

const ITEMS = [
  { name: "سحلب", amountMinor: 1500, quantity: 2 },
  { name: "Tea", amountMinor: 500, quantity: 1 },
];

const server = await setUpSharedServer();

describe("items", () => {
  test("are stored with their charge, in order", async () => {
    const { venue, stand, card } = await createVenueWithCard(server);

    const charge = await stand.bookCharge(card, 3500, { items: ITEMS });

    assert.deepEqual(charge.items, ITEMS);
    assert.deepEqual((await venue.getMovement(charge)).items, ITEMS);
  });

  test("of a queued replay make it a duplicate when they are equal", async () => {
    const { stand, card } = await createVenueWithCard(server);
    const operation = stand.buildCharge(card, 3500, { items: ITEMS });
    await stand.bookOperation(operation);

    const { results } = await stand.syncOperations([operation]);

    assert.equal(results[0].status, "duplicate");
  });

  test("that differ under a booked id return id_conflict", async () => {
    const { stand, card } = await createVenueWithCard(server);
    const operation = stand.buildCharge(card, 3500, { items: ITEMS });
    await stand.bookOperation(operation);

    const response = await stand.sendOperation({ ...operation, items: ITEMS.slice(1) });

    assertError(response, 409, "id_conflict");
  });
});

test("a queued operation with an unknown field is rejected", async () => {
  const { stand, card } = await createVenueWithCard(server);

  const { results } = await stand.syncOperations([
    stand.buildCharge(card, 3500, { discountMinor: 500 }),
  ]);

  assert.equal(results[0].status, "rejected");
});

test("a cash part names its charge in parentMovementId and refMovementId", async () => {
  const { venue, stand, card } = await createVenueWithCard(server);
  const split = stand.buildCharge(card, 10_000, buildCashPart(500));

  await stand.syncOperations([split]);

  assertFields(await venue.getMovement(split.cashPart), {
    parentMovementId: split.id,
    refMovementId: split.id,
  });
});

test("a booked charge states its balanceChangeMinor", async () => {
  const { charge } = await createVenueWithCharge(server);

  assert.equal(charge.balanceChangeMinor, -3500);
});

for (const [type, fields, isCancel] of [
  ["cancel", {}, true],
  ["topup_void", { reason: "request_cancelled" }, false],
]) {
  test(`isCancel is ${isCancel} for a queued ${type} with reason request_cancelled`, async () => {
    const { venue, entrance, card } = await createVenueWithCard(server);
    const operation = entrance.buildCompensation(
      type,
      await entrance.bookTopup(card, 1000),
      fields,
    );

    await entrance.syncOperations([operation]);

    assertFields(await venue.getMovement(operation), { reason: "request_cancelled", isCancel });
  });
}
