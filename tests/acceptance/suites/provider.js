import {
  advanceTime,
  armCharge,
  chargeCard,
  createVenueWithCard,
  dismissResult,
  getButton,
  openDashboard,
  openEntrance,
  openHomeScreen,
  openStand,
  pressButton,
  pressButtons,
  restoreInternet,
  screen,
  server,
  setNetworkMode,
  SYNC_INTERVAL_MS,
  tapCard,
  topUpCard,
} from "../support/index.js";

const SUSPENSION_TEXT = /^Your Naqra provider has suspended this account/;
const UPDATE_TITLE = "Update Naqra to continue";

let venue, card;

describe("a suspended venue", () => {
  async function suspendAndSync() {
    await server.suspendVenue(venue.id);
    await advanceTime(SYNC_INTERVAL_MS);
  }

  test("is explained on the Dashboard", async () => {
    ({ venue } = await openDashboard());

    await suspendAndSync();

    expect(screen).toShow(SUSPENSION_TEXT);
  });

  test("refuses the top-up of an entrance that has not synced, which queues nothing", async () => {
    ({ venue, card } = await openEntrance());
    await server.suspendVenue(venue.id);

    await topUpCard(card, "5");
    await advanceTime(SYNC_INTERVAL_MS);

    expect(screen).toShow(/account is suspended/);
    expect(await venue.getBalance(card)).toBe(card.balanceMinor);
  });

  test("offers no top-up at an entrance that goes offline afterwards", async () => {
    ({ venue, card } = await openEntrance());
    await suspendAndSync();
    await setNetworkMode("airplane");

    await tapCard(card);

    expect(screen).toShow(SUSPENSION_TEXT);
    expect(getButton("Top up")).toBeDisabled();
  });
});

describe("an app below the minimum version", () => {
  beforeEach(async () => {
    ({ venue, card } = await openStand());
    await server.setMinimumAppVersion("1.10.0");
  });

  afterEach(() => server.setMinimumAppVersion(null));

  test("sends its queue, then asks for an update", async () => {
    await setNetworkMode("airplane");
    await chargeCard(card, "3.5");
    await dismissResult();

    await restoreInternet();

    expect(screen).toShow(UPDATE_TITLE);
    expect(screen).toShow("Minimum version", "1.10.0");
    expect(await venue.getBalance(card)).toBe(card.balanceMinor - 3500);
  });

  test("finishes the sale in progress", async () => {
    await armCharge("3.5");
    await advanceTime(SYNC_INTERVAL_MS);

    await tapCard(card);

    expect(screen).not.toShow(UPDATE_TITLE);
    expect(await venue.getBalance(card)).toBe(card.balanceMinor - 3500);
  });

  test("sells again when the minimum is removed", async () => {
    await advanceTime(SYNC_INTERVAL_MS);
    await server.setMinimumAppVersion(null);
    await advanceTime(SYNC_INTERVAL_MS);

    await chargeCard(card, "3.5");

    expect(await venue.getBalance(card)).toBe(card.balanceMinor - 3500);
  });
});

describe("with a 1.0 phone bound", () => {
  const WARNING_TEXT = /^Phones on an old version: 1\./;

  beforeEach(async () => {
    ({ venue } = await createVenueWithCard());
    await venue.stand.syncOperations([], { appVersion: "1.0.0" });
    await openHomeScreen(venue.manager);
  });

  test("Devices marks that phone only", async () => {
    await pressButton("Devices and staff");

    expect(screen.getAllByText("Needs an update")).toHaveLength(1);
  });

  test("default settings show no warning", async () => {
    await pressButtons("Settings", "Venue settings");

    expect(screen).not.toShow(WARNING_TEXT);
  });

  test("switching tips on shows a warning", async () => {
    await pressButtons("Settings", "Venue settings", /^Tips/);

    expect(screen).toShow(WARNING_TEXT);
  });
});
