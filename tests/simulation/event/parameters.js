// The guests' behavior is an estimate. No real market has been measured.

export const FULL_SIZE = {
  dayCount: 10,
  standCount: 60,
  cardCount: 5000,
  guestsPerDay: 1500,
  outageDayNumber: 4,
  powerCutDayNumber: 7,
  rareEventFactor: 1,
};

/** `rareEventFactor` multiplies RARE_EVENT_PROBABILITIES, so that each occurs among few guests. */
export const SMALL_SIZE = {
  dayCount: 3,
  standCount: 4,
  cardCount: 70,
  guestsPerDay: 30,
  outageDayNumber: 2,
  powerCutDayNumber: 3,
  rareEventFactor: 15,
};

export const VENUE_SETTINGS = {
  validityDays: 10,
  refundsAllowed: true,
  tipsAllowed: true,
  cardDepositMinor: 1000,
  offlineAllowanceMinor: 5000,
  bankTransferAlias: "WINTERMARKET",
};

/** Covers the event and the write-off. */
export const REPORT_RANGE = "from=2027-01-01&to=2027-01-31";

export const RARE_EVENT_PROBABILITIES = {
  lostCard: 0.005,
  freeCredit: 0.02,
  topupTypo: 0.005,
  saleTypo: 0.01,
};

export const PROBABILITIES = {
  tip: 0.1,
  topupAfterRefusal: 0.5,
  lossReport: 0.7,
  cardReturn: 0.8,
  /** Applies to a guest who paid by terminal or bank transfer. */
  cashRefund: 0.7,
  /** Applies to a guest who kept the card. */
  nextDayVisit: 0.25,
  /** Staff see a typo within the undo window. A manager corrects the others. */
  undo: 0.6,
};

// Each choice is `[weight, value]`.

export const TOPUP_AMOUNT_CHOICES = [
  [20, 5000],
  [42, 10_000],
  [10, 15_000],
  [22, 20_000],
  [3, 30_000],
  [3, 50_000],
];

export const PAYMENT_METHOD_CHOICES = [
  [70, "cash"],
  [22, "terminal"],
  [8, "bank_transfer"],
];
