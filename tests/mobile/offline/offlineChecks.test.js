import { randomUUID } from "node:crypto";
import { advanceTime, CARD_UID, createTestVenue } from "./support/index.js";

async function createOfflineVenue(options) {
  const venue = await createTestVenue(options);
  venue.stand.disconnectNetwork();
  venue.entrance.disconnectNetwork();
  return venue;
}

test("charges, after a cold start, a card that the device has never read", async () => {
  const { stand } = await createOfflineVenue();
  await stand.restartApp();

  const result = await stand.submitCharge(3500);

  expect(result).toMatchObject({ errorCode: null, isOffline: true, card: { balanceMinor: 6500 } });
});

test.each([
  ["card_replaced", { status: "replaced" }],
  ["card_on_hold", { status: "hold" }],
  ["card_not_activated", { status: "spare" }],
  ["card_expired", { validUntil: "2027-01-06" }],
  ["short_balance", { balanceMinor: 3499 }],
])("refuses with %s and enqueues nothing", async (errorCode, card) => {
  const { stand } = await createOfflineVenue({ card });

  const result = await stand.submitCharge(3500);

  expect(result).toMatchObject({ errorCode, isOffline: true });
  expect(stand.getQueuedCount()).toBe(0);
});

test("refuses a card that is missing from the cache with card_not_cached", async () => {
  const { stand } = await createOfflineVenue();

  const result = await stand.submitCharge(3500, { cardUid: "04FFFFFF" });

  expect(result.errorCode).toBe("card_not_cached");
});

test("rejects the lookup of a card that is missing from the cache with card_not_cached", async () => {
  const { stand } = await createOfflineVenue();

  await expect(stand.client.lookUpCard("04FFFFFF")).rejects.toMatchObject({
    code: "card_not_cached",
  });
});

test("subtracts the device's queued charges before checking the balance", async () => {
  const { stand } = await createOfflineVenue();
  await stand.submitCharge(7000);

  const result = await stand.submitCharge(7000);

  expect(result).toMatchObject({ errorCode: "short_balance", card: { balanceMinor: 3000 } });
});

test("extends validUntil with a top-up", async () => {
  const { entrance } = await createOfflineVenue({ card: { validUntil: "2027-01-01" } });

  const result = await entrance.submitTopup(5000);

  expect(result.card).toMatchObject({ balanceMinor: 15_000, validUntil: "2027-02-06" });
});

test("refuses a top-up above maxBalanceMinor", async () => {
  const { entrance } = await createOfflineVenue({ venue: { maxBalanceMinor: 12_000 } });

  const result = await entrance.submitTopup(2001);

  expect(result.errorCode).toBe("max_balance_exceeded");
});

test("refuses a refund with no_connection", async () => {
  const { entrance } = await createOfflineVenue();

  const result = await entrance.submitRefund(1000);

  expect(result.errorCode).toBe("no_connection");
});

test("books both parts of a split", async () => {
  const { stand, listBookedTypes } = await createOfflineVenue({ venue: { type: "night" } });
  await stand.submitCharge(10_000, { cashPart: { id: randomUUID(), amountMinor: 3000 } });

  await stand.reconnectNetwork();

  expect(listBookedTypes()).toEqual(["charge", "cash_part"]);
});

test("accepts an undo 60 s after its charge", async () => {
  const { stand } = await createOfflineVenue();
  const charge = await stand.submitCharge(3500);
  await advanceTime(60_000);

  const result = await stand.submitUndo(charge);

  expect(result).toMatchObject({ errorCode: null, card: { balanceMinor: 10_000 } });
});

test("refuses an undo more than 60 s after its charge", async () => {
  const { stand } = await createOfflineVenue();
  const charge = await stand.submitCharge(3500);
  await advanceTime(60_001);

  const result = await stand.submitUndo(charge);

  expect(result.errorCode).toBe("undo_expired");
  expect(await stand.getBalance()).toBe(6500);
});

test("refuses a void of more than the cached balance", async () => {
  const { stand, entrance } = await createTestVenue();
  const topup = await entrance.submitTopup(5000);
  await stand.submitCharge(10_001);
  await entrance.client.requestSync();
  entrance.disconnectNetwork();

  const result = await entrance.submitVoid(topup);

  expect(result.errorCode).toBe("short_balance");
});

test("lists the parts of a queued split and of its undo", async () => {
  const { stand } = await createOfflineVenue({ venue: { type: "night" } });
  const cashPart = { id: randomUUID(), amountMinor: 3000 };
  await stand.submitUndo(await stand.submitCharge(10_000, { cashPart }));

  const { movements } = await stand.client.lookUpCard(CARD_UID);

  expect(movements).toMatchObject([
    { balanceChangeMinor: 10_000, parts: [{ type: "cash_part_void", amountMinor: 3000 }] },
    { balanceChangeMinor: -10_000, parts: [{ type: "cash_part", amountMinor: 3000 }] },
  ]);
});

test("lists a card's queued movements, newest first", async () => {
  const { stand } = await createOfflineVenue();
  await stand.submitUndo(await stand.submitCharge(3500));

  const { movements } = await stand.client.lookUpCard(CARD_UID);

  expect(movements).toMatchObject([
    { type: "undo", amountMinor: 3500, isQueued: true },
    { type: "charge", amountMinor: 3500, isQueued: true },
  ]);
});
