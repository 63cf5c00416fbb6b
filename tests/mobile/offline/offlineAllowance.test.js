import { CARD_UID, createTestVenue } from "./support/index.js";

async function createStand(card) {
  const { stand } = await createTestVenue({ venue: { offlineAllowanceMinor: 5000 }, card });
  return stand;
}

async function createOfflineStand(card) {
  const stand = await createStand(card);
  stand.disconnectNetwork();
  return stand;
}

function submitOnAllowance({ client, binding: { staffId } }, amountMinor) {
  const fields = { type: "charge", cardUid: CARD_UID, amountMinor, staffId };
  return client.submitOperation(client.createOperation(fields), null, { usesAllowance: true });
}

test.each([
  ["a short balance at the limit", {}, 15_000, true],
  ["a short balance above the limit", {}, 15_001, false],
  ["a spare", { status: "spare", balanceMinor: 0 }, 5000, true],
  ["a held card", { status: "hold" }, 1000, false],
])("reports isWithinAllowance for %s", async (_title, card, amountMinor, isWithinAllowance) => {
  const stand = await createOfflineStand(card);

  const result = await stand.submitCharge(amountMinor);

  expect(result).toMatchObject({ errorCode: expect.any(String), isWithinAllowance });
});

test("enqueues a charge on the allowance", async () => {
  const stand = await createOfflineStand();

  const result = await submitOnAllowance(stand, 12_000);

  expect(result).toMatchObject({ errorCode: null, card: { balanceMinor: -2000 } });
  expect(stand.getQueuedCount()).toBe(1);
});

test("counts queued charges, and no expired balance, against the allowance", async () => {
  const stand = await createOfflineStand({ validUntil: "2027-01-06" });
  await submitOnAllowance(stand, 3000);
  await stand.restartApp();

  const result = await submitOnAllowance(stand, 2001);

  expect(result).toMatchObject({ errorCode: "card_expired", isWithinAllowance: false });
});

test("counts an expired balance as zero when a queued undo has raised it", async () => {
  const stand = await createStand({ validUntil: "2027-01-07" });
  const chargeResult = await stand.submitCharge(4000);
  stand.disconnectNetwork();
  await stand.submitUndo(chargeResult);
  jest.setSystemTime(Date.parse("2027-01-08T12:00:00.000Z"));

  const result = await submitOnAllowance(stand, 5001);

  expect(result).toMatchObject({ errorCode: "card_expired", isWithinAllowance: false });
});

test("leaves the decision to the server when the device is online", async () => {
  const stand = await createStand();

  const result = await submitOnAllowance(stand, 12_000);

  expect(result).toMatchObject({ errorCode: "short_balance", isOffline: false });
});
