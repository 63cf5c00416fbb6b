import { buildCardBatch, DEMO_PASSWORD } from "../../../../dev/demoData.js";
import { setUpVenue } from "../../../../dev/seed/setUpVenue.js";
import {
  fillField,
  openPicker,
  openScreen,
  pressControls,
  runSteps,
  scrollToText,
  tapCard,
  typeDigits,
  waitForText,
} from "../steps.js";
import { createEmptyVenue } from "../venues.js";

const CARDS = buildCardBatch({ firstNumber: 1, cardCount: 3 });

/** Creates a venue whose cashier booked one transfer on three cards, and refunded them in cash. */
async function createTransferVenue(server, demoProfile) {
  const settings = {
    ...demoProfile.settings,
    refundsAllowed: true,
    bankTransferAlias: "WINTERMKT",
  };
  const profile = { ...(await createEmptyVenue(server, demoProfile)), settings };
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance } = await setUpVenue({ ...server, profile }, credentials);
  const [cashier] = entrance.clients;
  const topup = { type: "topup", method: "bank_transfer", slipRef: "771", acceptedTermsLang: "ar" };
  await manager.sendRequest("POST", "/cards", { cards: CARDS });
  for (const { uid: cardUid } of CARDS) {
    await cashier.submitOperation({ ...topup, cardUid, amountMinor: 50_000 });
    await cashier.submitOperation({ type: "refund", method: "cash", cardUid, amountMinor: 45_000 });
  }
  return profile;
}

export const ALERT_SCENARIOS = [
  {
    name: "alerts",
    role: "manager",
    createVenue: createTransferVenue,
    steps: {
      dashboard: scrollToText("alerts.title"),
      movements: pressControls("alerts.types.repeated_slip"),
      "spent-topup": pressControls("movementTypes.topup"),
      correction: runSteps(
        pressControls("correction.open"),
        openPicker("correction.amount"),
        typeDigits("0"),
        pressControls("common.done"),
        fillField("movement.reason", "No transfer arrived"),
      ),
      corrected: runSteps(pressControls("correction.confirm"), waitForText("correction.done")),
      "activity-filters": runSteps(
        pressControls("common.back", "common.back"),
        openScreen("activity.title"),
      ),
      "by-person": pressControls("activity.corrections"),
    },
  },
  {
    name: "bank-transfer",
    role: "entrance",
    createVenue: createTransferVenue,
    steps: {
      alias: runSteps(
        tapCard(CARDS[0]),
        pressControls("payment.titles.topup"),
        typeDigits("25"),
        pressControls("bankTransfer.method"),
      ),
      reference: runSteps(
        pressControls("common.done"),
        fillField("bankTransfer.reference", "5521"),
      ),
    },
  },
];
