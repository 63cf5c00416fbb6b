import assert from "node:assert/strict";
import { after, test } from "node:test";
import { listIds, requireSuccess, runAdminCommand } from "../../support/server/index.js";
import {
  assertResponseIncludes,
  startUpgradedServer,
  VERSION_1_REQUESTS,
  VERSION_1_RESPONSES,
} from "../../support/server/upgradedServer.js";

// No test of this file books a movement, so they share one database.
const server = await startUpgradedServer();
const { devices } = server;
const { bookedOperations, refusedOperations } = VERSION_1_REQUESTS;
after(() => server.close());

const { "/activity/corrections": correctionPage, ...bodiesByUrl } = VERSION_1_RESPONSES.beforeSync;

for (const [url, expectedBody] of Object.entries(bodiesByUrl)) {
  test(`GET ${url} returns the values that release 1.0 returned`, async () => {
    await assertResponseIncludes(devices.manager, url, expectedBody);
  });
}

test("the corrections of release 1.0 keep their totals beside the replacements", async () => {
  const listTotals = ({ corrections }) =>
    corrections.flatMap(({ date, staffId, staffName, standName = null, totals }) =>
      totals.map((total) => ({ date, staffId, staffName, standName, ...total })),
    );

  const totals = listTotals(await requireSuccess(devices.manager.get("/activity/corrections")));

  assert.deepEqual(
    new Set(totals.filter(({ kind }) => kind !== "replacement")),
    new Set(listTotals(correctionPage)),
  );
});

test("verify-ledger passes on the migrated database", async () => {
  const { exitCode, output } = await runAdminCommand(server.database, ["verify-ledger"]);

  assert.equal(exitCode, 0, output);
});

test("a balance link of release 1.0 shows its card's balance", async () => {
  const page = await requireSuccess(devices.manager.get(VERSION_1_RESPONSES.balanceLinkPath));

  assert.match(page, /6\.500/);
});

for (const label of ["أحمد", "هبة", "إيمان", "مؤمن", "آلاء", "وائل\u200F"]) {
  test(`a search finds the label ${label} that release 1.0 stored`, async () => {
    const card = VERSION_1_RESPONSES.beforeSync["/cards"].cards.find((row) => row.label === label);

    const response = await devices.entrance.get(`/cards?label=${encodeURIComponent(label)}`);

    assert.deepEqual(listIds(response.body.cards), [card.id]);
  });
}

test("an online replay of each operation that release 1.0 booked returns its movement", async () => {
  const replays = bookedOperations.filter(({ operation }) => operation.type !== "cancel");

  const responses = await Promise.all(
    replays.map(({ deviceName, operation }) => devices[deviceName].sendOperation(operation)),
  );

  assert.deepEqual(
    responses.map(({ status, body }) => [status, body.movement?.id ?? body.message]),
    replays.map(({ operation }) => [200, operation.id]),
  );
});

test("a queued replay of each operation that release 1.0 booked is a duplicate", async () => {
  const responses = await Promise.all(
    bookedOperations.map(({ deviceName, operation }) =>
      devices[deviceName].syncOperations([operation]),
    ),
  );

  assert.deepEqual(
    responses.map(({ results: [{ id, status }] }) => [id, status]),
    bookedOperations.map(({ operation }) => [operation.id, "duplicate"]),
  );
});

for (const { deviceName, operation, code } of refusedOperations) {
  test(`a replay of an operation that release 1.0 refused returns ${code}`, async () => {
    const response = await devices[deviceName].sendOperation(operation);

    assert.equal(response.body.code, code);
  });
}
