import {
  openScreen,
  pressControls,
  pressLiteral,
  runSteps,
  scrollToText,
  waitForText,
} from "../steps.js";
import { createLateMovementVenue } from "../venues.js";

/** Runs in the page, before the app. */
function failFileReads() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function getItemOrFail(key) {
    if (key.startsWith("naqra.files:")) throw new Error("Simulated read failure");
    return getItem.call(this, key);
  };
}

/** Makes the movement list show its latest top-up as a type that only a newer server knows. */
function renameMovementType({ page }) {
  return page.route(/\/movements(\?|$)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"type":"topup"', '"type":"voucher"');
    await route.fulfill({ response, body });
  });
}

/** Gives the reconciliation each optional term. The terms add up to 0. */
function addReconciliationTerms({ page }) {
  return page.route(/\/settlement\?/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.reconciliation, {
      promoMinor: json.reconciliation.promoMinor + 90_000,
      depositMinor: json.reconciliation.depositMinor + 64_000,
      writeOffMinor: 26_000,
      forfeitedDepositMinor: 7000,
    });
    await route.fulfill({ response, json });
  });
}

const reloadPage = ({ page }) => page.reload();

export const RARE_STATE_SCENARIOS = [
  {
    name: "late",
    role: "manager",
    createVenue: createLateMovementVenue,
    steps: {
      dashboard: waitForText("dashboard.late"),
      movement: pressControls("movements.badges.late"),
      "open-day": runSteps(
        openScreen("days.title", "days.statuses.open"),
        scrollToText("day.cashByStaff"),
      ),
      activity: openScreen("activity.title"),
      "unknown-type": runSteps(
        renameMovementType,
        openScreen("movements.title"),
        waitForText("movement.unknownType"),
      ),
    },
  },
  {
    name: "optional-terms",
    role: "manager",
    steps: {
      reconciliation: runSteps(
        addReconciliationTerms,
        openScreen("settlement.title", "settlement.totals"),
        scrollToText("settlement.reconciliation"),
      ),
    },
  },
  {
    name: "blocked",
    role: "stand",
    steps: {
      "no-staff": runSteps(
        (_device, { pool }) => pool.query("UPDATE staff SET active = false WHERE role = 'seller'"),
        reloadPage,
        waitForText("pin.noStaff"),
      ),
      "startup-failure": runSteps(
        ({ page }) => page.addInitScript(failFileReads),
        reloadPage,
        waitForText("crash.title"),
      ),
    },
  },
  {
    name: "account",
    role: "manager",
    steps: {
      devices: openScreen("team.title"),
      device: pressLiteral(/(Phone|الهاتف) \D?1\b/),
      "duplicate-name": runSteps(
        pressControls("common.back", "team.staff", "staff.add"),
        (device) => device.fillField("staff.name", device.profile.staffNames[0]),
      ),
      codes: runSteps(pressControls("common.back", "discard.confirm"), openScreen("pairing.title")),
      settings: runSteps(openScreen("settings.title"), scrollToText("settings.signOutDevice")),
      password: pressControls("password.title", "common.save"),
      lock: openScreen("menu.switchPerson"),
      "sign-out": pressControls("settings.signOut"),
    },
  },
];
