import { randomUUID } from "node:crypto";
import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { createFakeSecureStorage } from "../../../dev/fakes/createFakeSecureStorage.js";
import { createPreferencesStore } from "../../../mobile/src/stores/createPreferencesStore.js";
import { createSessionStore } from "../../../mobile/src/stores/createSessionStore.js";
import { createDisk } from "../../simulation/disk.js";
import {
  connectOfflineClient,
  createNodeCrypto,
} from "../../simulation/support/connectOfflineClient.js";
import { createHttpClientFactory } from "../../simulation/support/httpTransport.js";
import devices from "../../support/fixtures/formatVersion1/devices.json";
import responses from "../../support/fixtures/formatVersion1/responses.json";

/** Returns adapters over a copy of a device's format version 1 storage, without a network. */
function createAdapters({ files, secureItems, clockOffsetMs }) {
  return {
    fileStorage: createFakeFileStorage(new Map(Object.entries(files))),
    secureStorage: createFakeSecureStorage(new Map(Object.entries(secureItems))),
    clock: { now: () => Date.parse(responses.time) + clockOffsetMs },
    crypto: createNodeCrypto(randomUUID),
    createHttpClient: createHttpClientFactory(async () => null),
  };
}

function openClient(device, adapterOverrides) {
  const adapters = { ...createAdapters(device), ...adapterOverrides };
  return connectOfflineClient({ adapters, binding: device });
}

test("restores a version 1 binding and token", async () => {
  const { id, standId, secureItems } = devices.stand;
  const sessionStore = createSessionStore(createAdapters(devices.stand));

  await sessionStore.getState().restoreSession();

  expect(sessionStore.getState()).toMatchObject({
    binding: { deviceId: id, role: "stand", standId },
    deviceToken: secureItems["naqra.deviceToken"],
  });
});

test.each([
  ["stand", { language: "en", pinFailureCount: 2 }],
  ["entrance", { language: "ar", externalReader: { profile: "acr1555u", id: "fake-reader-1" } }],
])("restores the version 1 preferences of %s", (deviceName, expectedPreferences) => {
  const preferencesStore = createPreferencesStore(createAdapters(devices[deviceName]));

  expect(preferencesStore.getState()).toMatchObject(expectedPreferences);
});

test("restores a version 1 profile", () => {
  const { profile } = openClient(devices.stand).getStatus();

  expect(profile).toMatchObject({
    venue: { name: "ليالي إربد", currency: "JOD" },
    stand: { prices: [{ amountMinor: 1500 }, { amountMinor: 750 }] },
    staff: [{ id: devices.stand.staffId, name: "Samir" }],
  });
});

test("corrects the device's clock by the version 1 offset", () => {
  const operation = openClient(devices.stand).createOperation({ type: "charge" });

  expect(operation.createdAtDevice).toBe(responses.time);
});

test.each([
  ["stand", 5],
  ["entrance", 6],
  ["interruptedStand", 1],
  ["interruptedEntrance", 1],
  ["fullDiskStand", 1],
])("restores the version 1 queue of %s with length %i", (deviceName, expectedCount) => {
  const client = openClient(devices[deviceName]);

  expect(client.getStatus().queuedOperationCount).toBe(expectedCount);
});

test.each([
  ["stand", "04A1B2C3D4E501", 43_745],
  ["stand", "04A1B2C3D4E508", 0],
  ["entrance", "04A1B2C3D4E502", 28_000],
])("%s applies its version 1 queue to cached card %s", async (deviceName, uid, balanceMinor) => {
  const { card } = await openClient(devices[deviceName]).lookUpCard(uid);

  expect(card).toMatchObject({ status: "active", balanceMinor });
});

test.each([
  ["stand", { errorCode: null, operation: { amountMinor: 2250 }, card: { balanceMinor: 43_745 } }],
  ["interruptedStand", { errorCode: "interrupted", operation: { amountMinor: 4500 } }],
])("restores the version 1 pending result of %s", (deviceName, expectedResult) => {
  const client = openClient(devices[deviceName]);

  expect(client.getPendingResult()).toMatchObject(expectedResult);
});

test.each([
  ["stand", { type: "charge", amountMinor: 1500 }, 16_500],
  ["entrance", { type: "topup", amountMinor: 1500, method: "cash" }, 26_500],
])(
  "%s trades on version 1 files before its first sync",
  async (deviceName, fields, balanceMinor) => {
    const { staffId } = devices[deviceName];
    const client = openClient(devices[deviceName]);
    const operation = client.createOperation({ ...fields, staffId, cardUid: "04A1B2C3D4E503" });

    const result = await client.submitOperation(operation);

    expect(result).toMatchObject({ errorCode: null, isOffline: true, card: { balanceMinor } });
  },
);

describe.each(["interruptedStand", "fullDiskStand"])("the first start of %s", (deviceName) => {
  test.each([1, 2, 3, 4, 5])("keeps one queued operation after a kill at step %i", (stepCount) => {
    const device = devices[deviceName];
    const disk = createDisk(new Map(Object.entries(device.files)));
    const startApp = (appProcess) =>
      openClient(device, { fileStorage: disk.openFileStorage(appProcess) });
    const killedProcess = { isKilled: false };
    disk.scheduleFault(stepCount, () => {
      killedProcess.isKilled = true;
    });
    startApp(killedProcess);

    const client = startApp({ isKilled: false });

    expect(client.getStatus().queuedOperationCount).toBe(1);
  });
});
