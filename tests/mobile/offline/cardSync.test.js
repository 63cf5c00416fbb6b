import {
  advanceTime,
  CARD_UID,
  createTestVenue,
  hangResponse,
  loseRequest,
} from "./support/index.js";

test("stores no plain UID of a card that the device has not read", async () => {
  const { stand } = await createTestVenue();

  expect([...stand.files.values()].join()).not.toContain(CARD_UID);
});

test("requests pages until every card is cached", async () => {
  const { server, stand } = await createTestVenue();
  const uids = Array.from({ length: 5001 }, (_, index) => `04${String(index).padStart(6, "0")}`);
  for (const uid of uids) await server.addCard({ uid, balanceMinor: 250 });

  await stand.client.requestSync();
  stand.disconnectNetwork();

  expect(stand.listRequestBodies("/sync")).toHaveLength(2);
  expect((await stand.client.lookUpCard(uids.at(-1))).card.balanceMinor).toBe(250);
});

test("resumes from the saved cursor after a restart", async () => {
  const { card, stand } = await createTestVenue();

  await stand.restartApp();

  expect(stand.listRequestBodies("/sync")).toMatchObject([{ cardCursor: card.version }]);
});

test.each([
  ["a sync", (stand) => stand.client.requestSync(), 15_000],
  ["a lookup", (stand) => stand.client.lookUpCard(CARD_UID), 15_000],
  ["a refusal", (stand) => stand.submitCharge(20_000), 15_000],
  ["a success", (stand) => stand.submitCharge(1000), 14_000],
])("caches the card of %s", async (_, sendRequest, expectedBalanceMinor) => {
  const { stand, entrance } = await createTestVenue();
  await entrance.submitTopup(5000);

  await sendRequest(stand);
  stand.disconnectNetwork();

  expect(await stand.getBalance()).toBe(expectedBalanceMinor);
});

test("counts a top-up once when a sync overlaps its request in flight", async () => {
  const { entrance } = await createTestVenue();
  entrance.transport = hangResponse;
  entrance.submitTopup(5000);
  await advanceTime(1000);

  await entrance.reconnectNetwork();
  await advanceTime(9000);

  expect(entrance.getQueuedCount()).toBe(1);
  expect(await entrance.getBalance()).toBe(15_000);
});

test("counts a top-up once after a kill between saving cards and deleting its file", async () => {
  const { entrance } = await createTestVenue();
  entrance.disconnectNetwork();
  await entrance.submitTopup(5000);
  const [queuePath] = entrance.listRecordPaths("queue");
  const queueText = entrance.files.get(queuePath);
  await entrance.reconnectNetwork();
  entrance.files.set(queuePath, queueText);
  entrance.transport = loseRequest;

  await entrance.restartApp();

  expect(await entrance.getBalance()).toBe(15_000);
});

test("downloads every card again when a cache file is damaged", async () => {
  const { stand, server } = await createTestVenue();
  await server.addCard({ uid: "04000001" });
  await stand.client.requestSync();
  stand.files.set(stand.listRecordPaths("cards")[0], "");

  await stand.restartApp();
  stand.disconnectNetwork();

  expect(await stand.getBalance()).toBe(10_000);
});

test("drains the queue over a link too slow for a full page of cards", async () => {
  const { server, stand } = await createTestVenue();
  for (let index = 0; index < 1500; index += 1) {
    await server.addCard({ uid: `04${String(index).padStart(6, "0")}` });
  }
  stand.disconnectNetwork();
  await stand.submitCharge(1000);
  stand.transport = (callServer) => {
    const response = callServer();
    const bytesPerMillisecond = 4;
    return new Promise((resolve) =>
      setTimeout(resolve, response.text.length / bytesPerMillisecond, response),
    );
  };

  await advanceTime(120_000);

  expect(stand.client.getStatus()).toMatchObject({ isOffline: false, queuedOperationCount: 0 });
});

test("discards a card that the server lacks after its cardCacheId changes", async () => {
  const { stand } = await createTestVenue();
  const { profile } = stand.client.getStatus();
  const restoredFields = {
    ...profile,
    venue: { ...profile.venue, cardCacheId: "restored" },
    cards: [],
  };
  stand.transport = (callServer) => ({
    status: 200,
    text: JSON.stringify({ ...JSON.parse(callServer().text), ...restoredFields }),
  });

  await stand.client.requestSync();
  stand.disconnectNetwork();

  expect((await stand.submitCharge(1000)).errorCode).toBe("card_not_cached");
});
