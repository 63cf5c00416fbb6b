import {
  getButton,
  openEntrance,
  pressButton,
  pressButtons,
  restoreInternet,
  screen,
  setNetworkMode,
  tapCard,
} from "../support/index.js";

const ACTIVATED_CARD = { status: "active", termsLang: "en", balanceMinor: 20_000 };

let venue, card;

beforeEach(async () => {
  ({ venue } = await openEntrance());
  card = await venue.addSpareCard();
  await tapCard(card);
  await pressButton("English");
});

describe("a new guest at an offline entrance", () => {
  beforeEach(() => setNetworkMode("airplane"));

  test("reads on Terms when the money can be spent", () => {
    expect(screen).toShow(/which you can spend once the connection is back\.$/);
  });

  test("reaches Top up, which says when the money can be spent", async () => {
    await pressButton("Accept");

    expect(screen).toShow(/^Terms and top-up wait .* once this phone and the stand reconnect\.$/);
  });

  test("sees that the acceptance and the top-up are queued", async () => {
    await pressButtons("Accept", "20 JD", "Confirm 20.000 JD");

    expect(screen).toShow(/^Your acceptance and top-up are waiting for a connection/);
  });

  test("is activated and topped up on reconnection", async () => {
    await pressButtons("Accept", "20 JD", "Confirm 20.000 JD");

    await setNetworkMode("online");

    expect(await venue.getCard(card)).toMatchObject(ACTIVATED_CARD);
  });

  test("is activated when the connection returns before Confirm", async () => {
    await pressButtons("Accept", "20 JD");
    await setNetworkMode("online");

    await pressButton("Confirm 20.000 JD");

    expect(await venue.getCard(card)).toMatchObject(ACTIVATED_CARD);
  });

  test("leaves no answer without a top-up", async () => {
    await pressButton("Accept");

    await setNetworkMode("online");

    expect(await venue.getCard(card)).toMatchObject({ termsAnswer: "none" });
  });

  test("can decline, which is reported as not recorded", async () => {
    await pressButton("Decline");

    expect(screen).toShow(/^Terms declined\. Nothing was recorded/);
  });
});

test("an acceptance whose response is lost continues to Top up", async () => {
  await setNetworkMode("responses_lost");

  await pressButtons("Accept", "20 JD", "Confirm 20.000 JD");
  await restoreInternet();

  expect(await venue.getCard(card)).toMatchObject(ACTIVATED_CARD);
});

test("a declined card keeps its label offline, and cannot be topped up", async () => {
  await pressButton("Decline");
  await setNetworkMode("airplane");

  await tapCard(card);

  expect(screen).toShow("Terms declined", "0.000", "JD", "Last known balance");
  expect(getButton("Top up")).toBeDisabled();
});
