import { CARD_UID, createTestVenue } from "./support/index.js";

function throwTypeError(callServer) {
  callServer();
  throw new TypeError("value is not a function");
}

test("submitOperation rejects with an error that is not a RequestError", async () => {
  const { stand } = await createTestVenue();
  stand.transport = throwTypeError;

  await expect(stand.submitCharge(3500)).rejects.toThrow(TypeError);
});

test("a booked charge whose submission throws is cancelled", async () => {
  const { stand, listBookedTypes } = await createTestVenue();
  stand.transport = throwTypeError;
  await Promise.allSettled([stand.submitCharge(3500)]);

  await stand.reconnectNetwork();

  expect(listBookedTypes()).toEqual(["charge", "undo"]);
});

test("lookUpCard rejects with an error that is not a RequestError", async () => {
  const { stand } = await createTestVenue();
  stand.transport = throwTypeError;

  await expect(stand.client.lookUpCard(CARD_UID)).rejects.toThrow(TypeError);
});

test("a sync sends a crash report for an error that is not a RequestError", async () => {
  const { stand } = await createTestVenue();
  stand.transport = throwTypeError;

  await stand.client.requestSync();

  expect(stand.captureException).toHaveBeenCalledWith(expect.any(TypeError));
});
