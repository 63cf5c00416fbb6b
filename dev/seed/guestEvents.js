import { randomUUID } from "node:crypto";
import { splitSaleTotal } from "@naqra/domain/saleItems";
import { issueCard, refundCard, topUpCard } from "./cardActions.js";

const PURCHASE_COUNTS = [2, 3, 4, 5];
const NOTE_PROBABILITY = 0.2;
const UNDO_PROBABILITY = 0.02;
const SPLIT_PROBABILITY = 0.5;
const REFUND_PROBABILITY = 0.15;

/** Returns the events of one guest's visit: a top-up, some purchases and sometimes a refund. */
export function listGuestEvents(context, cardUid) {
  const { profile, stands, random } = context;
  let balanceMinor = 0;

  function recordBalance({ card }) {
    balanceMinor = card.balanceMinor;
  }

  async function enterVenue() {
    recordBalance(await issueCard(context, cardUid, random.pickItem(profile.topupAmountsMinor)));
  }

  /** Returns the amount fields of a charge. A short balance leads to a split or another top-up. */
  async function preparePayment(priceMinor) {
    if (priceMinor <= balanceMinor) return { amountMinor: priceMinor };
    if (profile.hasSplitPayments && balanceMinor > 0 && random.getBoolean(SPLIT_PROBABILITY)) {
      return splitSaleTotal(priceMinor, { balanceMinor, partId: randomUUID() });
    }
    await topUpCard(context, cardUid, random.pickItem(profile.topupAmountsMinor));
    return { amountMinor: priceMinor };
  }

  async function bookPurchase() {
    const stand = random.pickItem(stands);
    const client = random.pickItem(stand.clients);
    const product = random.pickItem(stand.products);
    const note = stand.hasPriceButtons || random.getBoolean(NOTE_PROBABILITY) ? product.name : null;
    const payment = await preparePayment(product.amountMinor);
    const charge = await client.submitOperation({ type: "charge", cardUid, note, ...payment });
    recordBalance(charge);
    if (random.getBoolean(UNDO_PROBABILITY)) {
      recordBalance(
        await client.submitOperation({ type: "undo", refMovementId: charge.movement.id }),
      );
    }
  }

  async function bookExitRefund() {
    if (balanceMinor > 0 && random.getBoolean(REFUND_PROBABILITY)) {
      await refundCard(context, cardUid, balanceMinor);
    }
  }

  const entryProgress = random.getNumber(0, 0.9);
  const exitProgress = Math.min(entryProgress + 0.35, 1);
  const purchaseEvents = Array.from({ length: random.pickItem(PURCHASE_COUNTS) }, () => ({
    progress: random.getNumber(entryProgress, exitProgress),
    run: bookPurchase,
  }));
  const exitEvents = exitProgress < 1 ? [{ progress: exitProgress, run: bookExitRefund }] : [];
  return [{ progress: entryProgress, run: enterVenue }, ...purchaseEvents, ...exitEvents];
}
