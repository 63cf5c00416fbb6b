import { returnCard } from "./cardActions.js";
import { getMaxRefundMinor } from "./model/rules.js";
import { pickAmount, pickUid } from "./randomInput.js";

function buildCardFields(simulation, maxAmountMinor) {
  return { cardUid: pickUid(simulation), amountMinor: pickAmount(simulation, maxAmountMinor) };
}

function buildPaymentFields({ random }) {
  return random.getBoolean(0.7) ? { method: "cash" } : { method: "terminal", slipRef: "A123" };
}

/** Reads a card, then submits what `buildFields(lookup)` returns, unless that is null. */
async function submitAfterLookup(device, cardUid, buildFields) {
  const { app } = device;
  app.isSubmitting = true;
  const lookup = await device.lookUpCard(cardUid);
  app.isSubmitting = false;
  const fields = lookup && !app.isKilled && buildFields(lookup);
  if (fields) device.submitOperation({ cardUid, ...fields });
}

function submitCharge(simulation, device) {
  device.submitOperation({ type: "charge", ...buildCardFields(simulation, 10_000) });
}

function submitTopup(simulation, device) {
  const { cardUid, amountMinor } = buildCardFields(simulation, 20_000);
  const paymentFields = buildPaymentFields(simulation);
  submitAfterLookup(device, cardUid, ({ card }) => ({
    type: "topup",
    amountMinor,
    ...paymentFields,
    ...(card.isDepositDue && { depositMinor: simulation.settings.cardDepositMinor }),
    ...(card.status === "spare" && { acceptedTermsLang: "ar" }),
  }));
}

function submitRefund(simulation, device) {
  const fields = { ...buildCardFields(simulation, 10_000), ...buildPaymentFields(simulation) };
  device.submitOperation({ type: "refund", ...fields });
}

/** The first step of Return card: it pays back what is refundable, with the deposit. */
function submitFullRefund(simulation, device) {
  const { clock, settings } = simulation;
  const paymentFields = buildPaymentFields(simulation);
  submitAfterLookup(device, pickUid(simulation), ({ card, isOffline }) => {
    if (isOffline) return null;
    const { depositMinor } = card;
    const amountMinor = getMaxRefundMinor(card, { depositMinor, timeMs: clock.now(), settings });
    return amountMinor > 0 ? { type: "refund", amountMinor, depositMinor, ...paymentFields } : null;
  });
}

function submitUndo(simulation, device) {
  const target = device.undoTarget;
  if (!target) return;
  const type = target.type === "charge" ? "undo" : "topup_void";
  device.submitOperation({ type, refMovementId: target.id }, target);
}

function checkCard(simulation, device) {
  device.lookUpCard(pickUid(simulation));
}

function splitCharge({ random }, device, { operation, card }) {
  const cashPartMinor = operation.amountMinor - card.balanceMinor;
  device.submitOperation({
    type: "charge",
    cardUid: operation.cardUid,
    amountMinor: card.balanceMinor,
    cashPart: { id: random.createUuid(), amountMinor: cashPartMinor },
  });
}

function chargeWithAllowance(simulation, device, { operation: { cardUid, amountMinor } }) {
  device.submitOperation({ type: "charge", cardUid, amountMinor }, null, { usesAllowance: true });
}

async function returnRefundedCard(simulation, device, result) {
  device.dismissResult(result);
  await returnCard(simulation, result.card.uid, "entrance");
}

/** Lists the actions that the screen of `result` offers. */
function listResultActions({ operation, errorCode, card, isWithinAllowance }) {
  const isShortCharge = operation.type === "charge" && errorCode === "short_balance";
  const isFullRefund = operation.type === "refund" && "depositMinor" in operation;
  return [
    isShortCharge && card.balanceMinor > 0 && splitCharge,
    isWithinAllowance && chargeWithAllowance,
    isFullRefund && !errorCode && returnRefundedCard,
  ].filter(Boolean);
}

const ACTIONS_BY_ROLE = {
  stand: [
    [7, submitCharge],
    [3, submitUndo],
    [1, checkCard],
  ],
  entrance: [
    [7, submitTopup],
    [2, submitRefund],
    [3, submitFullRefund],
    [3, submitUndo],
    [1, checkCard],
  ],
};

/** Runs one random action that the device's current screen offers. */
export async function runStaffAction(simulation, device) {
  const { random, screenRecord } = simulation;
  const { client, isSubmitting, isSignInOpen } = device.app;
  if (isSubmitting || isSignInOpen) return;
  screenRecord.assertUndoable(client.getStatus().undoableOperations);

  const result = client.getPendingResult();
  const resultActions = result ? listResultActions(result) : [];
  if (resultActions.length > 0 && random.getBoolean(0.8)) {
    await random.pickItem(resultActions)(simulation, device, result);
    return;
  }
  if (result && random.getBoolean()) device.dismissResult(result);
  const runAction = random.pickWeighted(ACTIONS_BY_ROLE[device.binding.role]);
  runAction(simulation, device);
}
