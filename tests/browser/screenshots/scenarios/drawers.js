import {
  openPicker,
  openScreen,
  pressControls,
  runSteps,
  scrollToText,
  typeDigits,
  waitForText,
} from "../steps.js";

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
