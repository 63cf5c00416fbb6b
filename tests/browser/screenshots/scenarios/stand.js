import { DEMO_CARDS, SUPPLIER_CARDS } from "../../../../dev/demoData.js";
import { enterPin } from "../../support/actions.js";
import {
  callControl,
  expectKeypadWithoutScrolling,
  fillField,
  openScreen,
  pressControls,
  runSteps,
  stallRequests,
  submitCharge,
  tapCard,
  typeDigits,
  waitForText,
} from "../steps.js";

/** Dismisses the previous result, and charges a card that is refused with `errorCode`. */
function showRefusal(card, errorCode) {
  return runSteps(
    pressControls("result.dismiss"),
    submitCharge(card, "5"),
    waitForText(`result.refusals.${errorCode}.word`),
  );
}

async function restartApp(device) {
  await device.page.reload();
  await device.restoreRequests();
  await enterPin(device, "stand");
}

export const SALE_SCENARIO = {
  name: "sale",
  role: "stand",
  steps: {
    keypad: waitForText("keypad.arm"),
    menu: pressControls("menu.open"),
    note: runSteps(
      pressControls("common.close"),
      typeDigits("3.5"),
      pressControls("keypad.addNote"),
      fillField("keypad.note", "سحلب Large × 2"),
    ),
    armed: pressControls("keypad.arm"),
    charged: runSteps(tapCard(DEMO_CARDS.highBalance), waitForText("result.charged")),
    "keypad-undo": pressControls("result.nextSale"),
    undone: runSteps(pressControls("result.undoAmount"), waitForText("result.undone")),
    "short-balance": runSteps(
      pressControls("result.dismiss"),
      submitCharge(DEMO_CARDS.lowBalance, "50"),
      waitForText("result.shortBalance"),
    ),
    expired: showRefusal(DEMO_CARDS.expired, "card_expired"),
    "on-hold": showRefusal(DEMO_CARDS.onHold, "card_on_hold"),
    replaced: showRefusal(DEMO_CARDS.replaced, "card_replaced"),
    "not-activated": showRefusal(DEMO_CARDS.spare, "card_not_activated"),
    "unknown-card": showRefusal(SUPPLIER_CARDS[0], "unknown_card"),
    "storage-full": runSteps(
      callControl("setDiskFull", true),
      showRefusal(DEMO_CARDS.highBalance, "storage_failed"),
    ),
    "check-card": runSteps(
      callControl("setDiskFull", false),
      pressControls("result.dismiss", "checkCard.title"),
    ),
    "check-card-balance": tapCard(DEMO_CARDS.highBalance),
    "stand-day": openScreen("standDay.title"),
    "keypad-offline": runSteps(
      pressControls("common.back"),
      callControl("setNetworkMode", "airplane"),
      expectKeypadWithoutScrolling(),
    ),
    "not-cached": submitCharge(SUPPLIER_CARDS[1], "5"),
    "charged-offline": runSteps(
      pressControls("result.dismiss"),
      submitCharge(DEMO_CARDS.highBalance, "5"),
      waitForText("result.charged"),
    ),
    "keypad-queued": runSteps(pressControls("result.nextSale"), expectKeypadWithoutScrolling()),
    "stand-day-offline": pressControls("standDay.title"),
    "check-card-offline": runSteps(openScreen("checkCard.title"), tapCard(DEMO_CARDS.highBalance)),
    "settings-offline": openScreen("settings.title"),
    "back-online": runSteps(
      pressControls("common.back"),
      callControl("setNetworkMode", "online"),
      waitForText("connectivity.online"),
    ),
    pending: runSteps(stallRequests(), submitCharge(DEMO_CARDS.highBalance, "5")),
    interrupted: runSteps(restartApp, waitForText("result.refusals.interrupted.word")),
  },
};

export const SPLIT_SCENARIO = {
  name: "split",
  role: "stand",
  variantNames: ["ar-night", "en-night"],
  steps: {
    offer: submitCharge(DEMO_CARDS.lowBalance, "50"),
    charged: runSteps(pressControls("result.split"), waitForText("result.collectCash")),
    undone: runSteps(pressControls("result.undo"), waitForText("result.undone")),
  },
};
