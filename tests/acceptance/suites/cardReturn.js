import QRCode from "react-native-qrcode-svg";
import {
  chargeCard,
  device,
  dismissResult,
  doublePressButton,
  fillFields,
  getButton,
  openEntrance,
  openStand,
  pressButton,
  pressButtons,
  restartAndUnlock,
  restoreInternet,
  screen,
  server,
  setNetworkMode,
  syncOfflineCharge,
  tapCard,
  topUpCard,
} from "../support/index.js";

const RETURNED_TEXT = "Card A-0001 is returned. Put it with the spares.";
const UNKNOWN_TEXT = /^Not known yet whether card A-0001 is returned/;
const PAYOUT_TEXT = "Give the guest 10.000 JD in cash";

let venue, card;

async function openReturn() {
  await tapCard(card);
  await pressButton("Return card");
}

describe("the return of a card with 10.000", () => {
  beforeEach(async () => {
    ({ venue, card } = await openEntrance());
    await openReturn();
  });

  test("says what to pay out, and shows no QR code", async () => {
    await pressButton("Confirm 10.000 JD");

    expect(screen).toShow(PAYOUT_TEXT, RETURNED_TEXT);
    expect(screen.UNSAFE_queryByType(QRCode)).toBeNull();
  });

  test("refunds once and leaves a spare after a double press", async () => {
    await pressButton("Terminal");
    await fillFields({ "Slip reference": "R77" });

    await doublePressButton("Confirm 10.000 JD");

    expect(await venue.listMovements("type=refund")).toMatchObject([
      { amountMinor: 10_000, slipRef: "R77" },
    ]);
    expect(await venue.getCard(card)).toMatchObject({ status: "spare", termsAnswer: "none" });
  });

  test("leaves no notice after Done", async () => {
    await pressButtons("Confirm 10.000 JD", "Done");

    expect(screen).not.toShow(RETURNED_TEXT);
  });

  test("pays nothing after a charge that the screen did not show", async () => {
    await venue.stand.bookCharge(card, 10_000);

    await pressButton("Confirm 10.000 JD");

    expect(screen).toShow("Not refunded", "10.000");
    expect(await venue.getCard(card)).toMatchObject({ id: card.id });
  });

  test("pays out but keeps the card active after a top-up that the screen did not show", async () => {
    await venue.entrance.bookTopup(card, 2000);

    await pressButton("Confirm 10.000 JD");

    expect(screen).toShow(PAYOUT_TEXT, /^Card A-0001 was not returned/);
  });

  test("is cancelled when the refund's response is lost", async () => {
    await setNetworkMode("responses_lost");

    await pressButton("Confirm 10.000 JD");
    await restoreInternet();

    expect(await venue.getCard(card)).toMatchObject({ id: card.id, balanceMinor: 10_000 });
  });

  test("is cancelled by a kill during the refund", async () => {
    device.transport.pauseResponses("/movements");
    await pressButton("Confirm 10.000 JD");

    await restartAndUnlock();

    expect(await venue.getCard(card)).toMatchObject({ id: card.id, balanceMinor: 10_000 });
  });

  describe("after a kill between the refund and the return", () => {
    beforeEach(async () => {
      device.transport.dropRequests(`/cards/${card.id}/return`);
      await pressButton("Confirm 10.000 JD");
      await setNetworkMode("airplane");
      await restartAndUnlock();
    });

    test("repeats the payout as conditional, and says that the return is unknown", () => {
      expect(screen).toShow("If you haven't yet, give the guest 10.000 JD in cash", UNKNOWN_TEXT);
    });

    test("is completed on reconnection", async () => {
      await pressButton("Done");

      await restoreInternet();

      expect(screen).toShow(RETURNED_TEXT);
      expect(await venue.getCard(card)).toMatchObject({ status: "spare" });
    });
  });
});

test("a return ends the Undo of the card's top-up", async () => {
  ({ venue, card } = await openEntrance());
  await topUpCard(card, "5");
  await pressButton("Done");
  await openReturn();

  await pressButtons("Confirm 15.000 JD", "Done");

  expect(screen).not.toShow(/^Undo/);
});

describe("the return of a card with free credit, with refunds off,", () => {
  beforeEach(async () => {
    ({ venue, card } = await openEntrance({ settings: { refundsAllowed: false } }));
    await venue.manager.bookGrant(card, 5000);
    await openReturn();
  });

  test("names what stays on record and what is revoked", () => {
    expect(screen).toShow(
      "Nothing to pay out",
      "0.000",
      "JD",
      /10.000 JD is not paid out.* Free credit of 5.000 JD is taken back/,
    );
  });

  test("deselects the card", async () => {
    await pressButton("Return the card");

    expect(screen).toShow("Returned. Put the card with the spares.");
    expect(getButton("Top up")).toBeDisabled();
  });
});

describe("New guest", () => {
  beforeEach(async () => {
    ({ venue, card } = await openEntrance({ balanceMinor: 0 }));
  });

  test("opens the terms, and tops up a new row", async () => {
    await tapCard(card);

    await pressButtons("New guest", "English", "Accept", "5 JD", "Confirm 5.000 JD");

    const newCard = await venue.getCard(card);
    expect(newCard).toMatchObject({ termsLang: "en", balanceMinor: 5000 });
    expect(newCard.id).not.toBe(card.id);
  });

  test("tops up at once on a phone that has slept since its last sync", async () => {
    await tapCard(card);
    await server.setTime(Date.now() + 30_000);
    await pressButton("New guest");
    await server.setTime(Date.now() + 35_000);

    await pressButtons("English", "Accept", "5 JD", "Confirm 5.000 JD");

    expect(await venue.getBalance(card)).toBe(5000);
  });

  test("asks to confirm a debt", async () => {
    await syncOfflineCharge(venue, card, 2000);
    await tapCard(card);

    await pressButton("New guest");

    expect(screen).toShow(/^A debt of 2.000 JD stays on record/);
  });

  test("whose response is lost blocks a top-up of the card", async () => {
    await tapCard(card);
    await setNetworkMode("responses_lost");

    await pressButton("New guest");

    expect(screen).toShow(UNKNOWN_TEXT);
    expect(getButton("Top up")).toBeDisabled();
  });
});

describe("a sale at a stand that slept through the card's reissue", () => {
  beforeEach(async () => {
    ({ venue, card } = await openStand({ balanceMinor: 0 }));
    await server.setTime(Date.parse("2027-01-07T13:00:00Z"));
    await venue.entrance.post(`/cards/${card.id}/return`);
    await venue.entrance.bookTopup(card, 5000, { acceptedTermsLang: "en" });
    await chargeCard(card, "3.5");
  });

  test("is refused without saying that the card is returned", () => {
    expect(screen).toShow("Not charged", "3.500", "JD", /^This phone had old details for the card/);
  });

  test("succeeds at the next attempt", async () => {
    await dismissResult();

    await chargeCard(card, "3.5");

    expect(screen).toShow("Charged", "3.500", "JD", "Balance left", "1.500");
  });
});
