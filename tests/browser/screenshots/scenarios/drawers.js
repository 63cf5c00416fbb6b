import {
  openPicker,
  openScreen,
  pressControls,
  runSteps,
  scrollToText,
  typeDigits,
  waitForText,
} from "../steps.js";
import { createVenueWithDifferences } from "../createVenueWithDifferences.js";

function enterAmount(labelKey, digits) {
  return runSteps(openPicker(labelKey), typeDigits(digits), pressControls("common.done"));
}

const saveCount = runSteps(
  enterAmount("day.countedCash", "250"),
  pressControls("shift.save", "shift.confirm"),
  waitForText("shift.ended"),
);

export const DRAWER_SCENARIOS = [
  {
    name: "differences",
    role: "manager",
    variantNames: ["ar-night", "en-night"],
    createVenue: createVenueWithDifferences,
    steps: {
      dashboard: scrollToText("alerts.title"),
      "office-alert": pressControls("alerts.types.unexplained_late_cash"),
      "late-slip": pressControls("common.back", "alerts.types.unreported_late_payment"),
      drawers: runSteps(
        pressControls("common.back"),
        openScreen("drawers.title"),
        waitForText("drawers.splitTotalHint"),
      ),
      office: pressControls("drawers.office"),
      days: runSteps(openScreen("days.title"), waitForText("bankReport.difference")),
      report: runSteps(
        pressControls("days.statuses.open"),
        enterAmount("bankReport.terminal.reported", "50"),
        scrollToText("bankReport.terminal.reported"),
      ),
      confirmation: runSteps(
        enterAmount("day.countedCash", "55"),
        pressControls("day.override", "day.close"),
      ),
      slips: pressControls("common.goBack", "bankReport.checkSlips"),
      "void-totals": runSteps(pressControls("common.back"), scrollToText("cashVoids.title")),
      voids: (device) => device.pressLiteral(device.profile.managerNames[0]),
      "closed-day": runSteps(
        pressControls("common.back", "common.back", "discard.confirm", "days.statuses.closed"),
        scrollToText("totals.terminalTopups"),
      ),
    },
  },
  {
    name: "drawers",
    role: "manager",
    steps: {
      list: runSteps(openScreen("drawers.title"), waitForText("drawers.office")),
      drawer: (device) => device.pressLiteral(device.profile.staffNames[0]),
      float: runSteps(
        pressControls("cashEntry.actions.cash_in"),
        enterAmount("cashEntry.amount", "50"),
      ),
      counted: runSteps(
        pressControls("common.save", "shift.countAndEnd"),
        saveCount,
        pressControls("common.done"),
      ),
      "open-day": runSteps(
        openScreen("days.title"),
        pressControls("days.statuses.open"),
        scrollToText("shift.counts"),
      ),
      "new-entrance": runSteps(openScreen("stands.title"), pressControls("newEntrance.title")),
    },
  },
  {
    name: "drawers-shift",
    role: "entrance",
    steps: {
      form: runSteps(pressControls("menu.open", "shift.end"), waitForText("shift.countHint")),
      result: saveCount,
    },
  },
];
