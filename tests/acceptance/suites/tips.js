import { describeOnPlatform } from "../../mobile/adapters/support/describeOnPlatform.js";
import {
  armCharge,
  createVenueWithCard,
  device,
  dismissResult,
  getTotals,
  listCharges,
  openHomeScreen,
  openMenuItem,
  openStand,
  pressButton,
  pressButtons,
  pressKeys,
  restoreInternet,
  runUntilIdle,
  screen,
  setNetworkMode,
  tapCardOnReader,
} from "../support/index.js";
import { openStandWithPrices } from "../support/priceFlows.js";

const TIP_SETTINGS = { tipsAllowed: true };

function openStandWithTips({ settings, ...options } = {}) {
  return openStand({ hasReader: true, settings: { ...TIP_SETTINGS, ...settings }, ...options });
}

/** A sale of 3.500 with a tip of 0.500. */
async function chargeWithTip(card) {
  await armCharge("3.5");
  await pressButton("0.500");
  await tapCardOnReader(card);
}

test("Armed offers no tip by default", async () => {
  await openStand();

  await armCharge("3.5");

  expect(screen).not.toShow(/tip/i);
});

test("the result shows the whole amount and its tip", async () => {
  const { card } = await openStandWithTips();

  await chargeWithTip(card);

  expect(screen).toShow(
    "Charged",
    "4.000",
    "JD",
    "Tip included",
    "0.500",
    "JD",
    "Balance left",
    "6.000",
  );
});

test("Undo names and returns the whole amount", async () => {
  const { venue, card } = await openStandWithTips();
  await chargeWithTip(card);

  await pressButton(/^Undo 4.000/);

  expect(screen).toShow("Undone", "4.000");
  expect(await venue.getBalance(card)).toBe(10_000);
});

test("a cancelled sale is armed again without its tip", async () => {
  const { venue, card } = await openStandWithTips();
  await armCharge("3.5");
  await pressButtons("0.500", "Cancel", "Arm");

  await tapCardOnReader(card);

  expect(await venue.getBalance(card)).toBe(6500);
});

describe("while another tip is being typed", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openStandWithTips());
    await armCharge("3.5");
    await pressButton("Other");
    await pressKeys("0.75");
  });

  test("a tap is not charged", async () => {
    await tapCardOnReader(card);

    expect(screen).toShow(/^Not charged/);
    expect(await listCharges(venue)).toEqual([]);
  });

  test("Done adds it to the sale", async () => {
    await pressButton("Done");
    await tapCardOnReader(card);

    expect(await listCharges(venue)).toMatchObject([{ amountMinor: 3500, tipMinor: 750 }]);
  });
});

test("a card that is short by the tip alone can pay without it", async () => {
  const { venue, card } = await openStandWithTips({ balanceMinor: 3600 });
  await chargeWithTip(card);

  await pressButton("Charge without the tip");

  expect(await venue.getBalance(card)).toBe(100);
});

test("a refusal says that free credit cannot pay a tip, and offers no split", async () => {
  const { venue, card } = await openStandWithTips({ type: "night", balanceMinor: 200 });
  await venue.manager.bookGrant(card, 5000);

  await chargeWithTip(card);

  expect(screen).toShow("Missing", "0.300", "JD", "Free credit can't pay a tip");
  expect(screen).not.toShow("Split: card + cash");
});

test("a split leaves out the tip", async () => {
  const { venue, card } = await openStandWithTips({ type: "night", balanceMinor: 2000 });
  await chargeWithTip(card);

  await pressButton("Split: card + cash");

  expect(await getTotals(venue)).toMatchObject({ cashPartMinor: 1500, tipMinor: 0 });
});

test("a quick sale can take a tip", async () => {
  const options = { isQuickSale: true, hasReader: true, settings: TIP_SETTINGS };
  const { venue, card } = await openStandWithPrices(options);

  await pressButtons("Tea", "Tip", "1.000");
  await tapCardOnReader(card);

  expect(await listCharges(venue)).toMatchObject([{ amountMinor: 1250, tipMinor: 1000 }]);
});

describe("an offline tip", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openStandWithTips());
    await setNetworkMode("airplane");
    await chargeWithTip(card);
    await dismissResult();
  });

  test("is booked after the outage", async () => {
    await restoreInternet();

    expect(await getTotals(venue)).toMatchObject({ chargedMinor: 3500, tipMinor: 500 });
  });

  test("lowers the balance that the next sale sees", async () => {
    await armCharge("6.25");
    await tapCardOnReader(card);

    expect(screen).toShow("Missing", "0.250");
  });

  test("is in the stand's day", async () => {
    await pressButton("Today at this stand");

    expect(screen).toShow(/0.500 JD in tips/);
    expect(screen).toShow(/ · 0.500 JD tip$/);
  });
});

test("the offline allowance counts the tip", async () => {
  const settings = { offlineAllowanceMinor: 2500 };
  const { card } = await openStandWithTips({ balanceMinor: 1000, settings });
  await setNetworkMode("airplane");

  await chargeWithTip(card);

  expect(screen).toShow("Short balance");
  expect(screen).not.toShow("The guest has just topped up");
});

test("a manager sees that a reversal returns the tip", async () => {
  const { venue, card } = await createVenueWithCard({ settings: TIP_SETTINGS });
  await venue.stand.bookCharge(card, 3500, { tipMinor: 500 });
  await openHomeScreen(venue.manager);
  await openMenuItem("Movements");

  await pressButtons(/^Charge/, "Reverse");

  expect(screen).toShow(/balance becomes 10.000 JD. That includes the 0.500 JD tip/);
});

describeOnPlatform("ios", () => {
  test("the scan sheet opens at once, and says how to add a tip", async () => {
    await openStandWithTips({ hasReader: false });

    await armCharge("3.5");

    expect(device.controls.getSessionMessage()).toMatch(/3\.500.*To add a tip/s);
  });

  test("the scan sheet reopens with the new total when a tip is selected", async () => {
    await openStandWithTips({ hasReader: false });
    await armCharge("3.5");
    await runUntilIdle(() => device.controls.endSession("cancelled"));

    await pressButton("0.500");

    expect(device.controls.getSessionMessage()).toContain("4.000");
  });
});
