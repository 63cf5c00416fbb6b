// RANDOM_INPUT_SEED_COUNT=200 npx jest tests/acceptance -t randomInput.js runs more seeds.
import { keyBy, range, sum } from "es-toolkit";
import { BANK_CARD, device, openEntrance, openStand } from "../support/index.js";
import { sendRandomInput } from "../support/randomInput.js";

const SEEDS = range(1, Number(process.env.RANDOM_INPUT_SEED_COUNT ?? 1) + 1);
const STEP_COUNT = 120;
const MIN_MEAN_BOOKING_COUNT = 6;

const ROLES = {
  entrance: {
    openRole: openEntrance,
    weightedLabels: [
      [150, /^Confirm /],
      [40, /^(Top up|Done|Tap anywhere.*|أوافق)$/],
      [15, /^(\d+ JD|Refund|Whole balance.*)$/],
      [8, /^(Undo.*|Return card|New guest)$/],
      [3, /^([0-3]|Delete|Check|Back|Close|Holder name|Show QR code)$/],
      [1, /^(Menu|Settings|Clear card|لا أوافق)$/],
    ],
  },
  stand: {
    openRole: openStand,
    weightedLabels: [
      [100, /^Arm$/],
      [40, /^Tap anywhere/],
      [8, /^([0-5]|Undo.*)$/],
      [2, /^(Decimal point|Delete|Cancel|Back|Close|Menu|Check card)$/],
    ],
  },
  "stand with tips": {
    openRole: (options) => openStand({ ...options, settings: { tipsAllowed: true } }),
    promptTapWeight: 12,
    weightedLabels: [
      [100, /^(Arm|\d\.\d{3})$/],
      [40, /^(Tap anywhere.*|No tip)$/],
      [8, /^([12]|Undo.*|Cancel)$/],
    ],
  },
};

async function createWeightedCards(venue) {
  const weightedCards = [[1, BANK_CARD]];
  for (const label of ["B-1", "B-2", "B-3"]) {
    weightedCards.push([5, await venue.addActiveCard({ balanceMinor: 200_000, label })]);
  }
  for (const label of ["S-1", "S-2"]) weightedCards.push([1, await venue.addSpareCard({ label })]);
  return weightedCards;
}

/** Undo refers to the card that its label names, or else to that of the previous booking. */
function getExpectedCardName({ label, lastTappedCard }, previousBooking) {
  if (!label.startsWith("Undo")) return lastTappedCard.label;
  return label.match(/ · Card (.+)$/)?.[1] ?? previousBooking.movement.cardName;
}

/** Returns the observations whose id the server booked, oldest first, each with its `movement`. */
async function listBookings(venue, observations) {
  const movementsById = keyBy(await venue.listMovements(), ({ id }) => id);
  return observations
    .map((observation) => ({ ...observation, movement: movementsById[observation.id] }))
    .filter(({ movement }) => movement);
}

describe.each(Object.entries(ROLES))("%s", (_role, { openRole, ...weights }) => {
  const bookingCounts = [];

  // Fails when a renamed button keeps the input from reaching any booking.
  afterAll(() => {
    expect(sum(bookingCounts)).toBeGreaterThanOrEqual(
      bookingCounts.length * MIN_MEAN_BOOKING_COUNT,
    );
  });

  test.each(SEEDS)("seed %i books the last tapped card and the displayed amount", async (seed) => {
    const { venue } = await openRole({ hasReader: true });
    const weightedCards = await createWeightedCards(venue);

    const observations = await sendRandomInput({
      seed,
      stepCount: STEP_COUNT,
      weightedCards,
      ...weights,
    });

    const bookings = await listBookings(venue, observations);
    bookingCounts.push(bookings.length);
    for (const [index, booking] of bookings.entries()) {
      const { stepIndex, displayedAmounts, movement } = booking;
      expect([stepIndex, movement.cardName, movement.amountMinor + movement.tipMinor]).toEqual([
        stepIndex,
        getExpectedCardName(booking, bookings[index - 1]),
        ...displayedAmounts,
      ]);
    }
    expect(device.adapters.crashReporter.errors).toEqual([]);
  });
});
