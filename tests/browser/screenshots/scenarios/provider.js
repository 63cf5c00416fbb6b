import { callControl, openScreen, pressControls, runSteps, waitForText } from "../steps.js";

const syncDevice = runSteps(
  callControl("setNetworkMode", "airplane"),
  callControl("setNetworkMode", "online"),
);

function executeSql(text) {
  return (_device, { pool }) => pool.query(text);
}

function raiseMinimumAppVersion(_device, { config }) {
  config.minimumAppVersion = "9.0.0";
}

const suspendVenue = runSteps(
  executeSql("UPDATE venues SET is_suspended = true"),
  syncDevice,
  waitForText("suspension.notice"),
);

export const PROVIDER_SCENARIOS = [
  {
    name: "provider-entrance",
    role: "entrance",
    steps: {
      suspended: suspendVenue,
      update: runSteps(raiseMinimumAppVersion, syncDevice, waitForText("update.title")),
    },
  },
  {
    name: "provider-manager",
    role: "manager",
    steps: {
      suspended: suspendVenue,
      devices: runSteps(
        executeSql("UPDATE devices SET app_version = '1.0.0' WHERE number = 1"),
        openScreen("team.title"),
      ),
      settings: runSteps(
        openScreen("settings.title", "venueSettings.title"),
        pressControls("settingNames.tipsAllowed"),
      ),
    },
  },
];
