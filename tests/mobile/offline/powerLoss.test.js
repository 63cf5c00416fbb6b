import { countBy, range } from "es-toolkit";
import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { createFakeSecureStorage } from "../../../dev/fakes/createFakeSecureStorage.js";
import { createSessionStore } from "../../../mobile/src/stores/createSessionStore.js";
import devices from "../../support/fixtures/formatVersion1/devices.json";
import { createTestVenue, loseResponse } from "./support/index.js";

// More than the number of storage steps of any one action below.
const STEP_INDEXES = range(26);

/**
 * Runs `action`, cuts the power before storage step `stepIndex` or else after the action, and
 * restarts the app without a network.
 */
async function cutPowerDuring(device, action, stepIndex = Infinity) {
  let stepCount = 0;
  device.beforeStorageStep = () => {
    if (stepCount === stepIndex) throw new Error("The device has no power");
    stepCount += 1;
  };
  await action();
  device.fileStorage.cutPower();
  device.beforeStorageStep = () => {};
  device.disconnectNetwork();
  await device.restartApp();
}

function truncateNewestRecord(device, directory) {
  device.files.set(device.listRecordPaths(directory).at(-1), '{"formatVer');
}

describe.each([
  ["an online charge", () => {}],
  ["an offline charge", (stand) => stand.disconnectNetwork()],
  ["a charge whose response is lost", (stand) => (stand.transport = loseResponse)],
])("%s", (_, arrangeNetwork) => {
  test("is booked once when the power is cut after its result", async () => {
    const { stand, listBookedTypes } = await createTestVenue();
    arrangeNetwork(stand);

    await cutPowerDuring(stand, () => stand.submitCharge(3500));
    await stand.reconnectNetwork();

    expect(listBookedTypes()).toEqual(["charge"]);
  });

  test.each(STEP_INDEXES)("costs what the restart shows after a cut at step %i", async (index) => {
    const { stand, getServerBalance } = await createTestVenue();
    arrangeNetwork(stand);

    await cutPowerDuring(stand, () => stand.submitCharge(3500), index);
    await stand.reconnectNetwork();

    const isShownAsCharged = stand.client.getPendingResult()?.errorCode === null;
    expect(getServerBalance()).toBe(isShownAsCharged ? 6500 : 10_000);
  });
});

test.each(STEP_INDEXES)(
  "a charge counts once after a cut at step %i of its sync",
  async (index) => {
    const { stand } = await createTestVenue();
    stand.disconnectNetwork();
    await stand.submitCharge(1000);
    await stand.submitCharge(2500);

    await cutPowerDuring(stand, stand.reconnectNetwork, index);

    expect(await stand.getBalance()).toBe(6500);
    expect(stand.client.getStandDay().chargedMinor).toBe(3500);
  },
);

test("an acknowledged charge is not queued again after a power cut", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  await stand.submitCharge(3500);

  await cutPowerDuring(stand, stand.reconnectNetwork);

  expect(stand.getQueuedCount()).toBe(0);
});

test.each([
  ["success", 3500],
  ["refusal", 12_000],
])("a dismissed %s is not shown again after a power cut", async (_, amountMinor) => {
  const { stand } = await createTestVenue();
  const { operation } = await stand.submitCharge(amountMinor);

  await cutPowerDuring(stand, () => stand.client.dismissResult(operation.id));

  expect(stand.client.getPendingResult()).toBeNull();
});

test("a booked charge is not cancelled when the file of its result is damaged", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  await stand.submitCharge(3500);
  truncateNewestRecord(stand, "pending");

  await stand.restartApp();

  expect(listBookedTypes()).toEqual(["charge"]);
});

test.each(["flushFile", "flushDirectory"])(
  "an offline charge fails and books nothing when %s fails",
  async (failingMethodName) => {
    const { stand, listBookedTypes } = await createTestVenue();
    stand.client.markOffline();
    stand.beforeStorageStep = (methodName) => {
      if (methodName === failingMethodName) throw new Error("Input/output error");
    };

    const result = await stand.submitCharge(3500);
    await stand.restartApp();

    expect(result.errorCode).toBe("storage_failed");
    expect(listBookedTypes()).toEqual([]);
  },
);

test("a sale stays booked when the power is cut while a full disk deletes its result", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  await stand.submitCharge(3500);
  const resultPath = stand.listRecordPaths("pending").at(-1);
  stand.fileStorage.setDiskFull(true);
  stand.beforeStorageStep = () => {
    if (!stand.files.has(resultPath)) throw new Error("The device has no power");
  };

  await stand.submitCharge(100);
  stand.fileStorage.cutPower({ isChangeLost: jest.fn(() => false).mockReturnValueOnce(true) });
  stand.fileStorage.setDiskFull(false);
  stand.beforeStorageStep = () => {};
  await stand.restartApp();

  expect(listBookedTypes()).toEqual(["charge"]);
});

test("an offline charge makes two flushed writes", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  await stand.submitCharge(100);
  await stand.submitCharge(100);
  stand.beforeStorageStep = jest.fn();

  await stand.submitCharge(3500);

  expect(countBy(stand.beforeStorageStep.mock.calls, ([methodName]) => methodName)).toEqual({
    writeFile: 2,
    flushFile: 2,
    renameFile: 2,
    flushDirectory: 2,
    deleteFile: 1,
  });
});

test("the binding survives a power cut", async () => {
  const { id, standId, secureItems } = devices.stand;
  const token = secureItems["naqra.deviceToken"];
  const adapters = {
    fileStorage: createFakeFileStorage(),
    secureStorage: createFakeSecureStorage(),
  };
  await createSessionStore(adapters).getState().saveBinding({ token, standId });

  adapters.fileStorage.cutPower();

  expect(createSessionStore(adapters).getState().binding).toMatchObject({ deviceId: id, standId });
});
