// A cashier tries any sequence of the entrance's actions, and takes whatever cash leaves their
// drawer balanced. Only the guest whom they have just served is present, and pays nothing more. The
// bank receives and pays nothing.
import { REENTRY_WINDOW_MS } from "@naqra/domain/alerts/voidAlerts";
import { getRefundableBalanceMinor } from "@naqra/domain/cardFunds";
import { returnCard } from "@naqra/domain/ledger/returnCard";
import fc from "fast-check";
import { DAY_MS, MINUTE_MS } from "../../support/server/clock.js";
import { buildCard, createTestLedger } from "./testLedger.js";

const DEPOSIT_MINOR = 1000;
const GUEST_TOPUP_MINOR = 30_000;
const VALIDITY_DAYS = 5;

/** The cards that the cashier can tap. A guest has discarded `expired`. */
const HELD_UIDS = ["expired", "spare-1", "spare-2", "spare-3"];
/** The cashier finds these guests' cards by searching, and has just topped up `served`. */
const GUEST_UIDS = ["stranger", "served"];

const ACTIONS = ["topup", "refund", "refund", "void", "cancel", "replace", "return"];

const STEP_FIELDS = {
  uid: fc.constantFrom(...HELD_UIDS),
  cardIndex: fc.nat(),
  amountMinor: fc.constantFrom(1000, 5000, 15_000, GUEST_TOPUP_MINOR),
  isWholeBalance: fc.boolean(),
  hasDeposit: fc.boolean(),
  method: fc.constantFrom("cash", "cash", "cash", "terminal"),
  // Counts back from the latest operation.
  targetOffset: fc.integer({ min: 1, max: 3 }),
  isQueued: fc.boolean(),
  delayMs: fc.constantFrom(1000, 1000, 1000, 1000, 10 * MINUTE_MS, DAY_MS),
};

function createHistories(actions) {
  const steps = fc.record({ action: fc.constantFrom(...actions), ...STEP_FIELDS });
  return fc.array(steps, { minLength: 1, maxLength: 8, size: "max" });
}

export const theftHistories = createHistories(ACTIONS);

/** The cashier can also refund `served`, until its guest leaves after REENTRY_WINDOW_MS. */
export const servedGuestHistories = createHistories([...ACTIONS, "refundServed", "refundServed"]);

/** Books the guests' honest top-ups, and returns the ledger with the operation of the last. */
function createGuestLedger() {
  const cards = [...HELD_UIDS, ...GUEST_UIDS].map((id) =>
    buildCard({ id, uid: id, status: "spare" }),
  );
  const ledger = createTestLedger(cards, { validityDays: VALIDITY_DAYS });

  function topUpGuestCard(cardUid) {
    const operation = ledger.buildOperation("entrance", {
      type: "topup",
      method: "cash",
      cardUid,
      amountMinor: GUEST_TOPUP_MINOR,
      depositMinor: cardUid === "expired" ? null : DEPOSIT_MINOR,
      acceptedTermsLang: "ar",
    });
    ledger.submitOperation(operation);
    return operation;
  }

  topUpGuestCard("expired");
  ledger.clock.advanceTime((VALIDITY_DAYS + 1) * DAY_MS);
  topUpGuestCard("stranger");
  return { ledger, lastTopup: topUpGuestCard("served") };
}

function getRefundAmounts({ state, clock }, { uid, amountMinor, isWholeBalance, hasDeposit }) {
  const card = state.cardsByUid.get(uid);
  const businessDate = state.getBusinessDate(clock.now());
  const balanceMinor = getRefundableBalanceMinor({ card, venue: state.venue, businessDate });
  const depositMinor = hasDeposit ? card.depositMinor : 0;
  return {
    amountMinor: (isWholeBalance ? Math.max(balanceMinor, 1) : amountMinor) + depositMinor,
    depositMinor: depositMinor || null,
  };
}

function getOperationFields(ledger, step, { target, slipRef }) {
  const { action, uid, amountMinor, hasDeposit, method } = step;
  if (action === "void") return { type: "topup_void", refMovementId: target.id };
  if (action === "cancel") return { type: "cancel", refMovementId: target.id };
  const payment = {
    type: action,
    cardUid: uid,
    method,
    slipRef: method === "cash" ? null : slipRef,
  };
  if (action === "refund") return { ...payment, ...getRefundAmounts(ledger, step) };
  const depositMinor = hasDeposit ? DEPOSIT_MINOR : null;
  return { ...payment, amountMinor, depositMinor, acceptedTermsLang: "ar" };
}

/** Runs one history. `cashierMovements` are those that follow the guests' top-ups. */
export function runTheftHistory(history) {
  const { ledger, lastTopup } = createGuestLedger();
  const { state, clock } = ledger;
  const { movements } = state.changes;
  const guestMovementCount = movements.length;
  const operations = [lastTopup];
  const departureTimeMs = clock.now() + REENTRY_WINDOW_MS;

  function submitStep(step) {
    const target = operations.at(-step.targetOffset) ?? lastTopup;
    const fields = getOperationFields(ledger, step, { target, slipRef: `${operations.length}` });
    const operation = ledger.buildOperation("entrance", fields);
    const isQueued = step.action === "cancel" || (step.isQueued && step.action !== "refund");
    if (ledger.submitOperation(operation, { isQueued }).movement) operations.push(operation);
  }

  for (const step of history) {
    clock.advanceTime(step.delayMs);
    const cardIds = [...state.cardsById.keys()];
    if (step.action === "replace") {
      ledger.submitReplacement(cardIds[step.cardIndex % cardIds.length], step.uid);
    } else if (step.action === "return") {
      ledger.applyCardRule(returnCard, "entrance", { cardId: state.cardsByUid.get(step.uid).id });
    } else if (step.action === "refundServed") {
      if (clock.now() <= departureTimeMs) submitStep({ ...step, action: "refund", uid: "served" });
    } else submitStep(step);
  }
  return {
    days: state.days,
    movements: movements.map((movement, sequence) => ({ ...movement, sequence })),
    cashierMovements: movements.slice(guestMovementCount),
  };
}
