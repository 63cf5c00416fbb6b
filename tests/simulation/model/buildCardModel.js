import { replayCardEvent } from "./replayCardEvent.js";
import { replayMovement } from "./replayMovement.js";

// The model derives the parts of these movements, and every other movement, by itself.
const REPLAYED_TYPES = [
  "charge",
  "topup",
  "refund",
  "undo",
  "reversal",
  "topup_void",
  "refund_void",
];

/**
 * Applies what the screens showed to the model's own card rows, in the order in which the server
 * received it. Throws when the server booked, reviewed or refused something against the rules.
 */
export function buildCardModel({ settings, submissions, cardEvents, correctedIds }, movements) {
  const model = {
    settings,
    correctedIds,
    submissionsById: new Map(
      submissions.map((submission) => [submission.operation.id, submission]),
    ),
    rows: [],
    bookingsById: new Map(),
    balanceLinks: [],
  };
  const remainingEvents = [...cardEvents];

  function replayEventsUntil(timeMs) {
    while (remainingEvents[0]?.timeMs <= timeMs) replayCardEvent(model, remainingEvents.shift());
  }

  for (const movement of movements.filter(({ type }) => REPLAYED_TYPES.includes(type))) {
    replayEventsUntil(Date.parse(movement.receivedAt));
    replayMovement(model, movement);
  }
  replayEventsUntil(Infinity);
  return model;
}
