import { pick } from "es-toolkit";
import { returnCard } from "./cardActions.js";
import { getMaxRefundMinor } from "./model/rules.js";
import { pickAmount, pickUid } from "./randomInput.js";

function buildCardFields(simulation, maxAmountMinor) {
  return { cardUid: pickUid(simulation), amountMinor: pickAmount(simulation, maxAmountMinor) };
}

function buildPaymentFields({ random }) {
  if (random.getBoolean(0.7)) return { method: "cash" };
  return {
    method: random.pickItem(["terminal", "bank_transfer"]),
    slipRef: random.pickItem(["A123", "B456"]),
  };
}

/** Reads a card, then submits what `buildFields(lookup)` returns, unless that is null. */
async function submitAfterLookup(device, cardUid, buildFields, options) {
  const { app } = device;
  app.isSubmitting = true;
  const lookup = await device.lookUpCard(cardUid);
  app.isSubmitting = false;
  const fields = lookup && !app.isKilled && buildFields(lookup);
  if (fields) device.submitOperation({ cardUid, ...fields }, null, options);
}

function submitCharge(simulation, device) {
  const tip = simulation.random.getBoolean(0.2) && { tipMinor: pickAmount(simulation, 2000) };
  device.submitOperation({ type: "charge", ...buildCardFields(simulation, 10_000), ...tip });
}

function submitTopup(simulation, device) {
  const { random, scenario, settings } = simulation;
  const { cardUid, amountMinor } = buildCardFields(simulation, 20_000);
  const paymentFields = buildPaymentFields(simulation);
  const buildFields = ({ card }) => ({
    type: "topup",
    amountMinor,
    ...paymentFields,
    ...(card.isDepositDue && { depositMinor: settings.cardDepositMinor }),
    ...(card.status === "spare" && { acceptedTermsLang: "ar" }),
  });
  // The cashier types one zero too many, or confirms for a guest who then does not pay.
  const isMistyped = scenario.hasAccurateTime && random.getBoolean(0.1);
  const paidMinor = isMistyped
    ? random.pickWeighted([
        [3, amountMinor / 10],
        [1, 0],
      ])
    : undefined;
  submitAfterLookup(device, cardUid, buildFields, { paidMinor });
}

function repeatTopup(simulation, device) {
  if (!device.undoTarget?.slipRef) return;
  const fieldNames = ["type", "cardUid", "amountMinor", "method", "slipRef"];
  device.submitOperation(pick(device.undoTarget, fieldNames));
}

function submitRefund(simulation, device) {
  const fields = { ...buildCardFields(simulation, 10_000), ...buildPaymentFields(simulation) };
  device.submitOperation({ type: "refund", ...fields });
}

/** Asks for the whole balance, which can include free credit. */
function submitBalanceRefund(simulation, device) {
  submitAfterLookup(device, pickUid(simulation), ({ card: { balanceMinor } }) =>
    balanceMinor > 0 ? { type: "refund", amountMinor: balanceMinor, method: "cash" } : null,
  );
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

function submitUndo({ screenRecord }, device) {
  const target = device.undoTarget;
  if (!target || screenRecord.correctedIds.has(target.id)) return;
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

function chargeWithAllowance(simulation, device, { operation }) {
  const fields = pick(operation, ["type", "cardUid", "amountMinor", "tipMinor"]);
  device.submitOperation(fields, null, { usesAllowance: true });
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
    isShortCharge && card.balanceMinor > 0 && !operation.tipMinor && splitCharge,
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
    [2, repeatTopup],
    [2, submitRefund],
    [2, submitBalanceRefund],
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
