import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
  assertError,
  createTestVenue,
  createVenueWithCard,
  createVenueWithCharge,
  DAY_MS,
  listIds,
  setUpTestServer,
} from "../../support/server/index.js";

const server = await setUpTestServer();

/** The reversal belongs to the first day, so the two days' movements interleave. */
async function createVenueWithTwoDays() {
  const { venue, manager, stand, card, charge } = await createVenueWithCharge(server);
  const otherStand = await venue.addStand({ name: "Falafel" });
  server.clock.advanceTime(DAY_MS);
  await otherStand.bookCompensation("undo", await otherStand.bookCharge(card, 100));
  await manager.bookCompensation("reversal", charge);
  await stand.syncOperations([stand.buildCharge(card, 12_000)]);
  return venue;
}

test("every combination of filters lists the matching movements, newest first", async () => {
  const venue = await createVenueWithTwoDays();
  const movements = await venue.listMovements();
  const valuesByName = ["dayId", "standId", "type", "review", "staffId", "amountMinor"].map(
    (name) => [name, fc.constantFrom(...movements.map((movement) => movement[name]))],
  );
  const filterSets = fc.record(Object.fromEntries(valuesByName), { requiredKeys: [] });

  async function assertFilteredList(filters) {
    const expectedMovements = movements.filter((movement) =>
      Object.entries(filters).every(([name, value]) => movement[name] === value),
    );

    const listedMovements = await venue.listMovements(new URLSearchParams(filters));

    assert.deepEqual(listIds(listedMovements), listIds(expectedMovements));
  }

  await fc.assert(fc.asyncProperty(filterSets, assertFilteredList), { seed: 1, numRuns: 150 });
});

for (const slipRef of ["AB-007", "ab-007", " AB-٠٠٧ "]) {
  test(`slipRef "${slipRef}" finds only the slip AB-007`, async () => {
    const { venue, entrance, card } = await createVenueWithCard(server);
    const topup = await entrance.bookTopup(card, 100, { method: "terminal", slipRef: "AB-007" });
    await entrance.bookTopup(card, 100, { method: "terminal", slipRef: "AB-0071" });

    const movements = await venue.listMovements(new URLSearchParams({ slipRef }));

    assert.deepEqual(listIds(movements), [topup.id]);
  });
}

test("timestamps in from and to select a queued charge by the time that it occurred", async () => {
  const { venue, stand, card } = await createVenueWithCard(server);
  server.clock.advanceTime(1);
  const charge = stand.buildCharge(card, 100);
  server.clock.advanceTime(1);
  await stand.syncOperations([charge, stand.buildCharge(card, 100)]);

  const time = charge.createdAtDevice;
  const movements = await venue.listMovements(`from=${time}&to=${time}`);

  assert.deepEqual(listIds(movements), [charge.id]);
});

test("dates in from and to select whole business dates", async () => {
  const { venue, stand, card } = await createVenueWithCard(server);
  const charges = [];
  for (const time of ["01T05:59:59.999", "01T06:00:00", "02T05:59:59.999", "02T06:00:00"]) {
    server.clock.advanceTime(Date.parse(`2027-02-${time}+03:00`) - server.clock.now());
    charges.push(await stand.bookCharge(card, 100));
  }

  const movements = await venue.listMovements("from=2027-02-01&to=2027-02-01");

  assert.deepEqual(listIds(movements), listIds([charges[2], charges[1]]));
});

for (const query of [
  "amountMinor=3.5",
  "amountMinor=0",
  "slipRef=%00",
  "method=cheque",
  "from=yesterday",
  "from=2027-01-08&to=2027-01-07",
]) {
  test(`${query} is invalid`, async () => {
    const { manager } = await createTestVenue(server);

    assertError(await manager.get(`/movements?${query}`), 400, "invalid_input");
  });
}

test("method selects the payments of one method", async () => {
  const { venue, entrance, card } = await createVenueWithCard(server);
  const topup = await entrance.bookTopup(card, 7000, { method: "terminal", slipRef: "A1" });

  const movements = await venue.listMovements("method=terminal");

  assert.deepEqual(
    movements.map(({ id }) => id),
    [topup.id],
  );
});

test("a cursor continues a filtered list", async () => {
  const { venue, manager, stand, card } = await createVenueWithCard(server);
  const charges = Array.from({ length: 52 }, () => stand.buildCharge(card, 1));
  await stand.syncOperations(charges);
  const { nextCursor } = (await manager.get(`/movements?standId=${stand.standId}`)).body;

  const movements = await venue.listMovements(`standId=${stand.standId}&cursor=${nextCursor}`);

  assert.deepEqual(listIds(movements), listIds([charges[1], charges[0]]));
});

for (const filterName of ["standId", "dayId", "staffId", "cardId", "amountMinor"]) {
  test(`another venue's ${filterName} lists nothing`, async () => {
    const { charge } = await createVenueWithCharge(server);
    const otherVenue = await createTestVenue(server);

    assert.deepEqual(await otherVenue.listMovements(`${filterName}=${charge[filterName]}`), []);
  });
}
