import { MAX_AMOUNT_MINOR } from "@naqra/domain/amount";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_PRICE_COUNT } from "@naqra/domain/limits";
import { createVenueAccount } from "@naqra/server/modules/venues/service";
import { createRandom } from "../../../dev/createRandom.js";
import { buildCardBatch, DEMO_PASSWORD } from "../../../dev/demoData.js";
import { issueCard } from "../../../dev/seed/cardActions.js";
import { setUpVenue } from "../../../dev/seed/setUpVenue.js";

const PADDING_TEXT = " للحرف اليدوية والمأكولات الشعبية والحلويات الشرقية في بيت لحم";

function padName(prefix) {
  return `${prefix.padEnd(MAX_NAME_LENGTH - 1, PADDING_TEXT)}ة`;
}

export const FULL_CARD = { uid: "04F1C35E2B7180", label: padName("VIP-2026 (A) سوار") };
const CHARGED_CARDS = buildCardBatch({ firstNumber: 1, cardCount: 12 });

export const LIMIT_PRICES = [
  { name: padName("طبق"), amountMinor: 12_500 },
  { name: "Latte (L) مع حليب", amountMinor: 3250 },
  { name: "سجادة", amountMinor: MAX_AMOUNT_MINOR },
  ...Array.from({ length: MAX_PRICE_COUNT - 3 }, (_, index) => ({
    name: `صنف ${index + 4}`,
    amountMinor: 500 * (index + 1),
  })),
];

/** Creates a venue without stands, staff or cards, and returns its profile. */
export async function createEmptyVenue(server, demoProfile, name = demoProfile.account.name) {
  const account = { ...demoProfile.account, name, email: "new@example.com" };
  await createVenueAccount(server, { ...account, password: DEMO_PASSWORD });
  return { ...demoProfile, account };
}

/** Creates a venue whose names, amounts and price list are at their limits. Returns its profile. */
export async function createLimitVenue(server, demoProfile) {
  const standFields = {
    name: padName("Café 24 كشك"),
    hasPriceButtons: true,
    products: LIMIT_PRICES,
  };
  const profile = {
    ...(await createEmptyVenue(server, demoProfile, padName("سوق Expo 2026"))),
    settings: { refundsAllowed: true, maxBalanceMinor: MAX_AMOUNT_MINOR },
    managerNames: [padName("منظّم السوق"), "Deputy (2) نائب"],
    staffNames: [padName("المناوبة المسائية"), "مناوبة B-2"],
    stands: [{ ...demoProfile.stands[0], ...standFields }],
  };
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance, stands } = await setUpVenue({ ...server, profile }, credentials);
  const [seller] = stands[0].clients;
  const context = { manager, entrance, random: createRandom(profile.randomSeed) };
  const cards = [FULL_CARD, ...CHARGED_CARDS];
  const note = "2 × Latte".padEnd(MAX_NOTE_LENGTH, PADDING_TEXT);
  const charge = { type: "charge", amountMinor: MAX_AMOUNT_MINOR, note };

  await manager.sendRequest("POST", "/cards", { cards });
  for (const { uid } of cards) await issueCard(context, uid, MAX_AMOUNT_MINOR);
  for (const { uid } of CHARGED_CARDS) await seller.submitOperation({ ...charge, cardUid: uid });
  await seller.syncOperations([{ ...charge, cardUid: CHARGED_CARDS[0].uid }]);
  return profile;
}

/** Creates a venue with changed terms, and top-ups that arrived after a close. */
export async function createLateMovementVenue(server, demoProfile) {
  const profile = await createEmptyVenue(server, demoProfile);
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance } = await setUpVenue({ ...server, profile }, credentials);
  const [card] = CHARGED_CARDS;
  await manager.sendRequest("POST", "/cards", { cards: [card] });
  await issueCard({ manager, entrance, random: createRandom(profile.randomSeed) }, card.uid, 5000);
  const createdAtDevice = new Date(server.clock.now()).toISOString();
  const topup = { type: "topup", cardUid: card.uid, amountMinor: 2000, createdAtDevice };

  server.clock.setTime(server.clock.now() + 1000);
  const {
    days: [{ id, cashExpectedMinor }],
  } = await manager.sendRequest("GET", "/days");
  await manager.sendRequest("POST", `/days/${id}/close`, {
    cashExpectedMinor,
    cashCountedMinor: cashExpectedMinor,
    overrideUnsynced: true,
  });
  await entrance.clients[0].syncOperations([
    { ...topup, method: "cash" },
    { ...topup, method: "terminal", slipRef: "A123" },
  ]);
  await manager.sendRequest("PATCH", "/venue", {
    validityDays: 60,
    termsAr: "تُستخدم البطاقة هنا فقط.",
  });
  return profile;
}
