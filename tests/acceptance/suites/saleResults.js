import {
  advanceTime,
  armCharge,
  chargeCard,
  device,
  dismissResult,
  getBackgroundColor,
  openStand,
  pressButton,
  pressKeys,
  restartAndUnlock,
  restartApp,
  RESULT_COLORS,
  screen,
  SYNC_INTERVAL_MS,
  tapCardOnReader,
  UNKNOWN_CARD,
} from "../support/index.js";

const NOT_CHARGED_TEXT = "Not charged. Arm the sale first, then tap the card.";

test("a tap on an unarmed Keypad signals Not charged and keeps the amount", async () => {
  const { card } = await openStand({ hasReader: true });
  await pressKeys("3.500");

  await tapCardOnReader(card);

  expect(screen).toShow(NOT_CHARGED_TEXT);
  expect(screen).toShow("3.500");
  expect(device.adapters.haptics.patterns).toEqual(["error"]);
});

test("a tap on Check card does not signal Not charged", async () => {
  const { card } = await openStand({ hasReader: true });
  await pressButton("Check card");

  await tapCardOnReader(card);

  expect(screen).not.toShow(NOT_CHARGED_TEXT);
});

test("another card's tap during a charge says that it was not charged", async () => {
  const { card } = await openStand({ hasReader: true });
  await armCharge("3.5");
  device.transport.pauseResponses("/movements");
  await tapCardOnReader(card);

  await tapCardOnReader(UNKNOWN_CARD);

  expect(screen).toShow(/^This card was not charged/);
});

test("the same card's tap during a charge gives no signal", async () => {
  const { card } = await openStand({ hasReader: true });
  await armCharge("3.5");
  device.transport.pauseResponses("/movements");
  await tapCardOnReader(card);

  await tapCardOnReader(card);

  expect(screen).not.toShow(/not charged/i);
});

describe("a green result", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openStand({ hasReader: true }));
    await armCharge("3.5");
    await tapCardOnReader(card);
  });

  test("becomes a red Not charged at another card's tap", async () => {
    await tapCardOnReader(UNKNOWN_CARD);

    expect(getBackgroundColor("Not charged")).toBe(RESULT_COLORS.red);
    expect(screen).not.toShow("Charged");
  });

  test("stays at the same card's tap, and says that the card has paid", async () => {
    await tapCardOnReader(card);

    expect(screen).toShow("Charged", "3.500");
    expect(screen).toShow(/^Not charged again\. This card paid 3\.500 JD at \d\d:\d\d\.$/);
  });

  test("says after a restart that the card has paid", async () => {
    await dismissResult();
    await restartAndUnlock();

    await tapCardOnReader(card);

    expect(screen).toShow(/^Not charged again\. This card paid 3\.500 JD/);
  });

  test("shows its card, its time and the rest of its undo window after a restart", async () => {
    const timeText = screen.getByText(/^\d\d:\d\d$/).props.children;
    await advanceTime(20_000);

    await restartAndUnlock();

    expect(screen).toShow("Card A-0001", timeText, "Undo 0:40", "Charged", "3.500");
  });

  test("can be undone from Keypad after a restart", async () => {
    await dismissResult();
    await restartAndUnlock();

    await pressButton(/^Undo 3.500/);

    expect(await venue.getBalance(card)).toBe(10_000);
  });

  test("leaves no typed amount to extend after its undo", async () => {
    await dismissResult();
    await pressKeys("7");
    await pressButton(/^Undo/);
    await dismissResult();

    await armCharge("4");

    expect(screen).toShow("To pay", "4.000");
  });
});

test("a split's cash instruction returns after another card's Not charged", async () => {
  const { card } = await openStand({ hasReader: true, type: "night", balanceMinor: 2000 });
  await armCharge("5");
  await tapCardOnReader(card);
  await pressButton("Split: card + cash");
  await tapCardOnReader(UNKNOWN_CARD);

  await dismissResult();

  expect(screen).toShow("Collect in cash", "3.000");
});

test("an undismissed result is not shown to the next seller", async () => {
  const { venue, card } = await openStand();
  const { standId } = venue.stand;
  await venue.addStaffMember({ name: "Nour", role: "seller", standId, pin: "246802" });
  await advanceTime(SYNC_INTERVAL_MS);
  await chargeCard(card, "50");
  await restartApp();

  await pressButton("Nour");
  await pressKeys("246802");

  expect(screen).toShow("Seller: Nour");
  expect(screen).not.toShow("Short balance");
});
