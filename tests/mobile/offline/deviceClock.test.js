import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import {
  advanceTime,
  CARD_UID,
  createSlowTransport,
  createTestVenue,
  deliverRequest,
} from "./support/index.js";

function resetClockTo1970(device) {
  device.clockOffsetMs = -Date.now();
}

test("corrects createdAtDevice by the last offset, also after a restart", async () => {
  const { stand } = await createTestVenue();
  stand.clockOffsetMs = millisecondsInHour;
  await stand.client.requestSync();
  stand.disconnectNetwork();
  await stand.restartApp();
  await advanceTime(5000);

  const { operation } = await stand.submitCharge(1000);

  expect(operation.createdAtDevice).toBe("2027-01-07T12:00:05.000Z");
});

test("books a charge at its receipt when the clock moved an hour ahead offline", async () => {
  const { server, stand } = await createTestVenue();
  stand.disconnectNetwork();
  stand.clockOffsetMs = millisecondsInHour;
  await stand.submitCharge(1000);

  await stand.reconnectNetwork();

  expect(server.listMovements()).toMatchObject([{ occurredAt: "2027-01-07T12:00:00.000Z" }]);
});

test("earliestAt follows the uptime when the clock moved an hour ahead offline", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  stand.clockOffsetMs = millisecondsInHour;
  await advanceTime(5000);

  const { operation } = await stand.submitCharge(1000);

  expect(operation.earliestAt).toBe("2027-01-07T12:00:05.000Z");
});

test("earliestAt follows a lookup that a slow sync's response overlaps", async () => {
  const { entrance } = await createTestVenue();
  entrance.transport = createSlowTransport(7000);
  entrance.client.requestSync();
  await advanceTime(5000);
  entrance.transport = deliverRequest;
  await entrance.client.lookUpCard(CARD_UID);
  await advanceTime(3000);

  const { operation } = await entrance.submitTopup(1000);

  expect(operation.earliestAt).toBe("2027-01-07T12:00:08.000Z");
});

test("a lookup after a sync that was delayed by a sleep reports no step back", async () => {
  const { entrance } = await createTestVenue();
  entrance.transport = (callServer) => {
    const response = callServer();
    jest.setSystemTime(Date.now() + 90_000);
    return response;
  };
  await entrance.client.requestSync();
  entrance.transport = deliverRequest;
  await entrance.client.lookUpCard(CARD_UID);

  const { operation } = await entrance.submitTopup(1000);

  expect(operation.isClockSetBack).toBeUndefined();
});

test("dates a charge at the last serverTime when the clock moved an hour back offline", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  stand.clockOffsetMs = -millisecondsInHour;

  const { operation } = await stand.submitCharge(1000);

  expect(operation.createdAtDevice).toBe("2027-01-07T12:00:00.000Z");
});

test("refuses an expired card after a reset to 1970", async () => {
  const { stand } = await createTestVenue({ card: { validUntil: "2027-01-06" } });
  stand.disconnectNetwork();
  resetClockTo1970(stand);
  await stand.restartApp();

  const result = await stand.submitCharge(1000);

  expect(result.errorCode).toBe("card_expired");
});

test("ends the undo window after a reset to 1970", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  resetClockTo1970(stand);
  const charge = await stand.submitCharge(1000);
  await advanceTime(61_000);

  const result = await stand.submitUndo(charge);

  expect(result.errorCode).toBe("undo_expired");
});

test("keeps an undo window closed when the clock is set back", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  const charge = await stand.submitCharge(1000);
  await advanceTime(61_000);
  await stand.submitUndo(charge);
  resetClockTo1970(stand);

  const result = await stand.submitUndo(charge);

  expect(result.errorCode).toBe("undo_expired");
});

test("returns to the server's time when a reset clock is corrected offline", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  resetClockTo1970(stand);
  await stand.submitCharge(1000);
  await advanceTime(5000);

  stand.clockOffsetMs = 0;

  expect(stand.client.serverClock.getTimeMs()).toBe(Date.now());
});

test.each([
  ["accepts", "2027-01-08T05:59:59+03:00", null],
  ["refuses", "2027-01-08T06:00:00+03:00", "card_expired"],
])("%s a card that is valid until 7 January at %s", async (_, time, expectedErrorCode) => {
  const { stand } = await createTestVenue({ card: { validUntil: "2027-01-07" } });
  stand.disconnectNetwork();
  jest.setSystemTime(Date.parse(time));

  const result = await stand.submitCharge(1000);

  expect(result.errorCode).toBe(expectedErrorCode);
});

describe("isClockSetBack", () => {
  /** Moves the time without the uptime, as on a device that is asleep or switched off. */
  function suspendDevice(durationMs) {
    jest.setSystemTime(Date.now() + durationMs);
  }

  async function createOfflineStand() {
    const { server, stand } = await createTestVenue();
    stand.disconnectNetwork();
    return { server, stand };
  }

  test.each([
    ["unchanged", 0, undefined],
    ["adjusted by 5 s", -5000, undefined],
    ["set forward", millisecondsInHour, undefined],
    ["set back to after the last sync", -5 * millisecondsInMinute, true],
    ["set back to before the last sync", -millisecondsInHour, true],
  ])("with a clock that is %s (%i ms) is %s", async (_, clockOffsetMs, expectedValue) => {
    const { stand } = await createOfflineStand();
    await advanceTime(10 * millisecondsInMinute);
    stand.clockOffsetMs = clockOffsetMs;

    const { operation } = await stand.submitCharge(1000);

    expect(operation.isClockSetBack).toBe(expectedValue);
  });

  test("is set from the uptime when the clock changed while the app was closed", async () => {
    const { stand } = await createOfflineStand();
    stand.client.stopSync();
    await advanceTime(3 * millisecondsInHour);
    stand.clockOffsetMs = -2 * millisecondsInHour;
    await stand.restartApp();

    const { operation } = await stand.submitCharge(1000);

    expect(operation).toMatchObject({
      isClockSetBack: true,
      createdAtDevice: "2027-01-07T15:00:00.000Z",
    });
  });

  test("is set from the newest queued operation when the uptime has not advanced", async () => {
    const { stand } = await createOfflineStand();
    suspendDevice(3 * millisecondsInHour);
    await stand.submitCharge(1000);
    stand.clockOffsetMs = -2 * millisecondsInHour;
    await stand.restartApp();

    const { operation } = await stand.submitCharge(1000);

    expect(operation.isClockSetBack).toBe(true);
  });

  test("is absent once a sync has measured the clock's new offset", async () => {
    const { stand } = await createOfflineStand();
    stand.clockOffsetMs = -millisecondsInHour;
    await stand.reconnectNetwork();

    const { operation } = await stand.submitCharge(1000);

    expect(operation).not.toHaveProperty("isClockSetBack");
  });

  test("is left to the server, through each batch's deviceTimeMs, without local evidence", async () => {
    const { stand } = await createOfflineStand();
    const deviceTimeMs = Date.now() + millisecondsInHour;
    suspendDevice(3 * millisecondsInHour);
    stand.clockOffsetMs = -2 * millisecondsInHour;
    for (let index = 0; index < 501; index += 1) await stand.submitCharge(1);
    stand.requests.length = 0;

    await stand.reconnectNetwork();

    const batches = stand.requests
      .map(({ body }) => body)
      .filter(({ operations }) => operations.length > 0);
    expect(batches.length).toBeGreaterThan(1);
    expect(new Set(batches.map((batch) => batch.deviceTimeMs))).toEqual(new Set([deviceTimeMs]));
  });
});

test("keeps an undo window closed when the clock is set back to the time of the sale", async () => {
  const { stand } = await createTestVenue();
  stand.disconnectNetwork();
  jest.setSystemTime(Date.now() + millisecondsInHour);
  const charge = await stand.submitCharge(1000);
  await advanceTime(5 * millisecondsInMinute);
  stand.clockOffsetMs = -5 * millisecondsInMinute;

  const result = await stand.submitUndo(charge);

  expect(result.errorCode).toBe("undo_expired");
});

test("accepts a valid card after a clock that was a year ahead is corrected offline", async () => {
  const { stand } = await createTestVenue({ card: { validUntil: "2027-01-07" } });
  stand.disconnectNetwork();
  stand.clockOffsetMs = 365 * 24 * millisecondsInHour;
  await stand.submitCharge(1000);
  stand.clockOffsetMs = 0;

  const result = await stand.submitCharge(1000);

  expect(result.errorCode).toBeNull();
});
