import {
  DAY_MS,
  device,
  getButton,
  getSharedCsvLines,
  openDashboard,
  openMenuItem,
  pressButton,
  pressButtons,
  pressKeys,
  screen,
  setNetworkMode,
  suspendApp,
  TEST_PIN,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await openDashboard());
  await venue.addActiveCard({ balanceMinor: 2500 });
  await suspendApp(31 * DAY_MS);
  await pressKeys(TEST_PIN);
  await openMenuItem("Leftover balances");
});

test("the list is shared as CSV", async () => {
  await pressButton("Share CSV");

  expect(getSharedCsvLines()).toContain(`${card.uid},A-0001,,2027-02-06,,10.000,0.000,0.000`);
});

test("the cutoff can be any earlier date", async () => {
  await pressButton(/^Expired or returned before/);

  await pressButton(/\b6 Feb/);

  expect(screen).toShow("No leftover balances");
});

test("the cutoff cannot be a later date", async () => {
  await pressButton(/^Expired or returned before/);

  expect(getButton(/\b8 Feb/)).toBeDisabled();
});

test("the confirmation states the count and the total", async () => {
  await pressButton("Write off");

  expect(screen).toShow("Write off 12.500 JD on 2 cards?");
});

test("a write-off empties the list", async () => {
  await pressButtons("Write off", "Confirm write-off");

  expect(screen).toShow("No leftover balances");
  expect(screen).toShow("Wrote off 12.500 JD on 2 cards");
});

test("a write-off shows progress", async () => {
  device.transport.pauseResponses("/write-offs");

  await pressButtons("Write off", "Confirm write-off");

  expect(screen).toShow("Writing off: 0 of 2");
});

test("nothing is written off when the total changed after it was shown", async () => {
  await pressButton("Write off");
  await venue.entrance.bookTopup(card, 1000);

  await pressButton("Confirm write-off");

  expect(screen).toShow(/^The list has changed/);
  expect(screen).toShow("1 card", "2.500");
});

test("a write-off whose response is lost is continued, and booked once", async () => {
  await pressButton("Write off");
  await setNetworkMode("responses_lost");
  await pressButton("Confirm write-off");
  await setNetworkMode("online");

  await pressButton("Continue the write-off");

  expect(screen).toShow("Wrote off 12.500 JD on 2 cards");
  expect(await venue.listMovements("type=write_off")).toHaveLength(2);
});

test("the activity log gives the count and amount of a write-off", async () => {
  await pressButtons("Write off", "Confirm write-off", "Back");

  await openMenuItem("Activity log");

  expect(screen).toShow("Leftover balances written off: 2 cards", /^Maha/, "12.500");
});
