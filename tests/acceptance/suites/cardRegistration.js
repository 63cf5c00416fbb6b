import {
  countTexts,
  device,
  openDashboard,
  pressButton,
  pressButtons,
  runUntilIdle,
  screen,
  setNetworkMode,
  tapCard,
} from "../support/index.js";

const NEW_UIDS = ["04A1B2C3D4E501", "04A1B2C3D4E502"];

let venue, card;

function tapCardOnPhone(uid, chip) {
  return runUntilIdle(() => device.controls.tapCardOnPhone(uid, chip));
}

async function tapCardsOffline() {
  await setNetworkMode("airplane");
  for (const uid of NEW_UIDS) await tapCardOnPhone(uid);
  await setNetworkMode("online");
}

beforeEach(async () => {
  ({ venue, card } = await openDashboard());
  await pressButtons("Cards", "Register spares");
});

test("adds each new card once, with no button press between reads", async () => {
  for (const uid of [...NEW_UIDS, NEW_UIDS[0], card.uid]) {
    await tapCardOnPhone(uid);
  }

  expect(screen).toShow("2 cards added");
  expect(countTexts("In use")).toBe(1);
  expect((await venue.manager.get("/cards")).body.cards).toHaveLength(3);
});

test("offers a retry for a card that was tapped offline", async () => {
  await setNetworkMode("airplane");
  await tapCard({ uid: NEW_UIDS[0] });
  await setNetworkMode("online");

  await pressButton("Not confirmed: retry");

  expect(screen).toShow("1 card added");
});

test("retries every failed card with one press", async () => {
  await tapCardsOffline();

  await pressButton("Retry all (2)");

  expect(screen).toShow("2 cards added");
});

test("warns before leaving failed cards behind", async () => {
  await tapCardsOffline();

  await pressButton("Done");

  expect(screen).toShow("Cards not confirmed: 2", /^They may not be registered/, "Leave anyway");
});

test("names a card that is already a spare", async () => {
  const { uid } = await venue.addSpareCard({ label: "B-1" });

  await tapCardOnPhone(uid);

  expect(screen).toShow("Card B-1", "Already a spare");
});

test("refuses a 4-byte ISO-DEP UID", async () => {
  await tapCardOnPhone("1A2B3C04", { isIsoDep: true });

  expect(screen).toShow(/^This looks like a bank card/);
  expect((await venue.manager.get("/cards/1A2B3C04")).status).toBe(404);
});

test("accepts a 7-byte ISO-DEP UID and another 4-byte UID", async () => {
  await tapCardOnPhone(NEW_UIDS[0], { isIsoDep: true });
  await tapCardOnPhone("1A2B3C04");

  expect(screen).toShow("2 cards added");
});
