import {
  openScreen,
  pressControls,
  pressLiteral,
  runSteps,
  scrollToText,
  submitCharge,
  tapCard,
  typeDigits,
  waitForText,
} from "../steps.js";
import { createLimitVenue, FULL_CARD, LIMIT_PRICES } from "../venues.js";

const COMMON_FIELDS = {
  createVenue: createLimitVenue,
  variantNames: ["ar-market", "en-market"],
  allowsEllipsis: true,
};

export const LIMIT_SCENARIOS = [
  {
    ...COMMON_FIELDS,
    name: "limits-stand",
    role: "stand",
    steps: {
      "price-buttons": runSteps(
        ...[0, 1, 1].map((index) => pressLiteral(LIMIT_PRICES[index].name)),
      ),
      "largest-price": runSteps(pressControls("keypad.clear"), pressLiteral(LIMIT_PRICES[2].name)),
      keypad: runSteps(pressControls("keypad.clear", "keypad.showDigits"), typeDigits("88888.888")),
      armed: pressControls("keypad.arm"),
      charged: tapCard(FULL_CARD),
      "short-balance": runSteps(
        pressControls("result.nextSale"),
        submitCharge(FULL_CARD, "99999.999"),
      ),
      "keypad-undo": pressControls("result.dismiss"),
      menu: pressControls("menu.open"),
      day: pressControls("standDay.title"),
      prices: openScreen("prices.title"),
      "edit-price": pressLiteral(LIMIT_PRICES[0].name),
      "staff-choice": openScreen("menu.switchPerson"),
      pin: (device) => device.pressLiteral(device.profile.staffNames[0]),
    },
  },
  {
    ...COMMON_FIELDS,
    name: "limits-entrance",
    role: "entrance",
    steps: {
      card: tapCard(FULL_CARD),
      refund: pressControls("entrance.refund", "payment.wholeBalance", "methods.terminal"),
      "show-guest": pressControls("methods.cash", "payment.confirm"),
    },
  },
  {
    ...COMMON_FIELDS,
    name: "limits-manager",
    role: "manager",
    steps: {
      dashboard: waitForText("totals.cashTopups"),
      totals: scrollToText("totals.cashTopups"),
      movements: openScreen("movements.title"),
      "movement-detail": pressControls("movements.badges.pending"),
      review: openScreen("review.title"),
      "open-day": runSteps(
        openScreen("days.title", "days.statuses.open"),
        scrollToText("totals.cashTopups"),
      ),
      card: runSteps(openScreen("cards.title"), tapCard(FULL_CARD)),
      devices: openScreen("team.title"),
      device: (device) => device.pressLiteral(/(Phone|الهاتف) \D?1\b/),
      "revoke-dialog": pressControls("team.revoke"),
    },
  },
];
