import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import {
  assertError,
  countStatuses,
  createVenueWithCard,
  createVenueWithCharge,
  DAY_MS,
  listIds,
  raceRequests,
  requireSuccess,
  runConcurrently,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

describe("a repeated id", () => {
  test("returns 200 with the stored movement", async () => {
    const { stand, operation, charge } = await createVenueWithCharge(server);
    server.clock.advanceTime(DAY_MS);

    const { status, body } = await stand.sendOperation(operation);

    assert.equal(status, 200);
    assert.deepEqual(body.movement, charge);
    assert.equal(body.card.balanceMinor, 6500);
  });

  test("is deduplicated before the staff and card checks", async () => {
    const { venue, stand, card, operation } = await createVenueWithCharge(server);
    await venue.disableStaffMember(stand.staffId);
    await venue.holdCard(card);

    assert.equal((await stand.sendOperation(operation)).status, 200);
  });

  test("with another amount is an id_conflict", async () => {
    const { stand, operation } = await createVenueWithCharge(server);

    assertError(await stand.sendOperation({ ...operation, amountMinor: 1 }), 409, "id_conflict");
  });

  test("from another device is an id_conflict", async () => {
    const { venue, stand, operation } = await createVenueWithCharge(server);
    const otherDevice = await venue.addDevice(stand);

    assertError(await otherDevice.sendOperation(operation), 409, "id_conflict");
  });

  test("in another venue is a new movement", async () => {
    const { charge } = await createVenueWithCharge(server);
    const { stand, card } = await createVenueWithCard(server);

    assert.equal((await stand.sendCharge(card, 1, { id: charge.id })).status, 201);
  });

  test("returns the stored refusal online after the balance becomes sufficient", async () => {
    const { entrance, stand, card } = await createVenueWithCard(server);
    const operation = stand.buildCharge(card, 11_000);
    await stand.sendOperation(operation);
    await entrance.bookTopup(card, 5000);

    assertError(await stand.sendOperation(operation), 409, "short_balance");
  });
});

describe("concurrent requests", () => {
  test("100 charges on a card that covers 10 book exactly 10", async () => {
    const { venue, stand, card } = await createVenueWithCard(server);

    const responses = await runConcurrently(100, () => stand.sendCharge(card, 1000));

    assert.deepEqual(countStatuses(responses), { 201: 10, 409: 90 });
    assert.equal(await venue.getBalance(card), 0);
    assert.deepEqual(await verifyLedger(server.pool), []);
  });

  test("one id sent 50 times books once", async () => {
    const { venue, stand, card } = await createVenueWithCard(server);
    const operation = stand.buildCharge(card, 100);

    const responses = await runConcurrently(50, () => stand.sendOperation(operation));

    assert.deepEqual(countStatuses(responses), { 200: 49, 201: 1 });
    assert.equal(await venue.getBalance(card), 9900);
  });

  test("two syncs with the same operations book each once", async () => {
    const { venue, stand, card } = await createVenueWithCard(server);
    const operations = Array.from({ length: 20 }, () => stand.buildCharge(card, 100));

    const responses = await runConcurrently(2, () => stand.syncOperations(operations));

    const results = responses.flatMap((response) => response.results);
    assert.deepEqual(countStatuses(results), { applied: 20, duplicate: 20 });
    assert.equal(await venue.getBalance(card), 8000);
  });

  test("an undo racing a reversal credits once", async () => {
    const { venue, manager, stand, card, charge } = await createVenueWithCharge(server);

    const responses = await Promise.all([
      stand.sendCompensation("undo", charge),
      manager.sendCompensation("reversal", charge),
    ]);

    assert.deepEqual(countStatuses(responses), { 201: 1, 409: 1 });
    assert.equal(await venue.getBalance(card), 10_000);
  });

  test("a charge racing a refund spends the balance once", async () => {
    const { entrance, stand, card } = await createVenueWithCard(server);

    const responses = await Promise.all([
      stand.sendCharge(card, 10_000),
      entrance.sendRefund(card, 10_000),
    ]);

    assert.deepEqual(countStatuses(responses), { 201: 1, 409: 1 });
  });

  test("a request that the database refuses does not fail the others in its batch", async () => {
    const { venue, stand, card } = await createVenueWithCard(server);
    await server.pool.query("ALTER TABLE movements ADD CHECK (note <> 'Sale 10')");

    const responses = await runConcurrently(20, (index) =>
      stand.sendCharge(card, 100, { note: `Sale ${index}` }),
    );

    assert.deepEqual(countStatuses(responses), { 201: 19, 500: 1 });
    assert.equal(await venue.getBalance(card), 8100);
  });
});

describe("a charge racing a close", () => {
  async function createRace() {
    const { venue, stand, card, dayId } = await createVenueWithCard(server);
    const requests = [() => stand.bookCharge(card, 700), () => venue.closeDay(dayId)];
    return { venue, requests };
  }

  async function listDayCharges(venue) {
    const { days } = await requireSuccess(venue.manager.get("/days"));
    const details = await Promise.all(listIds(days).map(venue.getDay));
    return details.map(({ day, totals }) => [day.status, totals.chargedMinor]);
  }

  test("is in the closed day when it acquires the lock first", async () => {
    const { venue, requests } = await createRace();

    await raceRequests(server, venue, requests);

    assert.deepEqual(await listDayCharges(venue), [["closed", 700]]);
  });

  test("is only in a new day when the close acquires the lock first", async () => {
    const { venue, requests } = await createRace();

    await raceRequests(server, venue, requests.toReversed());

    assert.deepEqual(await listDayCharges(venue), [
      ["open", 700],
      ["closed", 0],
    ]);
  });
});
