import { randomUUID } from "node:crypto";
import { splitSaleTotal } from "@naqra/domain/saleItems";
import { buildPaymentFields, findCard, issueCard, refundCard, topUpCard } from "./cardActions.js";

const PURCHASE_COUNTS = [2, 3, 4, 5];
const NOTE_PROBABILITY = 0.2;
const UNDO_PROBABILITY = 0.02;
const SPLIT_PROBABILITY = 0.5;
const RETURN_PROBABILITY = 0.25;
const TIP_PROBABILITY = 0.3;
const TIP_RATE = 0.1;

/** Returns the events of one guest's visit: a top-up, some purchases and sometimes a return. */
export function listGuestEvents(context, cardUid) {
  const { profile, venue, entrance, stands, random } = context;
  const method = random.pickItem(profile.paymentMethods);
  const depositFields = venue.cardDepositMinor > 0 ? { depositMinor: venue.cardDepositMinor } : {};
  let balanceMinor = 0;

  function recordBalance({ card }) {
    balanceMinor = card.balanceMinor;
  }

  async function enterVenue() {
    const amountMinor = random.pickItem(profile.topupAmountsMinor);
    const fields = { ...buildPaymentFields(context, method), ...depositFields };
    recordBalance(await issueCard(context, cardUid, amountMinor, fields));
  }

  function buildTipFields(priceMinor) {
    const tipMinor = Math.round(priceMinor * TIP_RATE);
    const canTip = venue.tipsAllowed && priceMinor + tipMinor <= balanceMinor;
    return canTip && random.getBoolean(TIP_PROBABILITY) ? { tipMinor } : {};
  }

  function buildOrderFields({ hasPriceButtons }, product) {
    if (hasPriceButtons) return { items: [{ ...product, quantity: 1 }] };
    return random.getBoolean(NOTE_PROBABILITY) ? { note: product.name } : {};
  }

  /** Returns the amount fields of a charge. A short balance leads to a split or another top-up. */
  async function preparePayment(priceMinor) {
    if (priceMinor <= balanceMinor) {
      return { amountMinor: priceMinor, ...buildTipFields(priceMinor) };
    }
    if (profile.hasSplitPayments && balanceMinor > 0 && random.getBoolean(SPLIT_PROBABILITY)) {
      return splitSaleTotal(priceMinor, { balanceMinor, partId: randomUUID() });
    }
    const topupMinor = random.pickItem(profile.topupAmountsMinor);
    await topUpCard(context, cardUid, topupMinor, buildPaymentFields(context, method));
    return { amountMinor: priceMinor };
  }

  async function bookPurchase() {
    const stand = random.pickItem(stands);
    const client = random.pickItem(stand.clients);
    const product = random.pickItem(stand.products);
    const order = buildOrderFields(stand, product);
    const payment = await preparePayment(product.amountMinor);
    const charge = await client.submitOperation({ type: "charge", cardUid, ...order, ...payment });
    recordBalance(charge);
    if (random.getBoolean(UNDO_PROBABILITY)) {
      recordBalance(
        await client.submitOperation({ type: "undo", refMovementId: charge.movement.id }),
      );
    }
  }

  async function leaveVenue() {
    if (!random.getBoolean(RETURN_PROBABILITY)) return;
    const payoutMinor = balanceMinor + venue.cardDepositMinor;
    const fields = { ...buildPaymentFields(context, method), ...depositFields };
    if (payoutMinor > 0) await refundCard(context, cardUid, payoutMinor, fields);
    const { id } = await findCard(context, cardUid);
    await entrance.clients[0].sendRequest("POST", `/cards/${id}/return`);
  }

  const entryProgress = random.getNumber(0, 0.9);
  const exitProgress = Math.min(entryProgress + 0.35, 1);
  const purchaseEvents = Array.from({ length: random.pickItem(PURCHASE_COUNTS) }, () => ({
    progress: random.getNumber(entryProgress, exitProgress),
    run: bookPurchase,
  }));
  const exitEvents = exitProgress < 1 ? [{ progress: exitProgress, run: leaveVenue }] : [];
  return [{ progress: entryProgress, run: enterVenue }, ...purchaseEvents, ...exitEvents];
}
