import QRCode from "react-native-qrcode-svg";
import {
  BANK_CARD,
  DAY_MS,
  doublePressButton,
  enterTopup,
  getButton,
  getInheritedStyle,
  normalizeScreenText,
  openEntrance,
  openHomeScreen,
  pressButton,
  pressButtons,
  screen,
  server,
  setNetworkMode,
  suspendApp,
  tapCard,
  topUpCard,
  UNKNOWN_CARD,
} from "../support/index.js";

async function openTerms() {
  const venue = await server.createVenue();
  const card = await venue.addSpareCard();
  await openHomeScreen(venue.entrance);
  await tapCard(card);
  return { venue, card };
}

describe("Entrance home", () => {
  test("shows a tapped card's balance and valid-until date", async () => {
    const { card } = await openEntrance();

    await tapCard(card);

    expect(screen).toShow("Active", "10.000", "JD", "Valid until 6 February 2027");
  });

  test("states an expired card's valid-until date in the past tense", async () => {
    const { card } = await openEntrance();
    await suspendApp(31 * DAY_MS);

    await tapCard(card);

    expect(screen).toShow("Expired", "10.000", "JD", "Was valid until 6 February 2027");
  });

  test.each([
    ["another venue's card", UNKNOWN_CARD],
    ["a bank card", BANK_CARD],
    ["an unreadable card", { uid: null }],
  ])("deselects the previous card after %s", async (_title, nextCard) => {
    const { card } = await openEntrance();
    await tapCard(card);

    await tapCard(nextCard);

    expect(screen).not.toShow("Card A-0001");
    expect(getButton("Top up")).toBeDisabled();
  });

  test("cannot top up a held card", async () => {
    const { venue, card } = await openEntrance();
    await venue.holdCard(card);

    await tapCard(card);

    expect(screen).toShow(/^This card is on hold/);
    expect(getButton("Top up")).toBeDisabled();
  });
});

describe("Terms", () => {
  test("show the venue name and validityDays above termsEn", async () => {
    const { venue } = await openTerms();

    await pressButton("English");

    expect(screen).toShow("Winter Market holds your money");
    expect(screen).toShow(
      "Your balance is valid for 30 days",
      /./,
      /^Unspent money is refunded/,
      normalizeScreenText(venue.termsEn),
    );
  });

  test("store a decline with its language", async () => {
    const { venue, card } = await openTerms();

    await pressButtons("English", "Decline");

    expect(await venue.getCard(card)).toMatchObject({ termsAnswer: "declined", termsLang: "en" });
  });

  test("open again instead of Top up after a decline", async () => {
    await openTerms();

    await pressButtons("English", "Decline", "Top up");

    expect(screen).toShow("شروط البطاقة");
  });
});

describe("a spare card whose terms are accepted in Arabic", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openTerms());
    await pressButtons("أوافق", "20 JD", "Confirm 20.000 JD");
  });

  test("is activated and topped up with one tap", async () => {
    expect(await venue.getBalance(card)).toBe(20_000);
  });

  test("has an RTL receipt and LTR staff controls", async () => {
    expect(getInheritedStyle("رصيد بطاقتك", "direction")).toBe("rtl");
    expect(getInheritedStyle("Done", "direction")).toBe("ltr");
  });

  test("is deselected after Done", async () => {
    await pressButton("Done");

    expect(screen).toShow("Tap the card");
  });

  test("has a rotated receipt and unrotated staff controls", () => {
    expect(getInheritedStyle("رصيد بطاقتك", "transform")).toEqual([{ rotate: "180deg" }]);
    expect(getInheritedStyle("Done", "transform")).toBeUndefined();
  });
});

describe("a top-up", () => {
  let venue, card;

  beforeEach(async () => {
    ({ venue, card } = await openEntrance());
  });

  test("is booked once on a double press", async () => {
    await enterTopup(card, "5");

    await doublePressButton("Confirm 5.000 JD");

    expect(await venue.getBalance(card)).toBe(15_000);
  });

  test("renews an expired card", async () => {
    await suspendApp(31 * DAY_MS);

    await topUpCard(card, "5");
    await pressButton("English");

    expect(screen).toShow("15.000", "JD", "Valid until", "9 March 2027");
  });

  test("is blocked above the maximum balance", async () => {
    await enterTopup(card, "990.001");

    expect(screen).toShow(/^A card can hold 1,?000.000 JD at most/);
    expect(getButton(/^Confirm/)).toBeDisabled();
  });

  test("that the server refuses shows the repayment instruction", async () => {
    await enterTopup(card, "5");
    await venue.holdCard(card);

    await pressButton(/^Confirm/);

    expect(screen).toShow("Not topped up", "5.000", "JD", /on hold/, /give the money back/);
  });

  test("shows a QR code of the card's balance link", async () => {
    await topUpCard(card, "5");

    const { body } = await venue.entrance.post(`/cards/${card.id}/balance-link`, {});
    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(`${body.url}?lang=ar`);
  });

  test.each([
    ["without PUBLIC_URL", () => server.setHasPublicUrl(false)],
    ["offline", () => setNetworkMode("airplane")],
  ])("shows no QR code %s", async (_title, changeEnvironment) => {
    await changeEnvironment();

    await topUpCard(card, "5");

    expect(screen).toShow("Show the guest");
    expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
  });

  test("made offline tells the guest before Confirm when it can be spent", async () => {
    await setNetworkMode("airplane");

    await enterTopup(card, "5");

    const transform = getInheritedStyle("Usable once we're back online", "transform");
    expect(transform).toEqual([{ rotate: "180deg" }]);
  });

  test("made offline shows the last known balance", async () => {
    await setNetworkMode("airplane");

    await topUpCard(card, "5");

    expect(screen).toShow("5.000 JD added", "Last known balance", "15.000");
  });

  test("made offline is booked on reconnection", async () => {
    await setNetworkMode("airplane");
    await topUpCard(card, "5");

    await setNetworkMode("online");

    expect(await venue.getBalance(card)).toBe(15_000);
  });
});
