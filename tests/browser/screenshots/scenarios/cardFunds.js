import { DEMO_CARDS } from "../../../../dev/demoData.js";
import { createDepositBalanceUrl } from "../../support/balancePage.js";
import {
  fillField,
  openPicker,
  openScreen,
  pressControls,
  runSteps,
  scrollToText,
  tapCard,
  typeDigits,
  waitForText,
} from "../steps.js";

const { highBalance, lowBalance, onHold } = DEMO_CARDS;

export const CARD_FUNDS_SCENARIO = {
  name: "card-funds",
  role: "manager",
  steps: {
    "free-credit": runSteps(
      openScreen("freeCredit.title"),
      openPicker("freeCredit.amount"),
      typeDigits("5"),
      pressControls("common.done"),
      fillField("movement.reason", "Volunteers"),
    ),
    "free-credit-taps": runSteps(
      pressControls("freeCredit.start"),
      tapCard(highBalance),
      tapCard(onHold),
      tapCard(lowBalance),
      tapCard(highBalance),
    ),
    counts: runSteps(pressControls("common.done", "common.back"), openScreen("cards.title")),
    detail: tapCard(lowBalance),
    "hold-reason": pressControls("cards.hold"),
    disputed: pressControls("card.holdReasons.disputed"),
    leftovers: runSteps(pressControls("common.back", "common.back"), openScreen("leftovers.title")),
    "write-off": pressControls("leftovers.writeOff"),
    "written-off": runSteps(pressControls("leftovers.confirm"), waitForText("leftovers.empty")),
    activity: runSteps(pressControls("common.back"), openScreen("activity.title")),
    settings: runSteps(
      pressControls("common.back"),
      openScreen("settings.title", "venueSettings.title"),
      scrollToText("settingNames.cardDepositMinor"),
    ),
    "guest-page": async ({ page, language }, server) =>
      page.goto(`${await createDepositBalanceUrl(server)}?lang=${language}`),
  },
};
