import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import {
  assertError,
  assertFields,
  createTestVenue,
  setUpSharedServer,
} from "../../support/server/index.js";

const server = await setUpSharedServer();
const TEA = { name: "Tea", amountMinor: 750 };
const CAKE = { name: "Cake", amountMinor: 2000 };

let manager, stand, pricesVersion;

function putPrices(body) {
  return stand.put(`/stands/${stand.standId}/prices`, body);
}

beforeEach(async () => {
  ({ manager, stand } = await createTestVenue(server));
  ({ pricesVersion } = (await stand.syncOperations()).stand);
});

test("a change with the current pricesVersion increments it", async () => {
  const { body } = await putPrices({ prices: [TEA], pricesVersion });

  assertFields(body.stand, { prices: [TEA], pricesVersion: pricesVersion + 1 });
});

test("a change with a stale pricesVersion is refused", async () => {
  await putPrices({ prices: [TEA] });

  const response = await putPrices({ prices: [CAKE], pricesVersion });

  assertError(response, 409, "prices_changed");
  assert.deepEqual((await stand.syncOperations()).stand.prices, [TEA]);
});

test("a change without pricesVersion replaces any list", async () => {
  await putPrices({ prices: [TEA], pricesVersion });

  const { body } = await putPrices({ prices: [CAKE] });

  assert.deepEqual(body.stand.prices, [CAKE]);
});

test("one of two concurrent changes is saved", async () => {
  const responses = await Promise.all(
    [TEA, CAKE].map((price) => putPrices({ prices: [price], pricesVersion })),
  );

  assert.equal(responses.filter(({ body }) => body.stand).length, 1);
});

test("a rename of the stand keeps pricesVersion", async () => {
  const { body } = await manager.patch(`/stands/${stand.standId}`, { name: "Sahlab" });

  assert.equal(body.stand.pricesVersion, pricesVersion);
});
