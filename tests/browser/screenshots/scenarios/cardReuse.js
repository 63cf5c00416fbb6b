import { buildCardBatch, DEMO_PASSWORD } from "../../../../dev/demoData.js";
import { setUpVenue } from "../../../../dev/seed/setUpVenue.js";
import {
  callControl,
  expectKeypadWithoutScrolling,
  fillField,
  pressControls,
  runSteps,
  stubResponse,
  submitCharge,
  tapCard,
  typeDigits,
  waitForText,
} from "../steps.js";
import { createEmptyVenue } from "../venues.js";

const CARDS = buildCardBatch({ firstNumber: 1, cardCount: 4 });
const [USED_CARD, EMPTY_CARD, SPARE_CARD, SECOND_SPARE_CARD] = CARDS;

const confirmPayment = runSteps(pressControls("payment.confirm"), waitForText("common.done"));

function selectDeviceLanguage(device) {
  return device.pressControls(`languages.${device.language}`);
}

async function waitForCompactTermsText(device) {
  await device.page.setViewportSize({ width: 320, height: 568 });
  await device.waitForText("payment.offline.compactTerms.allowance");
}

/** Creates a venue with a deposit, an offline allowance and a card with free credit. */
async function createDepositVenue(server, demoProfile) {
  const settings = {
    ...demoProfile.settings,
    refundsAllowed: true,
    cardDepositMinor: 1000,
    offlineAllowanceMinor: 150_000,
    contactPhone: "+962 6 555 0100",
  };
  const profile = { ...(await createEmptyVenue(server, demoProfile)), settings };
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance } = await setUpVenue({ ...server, profile }, credentials);
  const [cashier] = entrance.clients;
  const payment = { method: "cash", amountMinor: 8000 };
  const topup = { ...payment, type: "topup", acceptedTermsLang: "ar" };

  await manager.sendRequest("POST", "/cards", { cards: CARDS });
  await cashier.submitOperation({ ...topup, cardUid: USED_CARD.uid, depositMinor: 1000 });
  await manager.submitOperation({
    type: "promo_grant",
    cardUid: USED_CARD.uid,
    amountMinor: 2000,
    reason: "وجبة متطوع",
  });
  await cashier.submitOperation({ ...topup, cardUid: EMPTY_CARD.uid });
  await cashier.submitOperation({ ...payment, type: "refund", cardUid: EMPTY_CARD.uid });
  return profile;
}

export const CARD_REUSE_SCENARIO = {
  name: "card-reuse",
  role: "entrance",
  createVenue: createDepositVenue,
  steps: {
    "empty-card": tapCard(EMPTY_CARD),
    "whose-card": runSteps(
      pressControls("payment.titles.topup"),
      waitForText("cardReturn.whoseCard.message"),
    ),
    terms: runSteps(pressControls("cardReturn.whoseCard.newGuest"), selectDeviceLanguage),
    topup: runSteps(pressControls("terms.accept"), typeDigits("50")),
    "topup-terminal": pressControls("methods.terminal"),
    "show-guest": runSteps(pressControls("methods.cash"), confirmPayment),
    card: tapCard(USED_CARD),
    "qr-code": pressControls("entrance.showQrCode"),
    "holder-name": pressControls("common.done", "cards.holderName"),
    return: pressControls("common.back", "cardReturn.title"),
    returned: confirmPayment,
    "lost-card": runSteps(
      pressControls("common.done", "entrance.replace"),
      fillField("cards.search", EMPTY_CARD.label),
      pressControls("card.states.active"),
    ),
    "replacement-unknown": runSteps(
      tapCard(SPARE_CARD),
      waitForText("replace.confirm"),
      stubResponse("/cards/*/replace", { status: 500, json: { code: "internal_error" } }),
      pressControls("replace.confirm"),
      waitForText("cardChange.unknown.replacement"),
      callControl("setNetworkMode", "airplane"),
    ),
    "terms-offline": runSteps(tapCard(SECOND_SPARE_CARD), selectDeviceLanguage),
    "topup-offline": runSteps(
      pressControls("terms.accept"),
      typeDigits("50"),
      waitForCompactTermsText,
    ),
    "topup-offline-terminal": runSteps(
      pressControls("methods.terminal"),
      expectKeypadWithoutScrolling(),
    ),
    "show-guest-offline": runSteps(pressControls("methods.cash"), confirmPayment),
  },
};

export const ALLOWANCE_SCENARIO = {
  name: "allowance",
  role: "stand",
  createVenue: createDepositVenue,
  steps: {
    refusal: runSteps(
      callControl("setNetworkMode", "responses_lost"),
      submitCharge(USED_CARD, "100"),
      waitForText("result.useAllowance"),
    ),
    charged: runSteps(pressControls("result.useAllowance"), waitForText("result.charged")),
  },
};
