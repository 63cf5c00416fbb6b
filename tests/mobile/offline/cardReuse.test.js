import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { advanceTime, createTestVenue } from "./support/index.js";

function createVenueWithSpare() {
  return createTestVenue({ card: { status: "spare", balanceMinor: 0 } });
}

test("a deleted spare stays out of the cache after a power cut", async () => {
  const { server, card, stand } = await createVenueWithSpare();
  server.deleteCard(card);
  stand.transport = (callServer) => {
    stand.transport = () => null;
    return callServer();
  };
  await stand.client.requestSync();

  stand.fileStorage.cutPower();
  await stand.restartApp();

  await expect(stand.client.lookUpCard(card.uid)).rejects.toMatchObject({
    code: "card_not_cached",
  });
});

test("the void of a top-up on a deleted spare does not cache that spare", async () => {
  const { server, card, entrance } = await createVenueWithSpare();
  entrance.disconnectNetwork();
  server.deleteCard(card);
  const topupResult = await entrance.submitTopup(5000, { acceptedTermsLang: "ar" });
  await entrance.reconnectNetwork();

  await entrance.submitVoid(topupResult);
  entrance.disconnectNetwork();

  await expect(entrance.client.lookUpCard(card.uid)).rejects.toMatchObject({
    code: "card_not_cached",
  });
});

test("a delayed refusal does not cache a spare that a sync has since removed", async () => {
  const { server, card, stand } = await createVenueWithSpare();
  stand.transport = async (callServer) => {
    const response = await callServer();
    server.deleteCard(card);
    await stand.reconnectNetwork();
    return response;
  };

  await stand.submitCharge(1000);
  stand.disconnectNetwork();

  await expect(stand.client.lookUpCard(card.uid)).rejects.toMatchObject({
    code: "card_not_cached",
  });
});

test("a sync discards cards that were cached without their profile", async () => {
  const { server, card, stand } = await createVenueWithSpare();
  for (const path of stand.listRecordPaths("profile")) stand.files.delete(path);
  server.deleteCard(card);

  await stand.restartApp();
  stand.disconnectNetwork();

  await expect(stand.client.lookUpCard(card.uid)).rejects.toMatchObject({
    code: "card_not_cached",
  });
});

test.each([
  ["is still ahead", millisecondsInHour],
  ["has been corrected", 0],
])(
  "a sale that its clock dated after a return is the first guest's when the clock %s",
  async (description, finalOffsetMs) => {
    const { server, card, stand } = await createTestVenue({ venue: { refundsAllowed: false } });
    stand.disconnectNetwork();
    stand.clockOffsetMs = millisecondsInHour;
    await stand.submitCharge(1000);
    stand.clockOffsetMs = finalOffsetMs;
    await advanceTime(millisecondsInMinute);
    server.returnCard(card);
    await advanceTime(millisecondsInHour);

    await stand.reconnectNetwork();

    expect(server.listMovements()).toMatchObject([
      { cardId: card.id, reviewReason: "card_returned" },
    ]);
  },
);

describe("a stand that has been offline since before a card's reissue", () => {
  let server, stand;

  beforeEach(async () => {
    const venue = await createTestVenue({ venue: { refundsAllowed: false } });
    ({ server, stand } = venue);
    await advanceTime(10 * millisecondsInMinute);
    stand.disconnectNetwork();
    await advanceTime(millisecondsInMinute);
    server.returnCard(venue.card);
    await advanceTime(millisecondsInMinute);
    await venue.entrance.submitTopup(5000, { acceptedTermsLang: "ar" });
  });

  test("charges without a review once its uptime since a reboot passes the return", async () => {
    await stand.rebootDevice();
    await advanceTime(2 * millisecondsInMinute);

    await stand.submitCharge(1000);
    await stand.reconnectNetwork();

    expect(server.listMovements().at(-1)).toMatchObject({ amountMinor: 1000, review: "none" });
  });

  test("charges without a review after a reboot when a queued sale follows the return", async () => {
    await stand.submitCharge(500);
    await stand.rebootDevice();

    await stand.submitCharge(1000);
    await stand.reconnectNetwork();

    expect(server.listMovements().at(-1)).toMatchObject({ amountMinor: 1000, review: "none" });
  });
});
