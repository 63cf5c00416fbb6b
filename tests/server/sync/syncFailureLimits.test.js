import assert from "node:assert/strict";
import { describe, test } from "node:test";
import {
  assertError,
  assertFields,
  createTestVenue,
  generateUid,
  requireSuccess,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();

function buildFailingCharges(device, chargeCount) {
  return Array.from({ length: chargeCount }, () => device.buildCharge({ uid: generateUid() }, 500));
}

function getFirstPage({ manager }) {
  return requireSuccess(manager.get("/sync-failures"));
}

function dismissThrough({ manager }, failure) {
  return manager.post("/sync-failures/dismiss", { newestFailureId: failure.id });
}

for (const [description, operation] of [
  ["an object", { id: "ش".repeat(100_000), type: "charge" }],
  ["a string", "\u0000".repeat(100_000)],
  ["an array", Array(100_000).fill(1)],
]) {
  test(`a large operation that is ${description} is stored in at most 4096 bytes`, async () => {
    const venue = await createTestVenue(server);

    await venue.stand.syncOperations([operation]);

    const [failure] = await venue.listSyncFailures();
    assert.ok(Buffer.byteLength(JSON.stringify(failure.operation)) <= 4096);
  });
}

test("the summary of a large operation keeps its card and amount", async () => {
  const venue = await createTestVenue(server);
  const [charge] = buildFailingCharges(venue.stand, 1);

  await venue.stand.syncOperations([{ ...charge, note: "x".repeat(100_000) }]);

  const [failure] = await venue.listSyncFailures();
  assertFields(failure.operation, charge);
});

describe("after 230 failures of one device", () => {
  async function createVenueOverLimit() {
    const venue = await createTestVenue(server);
    const operations = buildFailingCharges(venue.stand, 230);
    await venue.stand.syncOperations(operations);
    return { venue, operations };
  }

  test("the newest stored failure counts 30 omitted ones", async () => {
    const { venue } = await createVenueOverLimit();

    const { syncFailures, totalCount } = await getFirstPage(venue);

    assert.deepEqual([syncFailures[0].omittedCount, totalCount], [30, 230]);
  });

  test("a repeated sync changes no count", async () => {
    const { venue, operations } = await createVenueOverLimit();

    await venue.stand.syncOperations(operations);

    assert.equal((await venue.getDashboard()).syncFailureCount, 230);
  });

  test("another device's failure is stored", async () => {
    const { venue } = await createVenueOverLimit();

    await venue.entrance.syncOperations([null]);

    assertFields((await venue.listSyncFailures())[0], { deviceId: venue.entrance.id });
  });

  test("dismissing them together includes the omitted ones", async () => {
    const { venue } = await createVenueOverLimit();
    const [newestFailure] = await venue.listSyncFailures();

    await requireSuccess(dismissThrough(venue, newestFailure));

    assertFields(await getFirstPage(venue), { syncFailures: [], totalCount: 0 });
  });
});

test("dismissing together keeps a failure that arrived after newestFailureId", async () => {
  const venue = await createTestVenue(server);
  await venue.stand.syncOperations(buildFailingCharges(venue.stand, 2));
  const [newestFailure] = await venue.listSyncFailures();
  const laterCharges = buildFailingCharges(venue.stand, 1);
  await venue.stand.syncOperations(laterCharges);

  await requireSuccess(dismissThrough(venue, newestFailure));

  assert.deepEqual(
    (await venue.listSyncFailures()).map(({ operation }) => operation),
    laterCharges,
  );
});

test("another venue's newestFailureId is not_found", async () => {
  const venue = await createTestVenue(server);
  await venue.stand.syncOperations([null]);
  const [failure] = await venue.listSyncFailures();

  const response = await dismissThrough(await createTestVenue(server), failure);

  assertError(response, 404, "not_found");
});
