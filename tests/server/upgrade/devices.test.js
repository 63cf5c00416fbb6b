import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { verifyLedger } from "@naqra/server/admin/verifyLedger";
import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import {
  connectOfflineClient,
  createNodeCrypto,
} from "../../simulation/support/connectOfflineClient.js";
import { createHttpClientFactory } from "../../simulation/support/httpTransport.js";
import { createManualTimers } from "../../simulation/support/manualTimers.js";
import { requireSuccess } from "../../support/server/index.js";
import {
  assertResponseIncludes,
  startUpgradedServer,
  VERSION_1_DEVICES,
  VERSION_1_REQUESTS,
  VERSION_1_RESPONSES,
} from "../../support/server/upgradedServer.js";

async function startServer(context) {
  const server = await startUpgradedServer();
  context.after(() => server.close());
  return server;
}

/** Opens a copy of a device's format version 1 files, and resolves with the synced client. */
async function syncUpgradedDevice({ app, clock, devices }, deviceName) {
  const { files, clockOffsetMs } = VERSION_1_DEVICES[deviceName];
  const client = connectOfflineClient({
    binding: devices[deviceName],
    requestTimers: createManualTimers(),
    syncTimers: createManualTimers(),
    adapters: {
      fileStorage: createFakeFileStorage(new Map(Object.entries(files))),
      clock: { now: () => clock.now() + clockOffsetMs },
      crypto: createNodeCrypto(randomUUID),
      crashReporter: { captureException: assert.ifError },
      createHttpClient: createHttpClientFactory(async (request) => {
        const response = await app.inject(request);
        return { status: response.statusCode, text: response.body };
      }),
    },
  });
  await client.startSync();
  return client;
}

async function syncUpgradedDevices(server) {
  for (const deviceName of Object.keys(VERSION_1_DEVICES)) {
    await syncUpgradedDevice(server, deviceName);
  }
}

async function assertQueuesBookedOnce({ pool, devices }) {
  for (const [url, expectedBody] of Object.entries(VERSION_1_RESPONSES.afterSync)) {
    await assertResponseIncludes(devices.manager, url, expectedBody);
  }
  assert.deepEqual(await verifyLedger(pool), []);
}

test("upgraded devices book their version 1 queues as release 1.0 did", async (context) => {
  const server = await startServer(context);

  await syncUpgradedDevices(server);

  await assertQueuesBookedOnce(server);
});

test("a version 1 queue that is sent twice is booked once", async (context) => {
  const server = await startServer(context);
  await syncUpgradedDevices(server);

  await syncUpgradedDevices(server);

  await assertQueuesBookedOnce(server);
});

test("the sync requests of the 1.0 app are booked as release 1.0 did", async (context) => {
  const server = await startServer(context);

  for (const { deviceName, body } of VERSION_1_REQUESTS.syncRequests) {
    await requireSuccess(server.devices[deviceName].post("/sync", body));
  }

  await assertQueuesBookedOnce(server);
});

test("an upgraded stand charges online after its first sync", async (context) => {
  const client = await syncUpgradedDevice(await startServer(context), "stand");
  const { staffId } = VERSION_1_DEVICES.stand;
  const fields = { type: "charge", staffId, cardUid: "04A1B2C3D4E501", amountMinor: 745 };

  const { errorCode, isOffline, card } = await client.submitOperation(
    client.createOperation(fields),
  );

  assert.deepEqual([errorCode, isOffline, card.balanceMinor], [null, false, 43_000]);
});
