import {
  advanceTime,
  dismissResult,
  enterTopup,
  getButton,
  getTotals,
  openEntrance,
  pressButton,
  pressButtonAt,
  pressButtons,
  restartAndUnlock,
  screen,
  tapCard,
  topUpCard,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await openEntrance());
  await topUpCard(card, "50");
});

test("Undo on Show the guest voids the top-up", async () => {
  await pressButton("Undo 1:00");

  expect(screen).toShow("Top-up undone", "50.000", "JD", "Balance left", "10.000");
  expect(await getTotals(venue)).toMatchObject({ cashTopupMinor: 10_000 });
});

test("a second press at the position of Confirm does not activate Undo", async () => {
  await pressButton("Done");
  await enterTopup(card, "5");

  await pressButtonAt(/^Confirm/);
  await advanceTime(300);
  await pressButtonAt(/^Undo/);

  expect(await venue.getBalance(card)).toBe(65_000);
});

test("Undo leaves the card selected", async () => {
  await pressButton(/^Undo/);
  await dismissResult();

  expect(screen).toShow("Card A-0001", "Active", "10.000");
});

test("Undo is refused when the balance is below the amount", async () => {
  await venue.stand.bookCharge(card, 11_000);

  await pressButtons("Done", /Undo 50.000 · 1:00/);

  expect(screen).toShow("Not undone");
  expect(screen).toShow(/Ask the organiser to correct the amount/);
  expect(await venue.getBalance(card)).toBe(49_000);
});

test("Undo is hidden while another card is selected", async () => {
  await pressButton("Done");

  await tapCard(await venue.addActiveCard());

  expect(screen).not.toShow(/^Undo/);
});

test("Undo keeps its deadline across a restart", async () => {
  await pressButton("Done");
  await advanceTime(20_000);

  await restartAndUnlock();

  expect(screen).toShow("Undo 50.000 · 0:40 · Card A-0001");
});

describe("20 s later, after a top-up of another card", () => {
  let otherCard;

  beforeEach(async () => {
    otherCard = await venue.addActiveCard({ balanceMinor: 2000, label: "B-0002" });
    await pressButton("Done");
    await advanceTime(20_000);
    await topUpCard(otherCard, "5");
    await pressButton("Done");
  });

  test("both are listed, newest first", () => {
    expect(screen).toShow("Undo 5.000 · 1:00 · Card B-0002", "Undo 50.000 · 0:40 · Card A-0001");
  });

  test("the first is voided alone, also after a restart", async () => {
    await restartAndUnlock();

    await pressButton(/Undo 50.000/);

    expect(await venue.getBalance(card)).toBe(10_000);
    expect(await venue.getBalance(otherCard)).toBe(7000);
  });

  test("Undo of the first selects no card, because it was not the last one tapped", async () => {
    await pressButton(/Undo 50.000/);
    await dismissResult();

    expect(getButton("Top up")).toBeDisabled();
  });

  test("the first expires alone", async () => {
    await advanceTime(41_000);

    expect(screen).toShow("Undo 5.000 · 0:19 · Card B-0002");
    expect(screen).not.toShow(/^Undo 50.000/);
  });
});
