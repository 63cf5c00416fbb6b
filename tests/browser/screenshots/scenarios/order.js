import { DEMO_CARDS } from "../../../../dev/demoData.js";
import { setUpDevice } from "../../support/actions.js";
import {
  callControl,
  expectKeypadWithoutScrolling,
  openScreen,
  pressControls,
  runSteps,
  tapCard,
  typeDigits,
  waitForText,
} from "../steps.js";

function getPriceStand({ profile }) {
  return profile.stands.find((stand) => stand.hasPriceButtons);
}

function pressPrices(...indexes) {
  return async (device) => {
    const { products } = getPriceStand(device);
    for (const index of indexes) await device.pressLiteral(products[index].name);
  };
}

export const ORDER_SCENARIO = {
  name: "order",
  steps: {
    "unarmed-tap": runSteps(
      (device) => setUpDevice(device, "stand", getPriceStand(device)),
      pressPrices(0, 0, 1),
      pressControls("keypad.showDigits"),
      typeDigits("30"),
      pressControls("keypad.showPrices"),
      tapCard(DEMO_CARDS.lowBalance),
      waitForText("result.unarmedTap.notCharged"),
    ),
    armed: pressControls("keypad.arm"),
    "short-balance": runSteps(tapCard(DEMO_CARDS.lowBalance), waitForText("result.shortBalance")),
    lines: pressControls("order.change"),
    "second-card": runSteps(
      pressControls("order.removeAmount", "common.back", "keypad.clear"),
      pressPrices(0),
      pressControls("keypad.arm"),
      tapCard(DEMO_CARDS.highBalance),
      waitForText("result.charged"),
      tapCard(DEMO_CARDS.lowBalance),
      waitForText("result.unarmedTap.nextStep"),
    ),
    "quick-sale-offline": runSteps(
      pressControls("result.dismiss"),
      openScreen("settings.title", "settings.quickSale", "common.back"),
      callControl("setNetworkMode", "airplane"),
      pressPrices(0),
      waitForText("reader.tapCard"),
    ),
    "digits-offline": runSteps(pressControls("keypad.showDigits"), expectKeypadWithoutScrolling()),
  },
};
