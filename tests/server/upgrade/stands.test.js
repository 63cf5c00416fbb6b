import assert from "node:assert/strict";
import { after, test } from "node:test";
import { getSettlement } from "../../support/server/settlementActions.js";
import { startUpgradedServer } from "../../support/server/upgradedServer.js";

const server = await startUpgradedServer();
const { manager } = server.devices;
after(() => server.close());

const SHARED_NAME = "بار الأرز";
const stands = (await getSettlement(manager)).stands.filter(({ name }) => name === SHARED_NAME);

test("two stands that release 1.0 gave one name have different display names", () => {
  assert.deepEqual(
    stands.map(({ displayName }) => displayName),
    [`${SHARED_NAME} (1)`, `${SHARED_NAME} (2)`],
  );
});

test("the dashboard tells them apart", async () => {
  const { body } = await manager.get("/dashboard");

  assert.deepEqual(
    body.stands
      .filter(({ name }) => name === SHARED_NAME)
      .map(({ displayName }) => displayName)
      .sort(),
    [`${SHARED_NAME} (1)`, `${SHARED_NAME} (2)`],
  );
});

test("one of them can change its commission and keep the name", async () => {
  const settings = { name: SHARED_NAME, commissionBasisPoints: 700 };

  assert.equal((await manager.patch(`/stands/${stands[0].id}`, settings)).status, 200);
});
