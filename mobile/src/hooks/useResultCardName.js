import { formatCardName } from "@naqra/domain/uid";
import { useLoadedCard } from "./queries/cards.js";

/**
 * Returns the label of the card that `result` concerns, or the end of its UID. A refusal for
 * permission has no `card`, and an offline result's `card` has no label, so the label can also come
 * from the undone operation or from the entrance's lookup of its selected card.
 */
export function useResultCardName({ operation, target, card }) {
  const uid = (target ?? operation).cardUid;
  const loadedCard = useLoadedCard(uid);
  return formatCardName({ label: card?.label ?? target?.cardLabel ?? loadedCard?.label, uid });
}
