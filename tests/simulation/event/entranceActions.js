import assert from "node:assert/strict";
import { getDueDepositMinor } from "@naqra/domain/cardFunds";
import { getDefaultRefundMethod } from "@naqra/domain/refundMethod";
import { getReturnAmounts } from "../../../mobile/src/utils/returnAmounts.js";
import { requireSuccess } from "../../support/server/apiClient.js";
import { addFloat } from "./drawerActions.js";
import { PROBABILITIES, VENUE_SETTINGS } from "./parameters.js";

const LATER_TOPUP_AMOUNTS_MINOR = [5000, 10_000];

function takeSpareCard({ spareCards }) {
  assert.ok(spareCards.length > 0, "spareCards is empty");
  return spareCards.shift();
}

function getVenueProfile(cashier) {
  return cashier.client.getStatus().profile.venue;
}

/** Reads the card, and submits the fields that the Top up screen derives from it. */
async function submitTopup(market, guest, cashier, fields) {
  const { card } = await cashier.client.lookUpCard(guest.card.uid);
  const depositMinor = getDueDepositMinor({ card, venue: getVenueProfile(cashier) });
  const result = await cashier.submitOperation({
    type: "topup",
    cardUid: guest.card.uid,
    ...fields,
    ...(depositMinor > 0 && { depositMinor }),
    ...(card.status === "spare" && { acceptedTermsLang: "ar" }),
  });
  market.guestNumbersByOperationId.set(result.operation.id, guest.number);
  return result;
}

/** The cashier types one zero too many. Resolves with the result that the guest leaves with. */
async function submitMistypedTopup(market, guest, cashier, payment) {
  const typedFields = { ...payment, amountMinor: payment.amountMinor * 10 };
  const result = await submitTopup(market, guest, cashier, typedFields);
  const { operation, errorCode } = result;
  if (errorCode === "max_balance_exceeded") return submitTopup(market, guest, cashier, payment);

  if (guest.random.getBoolean(PROBABILITIES.undo)) {
    await cashier.submitOperation({ type: "topup_void", refMovementId: operation.id }, operation);
    market.caseNames.push("top-up undone");
    return submitTopup(market, guest, cashier, payment);
  }
  guest.mistypedTopup = { operation, paidMinor: payment.amountMinor };
  // A guest who is about to buy does so first, from the wrong balance.
  guest.stepNames.splice(guest.stepNames[0] === "buy" ? 1 : 0, 0, "correctTopup");
  return result;
}

/** Offline, a cashier cannot see another cashier's deposit. Return card must then pay back both. */
function checkShownDeposit({ caseNames }, { operation, isOffline }, isFirstTopup) {
  const { depositMinor = 0 } = operation;
  if (isOffline && !isFirstTopup && depositMinor > 0) caseNames.push("second deposit offline");
  else assert.equal(depositMinor, isFirstTopup ? VENUE_SETTINGS.cardDepositMinor : 0);
}

/** A guest without a card is handed a spare. Resolves with the operation. */
export async function topUpCard(market, guest, cashier) {
  const isFirstTopup = !guest.card;
  if (isFirstTopup) {
    guest.card = takeSpareCard(market);
    guest.account.receiveCard(guest.card.label);
  }
  const payment = { ...guest.createPaymentFields(guest.method), amountMinor: guest.topupMinor };
  const isMistyped = !guest.mistypedTopup && guest.drawRareEvent("topupTypo");
  const submit = isMistyped ? submitMistypedTopup : submitTopup;
  const result = await submit(market, guest, cashier, payment);
  assert.equal(result.errorCode, null);
  checkShownDeposit(market, result, isFirstTopup);

  market.model.recordPayment(cashier.name, payment);
  guest.account.recordTopup(result.operation.amountMinor, result.operation.depositMinor);
  guest.assertShownBalance(result);
  guest.hasOfflineTopup = result.isOffline;
  guest.topupMinor = guest.random.pickItem(LATER_TOPUP_AMOUNTS_MINOR);
  if (result.isOffline) market.caseNames.push("top-up offline");
  return result.operation;
}

/** The cashier finds the card by its label, and moves its balance to a spare. */
export async function replaceLostCard(market, guest, cashier) {
  const newCard = takeSpareCard(market);
  const { cards } = await requireSuccess(cashier.binding.get(`/cards?label=${guest.card.label}`));
  const card = cards.find(({ returnedAt }) => !returnedAt);
  const replacement = await cashier.submitCardChange({ type: "replacement", card, newCard });

  guest.card = newCard;
  guest.account.replaceCard(newCard.label);
  guest.assertShownBalance({ card: replacement });
  market.caseNames.push("lost card replaced");
}

async function createRefund(market, guest, cashier, { payoutMinor, depositMinor, method }) {
  const drawer = market.model.getCashDay().getDrawer(cashier.name);
  while (method === "cash" && drawer.cashMinor < payoutMinor) await addFloat(market, cashier);
  if (method !== guest.method) market.caseNames.push("bank payment refunded in cash");
  return cashier.createOperation({
    type: "refund",
    cardUid: guest.card.uid,
    amountMinor: payoutMinor,
    ...(depositMinor > 0 && { depositMinor }),
    ...guest.createPaymentFields(method),
  });
}

/**
 * Pays what the Return card screen shows, by its preselected method unless the guest asks for their
 * own or the cashier selects `forcedMethod`. Resolves with the refund, or null without one.
 */
export async function returnCard(market, guest, cashier, { forcedMethod } = {}) {
  const { model } = market;
  const venue = getVenueProfile(cashier);
  const { card, paymentTotals } = await cashier.client.lookUpCard(guest.card.uid);
  const businessDate = model.getCashDay().date;
  const amounts = getReturnAmounts({ card, venue, businessDate });
  const { payoutMinor } = amounts;
  const expectedMinor = guest.account.getRefundableMinor();
  const message = `Guest ${guest.number} was offered ${payoutMinor}, expected ${expectedMinor}`;
  assert.equal(payoutMinor, expectedMinor, message);

  const defaultMethod = getDefaultRefundMethod({ paymentTotals, amountMinor: payoutMinor, venue });
  const method = forcedMethod ?? (guest.prefersCashRefund ? defaultMethod : guest.method);
  const refund =
    payoutMinor > 0 ? await createRefund(market, guest, cashier, { ...amounts, method }) : null;
  await cashier.submitCardChange({ type: "return", card }, refund);
  if (refund) {
    model.recordPayment(cashier.name, { ...refund, amountMinor: -payoutMinor });
    market.guestNumbersByOperationId.set(refund.id, guest.number);
  }
  guest.account.returnCard(payoutMinor);
  market.returnedCards.push(guest.card);
  return refund;
}
