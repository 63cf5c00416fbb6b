const AMOUNT_STEP_MINOR = 250;

function buildCardFields({ random, issuedCards }, maxStepCount) {
  return {
    cardUid: random.pickItem(issuedCards).uid,
    amountMinor: AMOUNT_STEP_MINOR * random.getInteger(1, maxStepCount),
  };
}

function buildPaymentFields({ random }) {
  return random.getBoolean(0.7) ? { method: "cash" } : { method: "terminal", slipRef: "A123" };
}

function submitCharge(simulation, device) {
  device.submitOperation({ type: "charge", ...buildCardFields(simulation, 40) });
}

function submitTopup(simulation, device) {
  const fields = { ...buildCardFields(simulation, 80), ...buildPaymentFields(simulation) };
  device.submitOperation({ type: "topup", ...fields });
}

function submitRefund(simulation, device) {
  const fields = { ...buildCardFields(simulation, 20), ...buildPaymentFields(simulation) };
  device.submitOperation({ type: "refund", ...fields });
}

function submitUndo(simulation, device) {
  const target = device.undoTarget;
  if (!target) return;
  const type = target.type === "charge" ? "undo" : "topup_void";
  device.submitOperation({ type, refMovementId: target.id }, target);
}

function checkCard({ random, issuedCards, errors }, device) {
  device.app.client.lookUpCard(random.pickItem(issuedCards).uid).catch((error) => {
    if (error.code !== "invalid_token") errors.push(error);
  });
}

function isSplitOffered({ operation, errorCode, card }) {
  return operation.type === "charge" && errorCode === "short_balance" && card.balanceMinor > 0;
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

const ACTIONS_BY_ROLE = {
  stand: [
    [7, submitCharge],
    [3, submitUndo],
    [1, checkCard],
  ],
  entrance: [
    [6, submitTopup],
    [2, submitRefund],
    [3, submitUndo],
    [1, checkCard],
  ],
};

/** Runs one random action that the device's current screen offers. */
export function runStaffAction(simulation, device) {
  const { random, screenRecord } = simulation;
  const { client, isSubmitting, isSignInOpen } = device.app;
  if (isSubmitting || isSignInOpen) return;
  screenRecord.assertUndoable(client.getStatus().undoableOperations);

  const result = client.getPendingResult();
  if (result && isSplitOffered(result)) {
    splitCharge(simulation, device, result);
    return;
  }
  if (result && random.getBoolean()) device.dismissResult(result);
  const runAction = random.pickWeighted(ACTIONS_BY_ROLE[device.binding.role]);
  runAction(simulation, device);
}
