import fc from "fast-check";
import { buildCard, createTestLedger } from "./testLedger.js";

const CARD_IDS = ["active-1", "active-2", "spare-1", "spare-2"];

const CARD_OPERATIONS = {
  topup: ["entrance", { type: "topup", method: "cash" }],
  refund: ["entrance", { type: "refund", method: "cash" }],
  charge: ["stand", { type: "charge" }],
  split: ["stand", { type: "charge" }],
};

const COMPENSATIONS = {
  undo: ["stand", { type: "undo" }],
  cancelCharge: ["stand", { type: "cancel" }],
  voidTopup: ["entrance", { type: "topup_void" }],
  cancelAtEntrance: ["entrance", { type: "cancel" }],
  reverseCharge: ["manager", { type: "reversal", reason: "Wrong amount" }],
  reverseTopup: ["manager", { type: "topup_void", reason: "Wrong amount" }],
};

const ACTIONS = [
  ...Object.keys({ ...CARD_OPERATIONS, ...COMPENSATIONS }),
  "replay",
  "replace",
  "close",
];

const steps = fc.record({
  action: fc.constantFrom(...ACTIONS, "topup", "charge"),
  cardId: fc.constantFrom(...CARD_IDS),
  newUid: fc.constantFrom("spare-1", "spare-2"),
  amountMinor: fc.integer({ min: 1, max: 9000 }),
  // Counts back from the latest submission.
  targetOffset: fc.integer({ min: 1, max: 4 }),
  isQueued: fc.boolean(),
  transitMs: fc.constantFrom(0, 1000, 3_600_000),
  delayMs: fc.constantFrom(1, 1000, 1000, 20_000, 40_000_000),
});

export const histories = fc.array(steps, { minLength: 1, maxLength: 80, size: "max" });

function buildStepOperation(ledger, step, earlierOperation) {
  const { action, cardId, amountMinor } = step;
  if (action === "replay") return earlierOperation;
  const [role, fields] = CARD_OPERATIONS[action] ?? COMPENSATIONS[action];
  const createdAtDevice = new Date(ledger.clock.now() - step.transitMs).toISOString();
  const operation = ledger.buildOperation(role, { ...fields, createdAtDevice });
  if (action in COMPENSATIONS) {
    return earlierOperation && { ...operation, refMovementId: earlierOperation.id };
  }
  const cashPart = action === "split" ? { id: `${operation.id}-cash`, amountMinor } : null;
  return { ...operation, cardUid: cardId, amountMinor, cashPart };
}

function closeOldestDay({ state, clock }) {
  const day = state.days.find(({ status }) => status === "open");
  if (!day) return;
  const movementCountAtClose = state.changes.movements.length;
  Object.assign(day, { status: "closed", closedAt: clock.getTimestamp(), movementCountAtClose });
}

/** Runs a value of `histories`. `submissions` lists each operation with its result. */
export function runHistory(history) {
  const cards = CARD_IDS.map((id) => buildCard({ id, uid: id, status: id.split("-")[0] }));
  const ledger = createTestLedger(cards);
  const submissions = [];

  function submitStep(step) {
    const operation = buildStepOperation(
      ledger,
      step,
      submissions.at(-step.targetOffset)?.operation,
    );
    if (!operation) return;
    const { status, card, movement } = ledger.submitOperation(operation, step);
    submissions.push({ operation, status, movement, balanceAfterMinor: card?.balanceMinor });
  }

  for (const step of history) {
    ledger.clock.advanceTime(step.delayMs);
    if (step.action === "close") closeOldestDay(ledger);
    else if (step.action === "replace") ledger.submitReplacement(step.cardId, step.newUid);
    else submitStep(step);
  }
  return { cards, submissions, days: ledger.state.days, movements: ledger.state.changes.movements };
}
