import { fillField, openPicker, openScreen, pressControls, runSteps } from "../steps.js";

export const SELECT_SEARCH_SCENARIO = {
  name: "select-search",
  role: "manager",
  steps: {
    options: runSteps(openScreen("activity.title"), openPicker("activity.filters.staffId")),
    matches: (device) => device.fillField("common.searchIn", device.profile.staffNames[0]),
    "no-match": fillField("common.searchIn", "zzz"),
    hours: runSteps(
      pressControls("common.cancel", "common.back"),
      openScreen("settings.title", "venueSettings.title"),
      openPicker("settingNames.dayStartHour"),
    ),
  },
};
