import {
  fillFields,
  openDashboard,
  pressButton,
  pressButtons,
  screen,
  searchCards,
  tapCard,
} from "../support/index.js";

let venue, card;

beforeEach(async () => {
  ({ venue, card } = await openDashboard());
  await pressButton("Cards");
});

test("a search lists only the matching cards", async () => {
  await venue.addSpareCard({ label: "VIP-7" });

  await searchCards("vip");

  expect(screen).toShow("Card VIP-7", "Spare");
  expect(screen).not.toShow("Card A-0001");
});

test("a search ignores Arabic spelling variants and direction marks", async () => {
  await venue.addSpareCard({ label: "هبة أحمد" });

  await searchCards("\u200Fهبه احمد");

  expect(screen).toShow("Card هبة أحمد", "Spare");
  expect(screen).not.toShow("Card A-0001");
});

test("a card is put on hold", async () => {
  await pressButtons("Card A-0001", "Put on hold", "Lost");

  expect(await venue.getCard(card)).toMatchObject({ status: "hold" });
});

test("a held card is reactivated", async () => {
  await pressButtons("Card A-0001", "Put on hold", "Lost");

  await pressButtons("Reactivate", "Back");

  expect(screen).toShow("Card A-0001", "Active", "10.000");
});

test("a new label appears in the list", async () => {
  await tapCard(card);

  await fillFields({ Label: "Blue band" });
  await pressButtons("Save", "Back");

  expect(screen).toShow("Card Blue band", "Active");
});
