import { buildCardBatch, DEMO_PASSWORD } from "../../../../dev/demoData.js";
import { setUpVenue } from "../../../../dev/seed/setUpVenue.js";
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
import { createEmptyVenue } from "../venues.js";

const CARDS = buildCardBatch({ firstNumber: 1, cardCount: 2 });

/** Each card holds 30,000 minor units. */
async function createTipVenue(server, demoProfile) {
  const settings = { ...demoProfile.settings, tipsAllowed: true };
  const stands = demoProfile.stands.filter((stand) => stand.hasPriceButtons);
  const profile = { ...(await createEmptyVenue(server, demoProfile)), settings, stands };
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance } = await setUpVenue({ ...server, profile }, credentials);
  await manager.sendRequest("POST", "/cards", { cards: CARDS });
  const topup = { type: "topup", method: "cash", amountMinor: 30_000, acceptedTermsLang: "ar" };
  for (const { uid } of CARDS) {
    await entrance.clients[0].submitOperation({ ...topup, cardUid: uid });
  }
  return profile;
}

function pressFirstPrice(device) {
  return device.pressLiteral(device.profile.stands[0].products[0].name);
}

function typeTip(amountText) {
  return runSteps(pressControls("tip.other"), typeDigits(amountText), pressControls("common.done"));
}

export const TIP_SCENARIO = {
  name: "tips",
  createVenue: createTipVenue,
  steps: {
    armed: runSteps(
      (device) => setUpDevice(device, "stand", device.profile.stands[0]),
      pressFirstPrice,
      pressControls("keypad.arm"),
    ),
    selected: typeTip("3"),
    charged: runSteps(tapCard(CARDS[0]), waitForText("tip.included")),
    "short-balance": runSteps(
      pressControls("result.nextSale"),
      pressFirstPrice,
      pressControls("keypad.arm"),
      typeTip("300"),
      tapCard(CARDS[1]),
      waitForText("tip.notCovered"),
    ),
    "stand-day": pressControls("result.dismiss", "standDay.title"),
    "quick-sale": runSteps(
      pressControls("common.back"),
      openScreen("settings.title", "settings.quickSale", "common.back"),
      pressFirstPrice,
      waitForText("reader.tapCard"),
    ),
    "digits-offline": runSteps(
      callControl("setNetworkMode", "airplane"),
      pressControls("keypad.showDigits"),
      expectKeypadWithoutScrolling(),
    ),
  },
};
