import { formatCardName } from "@naqra/domain/uid";

/** Returns the label of the card that `result` concerns, or the end of its UID. */
export function getResultCardName({ operation, target, card }) {
  return formatCardName({ label: card?.label, uid: (target ?? operation).cardUid });
}
