import {
  advanceTime,
  chargeCard,
  device,
  dismissResult,
  getButton,
  listCharges,
  openMenuItem,
  openStand,
  openStandWithQueue,
  pressButton,
  pressKeys,
  restartAndUnlock,
  restartApp,
  restoreInternet,
  runUntilIdle,
  screen,
  setNetworkMode,
  signIn,
  suspendApp,
  tapCard,
  UNKNOWN_CARD,
} from "../support/index.js";

const ONE_WAITING = "Offline. Keep selling: 1 waiting to send.";

let venue, card;

describe("with a charge of 3.500 in the queue", () => {
  beforeEach(async () => {
    ({ venue, card } = await openStandWithQueue());
  });

  test("the strip counts it", () => {
    expect(screen).toShow(ONE_WAITING);
  });

  test("the strip reports the reconnection", async () => {
    await setNetworkMode("online");

    expect(screen).toShow("Back online. Everything is sent.");
  });

  test("the strip disappears 5 s after the reconnection", async () => {
    await setNetworkMode("online");

    await advanceTime(5000);

    expect(screen).not.toShow(/^(Offline|Back online)/);
  });

  test("the same money cannot be spent again", async () => {
    await chargeCard(card, "7");

    expect(screen).toShow("Short balance", "Last known balance", "6.500");
  });

  test("Check card shows the last known balance", async () => {
    await pressButton("Check card");
    await tapCard(card);

    expect(screen).toShow("6.500", "JD", "Last known balance");
  });

  test("a card that is not cached is never called another venue's", async () => {
    await chargeCard(UNKNOWN_CARD, "1");

    expect(screen).toShow("Can't check this card offline");
  });

  test("Undo works offline", async () => {
    await pressButton(/^Undo/);
    await setNetworkMode("online");

    expect(screen).toShow("Undone", "3.500", "JD", "Last known balance", "10.000");
    expect(await venue.listMovements("type=undo")).toMatchObject([{ amountMinor: 3500 }]);
  });

  test("a cold start without a network reaches PIN lock and sells", async () => {
    await restartAndUnlock();

    await chargeCard(card, "2");
    await setNetworkMode("online");

    expect(screen).toShow("Charged", "2.000", "JD", "Last known balance", "4.500");
    expect(await venue.getBalance(card)).toBe(4500);
  });

  test("sign-out is blocked", async () => {
    await openMenuItem("Settings");

    expect(screen).toShow("You can sign out once everything waiting has been sent.");
    expect(getButton("Sign this phone out")).toBeDisabled();
  });

  test("a disabled seller is locked out, and the charge is booked", async () => {
    await venue.disableStaffMember(venue.stand.staffId);

    await setNetworkMode("online");

    expect(screen).toShow("No one can unlock this phone");
    expect(await venue.getBalance(card)).toBe(6500);
  });

  describe("a revoked device", () => {
    beforeEach(async () => {
      await venue.manager.delete(`/devices/${venue.stand.id}`);
      await setNetworkMode("online");
    });

    test("opens sign-in and says that the queue is kept", () => {
      expect(screen).toShow(/^This phone was signed out with 1 movement waiting to send/);
    });

    test("sends the queue when it is bound to the same stand after a restart", async () => {
      await restartApp();
      await signIn(venue);
      await pressButton("Mulled Drinks");

      expect(await listCharges(venue)).toMatchObject([{ amountMinor: 3500, offline: true }]);
    });

    test("cannot take another role", async () => {
      await signIn(venue);
      await pressButton("Entrance");

      expect(screen).toShow(/^This phone still has movements to send/);
    });
  });
});

describe("with an empty queue", () => {
  beforeEach(async () => {
    ({ venue, card } = await openStand());
  });

  test("Today adds a waiting charge to the booked ones", async () => {
    await chargeCard(card, "1");
    await dismissResult();
    await setNetworkMode("airplane");
    await chargeCard(card, "2");
    await dismissResult();

    await pressButton("Today at this stand");

    expect(screen).toShow("Charged today · 2 sales", "3.000");
    expect(screen).toShow("Waiting to send", "2.000", "Charge", /^15:00/, "1.000");
  });

  describe("a charge without a response", () => {
    beforeEach(async () => {
      await setNetworkMode("internet_down");
      await chargeCard(card, "3.5");
      await advanceTime(9000);
    });

    test("is pending after 9 s", () => {
      expect(screen).toShow("One moment");
    });

    test("succeeds offline after 10 s", async () => {
      await advanceTime(1000);

      expect(screen).toShow("Charged", "3.500", "JD", "Last known balance", "6.500");
    });
  });

  describe("a charge whose response is lost", () => {
    beforeEach(async () => {
      await setNetworkMode("responses_lost");
      await chargeCard(card, "3.5");
      await dismissResult();
    });

    test("is queued", () => {
      expect(screen).toShow(ONE_WAITING);
    });

    test("is booked once, without a NetInfo event", async () => {
      await restoreInternet();

      expect(screen).not.toShow(ONE_WAITING);
      expect(await venue.getBalance(card)).toBe(6500);
    });
  });

  test("a kill during a charge cancels it and tells the seller the amount", async () => {
    device.transport.pauseResponses("/movements");
    await chargeCard(card, "3.5");
    const balanceBeforeKill = await venue.getBalance(card);

    await restartAndUnlock();

    expect(screen).toShow("Sale cancelled", "Not charged", "3.500", "JD", /Charge again/);
    expect([balanceBeforeKill, await venue.getBalance(card)]).toEqual([6500, 10_000]);
  });

  test("a kill during an undo completes it and tells the seller the amount", async () => {
    await chargeCard(card, "3.5");
    await setNetworkMode("internet_down");
    await pressButton(/^Undo/);
    await setNetworkMode("online");

    await restartAndUnlock();

    expect(screen).toShow("Undone", "3.500");
    expect(await venue.getBalance(card)).toBe(10_000);
  });

  test("a result that was dismissed after a restart does not return after the next", async () => {
    await chargeCard(card, "3.5");
    await restartAndUnlock();
    await dismissResult();

    await restartAndUnlock();

    expect(screen).toShow("Arm");
    expect(await venue.getBalance(card)).toBe(6500);
  });

  test("a success that arrives after a change of seller is shown as the previous seller's", async () => {
    const { standId, staffId } = venue.stand;
    const resumeResponses = device.transport.pauseResponses("/movements");
    await chargeCard(card, "3.5");
    await venue.addStaffMember({ role: "seller", standId, pin: "246802" });
    await venue.disableStaffMember(staffId);
    await suspendApp(0);
    await pressKeys("246802");

    await runUntilIdle(resumeResponses);

    expect(screen).toShow(/By the previous person on this phone$/, /^Undo/, "Charged", "3.500");
  });

  test("a full disk refuses the charge", async () => {
    device.controls.setDiskFull(true);

    await chargeCard(card, "3.5");

    expect(screen).toShow("Phone is full", "Not charged");
    expect(await listCharges(venue)).toEqual([]);
  });
});
