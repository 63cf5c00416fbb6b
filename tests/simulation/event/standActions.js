import assert from "node:assert/strict";
import { PROBABILITIES } from "./parameters.js";

const TIP_AMOUNTS_MINOR = [100, 250, 500];
const TYPO_EXCESS_MINOR = 1000;
// An offline stand has not seen the activation of a card that was issued during the outage.
const OFFLINE_REFUSAL_CODES = ["short_balance", "card_not_activated"];

function buildCharge({ random, card, partySize }, { prices, usesPriceButtons }) {
  const item = { ...random.pickItem(prices), quantity: random.getInteger(1, partySize) };
  return {
    type: "charge",
    cardUid: card.uid,
    amountMinor: item.amountMinor * item.quantity,
    ...(usesPriceButtons && { items: [item] }),
    ...(random.getBoolean(PROBABILITIES.tip) && { tipMinor: random.pickItem(TIP_AMOUNTS_MINOR) }),
  };
}

/** Charges too much and compensates it, which leaves the guest and the vendor where they were. */
async function submitMistypedCharge(market, guest, device, charge) {
  const amountMinor = charge.amountMinor + TYPO_EXCESS_MINOR;
  const { operation, errorCode } = await device.submitOperation({ ...charge, amountMinor });
  if (errorCode) return;
  if (guest.random.getBoolean(PROBABILITIES.undo)) {
    await device.submitOperation({ type: "undo", refMovementId: operation.id }, operation);
    market.caseNames.push("sale undone");
  } else {
    await market.venue.manager.bookCompensation("reversal", operation);
    market.caseNames.push("sale reversed");
  }
}

async function submitCharge(market, guest, device, charge) {
  const result = await device.submitOperation(charge);
  if (!result.errorCode || !result.isWithinAllowance || !guest.hasOfflineTopup) return result;
  market.caseNames.push("sale on the offline allowance");
  return device.submitOperation(charge, null, { usesAllowance: true });
}

export async function buyItem(market, guest, stand) {
  const charge = buildCharge(guest, stand);
  if (!market.isOutage && guest.drawRareEvent("saleTypo")) {
    await submitMistypedCharge(market, guest, stand.device, charge);
  }
  const result = await submitCharge(market, guest, stand.device, charge);
  const { errorCode, isOffline } = result;
  if (errorCode) {
    const expectedCodes = isOffline ? OFFLINE_REFUSAL_CODES : ["short_balance"];
    assert.ok(expectedCodes.includes(errorCode), `Guest ${guest.number} got ${errorCode}`);
    const isToppingUp = guest.random.getBoolean(PROBABILITIES.topupAfterRefusal);
    if (isToppingUp) guest.stepNames.unshift("topUp", "buy");
    market.caseNames.push("sale refused");
  } else {
    guest.account.recordPurchase(charge);
    stand.vendor.recordSale(charge);
    if (isOffline) market.caseNames.push("sale offline");
  }
  guest.assertShownBalance(result);
}

/** Compares Today at this stand with the vendor's own record. */
export function assertStandDay({ device, vendor }) {
  const { chargeCount, chargedMinor, tipMinor } = device.client.getStandDay();
  assert.deepEqual(
    { name: device.name, saleCount: chargeCount, salesMinor: chargedMinor, tipMinor },
    { name: vendor.name, ...vendor.getTodayTotals() },
  );
}
