import { changeStand } from "../../support/server/settlementActions.js";
import {
  chargeCard,
  getButton,
  getTotals,
  openDashboard,
  openMenuItem,
  openStand,
  openStandWithQueue,
  pressButtons,
  restoreInternet,
  screen,
} from "../support/index.js";

test("archived stands leave the list of active stands", async () => {
  await openDashboard();
  await openMenuItem("Stands");

  await pressButtons("Archive stands", "Select all", "Archive", "Yes, archive");

  expect(screen).toShow("Active", "Archived", "Main Gate");
  expect(screen).not.toShow("Mulled Drinks");
});

test("Archive stands is disabled when only an entrance is active", async () => {
  const { venue } = await openDashboard();
  await changeStand(venue, { archived: true });

  await openMenuItem("Stands");

  expect(getButton("Archive stands")).toBeDisabled();
});

test("a restored stand returns to the list", async () => {
  const { venue } = await openDashboard();
  await changeStand(venue, { archived: true });
  await openMenuItem("Stands");

  await pressButtons("Archived", "Mulled Drinks", "Restore");

  expect(screen).toShow("Main Gate");
  expect(screen).toShow("Mulled Drinks", "Commission 0%");
  expect(screen).not.toShow("Archived");
});

describe("the device of an archived stand", () => {
  test("sends its queue, and then offers only its statement", async () => {
    const { venue } = await openStandWithQueue();
    await changeStand(venue, { archived: true });

    await restoreInternet();

    expect(await getTotals(venue)).toMatchObject({ chargedMinor: 3500 });
    expect(screen).toShow("This stand is archived", /can't take payments/, "My statement");
    expect(screen).not.toShow("Arm");
  });

  test("is refused a charge before its next sync", async () => {
    const { venue, card } = await openStand();
    await changeStand(venue, { archived: true });

    await chargeCard(card, "3.5");

    expect(screen).toShow(/This location is archived/);
    expect(await venue.getBalance(card)).toBe(10_000);
  });
});

test("Stand detail names the default entrance in the app's language", async () => {
  const { venue } = await openDashboard();
  await venue.manager.patch(`/stands/${venue.entrance.standId}`, { name: "المدخل" });
  await openMenuItem("Stands");

  await pressButtons("Entrance");

  expect(screen.getByDisplayValue("Entrance")).toBeOnTheScreen();
});
