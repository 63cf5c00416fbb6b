import { DEMO_CARDS } from "../demoData.js";
import { answerTerms, buildPaymentFields, findCard, issueCard, refundCard } from "./cardActions.js";

/** Charges the price of the stand's first product, and resolves with the movement. */
async function chargeFirstProduct({ clients, products }, cardUid) {
  const { amountMinor } = products[0];
  const { movement } = await clients[0].submitOperation({ type: "charge", cardUid, amountMinor });
  return movement;
}

/** Issues a card and makes one purchase, which leaves the profile's balance of `balanceLevel`. */
async function issueUsedCard(context, { uid }, balanceLevel) {
  const [stand] = context.stands;
  const balanceMinor = context.profile.balancesMinor[balanceLevel];
  await issueCard(context, uid, balanceMinor + stand.products[0].amountMinor);
  await chargeFirstProduct(stand, uid);
}

async function undoCharge({ stands: [stand] }) {
  const charge = await chargeFirstProduct(stand, DEMO_CARDS.highBalance.uid);
  await stand.clients[0].submitOperation({ type: "undo", refMovementId: charge.id });
}

async function reverseCharge({ manager, stands, profile }, { uid }) {
  const charge = await chargeFirstProduct(stands[1], uid);
  const reason = profile.reversalReason;
  await manager.submitOperation({ type: "reversal", refMovementId: charge.id, reason });
  return charge;
}

/** The server ignores a queued undo of a reversed charge, and lists it for the manager. */
async function createSyncFailure(context) {
  const charge = await reverseCharge(context, DEMO_CARDS.replacement);
  await context.stands[1].clients[0].syncOperations([{ type: "undo", refMovementId: charge.id }]);
}

/** A queued charge above the balance leaves the card negative and the charge pending review. */
function overdrawCard({ stands: [stand], profile }) {
  const amountMinor = profile.balancesMinor.low + stand.products[0].amountMinor;
  const cardUid = DEMO_CARDS.negativeBalance.uid;
  return stand.clients[0].syncOperations([{ type: "charge", cardUid, amountMinor }]);
}

function refundWholeBalance(context) {
  return refundCard(context, DEMO_CARDS.zeroBalance.uid, context.profile.balancesMinor.medium);
}

async function holdCard(context) {
  const { id } = await findCard(context, DEMO_CARDS.onHold.uid);
  await context.manager.sendRequest("PATCH", `/cards/${id}`, { status: "hold" });
}

async function replaceCard(context) {
  const { id } = await findCard(context, DEMO_CARDS.replaced.uid);
  const newUid = DEMO_CARDS.replacement.uid;
  await context.entrance.clients[0].sendRequest("POST", `/cards/${id}/replace`, { newUid });
}

async function grantFreeCredit(context) {
  const { manager, profile } = context;
  const { holderName, ...grant } = profile.freeCredit;
  const cardUid = DEMO_CARDS.freeCredit.uid;
  await answerTerms(context, cardUid, "accepted");
  const { card } = await manager.submitOperation({ type: "promo_grant", cardUid, ...grant });
  await manager.sendRequest("PATCH", `/cards/${card.id}`, { holderName });
}

/** Two top-ups with one `slipRef` raise the alert `repeated_slip`. */
async function repeatSlip(context, cards) {
  const amountMinor = context.profile.balancesMinor.medium;
  const [cashier] = context.entrance.clients;
  const topup = { type: "topup", amountMinor, ...buildPaymentFields(context, "terminal") };
  for (const { uid } of cards) {
    await cashier.submitOperation({ ...topup, cardUid: uid, acceptedTermsLang: "ar" });
  }
}

export function listAlertEvents(context, spareCards) {
  return [{ progress: 0.65, run: () => repeatSlip(context, spareCards) }];
}

/** The first day lies more than `validityDays` in the past, so its cards have expired. */
export function listFirstDayEvents(context) {
  return [{ progress: 0.3, run: () => issueUsedCard(context, DEMO_CARDS.expired, "medium") }];
}

/** Returns the events that put every other demo card in the state that its name describes. */
export function listCurrentDayEvents(context) {
  return [
    { progress: 0.05, run: () => issueUsedCard(context, DEMO_CARDS.highBalance, "high") },
    { progress: 0.1, run: () => issueUsedCard(context, DEMO_CARDS.replaced, "medium") },
    { progress: 0.2, run: () => issueUsedCard(context, DEMO_CARDS.zeroBalance, "medium") },
    { progress: 0.25, run: () => issueUsedCard(context, DEMO_CARDS.onHold, "medium") },
    { progress: 0.3, run: () => answerTerms(context, DEMO_CARDS.declined.uid, "declined") },
    { progress: 0.35, run: () => issueUsedCard(context, DEMO_CARDS.lowBalance, "low") },
    { progress: 0.4, run: () => issueUsedCard(context, DEMO_CARDS.negativeBalance, "low") },
    { progress: 0.45, run: () => grantFreeCredit(context) },
    { progress: 0.5, run: () => undoCharge(context) },
    { progress: 0.6, run: () => replaceCard(context) },
    { progress: 0.7, run: () => reverseCharge(context, DEMO_CARDS.highBalance) },
    { progress: 0.75, run: () => holdCard(context) },
    { progress: 0.8, run: () => refundWholeBalance(context) },
    { progress: 0.85, run: () => createSyncFailure(context) },
    { progress: 0.95, run: () => overdrawCard(context) },
  ];
}
