import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import {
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
  const valuesByName = ["dayId", "standId", "type", "review"].map((name) => [
    name,
    fc.constantFrom(...movements.map((movement) => movement[name])),
  ]);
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

test("a cursor continues a filtered list", async () => {
  const { venue, manager, stand, card } = await createVenueWithCard(server);
  const charges = Array.from({ length: 52 }, () => stand.buildCharge(card, 1));
  await stand.syncOperations(charges);
  const { nextCursor } = (await manager.get(`/movements?standId=${stand.standId}`)).body;

  const movements = await venue.listMovements(`standId=${stand.standId}&cursor=${nextCursor}`);

  assert.deepEqual(listIds(movements), listIds([charges[1], charges[0]]));
});

for (const filterName of ["standId", "dayId"]) {
  test(`another venue's ${filterName} lists nothing`, async () => {
    const { charge } = await createVenueWithCharge(server);
    const otherVenue = await createTestVenue(server);

    assert.deepEqual(await otherVenue.listMovements(`${filterName}=${charge[filterName]}`), []);
  });
}
