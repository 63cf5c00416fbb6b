import assert from "node:assert/strict";
import { createRandom } from "../../../dev/createRandom.js";
import {
  PAYMENT_METHOD_CHOICES,
  PROBABILITIES,
  RARE_EVENT_PROBABILITIES,
  TOPUP_AMOUNT_CHOICES,
} from "./parameters.js";

const TOPUP_PER_PERSON_MINOR = 7500;

/** Each guest has their own random values, so the order of concurrent requests changes no choice. */
export function createGuest({ model, seed, size }) {
  const account = model.addGuest();
  const number = model.guests.length;
  const random = createRandom(`${seed}:guest:${number}`);
  const topupMinor = random.pickWeighted(TOPUP_AMOUNT_CHOICES);
  let slipCount = 0;

  return {
    number,
    account,
    random,
    method: random.pickWeighted(PAYMENT_METHOD_CHOICES),
    prefersCashRefund: random.getBoolean(PROBABILITIES.cashRefund),
    /** The amount of the next top-up. */
    topupMinor,
    partySize: Math.ceil(topupMinor / TOPUP_PER_PERSON_MINOR),
    /** `{ uid, label }` of the card in the guest's hand. */
    card: null,
    hasOfflineTopup: false,
    mistypedTopup: null,
    /** The names of the visit's remaining steps. */
    stepNames: [],

    drawRareEvent: (name) =>
      random.getBoolean(RARE_EVENT_PROBABILITIES[name] * size.rareEventFactor),

    createPaymentFields(method) {
      if (method === "cash") return { method };
      slipCount += 1;
      return { method, slipRef: `S${number}-${slipCount}` };
    },

    /** An offline screen shows only a last known balance. */
    assertShownBalance({ card, isOffline }) {
      if (isOffline) return;
      const expectedMinor = account.getBalanceMinor();
      const message = `Guest ${number} was shown ${card.balanceMinor}, expected ${expectedMinor}`;
      assert.equal(card.balanceMinor, expectedMinor, message);
    },
  };
}
