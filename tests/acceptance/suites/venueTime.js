import {
  chargeCard,
  createVenueWithCard,
  openHomeScreen,
  openMenuItem,
  restartAndUnlock,
  screen,
  setNetworkMode,
  setTime,
} from "../support/index.js";

test("a movement at 21:00 in January reads 21:00 in May in Asia/Hebron", async () => {
  await setTime("2027-01-07T21:00:00+02:00");
  const { venue } = await createVenueWithCard({ currency: "ILS" });
  await setTime("2027-05-07T12:00:00Z");
  await openHomeScreen(venue.manager);

  await openMenuItem("Movements");

  expect(screen).toShow(/7 Jan\w* 21:00/);
});

test.each([
  ["05:30", "Charged"],
  ["06:00", /expired/i],
])(
  "after summer time ends offline, a card valid until the previous date shows at %s: %s",
  async (localTime, expectedText) => {
    await setTime("2027-10-28T20:00:00+03:00");
    const { venue, card } = await createVenueWithCard({
      currency: "ILS",
      settings: { validityDays: 1, dayStartHour: 6 },
    });
    await openHomeScreen(venue.stand);
    await setNetworkMode("airplane");
    await setTime(`2027-10-30T${localTime}:00+02:00`);
    await restartAndUnlock();

    await chargeCard(card, "5");

    expect(screen).toShow(expectedText);
  },
);

test("offline, an earlier dayStartHour does not expire a card in the night of the change", async () => {
  const { venue, card } = await createVenueWithCard({ settings: { validityDays: 1 } });
  await setTime("2027-01-09T03:00:00+03:00");
  await venue.changeSettings({ dayStartHour: 2 });
  await openHomeScreen(venue.stand);
  await setNetworkMode("airplane");

  await chargeCard(card, "5");

  expect(screen).toShow("Charged");
});
