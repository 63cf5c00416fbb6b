import { DEMO_CARDS, SUPPLIER_CARDS } from "../../../../dev/demoData.js";
import { openScreen, pressControls, runSteps, submitCharge, waitForText } from "../steps.js";

// The combinations that the other scenarios omit. Their demo names are in the other script.
const variantNames = ["en-market", "ar-night"];

export const WORDING_SCENARIOS = [
  {
    name: "wording-stand",
    role: "stand",
    variantNames,
    steps: {
      keypad: waitForText("keypad.arm"),
      charged: submitCharge(DEMO_CARDS.highBalance, "5"),
      "unknown-card": runSteps(
        pressControls("result.nextSale"),
        submitCharge(SUPPLIER_CARDS[0], "5"),
      ),
      day: pressControls("result.dismiss", "standDay.title"),
    },
  },
  {
    name: "wording-manager",
    role: "manager",
    variantNames,
    steps: {
      dashboard: waitForText("totals.cashTopups"),
      menu: pressControls("menu.open"),
      movements: pressControls("movements.title"),
      review: openScreen("review.title"),
      "open-day": openScreen("days.title", "days.statuses.open"),
      settlement: openScreen("settlement.title"),
      activity: openScreen("activity.title"),
    },
  },
];
