import {
  chargeCard,
  openStand,
  pressButton,
  restoreInternet,
  screen,
  setNetworkMode,
} from "../support/index.js";

const ALLOWANCE_LABEL = "The guest has just topped up";

/** The stand's cache holds 1.000, and the server 26.000. */
async function openStandWithStaleCard({ offlineAllowanceMinor, networkMode = "airplane" }) {
  const fixture = await openStand({ balanceMinor: 1000, settings: { offlineAllowanceMinor } });
  await setNetworkMode(networkMode);
  await fixture.venue.entrance.bookTopup(fixture.card, 25_000);
  return fixture;
}

test("an offline refusal mentions a recent top-up, and offers no allowance by default", async () => {
  const { card } = await openStandWithStaleCard({ offlineAllowanceMinor: 0 });

  await chargeCard(card, "4");

  expect(screen).toShow(/a recent top-up may not have arrived/);
  expect(screen).not.toShow(ALLOWANCE_LABEL);
});

test("the allowance charges a card that the cache refuses", async () => {
  const { card } = await openStandWithStaleCard({ offlineAllowanceMinor: 5000 });
  await chargeCard(card, "4");

  await pressButton(ALLOWANCE_LABEL);

  expect(screen).toShow("Charged", "4.000", "JD", "Last known balance", "−3.000");
});

describe("a refusal after a lost response", () => {
  let venue, card;

  beforeEach(async () => {
    const options = { offlineAllowanceMinor: 5000, networkMode: "responses_lost" };
    ({ venue, card } = await openStandWithStaleCard(options));
    await chargeCard(card, "4");
  });

  test("says that the amount may stay held", () => {
    expect(screen).toShow("4.000 JD may stay held on the card until this phone reconnects.");
  });

  test("costs the guest the amount once when the allowance is used", async () => {
    await pressButton(ALLOWANCE_LABEL);

    await restoreInternet();

    expect(await venue.getBalance(card)).toBe(22_000);
  });
});
