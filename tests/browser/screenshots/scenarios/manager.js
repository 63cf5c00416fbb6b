import { SUPPLIER_CARDS } from "../../../../dev/demoData.js";
import { enterPin } from "../../support/actions.js";
import {
  callControl,
  fillField,
  openPicker,
  openScreen,
  pressControls,
  pressFirstStand,
  runSteps,
  scrollToText,
  stallRequests,
  stubResponse,
  tapCard,
  typeDigits,
  waitForText,
} from "../steps.js";

/** The night venue's seed leaves one device unsynced. */
async function overrideUnsyncedDevices(device) {
  if (device.profile.hasUnsyncedDevice) await device.pressControls("day.override");
}

export const CLOSING_SCENARIO = {
  name: "closing",
  role: "manager",
  steps: {
    dashboard: waitForText("totals.cashTopups"),
    "dashboard-totals": scrollToText("totals.cashTopups"),
    "dashboard-movements": scrollToText("movements.latest"),
    menu: pressControls("menu.open"),
    movements: pressControls("movements.title"),
    "movement-filter": pressControls("filters.names.type"),
    "movement-detail": runSteps(
      pressControls("movementTypes.charge"),
      (device) => device.waitUntilIdle(),
      pressControls("movements.badges.pending"),
    ),
    review: openScreen("review.title"),
    "reversal-invalid": pressControls("movement.reverse", "movement.confirmReversal"),
    reversed: runSteps(
      (device) => device.fillField("movement.reason", device.profile.reversalReason),
      pressControls("movement.confirmReversal"),
    ),
    "sync-failures": runSteps(pressControls("common.back"), pressControls("review.failuresTab")),
    "sync-failure-dialog": pressControls("review.dismiss"),
    days: runSteps(pressControls("review.dismissConfirm"), openScreen("days.title")),
    "open-day": pressControls("days.statuses.open"),
    "count-dialog": runSteps(
      overrideUnsyncedDevices,
      openPicker("day.countedCash"),
      typeDigits("650"),
    ),
    shortage: runSteps(pressControls("common.done"), scrollToText("totals.cashTopups")),
    "close-dialog": pressControls("day.close"),
    "closed-day": runSteps(pressControls("day.confirm"), waitForText("day.closed")),
    settlement: openScreen("settlement.title"),
    statement: runSteps(pressControls("settlement.earned"), waitForText("settlement.cardSales")),
    "settlement-totals": pressControls("common.back", "settlement.totals"),
    reconciliation: scrollToText("settlement.reconciliation"),
    activity: openScreen("activity.title"),
    corrections: pressControls("activity.corrections"),
  },
};

export const ADMINISTRATION_SCENARIO = {
  name: "admin",
  role: "manager",
  steps: {
    devices: openScreen("team.title"),
    staff: pressControls("team.staff"),
    "add-staff": pressControls("staff.add"),
    "add-staff-invalid": runSteps(fillField("pin.newPin", "123"), pressControls("common.save")),
    "staff-detail": runSteps(pressControls("common.back", "discard.confirm"), (device) =>
      device.pressLiteral(device.profile.staffNames[0]),
    ),
    "disable-dialog": pressControls("staff.disable"),
    "pairing-codes": runSteps(pressControls("common.goBack"), openScreen("pairing.title")),
    "revoke-code-dialog": pressControls("pairing.revoke"),
    "pairing-target": pressControls("common.goBack", "pairing.new"),
    "pairing-code": pressFirstStand(),
    stands: openScreen("stands.title"),
    "stand-detail": pressFirstStand(),
    settings: openScreen("settings.title"),
    "sign-out-dialog": pressControls("settings.signOutDevice"),
    terms: pressControls("common.goBack", "terms.title"),
    venue: pressControls("common.back", "venueSettings.title"),
    "venue-card-rules": scrollToText("settingNames.validityDays"),
    "discard-dialog": pressControls("settingNames.festiveTheme", "common.back"),
    "look-toggled": pressControls("common.goBack", "common.save"),
    "staff-choice": openScreen("menu.switchPerson"),
  },
};

export const FAILURE_SCENARIO = {
  name: "failure",
  role: "manager",
  steps: {
    "list-refused": runSteps(
      stubResponse("/pairing-codes", {
        status: 404,
        json: { code: "not_found", message: "Stubbed" },
      }),
      openScreen("pairing.title"),
      waitForText("errors.not_found"),
    ),
    "dashboard-offline": runSteps(
      pressControls("common.back"),
      callControl("setNetworkMode", "airplane"),
    ),
    "list-offline": openScreen("movements.title"),
    "save-offline": runSteps(
      openScreen("settings.title", "venueSettings.title"),
      pressControls("settingNames.festiveTheme", "common.save"),
    ),
    crash: runSteps(
      pressControls("common.back", "discard.unknownConfirm"),
      callControl("setNetworkMode", "online"),
      stubResponse("/days/*", { status: 200, json: {} }),
      openScreen("days.title", "days.statuses.open"),
      waitForText("crash.title"),
    ),
    "dashboard-loading": runSteps(
      stallRequests(),
      pressControls("crash.restart"),
      (device) => enterPin(device, "manager"),
      waitForText("dashboard.manage"),
    ),
    "list-loading": openScreen("movements.title"),
    "import-progress": runSteps(
      (device) => device.restoreRequests(),
      openScreen("cards.title", "cardImport.title", "cardImport.pick"),
      waitForText("cardImport.tapSample"),
      tapCard(SUPPLIER_CARDS[0]),
      waitForText("cardImport.submit"),
      stallRequests(),
      pressControls("cardImport.submit"),
    ),
    "signed-out": runSteps(
      stubResponse("/**", { status: 401, json: { code: "invalid_token", message: "Stubbed" } }),
      ({ page }) => page.reload(),
      waitForText("signIn.signedOut"),
    ),
  },
};
