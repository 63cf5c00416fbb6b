import { createRandom } from "../../../../dev/createRandom.js";
import { buildCardBatch, DEMO_PASSWORD } from "../../../../dev/demoData.js";
import { findCard, issueCard } from "../../../../dev/seed/cardActions.js";
import { setUpVenue } from "../../../../dev/seed/setUpVenue.js";
import { openScreen, pressControls, runSteps, scrollToText } from "../steps.js";
import { createEmptyVenue } from "../venues.js";

const CARDS = buildCardBatch({ firstNumber: 1, cardCount: 4 });
const [SHORT_CARD, HELD_CARD, REISSUED_CARD, UNKNOWN_CARD] = CARDS;

function buildCharges({ uid }, chargeCount) {
  return Array(chargeCount).fill({ type: "charge", cardUid: uid, amountMinor: 3500 });
}

async function syncChargeOnReissuedCard(context, client, earliestAt) {
  const { uid } = REISSUED_CARD;
  const { card } = await issueCard(context, uid, 3500);
  const [charge] = buildCharges(REISSUED_CARD, 1);
  await client.submitOperation(charge);
  await context.manager.sendRequest("POST", `/cards/${card.id}/return`);
  await issueCard(context, uid, 2000);
  await client.syncOperations([{ ...charge, earliestAt }]);
}

/** Creates a venue whose stands have sent the queues of a long outage. Returns its profile. */
async function createOutageVenue(server, demoProfile) {
  const profile = await createEmptyVenue(server, demoProfile);
  const credentials = { email: profile.account.email, password: DEMO_PASSWORD };
  const { manager, entrance, stands } = await setUpVenue({ ...server, profile }, credentials);
  const context = { manager, entrance, random: createRandom(profile.randomSeed) };
  await manager.sendRequest("POST", "/cards", { cards: [SHORT_CARD, HELD_CARD, REISSUED_CARD] });
  await issueCard(context, SHORT_CARD.uid, 1000);
  await issueCard(context, HELD_CARD.uid, 50_000);
  const { id } = await findCard(context, HELD_CARD.uid);
  await manager.sendRequest("PATCH", `/cards/${id}`, { status: "hold" });
  for (const [index, { clients }] of stands.entries()) {
    await clients[0].syncOperations([
      ...buildCharges(SHORT_CARD, 20 + index),
      ...buildCharges(HELD_CARD, 1),
    ]);
  }
  await stands[0].clients[0].syncOperations(buildCharges(UNKNOWN_CARD, 230));
  const earliestAt = new Date(server.clock.now()).toISOString();
  await syncChargeOnReissuedCard(context, stands[0].clients[0], earliestAt);
  return profile;
}

export const REVIEW_SCENARIO = {
  name: "review",
  role: "manager",
  createVenue: createOutageVenue,
  steps: {
    groups: openScreen("review.title"),
    "group-dialog": pressControls("review.acceptAll"),
    "group-accepted": pressControls("review.acceptGroupConfirm"),
    "held-cards": pressControls("review.reasonLabels.card_on_hold"),
    "reissued-card": runSteps(
      pressControls("common.back"),
      scrollToText("review.reasons.card_reissued"),
    ),
    "omitted-failures": pressControls("review.failuresTab"),
    activity: openScreen("activity.title"),
  },
};
