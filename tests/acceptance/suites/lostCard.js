import {
  DAY_MS,
  findLostCard,
  getButton,
  openEntrance,
  pressButton,
  pressButtons,
  restartAndUnlock,
  restoreInternet,
  screen,
  setNetworkMode,
  suspendApp,
  tapCard,
} from "../support/index.js";

const UNKNOWN_TEXT = /^Result unknown: card S-1 may already hold .* Keep that spare aside/;

let venue, card, spareCard;

beforeEach(async () => {
  ({ venue, card } = await openEntrance());
  spareCard = await venue.addSpareCard({ label: "S-1" });
});

test("the entrance stops a lost card", async () => {
  await findLostCard("A-0001");

  await pressButtons("Stop it without replacing", "Stop the card");

  expect(await venue.getCard(card)).toMatchObject({ status: "hold", holdReason: "lost" });
});

test("a disputed card asks for no spare", async () => {
  await venue.manager.patch(`/cards/${card.id}`, { status: "hold", holdReason: "disputed" });

  await findLostCard("A-0001");

  expect(screen).toShow(/^This card is on hold because of a dispute/);
  expect(screen).not.toShow(/^Tap a spare card/);
});

test("a replaced card names its replacement", async () => {
  await venue.entrance.post(`/cards/${card.id}/replace`, { newUid: spareCard.uid });

  await tapCard(card);

  expect(screen).toShow("Replaced by card S-1");
});

describe("an expired card", () => {
  beforeEach(() => suspendApp(31 * DAY_MS));

  test("is said to need a top-up before its replacement is confirmed", async () => {
    await findLostCard("A-0001");

    await tapCard(spareCard);

    expect(screen).toShow(/the new card needs a top-up before it can pay\.$/);
  });

  test("that was returned with a balance is replaced from its own row", async () => {
    await venue.entrance.patch(`/cards/${card.id}`, { holderName: "Huda Nassar" });
    await venue.entrance.post(`/cards/${card.id}/return`, {});
    await findLostCard("Huda");
    await tapCard(spareCard);

    await pressButton("Replace the card");

    expect(await venue.getBalance(spareCard)).toBe(10_000);
  });
});

describe("a replacement whose response is lost", () => {
  beforeEach(async () => {
    await findLostCard("A-0001");
    await tapCard(spareCard);
    await setNetworkMode("responses_lost");
    await pressButton("Replace the card");
  });

  test("has an unknown result", () => {
    expect(screen).toShow(UNKNOWN_TEXT);
  });

  test("keeps the spare from a new guest, also after a restart", async () => {
    await restartAndUnlock();

    await tapCard(spareCard);

    expect(screen).toShow(UNKNOWN_TEXT);
    expect(getButton("Top up")).toBeDisabled();
  });

  test("is resolved on reconnection after a restart", async () => {
    await restartAndUnlock();

    await restoreInternet();

    expect(screen).toShow("Card S-1 has replaced card A-0001. Hand it to that guest.");
    expect(await venue.getBalance(spareCard)).toBe(10_000);
  });

  test("stays dismissed after a restart", async () => {
    await restoreInternet();
    await pressButton("Close");

    await restartAndUnlock();

    expect(screen).not.toShow(/S-1/);
  });
});
