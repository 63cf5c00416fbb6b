import { randomUUID } from "node:crypto";
import {
  advanceTime,
  createVenueWithCard,
  MINUTE_MS,
  openDashboard,
  openHomeScreen,
  pressButton,
  pressButtons,
  restoreInternet,
  reverseMovement,
  screen,
  setNetworkMode,
  suspendApp,
  syncOfflineCharge,
  waitForLiveText,
} from "../support/index.js";

let venue, card;

test("the dashboard totals each stand, method, refund and reversal", async () => {
  ({ venue, card } = await createVenueWithCard());
  await venue.entrance.bookTopup(card, 20_000, { method: "terminal", slipRef: "A1" });
  await venue.entrance.bookRefund(card, 1000);
  await venue.stand.bookCharge(card, 3500);
  await venue.manager.bookCompensation("reversal", await venue.stand.bookCharge(card, 2000));

  await openHomeScreen(venue.manager);

  expect(screen).toShow("Mulled Drinks", "1 sale", "3.500");
  expect(screen).toShow("Cash top-ups", "10.000", "Terminal top-ups", "20.000");
  expect(screen).toShow("Refunds", "1.000", "Reversals", "2.000", "Still on cards", "25.500");
  expect(screen).toShow("Busiest hour: 15:00 · 3.500 JD");
});

describe("a connected dashboard", () => {
  beforeEach(async () => {
    ({ venue, card } = await openDashboard());
    await waitForLiveText("Live");
  });

  test("shows a charge without a refresh", async () => {
    await venue.stand.bookCharge(card, 3500);

    await waitForLiveText("Charged today · 1 sale");
    expect(screen).toShow("Mulled Drinks", "1 sale", "3.500");
  });

  test("counts a pending review without a refresh", async () => {
    await syncOfflineCharge(venue, card, 12_000);

    await waitForLiveText("1 offline movement to review");
    expect(screen).toShow("To review", "−12.000");
  });

  async function disconnectDashboard() {
    await setNetworkMode("server_down");
    await waitForLiveText("Connecting");
  }

  test("refetches a charge that was booked during an outage", async () => {
    await disconnectDashboard();
    await venue.stand.bookCharge(card, 3500);

    await restoreInternet();

    expect(screen).toShow("Charged today · 1 sale", "3.500");
  });

  test("reconnects after an outage", async () => {
    await disconnectDashboard();

    await restoreInternet();

    await waitForLiveText("Live");
    expect(screen).not.toShow("Connecting");
  });

  describe("after an outage that ends before the next sync", () => {
    const SOCKET_BACKOFF_MS = 4000;

    beforeEach(async () => {
      await setNetworkMode("server_down");
      await waitForLiveText("Offline. Changes and totals need a connection.");
      await setNetworkMode("online");
    });

    test("a successful request ends the offline state", async () => {
      await pressButton("Movements");

      expect(screen).not.toShow(/^Offline\./);
    });

    test("a dashboard message ends the offline state", async () => {
      await venue.stand.bookCharge(card, 3500);

      await advanceTime(SOCKET_BACKOFF_MS);

      await waitForLiveText("Charged today · 1 sale");
      expect(screen).not.toShow(/^Offline\./);
    });
  });

  test("reports a reconnection without claiming that anything was sent", async () => {
    await setNetworkMode("airplane");

    await setNetworkMode("online");

    expect(screen).toShow("Back online.");
  });

  test("reconnects when the app returns from the background", async () => {
    await suspendApp(MINUTE_MS);

    await venue.stand.bookCharge(card, 1000);

    await waitForLiveText("Charged today · 1 sale");
    expect(screen).toShow("Live");
  });

  test("opens sign-in when the device is revoked", async () => {
    const otherManager = await venue.addDevice(venue.manager);

    await otherManager.delete(`/devices/${venue.manager.id}`);

    await waitForLiveText("Sign in with the venue account");
    expect(screen).toShow(/^This phone was signed out/);
  });
});

describe("with a charge of 3.500", () => {
  beforeEach(async () => {
    ({ venue, card } = await createVenueWithCard());
    await venue.stand.bookCharge(card, 3500);
    await openHomeScreen(venue.manager);
  });

  test.each([
    { filter: "Location: All", option: "Mulled Drinks", shown: "−3.500", hidden: "+10.000" },
    { filter: "Type: All", option: "Top-up", shown: "+10.000", hidden: "−3.500" },
  ])("Movements filters by $option", async ({ filter, option, shown, hidden }) => {
    await pressButtons("Movements", filter, option);

    expect(screen).toShow(shown);
    expect(screen).not.toShow(hidden);
  });

  test("a reversal credits the card and lowers the stand's total", async () => {
    await pressButton("Charge");
    await reverseMovement("Spilled drink");
    await pressButton("Back");

    await waitForLiveText("Charged today · 0 sales");
    expect(screen).toShow("Mulled Drinks", "0 sales", "0.000");
    expect(await venue.getBalance(card)).toBe(10_000);
  });

  test("a reversed charge has no Reverse button", async () => {
    await pressButton("Charge");
    await reverseMovement("Spilled drink");

    expect(screen).not.toShow(/^(Reverse|Confirm reversal)$/);
  });

  test("a reversed charge links to its reversal", async () => {
    await pressButton("Charge");
    await reverseMovement("Spilled drink");

    await pressButton("This movement was taken back");

    expect(screen).toShow("Reason", "Spilled drink");
  });

  test("a reason of 2 characters is refused", async () => {
    await pressButton("Charge");
    await reverseMovement("no");

    expect(screen).toShow("Give a reason of 3 to 200 characters.");
    expect(await venue.getBalance(card)).toBe(6500);
  });

  describe("a reversal whose response is lost", () => {
    beforeEach(async () => {
      await pressButton("Charge");
      await setNetworkMode("responses_lost");
      await reverseMovement("Spilled drink");
    });

    test("says that its result is unknown", () => {
      expect(screen).toShow(/^No answer arrived/);
    });

    test("credits once when it is retried", async () => {
      await setNetworkMode("online");
      await pressButton("Confirm reversal");

      expect(screen).toShow("Reversed");
      expect(await venue.getBalance(card)).toBe(10_000);
    });
  });

  test("a top-up above the card's balance cannot be reversed", async () => {
    await pressButton("Top-up");

    expect(screen).toShow(/so it can't be reversed/, "Correct amount");
    expect(screen).not.toShow("Reverse");
  });
});

test("reversing a top-up debits the card", async () => {
  ({ venue, card } = await openDashboard());

  await pressButton("Top-up");
  await reverseMovement("Wrong amount");

  expect(await venue.getBalance(card)).toBe(0);
});

test("reversing a split shows the cash amount to return", async () => {
  ({ venue, card } = await createVenueWithCard({ type: "night" }));
  await venue.stand.bookCharge(card, 10_000, { cashPart: { id: randomUUID(), amountMinor: 3000 } });
  await openHomeScreen(venue.manager);

  await pressButton("Charge");
  await reverseMovement("Wrong table");

  expect(screen).toShow("Give the guest 3.000 JD back in cash.");
});
