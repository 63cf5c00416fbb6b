import { DEMO_PINS } from "../../../../dev/demoData.js";
import { signIn } from "../../support/actions.js";
import {
  callControl,
  fillField,
  openPicker,
  openScreen,
  pressControls,
  runSteps,
  scrollToText,
  typeDigits,
  waitForText,
} from "../steps.js";
import { createEmptyVenue } from "../venues.js";

const fillPinFields = runSteps(
  fillField("pin.newPin", DEMO_PINS.first),
  fillField("pin.repeatPin", DEMO_PINS.first),
);
const enterWrongPin = runSteps(typeDigits("000000"), waitForText("pin.incorrect"));

export const SETUP_SCENARIO = {
  name: "setup",
  steps: {
    "sign-in": waitForText("signIn.submit"),
    "sign-in-invalid": pressControls("signIn.submit"),
    "sign-in-refused": runSteps(
      (device) => signIn(device, "wrong-password"),
      waitForText("errors.invalid_credentials"),
    ),
    "sign-in-offline": runSteps(
      callControl("setNetworkMode", "airplane"),
      (device) => signIn(device),
      waitForText("errors.no_connection"),
    ),
    "pairing-code": runSteps(
      callControl("setNetworkMode", "online"),
      pressControls("signIn.usePairingCode"),
    ),
    "pairing-code-refused": runSteps(
      fillField("signIn.pairingCode", "ABCD 2345"),
      pressControls("signIn.pair"),
    ),
    "device-role": runSteps(
      pressControls("common.back"),
      (device) => signIn(device),
      waitForText("deviceRole.newStand"),
    ),
    stand: pressControls("deviceRole.newStand"),
    "stand-invalid": pressControls("standSetup.startSelling"),
    "first-keypad": runSteps(
      fillField("stands.name", "Mulled Drinks"),
      fillField("standSetup.staffNames.stand", "Evening shift"),
      fillPinFields,
      pressControls("standSetup.startSelling"),
      waitForText("keypad.arm"),
    ),
    "stand-day-empty": pressControls("standDay.title"),
    "prices-empty": openScreen("prices.title"),
    "price-invalid": runSteps(
      pressControls("prices.add"),
      fillField("prices.name", "سحلب"),
      pressControls("common.save"),
    ),
    "price-amount": runSteps(openPicker("prices.amount"), typeDigits("2.5")),
    pin: runSteps(
      pressControls("common.cancel", "common.back", "discard.confirm"),
      openScreen("menu.switchPerson"),
    ),
    "pin-wrong": enterWrongPin,
    "pin-locked": runSteps(
      enterWrongPin,
      enterWrongPin,
      enterWrongPin,
      typeDigits("000000"),
      waitForText("pin.locked"),
    ),
  },
};

export const NEW_VENUE_SCENARIO = {
  name: "empty",
  createVenue: createEmptyVenue,
  steps: {
    "device-role": runSteps((device) => signIn(device), waitForText("deviceRole.newStand")),
    "entrance-setup": pressControls("deviceRoles.entrance"),
    "manager-setup": pressControls("common.back", "deviceRoles.manager"),
    dashboard: runSteps(
      fillField("standSetup.staffNames.manager", "Duty manager"),
      fillPinFields,
      pressControls("standSetup.start"),
      waitForText("firstSteps.title"),
    ),
    "dashboard-links": scrollToText("dashboard.manage"),
    menu: pressControls("menu.open"),
    "venue-settings": pressControls("settings.title", "venueSettings.title"),
    "card-settings": scrollToText("venueSettings.groups.cards"),
    "stand-settings": scrollToText("venueSettings.groups.stands"),
    movements: openScreen("movements.title"),
    review: openScreen("review.title"),
    "sync-failures": pressControls("review.failuresTab"),
    days: openScreen("days.title"),
    cards: openScreen("cards.title"),
    "pairing-codes": openScreen("pairing.title"),
    stands: openScreen("stands.title"),
    settlement: openScreen("settlement.title"),
    corrections: openScreen("activity.title", "activity.corrections"),
    "manager-pin": runSteps(openScreen("menu.switchPerson", "common.show"), typeDigits("123")),
    "reset-pin": pressControls("pin.forgot"),
  },
};
