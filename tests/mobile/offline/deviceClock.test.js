import { millisecondsInHour } from "date-fns/constants";
import { advanceTime, createTestVenue } from "./support/index.js";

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
