import { DEMO_CARDS, SUPPLIER_CARDS } from "../../../../dev/demoData.js";
import { unlockDevice } from "../../support/actions.js";
import { createBalanceUrl } from "../../support/balancePage.js";
import {
  callControl,
  expectKeypadWithoutScrolling,
  fillField,
  openScreen,
  pressControls,
  runSteps,
  tapCard,
  typeDigits,
  waitForText,
  waitForToastExpiry,
} from "../steps.js";

const confirmPayment = runSteps(pressControls("payment.confirm"), waitForText("common.done"));

export const ENTRANCE_SCENARIO = {
  name: "entrance",
  role: "entrance",
  steps: {
    home: waitForText("reader.tapCard"),
    "home-iphone": callControl("setRequiresSession", true),
    "read-error-iphone": runSteps(
      pressControls("reader.readCard"),
      callControl("endSession", "busy"),
      waitForText("reader.readErrors.busy"),
    ),
    "card-iphone": runSteps(pressControls("reader.readCard"), tapCard(DEMO_CARDS.highBalance)),
    "card-on-hold": runSteps(callControl("setRequiresSession", false), tapCard(DEMO_CARDS.onHold)),
    "card-expired": tapCard(DEMO_CARDS.expired),
    "card-negative": tapCard(DEMO_CARDS.negativeBalance),
    "card-unknown": tapCard(SUPPLIER_CARDS[0]),
    terms: runSteps(tapCard(DEMO_CARDS.spare), (device) =>
      device.pressControls(`languages.${device.language}`),
    ),
    "topup-cash": runSteps(pressControls("terms.accept"), typeDigits("10")),
    "topup-slip-missing": pressControls("methods.terminal", "payment.confirm"),
    "topup-terminal": fillField("payment.slipRef", "A123"),
    "show-guest": confirmPayment,
    "home-undo": pressControls("common.done"),
    "topup-undone": pressControls("result.undoAmount"),
    "refund-terminal-preselected": runSteps(
      pressControls("result.dismiss"),
      tapCard(DEMO_CARDS.zeroBalance),
      pressControls("payment.titles.topup"),
      typeDigits("150"),
      pressControls("methods.terminal"),
      fillField("payment.slipRef", "A124"),
      confirmPayment,
      pressControls("common.done"),
      tapCard(DEMO_CARDS.zeroBalance),
      pressControls("entrance.refund", "payment.wholeBalance"),
      waitForText("payment.methodHints.terminal"),
    ),
    refund: runSteps(
      tapCard(DEMO_CARDS.lowBalance),
      pressControls("entrance.refund", "payment.wholeBalance"),
    ),
    "show-guest-refund": confirmPayment,
    "tap-deferred": runSteps(tapCard(DEMO_CARDS.highBalance), waitForText("entrance.tapDeferred")),
    "card-changed": runSteps(
      pressControls("common.done"),
      waitForText("entrance.notices.cardChanged"),
    ),
    "topup-over-limit": runSteps(pressControls("payment.titles.topup"), typeDigits("9999")),
    "topup-over-limit-terminal": pressControls("methods.terminal"),
    "find-card": openScreen("replace.title"),
    "find-card-match": runSteps(
      fillField("cards.search", DEMO_CARDS.highBalance.label),
      waitForText("card.states.active"),
    ),
    "replace-card": pressControls("card.states.active"),
    "replace-dialog": runSteps(tapCard(DEMO_CARDS.secondSpare), waitForText("replace.confirm")),
    replaced: pressControls("replace.confirm"),
    "card-offline": runSteps(
      waitForToastExpiry("replace.done"),
      callControl("setNetworkMode", "airplane"),
      tapCard(DEMO_CARDS.replacement),
    ),
    "topup-offline": runSteps(
      pressControls("payment.titles.topup"),
      typeDigits("20"),
      expectKeypadWithoutScrolling(),
    ),
    "show-guest-offline": confirmPayment,
    "declined-offline": runSteps(pressControls("common.done"), tapCard(DEMO_CARDS.declined)),
    "topup-refused": runSteps(
      ({ page }) => page.reload(),
      (device) => unlockDevice(device, "entrance"),
      tapCard(DEMO_CARDS.replacement),
      callControl("setDiskFull", true),
      pressControls("payment.titles.topup"),
      typeDigits("5"),
      pressControls("payment.confirm"),
      waitForText("result.failures.topup"),
    ),
  },
};

export const GUEST_PAGE_SCENARIO = {
  name: "guest-page",
  variantNames: ["ar-market", "en-market"],
  steps: {
    balance: async ({ page, language }, server) =>
      page.goto(`${await createBalanceUrl(server)}?lang=${language}`),
    "invalid-link": ({ page, language }, server) =>
      page.goto(`${server.url}/balance/${"A".repeat(22)}?lang=${language}`),
  },
};
